// One round of sync: push the queue in order, take in what is new, then settle.
// A round that breaks off changes nothing in the queue, and repeats are harmless.
import {
  completeRecords,
  followMovedSends,
  inBatches,
  inRecoveryOrder,
  MAX_CHANGES_PER_PUSH,
  RECORD_TYPES,
  recordsIn,
  updateOf,
  withRemovals,
} from '../../../core/index.js';
import {statusOf} from './apiClient.js';

/** The changes from `from` that go in one push: up to the next send. */
const changesFrom = (queue, from) => {
  const next = queue.slice(from, from + MAX_CHANGES_PER_PUSH);
  const sendAt = next.findIndex(({kind}) => kind === 'send');
  return sendAt < 0 ? next : next.slice(0, sendAt);
};

/** Says whether the reply brought all that is new, as it does for a phone that had missed nothing. */
const pushBatch = async (changes, replica, remote, answers) => {
  const {confirmed, cursor} = replica.state();
  const {results, page} = await remote.push(changes, cursor);
  results.forEach(result => answers.set(result.id, result));
  if (page) {
    const taken = changes.filter(({id}) => answers.get(id).status === 200);
    const records = completeRecords(page.records, confirmed, taken);
    await replica.receive({...page, records});
  }
  return Boolean(page);
};

const pushQueue = async (replica, remote) => {
  const {queue} = replica.state();
  const answers = new Map();
  const movedTo = new Map();
  let isCurrent = false;
  for (let at = 0; at < queue.length;) {
    if (queue[at].kind === 'send') {
      const {type, recordId, ...send} = queue[at++].body;
      const call = type === 'quote' ? remote.sendQuote : remote.sendInvoice;
      const answer = await call(recordId, send, replica.state().cursor);
      answers.set(send.id, {...answer, claimed: send.number});
      if (answer.status === 200 && answer.recordId !== recordId) {
        movedTo.set(recordId, answer.recordId);
      }
      isCurrent = false;
    } else {
      const batch = changesFrom(queue, at);
      const changes = batch.map(({body}) => followMovedSends(body, movedTo));
      isCurrent = await pushBatch(changes, replica, remote, answers);
      at += batch.length;
    }
  }
  return {answers, isCurrent};
};

const pullSince = async (cursor, replica, remote, onReceived) => {
  let received = 0;
  let page = await remote.pull(cursor);
  while (page) {
    received += page.records.length;
    // The next page travels while this one is written.
    [, page] = await Promise.all([
      replica.receive(page),
      page.more ? remote.pull(page.cursor) : null,
    ]);
    if (page) {
      onReceived?.(received);
    }
  }
};

// What the server refuses here stays on the phone: a pull only ever adds to it.
const offerAgain = async (replica, remote, onPicturesLost) => {
  const {confirmed, cursor} = replica.state();
  const held = inRecoveryOrder(
    Object.keys(RECORD_TYPES).flatMap(type =>
      recordsIn(confirmed, type).map(record => updateOf(type, record)),
    ),
  );
  const records = withRemovals(held, await replica.readRemovals());
  for (const batch of inBatches(records, MAX_CHANGES_PER_PUSH)) {
    const missingPictures = await remote.recover(batch, cursor);
    await onPicturesLost?.(missingPictures);
  }
};

/** Gives the server's `answers` by entry id, and what was `refused` or `revised`. */
export const syncRound = async (replica, remote, listeners = {}) => {
  const {onReceived, onPicturesLost} = listeners;
  const exchange = async () => {
    const {answers, isCurrent} = await pushQueue(replica, remote);
    if (!isCurrent) {
      await pullSince(replica.state().cursor, replica, remote, onReceived);
    }
    const verdicts = await replica.settle(answers);
    await replica.markPastJobs();
    return {answers, ...verdicts};
  };
  await replica.catchUp();
  return exchange().catch(async error => {
    // 412: the server was restored from a backup, and lacks some of our records.
    if (statusOf(error) !== 412) {
      throw error;
    }
    await offerAgain(replica, remote, onPicturesLost);
    await pullSince(undefined, replica, remote, onReceived);
    return exchange();
  });
};
