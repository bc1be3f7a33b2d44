// AsyncStorage, with the two bulk reads that opening a large business needs.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const openStorage = name => {
  const storage = createAsyncStorage(name);
  // It can only list every key, so callers at the same moment share one listing.
  let listing = null;
  return {
    ...storage,
    /** In sorted order. */
    getKeysUnder: async prefix => {
      listing ??= storage.getAllKeys().finally(() => {
        listing = null;
      });
      return (await listing).filter(key => key.startsWith(prefix)).sort();
    },
    /** As `getMany`, for keys that are neighbours in that order. */
    getRun: keys => storage.getMany(keys),
  };
};
