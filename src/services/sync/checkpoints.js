// Saves the progress of a round of sync, so that an interrupted round resumes where it
// stopped, even after a restart.
//
// These keys are in the same section as the cursor, and are cleared with it. Without the
// cursor we could not tell that a server restore had made them out of date.
const ANSWERS = 'sync/answers';
const OFFERED = 'sync/offered';

export const checkpointsIn = store => ({
  /** The server's answers to entries that have yet to leave the queue, as `[id, answer]`. */
  readAnswers: async () => (await store.get([ANSWERS]))[0] ?? [],
  saveAnswers: answers => store.write([[ANSWERS, [...answers]]]),
  dropAnswers: () => store.remove([ANSWERS]),

  /** `{epoch, cursor, count, lastId}`: the records that a restored server has been offered. */
  readOffered: async () => (await store.get([OFFERED]))[0],
  saveOffered: offered => store.write([[OFFERED, offered]]),
  dropOffered: () => store.remove([OFFERED]),
});
