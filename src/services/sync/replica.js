// The device's copy of the records. It stores the records that the server has confirmed,
// and a queue of unconfirmed entries. Screens see the queue replayed on top of the
// confirmed records. So saving an edit is one write, and a refused edit is reverted by
// dropping its entry.
import isEqual from 'fast-deep-equal';

import {
  isSent,
  readCursor,
  recordIn,
  withRecords,
} from '../../../core/records/index.js';
import {checkpointsIn} from './checkpoints.js';
import {createSerialQueue} from './serialQueue.js';
import {
  EditRefused,
  entriesForEdits,
  entriesForSend,
  replay,
} from './queueEntries.js';
import {savedIndexIn, withoutOrphans} from './savedIndex.js';
import {applyResults} from './applyResults.js';

export const openReplica = async ({store, role, newId, now, onChange}) => {
  const saved = savedIndexIn(store);
  const inTurn = createSerialQueue();
  let marks = null;
  let confirmed;
  let queue;
  let refusals;
  let recordIndex;
  // Whether `confirmed` has pulled pages that the screens do not see yet.
  let isBehind = false;

  // Whether past jobs are still to be read from the store.
  let isOpening = false;

  // The server position up to which the screens have seen every change.
  let seenUpTo = 0;
  const markSeen = () => {
    const {cursor} = marks.progress;
    seenUpTo = cursor ? readCursor(cursor).wholeAt : 0;
  };

  const show = () => {
    markSeen();
    const shown = marks.progress.more ? withoutOrphans(confirmed) : confirmed;
    recordIndex = replay(shown, queue, role);
  };

  // `found` must be read before the data. If another tab writes in between, the
  // next check then notices.
  const load = async (read, found) => {
    const {readRest, ...loaded} = await read();
    ({confirmed, queue, refusals} = loaded);
    marks = found;
    isOpening = Boolean(readRest);
    show();
    return readRest;
  };

  const loadIfChanged = async (mustBeWhole = false) => {
    const found = await saved.readMarks();
    if (!isEqual(found, marks) || (mustBeWhole && isOpening)) {
      await load(saved.readAll, found);
      onChange();
    }
  };

  // The user can edit while past jobs load, since edits only add to the queue. Sync waits for it.
  const takeInPastJobs = async readRest => {
    const whole = await readRest();
    await inTurn(() => {
      if (isOpening) {
        confirmed = whole;
        isOpening = false;
        show();
        onChange();
      }
    });
  };

  const nextEntry = () => ({
    role,
    newId,
    seenUpTo,
    at: now(),
    position: (queue.at(-1)?.position ?? 0) + 1,
  });

  // Update memory only after the entries are stored, so that a failed write shows
  // nothing as saved.
  const enqueue = async ({entries}) => {
    if (entries.length > 0) {
      await saved.addEntries(entries);
      marks = {...marks, lastEntry: entries.at(-1).body.id};
      queue = [...queue, ...entries];
    }
  };

  const record = makeEntries =>
    inTurn(async () => {
      await loadIfChanged();
      const made = makeEntries();
      await enqueue(made);
      recordIndex = made.recordIndex;
      onChange();
      return made.entries.map(({body}) => body.id);
    });

  const finishRound = async answers => {
    const isAnswered = ({body}) => answers.has(body.id);
    const unanswered = () => queue.filter(entry => !isAnswered(entry));
    const rebased = replay(confirmed, unanswered(), role);
    markSeen();
    const pushOutcomes = applyResults(rebased, queue, answers, nextEntry());
    await enqueue(pushOutcomes);
    await saved.dropEntries(queue.filter(isAnswered), pushOutcomes.refused);
    queue = unanswered();
    if (pushOutcomes.refused.length > 0) {
      refusals = [...refusals, ...pushOutcomes.refused];
    }
    recordIndex = pushOutcomes.recordIndex;
    isBehind = false;
    onChange();
    return pushOutcomes;
  };

  const readRest = await load(saved.readLiveFirst, await saved.readMarks());
  let opening = null;

  return {
    state: () => ({
      recordIndex,
      confirmed,
      queue,
      refusals,
      isOpening,
      ...marks.progress,
    }),

    /** Loads the past jobs, on the first call, and anything that another tab has stored. */
    catchUp: async () => {
      // If this read fails, `loadIfChanged` below tries again and throws the error.
      opening ??= readRest && takeInPastJobs(readRest).catch(() => {});
      await opening;
      await inTurn(() => loadIfChanged(true));
    },

    readRemovals: saved.readRemovals,
    checkpoints: checkpointsIn(store),

    markPastJobs: () =>
      inTurn(() => saved.markPastJobs(confirmed, now().slice(0, 10))),

    /** Saves all of the edits or none, and gives their change ids. */
    commit: edits =>
      record(() => {
        const list = typeof edits === 'function' ? edits(recordIndex) : edits;
        return entriesForEdits(recordIndex, list, nextEntry());
      }),

    /** Freezes and numbers a draft. Gives the send's id, unless it was sent before. */
    send: async (type, recordId, today) => {
      const [sendId] = await record(() => {
        const draft = recordIn(recordIndex, type, recordId);
        if (!draft) {
          throw new EditRefused(`This ${type} has been deleted.`);
        }
        return isSent(draft)
          ? {entries: [], recordIndex}
          : entriesForSend(recordIndex, {type, draft, today}, nextEntry());
      });
      return sendId;
    },

    /** Stores one page of a pull. The screens do not see it until the round ends. */
    receive: ({records, cursor, more}) =>
      inTurn(async () => {
        const progress = {
          cursor,
          more,
          isWhole: marks.progress.isWhole || !more,
        };
        if (records.length > 0 || !isEqual(progress, marks.progress)) {
          await saved.addPage(records, progress, confirmed);
          confirmed = withRecords(confirmed, records);
          marks = {...marks, progress};
          isBehind = true;
        }
      }),

    /**
     * Ends a round of sync. `answers` are the server's, by entry id. Answered entries leave
     * the queue only now, after the pull has brought their results, so an edit never
     * disappears from the screen in between.
     */
    finishRound: answers =>
      inTurn(async () => {
        const {refused = [], revised = []} =
          isBehind || answers.size > 0 ? await finishRound(answers) : {};
        return {refused, revised};
      }),

    discardQueue: () =>
      inTurn(async () => {
        await saved.dropEntries(queue, []);
        queue = [];
        recordIndex = confirmed;
        onChange();
      }),

    dismissRefusal: id =>
      inTurn(async () => {
        await saved.dropRefusal(id);
        refusals = refusals.filter(({body}) => body.id !== id);
        onChange();
      }),
  };
};
