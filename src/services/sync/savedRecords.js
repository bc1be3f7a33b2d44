// Stores confirmed records as `record/<job id>/<type>/<id>`, so that a job's records sort
// together. A list of the live jobs lets the app open without reading the past ones. That
// list only affects the order of loading, and never what is kept.
import isEqual from 'fast-deep-equal';

import {
  EMPTY_RECORD_INDEX,
  inBatches,
  isRecordType,
  jobRecordsIn,
  recordIn,
  recordsByJobIn,
  withRecords,
} from '../../../core/records/index.js';
import {liveJobIdsAmong, settledOn} from '../../../core/jobs/index.js';

// Null if there are no past jobs.
const LIVE_JOBS = 'sync/liveJobs';

// Replaces the job id for records that belong to no job. No real id contains "!".
const NO_JOB = '!';

// Small enough that loading one step never noticeably delays a tap.
const RECORDS_PER_STEP = 200;

const jobIdOf = ({type, id, fields}) =>
  type === 'job' ? id : (fields?.jobId ?? NO_JOB);

const keyOf = record => `record/${jobIdOf(record)}/${record.type}/${record.id}`;

const jobIdInKey = key => key.slice(7, key.indexOf('/', 7));

const recordFrom = ([name, fields]) => {
  const [, type, id] = name.split('/');
  return {type, id, fields};
};

const recordIndexFrom = sections =>
  withRecords(
    EMPTY_RECORD_INDEX,
    Object.values(sections).flat().map(recordFrom),
  );

/** Sorted keys as runs of neighbours, leaving out those of `jobIds`. */
const runsApartFrom = (keys, jobIds) => {
  const runs = [[]];
  for (const key of keys) {
    if (!jobIds.has(jobIdInKey(key))) {
      runs.at(-1).push(key);
    } else if (runs.at(-1).length > 0) {
      runs.push([]);
    }
  }
  return runs.flatMap(run => inBatches(run, RECORDS_PER_STEP));
};

export const savedRecordsIn = store => {
  let markedOn = null;

  // Read each time, since another tab may have changed it.
  const readLiveJobIds = async () => (await store.get([LIVE_JOBS]))[0];

  const readAll = async () => ({
    confirmed: recordIndexFrom(await store.read('record')),
  });

  // Loads past jobs in small steps, caching each job's totals, so that the screen
  // stays responsive.
  const readInSteps = async (recordIndex, readJobIds) => {
    let whole = recordIndex;
    for (const run of runsApartFrom(await store.keysIn('record'), readJobIds)) {
      const records = (await store.readRun(run)).map(recordFrom);
      whole = withRecords(whole, records);
      records
        .filter(({type}) => type === 'job')
        .forEach(({id}) => settledOn(jobRecordsIn(whole, id)));
    }
    return whole;
  };

  // A record of a type from a later release is stored but not indexed, so its key
  // must be searched for.
  const keysOfRemoved = async (removals, confirmed) => {
    const isKnown = ({type}) => isRecordType(type);
    const keys = removals.every(isKnown) ? [] : await store.keysIn('record');
    return removals.flatMap(({type, id}) =>
      isKnown({type})
        ? keyOf({type, id, fields: recordIn(confirmed, type, id)})
        : keys.filter(key => key.endsWith(`/${type}/${id}`)),
    );
  };

  const liveJobsWritesFor = async keys => {
    const live = await readLiveJobIds();
    if (!live) {
      return [];
    }
    const wanted = new Set([...live, ...keys.map(jobIdInKey)]);
    wanted.delete(NO_JOB);
    return wanted.size > live.length ? [[LIVE_JOBS, [...wanted].sort()]] : [];
  };

  return {
    readAll,

    /**
     * Reads the live jobs. If there are past jobs too, `readRest` resolves to the index
     * with them added.
     */
    readLiveFirst: async () => {
      const live = await readLiveJobIds();
      if (!live) {
        return readAll();
      }
      const first = [NO_JOB, ...live];
      const confirmed = recordIndexFrom(
        await store.read(...first.map(jobId => `record/${jobId}`)),
      );
      return {
        confirmed,
        readRest: () => readInSteps(confirmed, new Set(first)),
      };
    },

    /** The keys to write and remove for a pulled page. Any job that it changes becomes live. */
    writesFor: async (page, confirmed) => {
      const pairs = page
        .filter(({removed}) => !removed)
        .map(record => [keyOf(record), record.fields]);
      const keysToRemove = await keysOfRemoved(
        page.filter(({removed}) => removed),
        confirmed,
      );
      const touched = [...pairs.map(([key]) => key), ...keysToRemove];
      return {
        keysToRemove,
        pairs: [...(await liveJobsWritesFor(touched)), ...pairs],
      };
    },

    /**
     * Updates the list of live jobs. A job becomes past after a number of days, so
     * once a day is enough.
     */
    markPastJobs: async (confirmed, today) => {
      if (markedOn !== today) {
        const recordsByJob = recordsByJobIn(confirmed);
        const live = liveJobIdsAmong(recordsByJob, today).sort();
        const wanted = live.length < recordsByJob.length ? live : null;
        if (!isEqual(wanted, await readLiveJobIds())) {
          await store.write([[LIVE_JOBS, wanted]]);
        }
        markedOn = today;
      }
    },
  };
};
