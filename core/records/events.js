// Events, such as decisions, moves and payments, are only ever added. A mistaken one is
// taken back by an `undo` record.
import {memoizeByRef} from '../utils/memoizeByRef.js';

const undoneIn = memoizeByRef(undos => new Set(undos.map(undo => undo.factId)));

export const isUndone = (jobRecords, event) =>
  undoneIn(jobRecords.undos).has(event.id);

/** The events in one of a job's collections that have not been undone, oldest first. */
export const activeEvents = (jobRecords, collection) =>
  jobRecords[collection].filter(event => !isUndone(jobRecords, event));

/**
 * The id is derived from the event's, so two phones that undo one event write the same record.
 */
export const undoEdit = event => ({
  type: 'undo',
  recordId: `undo-${event.id.slice(-95)}`,
  fields: {jobId: event.jobId, factId: event.id},
});

/** When a job was last marked lost, in the server's order, or -1. */
export const lostOrderOf = jobRecords =>
  activeEvents(jobRecords, 'moves').findLast(({to}) => to === 'lost')?.order ??
  -1;
