// What the device remembers apart from any account's books: who is signed in,
// their tokens, and its preferences.
import {emptyCache, removeFolder} from '~native/files';
import {openStorage} from '~native/storage';

const device = () => openStorage('device');

export const recall = async key => JSON.parse(await device().getItem(key));

export const remember = (key, value) =>
  value === null
    ? device().removeItem(key)
    : device().setItem(key, JSON.stringify(value));

/** Names the store and the picture folder of one user in one business. */
export const folderOf = ({userId, businessId}) => `${userId}-${businessId}`;

export const storageOf = account => openStorage(folderOf(account));

// By account, so that a tab left open never sends its queue as someone else.
export const tokensOf = account => {
  const key = `tokens/${folderOf(account)}`;
  return {
    read: async () => (await recall(key)) ?? {token: '-', refreshToken: '-'},
    save: ({token, refreshToken}) => remember(key, {token, refreshToken}),
    forget: () => remember(key, null),
  };
};

export const eraseFromDevice = async account => {
  await storageOf(account).clear();
  await removeFolder(folderOf(account));
  await emptyCache();
};

/** The businesses that a user has been in on this device without signing out, as before joining a team. */
export const eraseEarlierBusinesses = async ({userId}) => {
  const prefix = `tokens/${userId}-`;
  for (const key of await device().getKeysUnder(prefix)) {
    const account = {userId, businessId: key.slice(prefix.length)};
    await eraseFromDevice(account);
    await tokensOf(account).forget();
  }
};
