// One round of sync: push the queue in order, take in what is new, then settle.
// A round that breaks off changes nothing in the queue, and repeats are harmless.
import {
  completeRecords,
  followMovedSends,
  inRecoveryOrder,
  MAX_CHANGES_PER_PUSH,
  RECORD_TYPES,
  recordsIn,
  updateOf,
  withRemovals,
} from '../../../core/index.js';
import {statusOf} from './apiClient.js';

// Small enough to cross a poor connection within the timeout.
const MAX_BATCH_CHARACTERS = 1000000;

/** The items from `from` that fit one request; the first always does. */
const batchFrom = (items, from, belongs = () => true) => {
  const batch = [];
  let size = 0;
  for (const item of items.slice(from, from + MAX_CHANGES_PER_PUSH)) {
    size += JSON.stringify(item).length;
    if (!belongs(item) || (size > MAX_BATCH_CHARACTERS && batch.length > 0)) {
      break;
    }
    batch.push(item);
  }
  return batch;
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
      const batch = batchFrom(queue, at, ({kind}) => kind === 'change');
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
  for (let at = 0; at < records.length;) {
    const batch = batchFrom(records, at);
    const {missingPictures} = await remote.recover(batch, cursor);
    await onPicturesLost?.(missingPictures);
    at += batch.length;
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
