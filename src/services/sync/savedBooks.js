// The replica as it lies in the device store.
import {
  EMPTY_BOOKS,
  recordIn,
  recordsIn,
  withRecords,
} from '../../../core/index.js';
import {byPosition} from './queueEntries.js';

const PROGRESS = 'sync/progress';
const LAST_ENTRY = 'sync/lastEntry';

const keyOfRecord = ({type, id}) => `record/${type}/${id}`;

// Two tabs can take the same position, so the id is part of the key.
const keyOfEntry = ({position, body}) => `queue/${position}/${body.id}`;

const recordFrom = ([name, fields]) => {
  const [type, id] = name.split('/');
  return {type, id, fields};
};

const entriesFrom = pairs => pairs.map(([, entry]) => entry).sort(byPosition);

/** A pull that was cut off can leave a job whose customer is on a later page. */
export const withoutOrphans = books =>
  withRecords(
    books,
    recordsIn(books, 'job')
      .filter(job => !recordIn(books, 'customer', job.customerId))
      .map(({id}) => ({type: 'job', id, removed: true})),
  );

export const savedBooksIn = store => ({
  /** Two small values that change with any write, which is how a tab sees another's. */
  readMarks: async () => {
    const [progress, lastEntry] = await store.get([PROGRESS, LAST_ENTRY]);
    return {progress: progress ?? {isWhole: false}, lastEntry};
  },

  readAll: async () => {
    const saved = await store.read('record', 'queue', 'refused');
    return {
      confirmed: withRecords(EMPTY_BOOKS, saved.record.map(recordFrom)),
      queue: entriesFrom(saved.queue),
      refusals: entriesFrom(saved.refused),
    };
  },

  addEntries: entries =>
    store.write([
      ...entries.map(entry => [keyOfEntry(entry), entry]),
      [LAST_ENTRY, entries.at(-1).body.id],
    ]),

  dropEntries: async (entries, refused) => {
    await store.write(refused.map(each => [`refused/${each.body.id}`, each]));
    await store.remove(entries.map(keyOfEntry));
  },

  dropRefusal: id => store.remove([`refused/${id}`]),

  // The cursor goes last, so a crash only means that the page comes again.
  addPage: async (records, progress) => {
    const standing = records.filter(({removed}) => !removed);
    await store.remove(records.filter(({removed}) => removed).map(keyOfRecord));
    await store.write([
      ...standing.map(record => [keyOfRecord(record), record.fields]),
      [PROGRESS, progress],
    ]);
  },
});
