import {screen} from '@testing-library/react-native';
import {
  field,
  fill,
  renderApp,
  restartApp,
  see,
  signUp,
  tap,
} from '../../testing';

const typedIn = async label => (await field(label)).props.value;

const openForm = async () => {
  await tap('Customers');
  await tap('New customer');
};

test('a form outlasts the app, until it is saved or discarded', async () => {
  await renderApp({account: await signUp()});
  await openForm();
  await fill('Name', 'Pat Example');
  await fill('Email', 'pat@half');

  await restartApp();
  await openForm();
  await see('What you had typed here is back');
  expect(await typedIn('Name')).toBe('Pat Example');
  expect(await typedIn('Email')).toBe('pat@half');
  await fill('Email', 'pat@example.com');
  await tap('Save customer');
  await screen.findByRole('heading', {name: 'Pat Example'});
  await tap('Back');
  await tap('New customer');
  expect(await typedIn('Name')).toBe('');

  await fill('Name', 'A slip');
  await tap('Back');
  await tap('Discard');
  await restartApp();
  await openForm();
  expect(await typedIn('Name')).toBe('');
});
