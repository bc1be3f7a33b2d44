// The same storage interface on IndexedDB. AsyncStorage's own web build makes one request per
// key, which takes half a minute for a large business. Here a range of keys is one request.
import memoize from 'lodash/memoize';
import {openDatabase} from './database';

const TABLE = 'entries';

// A browser can clear its storage while the page is open. So the keys that the server could
// not restore are also held in memory, and written into the new database.
const UNSENT = /^(format$|(queue|refused|upload|kept)\/)/;

const clearListeners = new Set();

/** `listener` gets the name of a storage that the browser has cleared. Gives a function that stops it. */
export const onStorageCleared = listener => {
  clearListeners.add(listener);
  return () => clearListeners.delete(listener);
};

/** Says whether the browser promises not to evict it. Only HTTPS and localhost may ask. */
export const askToKeepStorage = async () =>
  window.isSecureContext && navigator.storage.persist();

const databaseNamed = memoize(name => {
  const database = {unsent: new Map(), timesCreated: 0};
  database.use = openDatabase(name, db => {
    const table = db.createObjectStore(TABLE);
    database.unsent.forEach((text, key) => table.put(text, key));
    database.timesCreated++;
    if (database.unsent.size > 0) {
      clearListeners.forEach(listener => listener(name));
    }
  });
  return database;
});

const under = prefix => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

const paired = (keys, texts) => keys.map((key, at) => [key, texts[at] ?? null]);

const pairsIn = async (store, range) =>
  paired(
    ...(await Promise.all([store.getAllKeys(range), store.getAll(range)])),
  );

export const openStorage = name => {
  const database = databaseNamed(name);
  let openedAt = null;

  const inTransaction = (mode, requestsOf) =>
    database.use(async db => {
      openedAt ??= database.timesCreated;
      const transaction = db.transaction(TABLE, mode);
      const results = Promise.all(requestsOf(transaction.store));
      // Commit now. An automatic commit needs another round trip to this page, and is lost
      // if the page closes first.
      transaction.commit();
      // If it fails, the transaction's error has the cause. Its requests only report an abort,
      // and on a full disk Chromium sometimes never answers them at all.
      results.catch(() => {});
      await transaction.done;
      return results;
    });
  const read = requestsOf => inTransaction('readonly', requestsOf);
  const write = requestsOf => inTransaction('readwrite', requestsOf);
  const readRanges = ranges =>
    read(store => ranges.map(range => pairsIn(store, range)));

  const holdUnsent = pairs => {
    for (const [key, text] of pairs) {
      if (text === null) {
        database.unsent.delete(key);
      } else if (UNSENT.test(key)) {
        database.unsent.set(key, text);
      }
    }
    return pairs;
  };

  // After the storage was cleared, write only unsent work. Otherwise a sync in progress
  // would store its cursor without the earlier records.
  const mayWrite = key =>
    openedAt === database.timesCreated || UNSENT.test(key);

  const storage = {
    getMany: async keys => {
      const texts = await read(store => keys.map(key => store.get(key)));
      return Object.fromEntries(holdUnsent(paired(keys, texts)));
    },
    setMany: async texts => {
      await write(store =>
        Object.keys(texts)
          .filter(mayWrite)
          .map(key => store.put(texts[key], key)),
      );
      holdUnsent(Object.entries(texts));
    },
    removeMany: async keys => {
      await write(store => keys.map(key => store.delete(key)));
      keys.forEach(key => database.unsent.delete(key));
    },
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, text) => storage.setMany({[key]: text}),
    removeItem: key => storage.removeMany([key]),
    clear: async () => {
      await write(store => [store.clear()]);
      database.unsent.clear();
    },
    getKeysUnder: async prefix =>
      (await read(store => [store.getAllKeys(under(prefix))]))[0],
    getUnder: async prefixes =>
      (await readRanges(prefixes.map(under))).map(holdUnsent),
    getRun: async keys =>
      (await readRanges([IDBKeyRange.bound(keys[0], keys.at(-1))]))[0],
  };
  return storage;
};
