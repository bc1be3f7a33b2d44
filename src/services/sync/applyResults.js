// What becomes of the queue's entries once the server has answered them.
import {isLateEdit, lateEditAsRevision} from '../../../core/sending/index.js';
import {recordIn} from '../../../core/records/index.js';
import {EditRefused, entriesForEdits} from './queueEntries.js';

/**
 * The index passed in is the confirmed one, with the unanswered entries replayed. An edit
 * to a draft that another phone had already sent is redone on a new revision, in new
 * `entries`. Anything else that the server rejected is returned in `refused`.
 */
export const applyResults = (recordIndex, queue, answers, context) => {
  const sentFromHere = new Set(
    queue.filter(({kind}) => kind === 'send').map(({body}) => body.recordId),
  );
  const result = {recordIndex, entries: [], refused: [], revised: []};

  const keepAsRevision = change => {
    const edits = lateEditAsRevision(result.recordIndex, change, context.newId);
    const position = context.position + result.entries.length;
    const kept = entriesForEdits(result.recordIndex, edits, {
      ...context,
      position,
    });
    result.recordIndex = kept.recordIndex;
    result.entries.push(...kept.entries);
    result.revised.push(
      recordIn(kept.recordIndex, change.type, change.recordId),
    );
  };

  for (const entry of queue) {
    const {status = 200, message} = answers.get(entry.body.id) ?? {};
    const isLate = status === 409 && isLateEdit(result.recordIndex, entry.body);
    // This phone's own send of the draft already carries its edits.
    if (status === 200 || (isLate && sentFromHere.has(entry.body.recordId))) {
      continue;
    }
    try {
      if (!isLate) {
        throw new EditRefused(message);
      }
      keepAsRevision(entry.body);
    } catch (error) {
      result.refused.push({...entry, status, message: error.message});
    }
  }
  return result;
};
