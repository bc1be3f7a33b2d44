// The acceptance checks' phone, under Jest. e2e/acceptance/index.js lists its methods.
import {readdirSync} from 'node:fs';
import {
  act,
  cleanupAsync,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {device, folders, wipeDevice} from './device';
import * as actions from './index';
import {abortRequests} from './modules/network';

const isCovered = node =>
  Boolean(node) && (node.props['aria-hidden'] || isCovered(node.parent));

const pictures = () =>
  screen.root.findAll(
    node =>
      node.type === 'Image' &&
      node.props.source.uri?.endsWith('.img') &&
      !isCovered(node),
  );

const shared = async action => {
  const before = device.shares.length;
  await action();
  await waitFor(() => expect(device.shares).toHaveLength(before + 1));
  return device.shares.at(-1);
};

export const phone = {
  ...actions,
  shared,
  sharedText: async action => (await shared(action)).message,
  offers: actions.control,
  lacks: name =>
    waitFor(() => expect(Boolean(actions.lastControl(name))).toBe(false)),
  goToTab: async name => {
    while (actions.lastControl('Back')) {
      await actions.tap('Back');
    }
    await actions.tap(name);
  },
  // Jest decodes no pictures, so fire each one's load event by hand.
  showsPictures: async count => {
    await waitFor(() => expect(pictures().length).toBe(count));
    await act(async () => pictures().forEach(each => fireEvent(each, 'load')));
  },
  restart: actions.restartApp,
  stored: async () =>
    JSON.stringify([
      [...device.databases.values()].map(rows => [...rows]),
      [folders.documents, folders.cache].map(folder =>
        readdirSync(folder, {recursive: true}),
      ),
    ]),
  valueOf: async label => (await actions.field(label)).props.value,
  isFocused: async label =>
    TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'] ===
    label,
};

export const underJest = {
  signUp: actions.signUp,
  eventually: waitFor,
  open: async ({account, denies} = {}) => {
    await cleanupAsync();
    abortRequests();
    wipeDevice();
    TextInput.prototype.focus.mockClear();
    if (denies) {
      device.allowed[denies] = false;
    }
    await actions.goOnline();
    await actions.renderApp({account});
    return phone;
  },
};
