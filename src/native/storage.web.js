// The same storage on IndexedDB. AsyncStorage's own web build makes a request
// for each key, which takes half a minute for a large business; a range is one.
import {openDB} from 'idb';

const TABLE = 'entries';
const databases = new Map();

const databaseNamed = name => {
  if (!databases.has(name)) {
    // Each entry holds its own key, so that one request reads both.
    const upgrade = db => db.createObjectStore(TABLE, {keyPath: 'key'});
    databases.set(name, openDB(name, 1, {upgrade}));
  }
  return databases.get(name);
};

const under = prefix => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

const pairsOf = entries => entries.map(({key, text}) => [key, text]);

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
  const readRanges = async ranges =>
    (await read(store => ranges.map(range => store.getAll(range)))).map(
      pairsOf,
    );

  const storage = {
    getMany: async keys => {
      const found = await read(store => keys.map(key => store.get(key)));
      return Object.fromEntries(
        keys.map((key, at) => [key, found[at]?.text ?? null]),
      );
    },
    setMany: texts =>
      write(store =>
        Object.entries(texts).map(([key, text]) => store.put({key, text})),
      ),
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
