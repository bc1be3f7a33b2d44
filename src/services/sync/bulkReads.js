// Adds bulk reads, which opening a large business needs, to a storage that can only read by key.
import {inBatches} from '../../../core/records/index.js';

// One AsyncStorage batch is one transaction, of fewer than 999 keys on Android.
const BATCH = 900;

export const inStoreBatches = items => inBatches(items, BATCH);

export const withBulkReads = storage => {
  const getRun = async keys =>
    (await Promise.all(inStoreBatches(keys).map(run => storage.getMany(run))))
      .flatMap(Object.entries)
      // A key can be removed after it was listed.
      .filter(([, text]) => text !== null);
  return {
    ...storage,
    /** The `[key, text]` pairs of keys that are neighbours in sorted order. */
    getRun,
    /** For each prefix, its pairs in that order. */
    getUnder: prefixes =>
      Promise.all(
        prefixes.map(async prefix =>
          getRun(await storage.getKeysUnder(prefix)),
        ),
      ),
  };
};
