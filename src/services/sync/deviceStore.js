// One account's data on the device. Each record, queue entry and piece of device state has
// its own key, so a save takes the same time however much is stored.
//
// Nothing in this folder imports React Native or an alias, so that Node can run the same
// client in the sync tests and the benchmark.
import {inStoreBatches} from './bulkReads.js';
import {migrate} from './storeMigrations.js';

const valuesIn = pairs =>
  pairs.map(([key, text]) => [
    key.slice(key.indexOf('/') + 1),
    JSON.parse(text),
  ]);

/** Keys are `<section>/<name>`, and values are JSON. */
export const openDeviceStore = async storage => {
  await migrate(storage);
  const keysIn = section => storage.getKeysUnder(`${section}/`);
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
    /** The `[name, value]` pairs of neighbouring keys. */
    readRun: async keys => valuesIn(await storage.getRun(keys)),
    /** For each section, its `[name, value]` pairs. */
    read: async (...sections) => {
      const found = await storage.getUnder(sections.map(name => `${name}/`));
      return Object.fromEntries(
        sections.map((name, at) => [name, valuesIn(found[at])]),
      );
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
