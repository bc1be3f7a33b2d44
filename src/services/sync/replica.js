// The device's copy of the books. It stores what the server has confirmed and
// the queue of what it has not; the screens see the queue replayed on top. So
// an edit is one write, and dropping a refused entry is all that reverts it.
import isEqual from 'fast-deep-equal';

import {isSent, recordIn, withRecords} from '../../../core/index.js';
import {createTurns} from './inTurn.js';
import {
  EditRefused,
  entriesForEdits,
  entriesForSend,
  replay,
} from './queueEntries.js';
import {savedBooksIn, withoutOrphans} from './savedBooks.js';
import {takeVerdicts} from './verdicts.js';

export const openReplica = async ({store, role, newId, now, onChange}) => {
  const saved = savedBooksIn(store);
  const inTurn = createTurns();
  let marks = null;
  let confirmed;
  let queue;
  let refusals;
  let books;
  // Whether `confirmed` holds pages that `books` does not show yet.
  let isBehind = false;

  // The marks are read first: a write in between is then seen next time.
  const loadIfChanged = async () => {
    const found = await saved.readMarks();
    if (isEqual(found, marks)) {
      return false;
    }
    ({confirmed, queue, refusals} = await saved.readAll());
    marks = found;
    const shown = marks.progress.more ? withoutOrphans(confirmed) : confirmed;
    books = replay(shown, queue, role);
    return true;
  };

  const nextEntry = () => ({
    role,
    newId,
    at: now(),
    position: (queue.at(-1)?.position ?? 0) + 1,
  });

  // Memory changes only once the device has the entries.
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
      books = made.books;
      onChange();
      return made.entries.map(({body}) => body.id);
    });

  const settle = async answers => {
    const isAnswered = ({body}) => answers.has(body.id);
    const unanswered = () => queue.filter(entry => !isAnswered(entry));
    const rebased = replay(confirmed, unanswered(), role);
    const verdicts = takeVerdicts(rebased, queue, answers, nextEntry());
    await enqueue(verdicts);
    await saved.dropEntries(queue.filter(isAnswered), verdicts.refused);
    queue = unanswered();
    if (verdicts.refused.length > 0) {
      refusals = [...refusals, ...verdicts.refused];
    }
    books = verdicts.books;
    isBehind = false;
    onChange();
    return verdicts;
  };

  await loadIfChanged();

  return {
    state: () => ({books, confirmed, queue, refusals, ...marks.progress}),

    /** Takes in what another tab has stored. */
    catchUp: () => inTurn(async () => (await loadIfChanged()) && onChange()),

    /** Saves all of the edits or none, and gives their change ids. */
    commit: edits =>
      record(() => {
        const list = typeof edits === 'function' ? edits(books) : edits;
        return entriesForEdits(books, list, nextEntry());
      }),

    /** Freezes and numbers a draft. Gives the send's id, unless it was sent before. */
    send: async (type, recordId, today) => {
      const [sendId] = await record(() => {
        const draft = recordIn(books, type, recordId);
        if (!draft) {
          throw new EditRefused(`This ${type} has been deleted.`);
        }
        return isSent(draft)
          ? {entries: [], books}
          : entriesForSend(books, {type, draft, today}, nextEntry());
      });
      return sendId;
    },

    /** Stores a page of a pull. The screens see it once it is settled. */
    receive: ({records, cursor, more}) =>
      inTurn(async () => {
        const progress = {
          cursor,
          more,
          isWhole: marks.progress.isWhole || !more,
        };
        if (records.length > 0 || !isEqual(progress, marks.progress)) {
          await saved.addPage(records, progress);
          confirmed = withRecords(confirmed, records);
          marks = {...marks, progress};
          isBehind = true;
        }
      }),

    /**
     * Ends a round of sync. `answers` are the server's, by entry id; their
     * entries leave the queue only now that the pull has brought their effects.
     */
    settle: answers =>
      inTurn(async () => {
        const {refused = [], revised = []} =
          isBehind || answers.size > 0 ? await settle(answers) : {};
        return {refused, revised};
      }),

    discardQueue: () =>
      inTurn(async () => {
        await saved.dropEntries(queue, []);
        queue = [];
        books = confirmed;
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
