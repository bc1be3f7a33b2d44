// How far a round of sync has got, kept on the device, so that one which
// breaks off carries on from there, even after a restart.
//
// They lie beside the cursor, and go when it does: only the cursor reveals
// that a restore has undone them.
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
