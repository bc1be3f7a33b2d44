// The device's copy of the books. It stores what the server has confirmed and
// the queue of what it has not; the screens see the queue replayed on top. So
// an edit is one write, and dropping a refused entry is all that reverts it.
import {
  EMPTY_BOOKS,
  freezeDraft,
  isLateEdit,
  isSent,
  lateEditAsRevision,
  recordIn,
  recordsIn,
  sendProblem,
  withRecords,
} from '../../../core/index.js';
import {createTurns} from './inTurn.js';
import {
  applyEntry,
  byPosition,
  changeFor,
  keyOfEntry,
  replay,
} from './queueEntries.js';

/** The rules turned the edit down, in words for the user. */
export class EditRefused extends Error {}

const keyOfRecord = ({type, id}) => `record/${type}/${id}`;

const recordFrom = ([name, fields]) => {
  const [type, id] = name.split('/');
  return {type, id, fields};
};

// A pull that was cut off can leave a job whose customer is on a later page.
const withoutOrphans = books =>
  withRecords(
    books,
    recordsIn(books, 'job')
      .filter(job => !recordIn(books, 'customer', job.customerId))
      .map(({id}) => ({type: 'job', id, removed: true})),
  );

export const openReplica = async ({store, role, newId, now, onChange}) => {
  const saved = await store.read('record', 'queue', 'refused', 'sync');
  const inTurn = createTurns();
  let progress = Object.fromEntries(saved.sync).progress ?? {isWhole: false};
  let confirmed = withRecords(EMPTY_BOOKS, saved.record.map(recordFrom));
  let queue = saved.queue.map(([, entry]) => entry).sort(byPosition);
  let refusals = saved.refused.map(([, entry]) => entry).sort(byPosition);
  let books = replay(
    progress.more ? withoutOrphans(confirmed) : confirmed,
    queue,
    role,
  );
  let isStale = false;

  const entryAt = (kind, body, offset = 0) => ({
    kind,
    position: (queue.at(-1)?.position ?? 0) + 1 + offset,
    at: now(),
    body,
  });

  const taken = (onto, entry) => {
    const outcome = applyEntry(onto, entry, role);
    if (outcome.status !== 200) {
      throw new EditRefused(outcome.message);
    }
    return {...outcome, books: withRecords(onto, outcome.updates)};
  };

  // Memory changes only once the device has the entries.
  const enqueue = async (entries, next) => {
    await store.write(entries.map(entry => [keyOfEntry(entry), entry]));
    queue = [...queue, ...entries];
    books = next;
  };

  const enqueueEdits = async (edits, onto) => {
    let next = onto;
    const entries = edits.map((edit, offset) => {
      const change = changeFor(next, edit, newId(), now());
      const entry = entryAt('change', change, offset);
      next = taken(next, entry).books;
      return entry;
    });
    await enqueue(entries, next);
    return entries.map(({body}) => body.id);
  };

  // This phone's own send of the draft already carries its edits.
  const isSentFromHere = ({recordId}) =>
    queue.some(({kind, body}) => kind === 'send' && body.recordId === recordId);

  const settle = async answers => {
    const isAnswered = ({body}) => answers.has(body.id);
    const answered = queue.filter(isAnswered);
    const refused = [];
    const revised = [];
    let next = replay(
      confirmed,
      queue.filter(e => !isAnswered(e)),
      role,
    );
    for (const entry of answered) {
      const {status, message} = answers.get(entry.body.id);
      if (status === 409 && isLateEdit(next, entry.body)) {
        if (!isSentFromHere(entry.body)) {
          await enqueueEdits(lateEditAsRevision(next, entry.body, newId), next);
          next = books;
          revised.push(recordIn(next, entry.body.type, entry.body.recordId));
        }
      } else if (status !== 200) {
        refused.push({...entry, status, message});
      }
    }
    await store.write(
      refused.map(entry => [`refused/${entry.body.id}`, entry]),
    );
    await store.remove(answered.map(keyOfEntry));
    queue = queue.filter(entry => !isAnswered(entry));
    refusals = refused.length > 0 ? [...refusals, ...refused] : refusals;
    books = next;
    isStale = false;
    onChange();
    return {refused, revised};
  };

  return {
    state: () => ({books, queue, refusals, ...progress}),

    /** Saves all of the edits or none, and gives their change ids. */
    commit: edits =>
      inTurn(async () => {
        const list = typeof edits === 'function' ? edits(books) : edits;
        const ids = await enqueueEdits(list, books);
        onChange();
        return ids;
      }),

    /** Freezes a draft under the next number that this device knows. */
    send: (type, recordId, today) =>
      inTurn(async () => {
        const draft = recordIn(books, type, recordId);
        if (!draft) {
          throw new EditRefused(`This ${type} has been deleted.`);
        }
        if (isSent(draft)) {
          return null;
        }
        const problem = sendProblem(books, type, draft, today);
        if (problem) {
          throw new EditRefused(problem);
        }
        const {document} = freezeDraft(books, type, draft, today);
        const body = {id: newId(), type, recordId, document};
        const claimed = taken(books, entryAt('send', body));
        const entry = entryAt('send', {...body, number: claimed.reply.number});
        await enqueue([entry], claimed.books);
        onChange();
        return body.id;
      }),

    /** Stores a page of a pull. The screens see it once it is settled. */
    receive: ({records, cursor, more}) =>
      inTurn(async () => {
        if (
          records.length === 0 &&
          cursor === progress.cursor &&
          !progress.more
        ) {
          return;
        }
        const next = {cursor, more, isWhole: progress.isWhole || !more};
        await store.remove(records.filter(r => r.removed).map(keyOfRecord));
        await store.write([
          ...records
            .filter(r => !r.removed)
            .map(r => [keyOfRecord(r), r.fields]),
          ['sync/progress', next],
        ]);
        confirmed = withRecords(confirmed, records);
        progress = next;
        isStale = true;
      }),

    /**
     * Ends a round of sync. `answers` are the server's, by entry id; their
     * entries leave the queue only now that the pull has brought their effects.
     */
    settle: answers =>
      inTurn(() =>
        isStale || answers.size > 0
          ? settle(answers)
          : {refused: [], revised: []},
      ),

    dismissRefusal: id =>
      inTurn(async () => {
        await store.remove([`refused/${id}`]);
        refusals = refusals.filter(({body}) => body.id !== id);
        onChange();
      }),
  };
};
