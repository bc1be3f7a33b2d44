/** The part of AsyncStorage that the device store uses, kept in memory. */
export const createMemoryStorage = () => {
  const values = new Map();
  const getItem = key => values.get(key) ?? null;
  return {
    getItem: async key => getItem(key),
    setItem: async (key, text) => {
      values.set(key, text);
    },
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(k => [k, getItem(k)])),
    setMany: async texts =>
      Object.entries(texts).forEach(([key, text]) => values.set(key, text)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
};
