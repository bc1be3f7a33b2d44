// Runs the whole app in a test, against the real server.
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {newAccount} from '../../e2e/support/accounts';
import {App} from '../App';
import {changeConnection} from './modules/network';

export {device} from './device';
export {examplePicture} from './modules/pictures';

export const PRESSABLE = /^(button|link|tab|radio|checkbox|switch|menuitem)$/;

/** An account made over HTTP; see e2e/support/accounts.js. */
export const signUp = business =>
  newAccount(process.env.TEST_SERVER_URL, business);

// A sheet comes last in the tree, and covers any control of the same name.
export const control = async name =>
  (await screen.findAllByRole(PRESSABLE, {name})).at(-1);

export const field = label =>
  waitFor(() => {
    const input = screen
      .getAllByLabelText(label)
      .findLast(({type}) => type === 'TextInput');
    expect(input).toBeDefined();
    return input;
  });

export const tap = async name => {
  const target = await waitFor(() =>
    screen.getAllByRole(PRESSABLE, {name, disabled: false, busy: false}).at(-1),
  );
  await act(async () => fireEvent.press(target));
};

/** For a button whose work stops at a question, which `tap` would wait on for ever. */
export const tapToBeAsked = async name => {
  const target = await control(name);
  await act(async () => {
    fireEvent.press(target);
  });
};

/** Replaces a field's text, and leaves the field. */
export const fill = async (label, value) =>
  userEvent.paste(await field(label), String(value));

export const see = async words =>
  (await screen.findAllByText(words, {exact: false}))[0];

export const gone = words =>
  waitFor(() =>
    expect(screen.queryAllByText(words, {exact: false})).toHaveLength(0),
  );

export const goOffline = () => act(async () => changeConnection(false));
export const goOnline = () => act(async () => changeConnection(true));

/** Opens a link while the app is running. */
export const openLink = url =>
  act(async () => DeviceEventEmitter.emit('url', {url}));

export const signIn = async ({email, password}) => {
  await fill('Email', email);
  await fill('Password', password);
  await tap('Sign in');
  // Next comes a blank moment, and then the first sync.
  await waitFor(() => {
    expect(screen.queryAllByLabelText('Password')).toHaveLength(0);
    expect(screen.queryAllByText('Getting ready')).toHaveLength(0);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  });
};

/** Starts the app, and signs `account` in through the screen if one is given. */
export const renderApp = async ({account} = {}) => {
  render(<App />);
  await act(async () => {});
  if (account) {
    await signIn(account);
  }
};

/** Closes the app and opens it again, on the same phone. */
export const restartApp = () => {
  screen.unmount();
  return renderApp();
};
