// Reads and writes the replica's records, queue and cursor in the device store.
import {recordIn, recordsIn, withRecords} from '../../../core/records/index.js';
import {byPosition} from './queueEntries.js';
import {readRemovals, removalMarksOf} from './removalMarks.js';
import {savedRecordsIn} from './savedRecords.js';

const PROGRESS = 'sync/progress';
const LAST_ENTRY = 'sync/lastEntry';

// Two tabs can take the same position, so the id is part of the key.
const keyOfEntry = ({position, body}) => `queue/${position}/${body.id}`;

const entriesFrom = pairs => pairs.map(([, entry]) => entry).sort(byPosition);

/** A pull that was cut off can leave a job whose customer is on a later page. */
export const withoutOrphans = recordIndex =>
  withRecords(
    recordIndex,
    recordsIn(recordIndex, 'job')
      .filter(job => !recordIn(recordIndex, 'customer', job.customerId))
      .map(({id}) => ({type: 'job', id, removed: true})),
  );

export const savedIndexIn = store => {
  const records = savedRecordsIn(store);
  const withQueue = readRecords => async () => {
    const [read, saved] = await Promise.all([
      readRecords(),
      store.read('queue', 'refused'),
    ]);
    return {
      ...read,
      queue: entriesFrom(saved.queue),
      refusals: entriesFrom(saved.refused),
    };
  };

  return {
    /**
     * Two small values that change with every write, so that a tab can detect
     * another tab's writes.
     */
    readMarks: async () => {
      const [progress, lastEntry] = await store.get([PROGRESS, LAST_ENTRY]);
      return {progress: progress ?? {isWhole: false}, lastEntry};
    },

    readAll: withQueue(records.readAll),
    readLiveFirst: withQueue(records.readLiveFirst),
    readRemovals: () => readRemovals(store),
    markPastJobs: records.markPastJobs,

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
    addPage: async (page, progress, confirmed) => {
      const {keysToRemove, pairs} = await records.writesFor(page, confirmed);
      await store.remove(keysToRemove);
      await store.write([
        ...pairs,
        ...removalMarksOf(page),
        [PROGRESS, progress],
      ]);
    },
  };
};
