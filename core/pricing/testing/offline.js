// Phones that work on the same records with no signal.
import assert from 'node:assert/strict';
import {baseForEdit, PENDING_ORDER} from '../../records/index.js';

/** The changes that `work` makes, as they would be sent. The record index is left as it was. */
export const queuedBy = (ledger, work) => {
  const {recordIndex, tryChange, newId} = ledger;
  const seenUpTo = Number(newId().replace('id-', ''));
  const queued = [];
  ledger.tryChange = edit => {
    const base = baseForEdit(ledger.recordIndex, edit, seenUpTo);
    queued.push(JSON.parse(JSON.stringify({id: newId(), base, ...edit})));
    return tryChange(queued.at(-1), {order: PENDING_ORDER + queued.length});
  };
  work();
  Object.assign(ledger, {recordIndex, tryChange});
  return queued;
};

/** Each phone does its work on the records as they are now, and their edits then arrive in turn. */
export const offline = ({ledger}, ...phones) => {
  const queues = phones.map(work => queuedBy(ledger, work));
  assert.ok(queues.every(queue => queue.length > 0));
  // A removal is refused where the other phone has worked on its record.
  queues
    .flat()
    .forEach(change =>
      change.remove ? ledger.tryChange(change) : ledger.commit([change]),
    );
};
