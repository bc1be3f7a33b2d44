// AsyncStorage, with the bulk reads that opening a large business needs.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import sortedIndex from 'lodash/sortedIndex';
import {withBulkReads} from '~services/sync/bulkReads';

export const openStorage = name => {
  const storage = createAsyncStorage(name);
  // AsyncStorage can only list all keys, so concurrent callers share one listing.
  let listing = null;
  return withBulkReads({
    ...storage,
    /** In sorted order. */
    getKeysUnder: async prefix => {
      listing ??= storage
        .getAllKeys()
        .then(keys => keys.sort())
        .finally(() => {
          listing = null;
        });
      const keys = await listing;
      const end = sortedIndex(keys, `${prefix}\uffff`);
      return keys.slice(sortedIndex(keys, prefix), end);
    },
  });
};

/** A phone never clears an app's storage by itself. */
export const askToKeepStorage = async () => true;

/** A phone stops the app before clearing its storage, so this never fires. */
export const onStorageCleared = () => () => {};
