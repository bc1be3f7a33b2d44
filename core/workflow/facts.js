// Facts are only ever added. One that was a slip is taken back by an `undo`.
import {perFile} from '../records/books.js';

const undoneIn = perFile(undos => new Set(undos.map(undo => undo.factId)));

export const isUndone = (file, fact) => undoneIn(file.undos).has(fact.id);

/** The facts on one of a file's shelves that still stand, oldest first. */
export const standingFacts = (file, shelf) =>
  file[shelf].filter(fact => !isUndone(file, fact));

/** Two phones that undo one fact write the same record. */
export const undoEdit = fact => ({
  type: 'undo',
  recordId: `undo-${fact.id.slice(-95)}`,
  fields: {jobId: fact.jobId, factId: fact.id},
});

/** When a job was last marked lost, in the server's order, or -1. */
export const lostOrderOf = file =>
  standingFacts(file, 'moves').findLast(({to}) => to === 'lost')?.order ?? -1;
