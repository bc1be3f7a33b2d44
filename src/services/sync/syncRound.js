// One round of sync: push the queue in order, pull what is new, then settle.
// A round that breaks off changes nothing in the queue, and repeats are harmless.
import {followMovedSends, MAX_CHANGES_PER_PUSH} from '../../../core/index.js';

// Small enough to cross a poor connection within the timeout.
const MAX_PUSH_CHARACTERS = 400000;

const nextBatch = (queue, from) => {
  const batch = [];
  let size = 0;
  for (const {kind, body} of queue.slice(from, from + MAX_CHANGES_PER_PUSH)) {
    size += JSON.stringify(body).length;
    if (kind === 'send' || (size > MAX_PUSH_CHARACTERS && batch.length > 0)) {
      break;
    }
    batch.push(body);
  }
  return batch;
};

const pushQueue = async (queue, remote) => {
  const answers = new Map();
  const movedTo = new Map();
  for (let at = 0; at < queue.length;) {
    if (queue[at].kind === 'send') {
      const {type, recordId, ...send} = queue[at++].body;
      const call = type === 'quote' ? remote.sendQuote : remote.sendInvoice;
      const answer = await call(recordId, send);
      answers.set(send.id, {...answer, claimed: send.number});
      if (answer.status === 200 && answer.recordId !== recordId) {
        movedTo.set(recordId, answer.recordId);
      }
    } else {
      const batch = nextBatch(queue, at);
      const {results} = await remote.push(
        batch.map(change => followMovedSends(change, movedTo)),
      );
      results.forEach(result => answers.set(result.id, result));
      at += batch.length;
    }
  }
  return answers;
};

const pullAll = async (replica, remote, onReceived) => {
  let received = 0;
  let page = await remote.pull(replica.state().cursor);
  while (page) {
    received += page.records.length;
    // The next page travels while this one is written.
    [, page] = await Promise.all([
      replica.receive(page),
      page.more ? remote.pull(page.cursor) : null,
    ]);
    if (page) {
      onReceived(received);
    }
  }
};

/** Gives the server's `answers` by entry id, and what was `refused` or `revised`. */
export const syncRound = async (replica, remote, onReceived = () => {}) => {
  const answers = await pushQueue(replica.state().queue, remote);
  await pullAll(replica, remote, onReceived);
  return {answers, ...(await replica.settle(answers))};
};
