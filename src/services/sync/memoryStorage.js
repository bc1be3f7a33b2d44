import {withBulkReads} from './bulkReads.js';

/** What `~native/storage` offers the device store, kept in memory. */
export const createMemoryStorage = () => {
  const values = new Map();
  const getItem = key => values.get(key) ?? null;
  return withBulkReads({
    getItem: async key => getItem(key),
    setItem: async (key, text) => {
      values.set(key, text);
    },
    getKeysUnder: async prefix =>
      [...values.keys()].filter(key => key.startsWith(prefix)).sort(),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getItem(key)])),
    setMany: async texts =>
      Object.entries(texts).forEach(([key, text]) => values.set(key, text)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  });
};
