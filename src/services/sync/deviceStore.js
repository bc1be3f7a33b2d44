// One account's data on the device: one key for each record, queue entry and
// kept value, so a save costs the same at any size.
//
// Nothing in this folder imports React Native or an alias, so that Node runs
// the same client in the sync tests and the benchmark.
import {inBatches} from '../../../core/index.js';

const STORE_FORMAT = 1;

// One AsyncStorage batch is one transaction, of fewer than 999 keys on Android.
const BATCH = 900;

/** `MIGRATIONS[n]` takes a storage from format n to n + 1. */
const MIGRATIONS = [async () => {}];

const inStoreBatches = keys => inBatches(keys, BATCH);

const migrate = async storage => {
  const found = Number(await storage.getItem('format'));
  if (found > STORE_FORMAT) {
    throw new Error(
      'Your records were saved by a newer version of this app. Update the app to open them.',
    );
  }
  for (let format = found; format < STORE_FORMAT; format++) {
    await MIGRATIONS[format](storage);
    await storage.setItem('format', String(format + 1));
  }
};

/** Keys are `<section>/<name>`, and values are JSON. */
export const openDeviceStore = async storage => {
  await migrate(storage);
  const keysIn = section => storage.getKeysUnder(`${section}/`);
  /** The `[name, value]` pairs of up to one batch of neighbouring keys. */
  const readRun = async keys =>
    (await storage.getRun(keys))
      // Another tab can remove a key after it was listed.
      .filter(([, text]) => text !== null)
      .map(([key, text]) => [
        key.slice(key.indexOf('/') + 1),
        JSON.parse(text),
      ]);
  let isSealed = false;
  return {
    seal: () => {
      isSealed = true;
    },
    get: async keys => {
      const texts = await storage.getMany(keys);
      return keys.map(key => JSON.parse(texts[key]));
    },
    keysIn,
    readRun,
    /** For each section, its `[name, value]` pairs. */
    read: async (...sections) => {
      const pairsIn = async section => {
        const runs = inStoreBatches(await keysIn(section));
        return [section, (await Promise.all(runs.map(readRun))).flat()];
      };
      return Object.fromEntries(await Promise.all(sections.map(pairsIn)));
    },
    /** Takes `[key, value]` pairs; the last is never stored before the rest. */
    write: async pairs => {
      const texts = pairs.map(([key, value]) => [key, JSON.stringify(value)]);
      for (const batch of inStoreBatches(texts)) {
        if (!isSealed) {
          await storage.setMany(Object.fromEntries(batch));
        }
      }
    },
    remove: async keys => {
      for (const batch of inStoreBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
};
