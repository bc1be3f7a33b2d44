// Storage for what is outside any account's records: who is signed in, their tokens, and
// the device's preferences.
import {emptyCache, removeFolder} from '~native/files';
import {openStorage} from '~native/storage';

const device = () => openStorage('device');

export const readFromDevice = async key =>
  JSON.parse(await device().getItem(key));

export const saveOnDevice = (key, value) =>
  value === null
    ? device().removeItem(key)
    : device().setItem(key, JSON.stringify(value));

/** Names the store and the picture folder of one user in one business. */
export const folderOf = ({userId, businessId}) => `${userId}-${businessId}`;

export const storageOf = account => openStorage(folderOf(account));

// Tokens are stored by account, so that a tab left open never sends its queue as a
// different user.
export const tokensOf = account => {
  const key = `tokens/${folderOf(account)}`;
  return {
    read: async () =>
      (await readFromDevice(key)) ?? {token: '-', refreshToken: '-'},
    save: ({token, refreshToken}) => saveOnDevice(key, {token, refreshToken}),
    forget: () => saveOnDevice(key, null),
  };
};

const storeKeyOf = account => `stores/${folderOf(account)}`;

/**
 * Adds the account to the device's list of stores, with the ids needed to ask, once signed
 * out, whether the member has been removed. A refresh token starts with the member's id.
 */
export const listStore = async account => {
  const {userId, businessId, serverUrl} = account;
  const tokens = await readFromDevice(`tokens/${folderOf(account)}`);
  if (tokens) {
    const [memberId] = tokens.refreshToken.split('.');
    const listed = {userId, businessId, memberId, serverUrl};
    await saveOnDevice(storeKeyOf(account), listed);
  }
};

/** Each `{userId, businessId, memberId, serverUrl}` that has a store here, signed in or not. */
export const listedStores = async () =>
  (
    await Promise.all(
      (await device().getKeysUnder('stores/')).map(readFromDevice),
    )
  ).filter(Boolean);

export const eraseFromDevice = async account => {
  await storageOf(account).clear();
  await removeFolder(folderOf(account));
  await emptyCache();
  await tokensOf(account).forget();
  await saveOnDevice(storeKeyOf(account), null);
};

/**
 * Every business that a user has been in on this device. Stores made by 0.1.0 are not
 * listed, so they are found by their tokens.
 */
export const storesOfUser = async ({userId}) => {
  const keys = [
    ...(await device().getKeysUnder(`stores/${userId}-`)),
    ...(await device().getKeysUnder(`tokens/${userId}-`)),
  ];
  const businessIds = keys.map(key => key.split(`/${userId}-`)[1]);
  return [...new Set(businessIds)].map(businessId => ({userId, businessId}));
};
