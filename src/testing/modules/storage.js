// AsyncStorage's SQLite, with the limits that Android's has.
import {device} from '../device';

const MAX_KEYS = 999;
const MAX_READ = 2 * 1024 * 1024;

const open = (name, keys = []) => {
  if (device.isDamaged(name)) {
    throw new Error('disk I/O error');
  }
  if (keys.length > MAX_KEYS) {
    throw new Error('too many SQL variables');
  }
  if (!device.databases.has(name)) {
    device.databases.set(name, new Map());
  }
  return device.databases.get(name);
};

export const RNAsyncStorage = {
  getValues: async (name, keys) => {
    const rows = open(name, keys);
    const found = keys.map(key => ({key, value: rows.get(key) ?? null}));
    if (found.some(({value}) => value?.length > MAX_READ)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return found;
  },
  setValues: async (name, entries) => {
    const rows = open(name, entries);
    if (
      entries.some(({value}) => value !== null && typeof value !== 'string')
    ) {
      throw new Error('A value must be a string');
    }
    if (device.isStorageFull) {
      throw new Error('database or disk is full');
    }
    entries.forEach(({key, value}) => rows.set(key, value));
    return entries;
  },
  removeValues: async (name, keys) => {
    const rows = open(name, keys);
    keys.forEach(key => rows.delete(key));
  },
  getKeys: async name => [...open(name).keys()],
  clearStorage: async name => open(name).clear(),
};
