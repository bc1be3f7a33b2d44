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

const hasName = (name, {queryAllByText, queryAllByLabelText}) =>
  queryAllByText(name).length > 0 || queryAllByLabelText(name).length > 0;

// A sheet comes last in the tree, and covers any control of the same name. A hidden control
// has no name. The role query's own `name` would try every control, which is slow.
export const lastControl = (name, state) =>
  screen
    .queryAllByRole(PRESSABLE, {...state, includeHiddenElements: true})
    .findLast(each => hasName(name, within(each)));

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

/** Compares the count, because Jest would spend seconds printing the elements on every `waitFor` retry. */
export const expectNone = elements => expect(elements.length).toBe(0);

const isConfirmOpen = () =>
  screen
    .UNSAFE_queryAllByType(ConfirmHost)
    .some(({children}) => children.length > 0);

/** `touch` is a finger's `{pageX, pageY, timestamp}`. Without one, it acts as a screen reader's press. */
export const tap = async (name, touch = {}) => {
  const target = await control(name, {disabled: false, busy: false});
  const isAnswer = isConfirmOpen();
  await act(async () => fireEvent.press(target, {nativeEvent: touch}));
  if (isAnswer) {
    await act(afterSheetsClose);
  }
};

/** For a button whose handler waits for a confirm dialog. `tap` awaits the handler, so it would hang. */
export const tapToBeAsked = async name => {
  const target = await control(name);
  await act(async () => {
    fireEvent.press(target, {nativeEvent: {}});
  });
};

/** For a share that Android reports as cancelled: the app then asks whether it went, and `answer` is tapped. */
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

// After a sign-in the screen is blank, then says "Getting ready" during the first sync.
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
