// The same storage on IndexedDB. AsyncStorage's own web build makes a request
// for each key, which takes half a minute for a large business; a range is one.
import {openDB} from 'idb';

const TABLE = 'entries';
const databases = new Map();

const databaseNamed = name => {
  if (!databases.has(name)) {
    const upgrade = db => db.createObjectStore(TABLE);
    databases.set(name, openDB(name, 1, {upgrade}));
  }
  return databases.get(name);
};

const under = prefix => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

const paired = (keys, texts) => keys.map((key, at) => [key, texts[at] ?? null]);

const pairsIn = async (store, range) =>
  paired(
    ...(await Promise.all([store.getAllKeys(range), store.getAll(range)])),
  );

export const openStorage = name => {
  const inOne = async (mode, requestsOf) => {
    const transaction = (await databaseNamed(name)).transaction(TABLE, mode);
    const results = Promise.all(requestsOf(transaction.store));
    // Left to itself it waits to hear from this page again, and is lost if the page closes first.
    transaction.commit();
    return (await Promise.all([results, transaction.done]))[0];
  };
  const read = requestsOf => inOne('readonly', requestsOf);
  const write = requestsOf => inOne('readwrite', requestsOf);
  const readRanges = ranges =>
    read(store => ranges.map(range => pairsIn(store, range)));

  const storage = {
    getMany: async keys =>
      Object.fromEntries(
        paired(keys, await read(store => keys.map(key => store.get(key)))),
      ),
    setMany: texts =>
      write(store => Object.keys(texts).map(key => store.put(texts[key], key))),
    removeMany: keys => write(store => keys.map(key => store.delete(key))),
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, text) => storage.setMany({[key]: text}),
    removeItem: key => storage.removeMany([key]),
    clear: () => write(store => [store.clear()]),
    getKeysUnder: async prefix =>
      (await read(store => [store.getAllKeys(under(prefix))]))[0],
    getUnder: prefixes => readRanges(prefixes.map(under)),
    getRun: async keys =>
      (await readRanges([IDBKeyRange.bound(keys[0], keys.at(-1))]))[0],
  };
  return storage;
};
