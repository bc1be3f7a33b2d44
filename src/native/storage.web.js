// The same storage on IndexedDB. AsyncStorage's own web build makes a request
// for each key, which takes half a minute for a large business; a range is one.
import memoize from 'lodash/memoize';
import {openDatabase} from './database';

const TABLE = 'entries';

// A browser can clear its storage under an open page. What the server could not give
// back is therefore held in memory too, and written into the new database.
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

  const inOne = (mode, requestsOf) =>
    database.use(async db => {
      openedAt ??= database.timesCreated;
      const transaction = db.transaction(TABLE, mode);
      const results = Promise.all(requestsOf(transaction.store));
      // Left to itself it waits to hear from this page again, and is lost if the page closes first.
      transaction.commit();
      // Its requests only say that they were aborted. The transaction says why.
      await Promise.allSettled([results, transaction.done]);
      await transaction.done;
      return results;
    });
  const read = requestsOf => inOne('readonly', requestsOf);
  const write = requestsOf => inOne('readwrite', requestsOf);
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

  // A sync that began before a clearing would store its cursor without the records before it.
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
