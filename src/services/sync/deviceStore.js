// One account's data on the device: one key for each record, queue entry and
// kept value, so a save costs the same at any size.
//
// Nothing in this folder imports React Native or an alias, so that Node runs
// the same client in the sync tests and the benchmark.
export const STORE_FORMAT = 1;

// One AsyncStorage batch is one transaction, of fewer than 999 keys on Android.
const BATCH = 900;

/** `MIGRATIONS[n]` takes an AsyncStorage from format n to n + 1. */
const MIGRATIONS = [async () => {}];

const inBatches = items =>
  Array.from({length: Math.ceil(items.length / BATCH)}, (_, at) =>
    items.slice(at * BATCH, (at + 1) * BATCH),
  );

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
  return {
    get: async keys => {
      const texts = await storage.getMany(keys);
      return keys.map(key => JSON.parse(texts[key]));
    },
    /** For each section, its `[name, value]` pairs. */
    read: async (...sections) => {
      const found = Object.fromEntries(sections.map(name => [name, []]));
      const sectionOf = key => key.slice(0, key.indexOf('/'));
      const keys = (await storage.getAllKeys()).filter(key =>
        sections.includes(sectionOf(key)),
      );
      for (const batch of inBatches(keys)) {
        for (const [key, text] of Object.entries(
          await storage.getMany(batch),
        )) {
          // Another tab can remove a key between the two reads.
          if (text !== null) {
            const section = sectionOf(key);
            found[section].push([
              key.slice(section.length + 1),
              JSON.parse(text),
            ]);
          }
        }
      }
      return found;
    },
    /** Takes `[key, value]` pairs; the last is never stored before the rest. */
    write: async pairs => {
      const texts = pairs.map(([key, value]) => [key, JSON.stringify(value)]);
      for (const batch of inBatches(texts)) {
        await storage.setMany(Object.fromEntries(batch));
      }
    },
    remove: async keys => {
      for (const batch of inBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
};
