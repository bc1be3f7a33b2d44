// One round of sync: push the queue in order, pull what is new, then drop the answered
// entries. An interrupted round leaves the queue unchanged, and the next round resumes from
// its checkpoints. Sending an entry twice is harmless.
import {followMovedSends} from '../../../core/sending/index.js';
import {
  inRecoveryOrder,
  MAX_CHANGES_PER_PUSH,
  RECORD_TYPES,
  recordsIn,
  updateOf,
  withRemovals,
} from '../../../core/records/index.js';
import {statusOf} from './apiClient.js';

/** The changes from `from` that go in one push: up to the next send. */
const changesFrom = (queue, from) => {
  const next = queue.slice(from, from + MAX_CHANGES_PER_PUSH);
  const sendAt = next.findIndex(({kind}) => kind === 'send');
  return sendAt < 0 ? next : next.slice(0, sendAt);
};

/**
 * Pushes changes, of which the remote may take only the first few. `isCurrent` means that
 * the reply included everything new, so no pull is needed.
 */
const pushBatch = async (changes, replica, remote) => {
  const {results, page} = await remote.push(changes, replica.state().cursor);
  if (page) {
    await replica.receive(page);
  }
  return {
    answered: results.map((result, at) => [changes[at].id, result]),
    isCurrent: Boolean(page),
  };
};

const pushSend = async ({type, recordId, ...send}, replica, remote) => {
  const call = type === 'quote' ? remote.sendQuote : remote.sendInvoice;
  const answer = await call(recordId, send, replica.state().cursor);
  return {
    answered: [[send.id, {...answer, claimed: send.number}]],
    isCurrent: false,
  };
};

/** For each draft that the server sent as a new revision, that revision's id. */
const movedSendsIn = (queue, answers) =>
  new Map(
    queue
      .filter(
        ({kind, body}) =>
          kind === 'send' && answers.get(body.id)?.status === 200,
      )
      .map(({body}) => [body.recordId, answers.get(body.id).recordId])
      .filter(([from, to]) => from !== to),
  );

const pushQueue = async (replica, remote, onProgress) => {
  const saved = new Map(await replica.checkpoints.readAnswers());
  const {queue} = replica.state();
  const answers = new Map(
    queue
      .filter(({body}) => saved.has(body.id))
      .map(({body}) => [body.id, saved.get(body.id)]),
  );
  const unanswered = queue.filter(({body}) => !answers.has(body.id));
  let hasCheckpoint = saved.size > 0;
  let isCurrent = false;
  for (let at = 0; at < unanswered.length;) {
    if (answers.size > 0) {
      onProgress({step: 'sending', done: answers.size, total: queue.length});
    }
    const movedTo = movedSendsIn(queue, answers);
    const changes = changesFrom(unanswered, at).map(({body}) =>
      followMovedSends(body, movedTo),
    );
    const outcome = await (changes.length > 0
      ? pushBatch(changes, replica, remote)
      : pushSend(unanswered[at].body, replica, remote));
    outcome.answered.forEach(([id, answer]) => answers.set(id, answer));
    at += outcome.answered.length;
    isCurrent = outcome.isCurrent;
    // Save a checkpoint only if another request follows, since only that could fail.
    if (at < unanswered.length || !isCurrent) {
      await replica.checkpoints.saveAnswers(answers);
      hasCheckpoint = true;
    }
  }
  return {answers, isCurrent, hasCheckpoint};
};

const pullSince = async (cursor, replica, remote, onProgress) => {
  let page = await remote.pull(cursor);
  while (page) {
    if (page.progress) {
      onProgress({step: 'fetching', ...page.progress});
    }
    // Download the next page while this one is being stored.
    [, page] = await Promise.all([
      replica.receive(page),
      page.more ? remote.pull(page.cursor) : null,
    ]);
  }
};

/** How many of the records were already sent to the server since this restore. */
const countOffered = (offered, records, {epoch, cursor}) =>
  epoch &&
  offered?.epoch === epoch &&
  offered.cursor === cursor &&
  offered.lastId === records[offered.count - 1]?.id
    ? offered.count
    : 0;

// Sends all our records to a restored server. Any that it refuses stay on the phone,
// because a pull never deletes a record just for being absent.
const offerAgain = async (replica, remote, epoch, listeners) => {
  const {checkpoints} = replica;
  const {confirmed, cursor} = replica.state();
  const held = inRecoveryOrder(
    Object.keys(RECORD_TYPES).flatMap(type =>
      recordsIn(confirmed, type).map(record => updateOf(type, record)),
    ),
  );
  const records = withRemovals(held, await replica.readRemovals());
  const offered = await checkpoints.readOffered();
  let count = countOffered(offered, records, {epoch, cursor});
  while (count < records.length) {
    listeners.onProgress({
      step: 'restoring',
      done: count,
      total: records.length,
    });
    const batch = records.slice(count, count + MAX_CHANGES_PER_PUSH);
    const {results, missingPictures = []} = await remote.recover(batch, cursor);
    await listeners.onPicturesLost?.(missingPictures);
    count += results.length;
    const lastId = records[count - 1].id;
    await checkpoints.saveOffered({epoch, cursor, count, lastId});
  }
};

/**
 * Gives the server's `answers` by entry id, and what was `refused` or `revised`.
 * `onProgress` gets `{step, done, total}` during work that takes several requests.
 */
export const syncRound = async (replica, remote, listeners = {}) => {
  const {onProgress = () => {}, onPicturesLost} = listeners;
  const exchange = async () => {
    const {answers, isCurrent, hasCheckpoint} = await pushQueue(
      replica,
      remote,
      onProgress,
    );
    if (!isCurrent) {
      await pullSince(replica.state().cursor, replica, remote, onProgress);
    }
    const pushOutcomes = await replica.finishRound(answers);
    if (hasCheckpoint) {
      await replica.checkpoints.dropAnswers();
    }
    await replica.markPastJobs();
    return {answers, ...pushOutcomes};
  };
  await replica.catchUp();
  return exchange().catch(async error => {
    // 412: the server was restored from a backup, and lacks some of our records.
    if (statusOf(error) !== 412) {
      throw error;
    }
    // The restore may also have lost the changes that it answered, so they must be sent again.
    await replica.checkpoints.dropAnswers();
    const {epoch} = error.response.data;
    await offerAgain(replica, remote, epoch, {onProgress, onPicturesLost});
    await pullSince(undefined, replica, remote, onProgress);
    await replica.checkpoints.dropOffered();
    return exchange();
  });
};
