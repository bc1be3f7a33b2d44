// Confirmed records in the device store, as `record/<job id>/<type>/<id>`, so
// that a job's records are neighbours. A `past/<job id>` key lets the app open
// without waiting for that job. It is only a hint, and never decides what is kept.
import {
  EMPTY_BOOKS,
  isRecordType,
  jobFileIn,
  jobFilesIn,
  pastJobIdsAmong,
  recordIn,
  settledOn,
  withRecords,
} from '../../../core/index.js';
import {inStoreBatches} from './deviceStore.js';

// No id holds a "!", so it stands for the records that belong to no job.
const NO_JOB = '!';

const jobIdOf = ({type, id, fields}) =>
  type === 'job' ? id : (fields?.jobId ?? NO_JOB);

const keyOf = record => `record/${jobIdOf(record)}/${record.type}/${record.id}`;

const jobIdInKey = key => key.slice(7, key.indexOf('/', 7));

const hintOf = jobId => `past/${jobId}`;

const recordFrom = ([name, fields]) => {
  const [, type, id] = name.split('/');
  return {type, id, fields};
};

/** Sorted keys as runs of neighbours, for live jobs and for past ones. */
const runsOf = (keys, past) => {
  const runs = {live: [], past: []};
  let [run, side] = [];
  for (const key of keys) {
    const belongs = past.has(jobIdInKey(key)) ? runs.past : runs.live;
    if (belongs !== side) {
      [run, side] = [[], belongs];
      side.push(run);
    }
    run.push(key);
  }
  return {
    live: runs.live.flatMap(inStoreBatches),
    past: runs.past.flatMap(inStoreBatches),
  };
};

export const savedRecordsIn = store => {
  let past = new Set();
  let markedOn = null;

  const list = async () => {
    const [keys, hints] = await Promise.all(
      ['record', 'past'].map(store.keysIn),
    );
    past = new Set(hints.map(key => key.slice('past/'.length)));
    return runsOf(keys, past);
  };

  const readAtOnce = async runs => {
    const pairs = (await Promise.all(runs.map(store.readRun))).flat();
    return withRecords(EMPTY_BOOKS, pairs.map(recordFrom));
  };

  // A run at a time, with its figures worked out, so the screen keeps answering.
  const readInSteps = async (books, runs) => {
    let whole = books;
    for (const run of runs) {
      const records = (await store.readRun(run)).map(recordFrom);
      whole = withRecords(whole, records);
      records
        .filter(({type}) => type === 'job')
        .forEach(({id}) => settledOn(jobFileIn(whole, id)));
    }
    return whole;
  };

  // A later release's type of record is in no books, so its key has to be looked for.
  const keysOfRemoved = async (removals, confirmed) => {
    const isKnown = ({type}) => isRecordType(type);
    const keys = removals.every(isKnown) ? [] : await store.keysIn('record');
    return removals.flatMap(({type, id}) =>
      isKnown({type})
        ? keyOf({type, id, fields: recordIn(confirmed, type, id)})
        : keys.filter(key => key.endsWith(`/${type}/${id}`)),
    );
  };

  return {
    readAll: async () => {
      const runs = await list();
      return {confirmed: await readAtOnce([...runs.live, ...runs.past])};
    },

    /** `readRest`, where there are past jobs, gives the books with them too. */
    readLiveFirst: async () => {
      const runs = await list();
      const confirmed = await readAtOnce(runs.live);
      return {
        confirmed,
        readRest:
          runs.past.length > 0 && (() => readInSteps(confirmed, runs.past)),
      };
    },

    /** What stores a pulled page. A job that it touches is no longer past. */
    writesFor: async (page, confirmed) => {
      const pairs = page
        .filter(({removed}) => !removed)
        .map(record => [keyOf(record), record.fields]);
      const gone = await keysOfRemoved(
        page.filter(({removed}) => removed),
        confirmed,
      );
      const touched = new Set(
        [...pairs.map(([key]) => key), ...gone].map(jobIdInKey),
      );
      const revived = [...touched].filter(id => past.delete(id));
      return {keysToRemove: [...revived.map(hintOf), ...gone], pairs};
    },

    /** Jobs become past by the day, so once a day is enough. */
    markPastJobs: async (confirmed, today) => {
      if (markedOn !== today) {
        const wanted = new Set(pastJobIdsAmong(jobFilesIn(confirmed), today));
        const added = [...wanted].filter(id => !past.has(id));
        await store.remove([...past].filter(id => !wanted.has(id)).map(hintOf));
        await store.write(added.map(id => [hintOf(id), true]));
        [past, markedOn] = [wanted, today];
      }
    },
  };
};
