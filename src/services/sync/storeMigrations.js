// Migrates a device's store to this release's format. No transaction can span a whole store, so
// the result is first written under "staged/", and moved into place only once it is complete.
import {readCursor, writeCursor} from '../../../core/records/index.js';
import {storeToFormat2} from '../../../core/migrations/index.js';
import {inStoreBatches} from './bulkReads.js';
import {byPosition} from './queueEntries.js';

/** `MIGRATIONS[n]` takes a store from format n to n + 1. */
const MIGRATIONS = {1: storeToFormat2};
const STORE_FORMAT = 2;

const STAGED = 'staged/';
const PROGRESS = 'sync/progress';
const SECTIONS = ['record/', 'queue/', 'kept/'];

const writeAll = async (storage, pairs) => {
  for (const batch of inStoreBatches(pairs)) {
    await storage.setMany(Object.fromEntries(batch));
  }
};

const removeAll = async (storage, keys) => {
  for (const batch of inStoreBatches(keys)) {
    await storage.removeMany(batch);
  }
};

const contentsOf = ([records, queue, kept], asOf) => ({
  records: records.map(([key, text]) => {
    const [, , type, id] = key.split('/');
    return {type, id, fields: JSON.parse(text), asOf};
  }),
  queue: queue.map(([, text]) => JSON.parse(text)).sort(byPosition),
  kept: Object.fromEntries(
    kept.map(([key, text]) => [key.slice('kept/'.length), JSON.parse(text)]),
  ),
});

const pairsOf = ({records, queue, kept}) =>
  [
    ...records.map(({type, id, fields}) => [
      `record/${type === 'job' ? id : (fields.jobId ?? '!')}/${type}/${id}`,
      fields,
    ]),
    ...queue.map(entry => [`queue/${entry.position}/${entry.body.id}`, entry]),
    ...Object.entries(kept).map(([name, value]) => [`kept/${name}`, value]),
  ].map(([key, value]) => [key, JSON.stringify(value)]);

// A record's new form can depend on other records that this device had not yet pulled. So the
// next pull fetches everything again, and the server's result replaces the device's own.
const fromTheStart = progress =>
  JSON.stringify({
    ...progress,
    cursor: writeCursor({...readCursor(progress.cursor), position: 0}),
  });

/** Writes the migrated store under "staged/". An empty value marks a key to delete. */
const stage = async (storage, migration) => {
  await removeAll(storage, await storage.getKeysUnder(STAGED));
  const progress = JSON.parse(await storage.getItem(PROGRESS));
  const asOf = progress?.cursor ? readCursor(progress.cursor).wholeAt : 0;
  const sections = await storage.getUnder(SECTIONS);
  const next = new Map([
    ...sections.flat().map(([key]) => [key, '']),
    ...pairsOf(migration(contentsOf(sections, asOf), asOf)),
    ...(progress?.cursor ? [[PROGRESS, fromTheStart(progress)]] : []),
  ]);
  await writeAll(
    storage,
    [...next].map(([key, text]) => [STAGED + key, text]),
  );
};

const moveStagedIn = async storage => {
  const [staged] = await storage.getUnder([STAGED]);
  const pairs = staged.map(([key, text]) => [key.slice(STAGED.length), text]);
  await writeAll(
    storage,
    pairs.filter(([, text]) => text),
  );
  await removeAll(storage, [
    ...pairs.filter(([, text]) => !text).map(([key]) => key),
    ...staged.map(([key]) => key),
  ]);
};

/** A format such as 1.5 means that format 2 is staged. Any step may be cut off and run again. */
export const migrate = async storage => {
  let format = Number(await storage.getItem('format'));
  const reach = next => storage.setItem('format', String((format = next)));
  if (format > STORE_FORMAT) {
    throw new Error(
      'Your records were saved by a newer version of this app. Update the app to open them.',
    );
  }
  if (!format) {
    await reach(STORE_FORMAT);
  }
  while (format < STORE_FORMAT) {
    if (Number.isInteger(format)) {
      await stage(storage, MIGRATIONS[format]);
    } else {
      await moveStagedIn(storage);
    }
    await reach(format + 0.5);
  }
};
