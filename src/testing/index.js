// Runs the whole app in a test, against the real server.
import assert from 'node:assert';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {ConfirmHost} from '~components/Common';
import {afterSheetsClose} from '~native/afterSheetsClose';
import {openStorage} from '~native/storage';
import {newAccount, signedInEntries} from '../../e2e/support/accounts';
import {App} from '../App';
import {changeConnection} from './modules/network';

export {device} from './device';
export {examplePicture} from './modules/pictures';

const PRESSABLE = /^(button|link|tab|radio|checkbox|switch|menuitem)$/;

/** An account made over HTTP; see e2e/support/accounts.js. */
export const signUp = business =>
  newAccount(process.env.TEST_SERVER_URL, business);

const isCalled = (name, {queryAllByText, queryAllByLabelText}) =>
  queryAllByText(name).length > 0 || queryAllByLabelText(name).length > 0;

// A sheet comes last in the tree, and covers any control of the same name. A hidden control
// has no name. The role query's own `name` would try every control, which is slow.
export const lastControl = (name, state) =>
  screen
    .queryAllByRole(PRESSABLE, {...state, includeHiddenElements: true})
    .findLast(each => isCalled(name, within(each)));

export const control = (name, state) =>
  waitFor(() => {
    const found = lastControl(name, state);
    assert(found, `No control is called ${name}.`);
    return found;
  });

export const field = label =>
  waitFor(() => {
    const input = screen
      .queryAllByLabelText(label)
      .findLast(({type}) => type === 'TextInput');
    assert(input, `No field is labelled ${label}.`);
    return input;
  });

/** Fails by a count: Jest would take seconds to print the elements, at each try of a wait. */
export const expectNone = elements => expect(elements.length).toBe(0);

const isAsking = () =>
  screen
    .UNSAFE_queryAllByType(ConfirmHost)
    .some(({children}) => children.length > 0);

/** `touch` is a finger's `{pageX, pageY, timestamp}`. Without one, a screen reader has pressed. */
export const tap = async (name, touch = {}) => {
  const target = await control(name, {disabled: false, busy: false});
  const isAnswer = isAsking();
  await act(async () => fireEvent.press(target, {nativeEvent: touch}));
  if (isAnswer) {
    await act(afterSheetsClose);
  }
};

/** For a button whose work stops at a question, which `tap` would wait on for ever. */
export const tapToBeAsked = async name => {
  const target = await control(name);
  await act(async () => {
    fireEvent.press(target, {nativeEvent: {}});
  });
};

/** For a share that Android takes as cancelled, and so asks about. */
export const tapToShare = async (name, answer) => {
  if (Platform.OS === 'android') {
    await tapToBeAsked(name);
    await tap(answer);
  } else {
    await tap(name);
  }
};

/** Replaces a field's text, and leaves the field. */
export const fill = async (label, value) =>
  userEvent.paste(await field(label), String(value));

export const see = async words =>
  (await screen.findAllByText(words, {exact: false}))[0];

export const gone = words =>
  waitFor(() => expectNone(screen.queryAllByText(words, {exact: false})));

export const goOffline = () => act(async () => changeConnection(false));
export const goOnline = () => act(async () => changeConnection(true));

/** Opens a link while the app is running. */
export const openLink = url =>
  act(async () => DeviceEventEmitter.emit('url', {url}));

// First comes a blank moment, and then the first sync.
const signedIn = () =>
  waitFor(() => {
    expectNone(screen.queryAllByText('Getting ready'));
    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
    expectNone(screen.queryAllByLabelText('Password'));
  });

export const signIn = async ({email, password}) => {
  await fill('Email', email);
  await fill('Password', password);
  await tap('Sign in');
  await signedIn();
};

/** Starts the app, on a phone where `account` has signed in if one is given. */
export const renderApp = async ({account} = {}) => {
  if (account) {
    const entries = await signedInEntries(process.env.TEST_SERVER_URL, account);
    await openStorage('device').setMany(Object.fromEntries(entries));
  }
  render(<App />);
  await act(async () => {});
  if (account) {
    await signedIn();
  }
};

/** Closes the app and opens it again, on the same phone. */
export const restartApp = () => {
  screen.unmount();
  return renderApp();
};
