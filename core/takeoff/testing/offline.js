// Phones that work on the same books with no signal.
import assert from 'node:assert/strict';

/** The edits that `work` makes, as they would be sent. The books are left as they were. */
export const queuedBy = (ledger, work) => {
  const {books, tryChange} = ledger;
  const queued = [];
  ledger.tryChange = edit => {
    queued.push(JSON.parse(JSON.stringify(edit)));
    return tryChange(edit);
  };
  work();
  Object.assign(ledger, {books, tryChange});
  return queued;
};

/** Each phone does its work on the books as they are now, and their edits then arrive in turn. */
export const offline = ({ledger}, ...phones) => {
  const queues = phones.map(work => queuedBy(ledger, work));
  assert.ok(queues.every(queue => queue.length > 0));
  ledger.commit(queues.flat());
};
