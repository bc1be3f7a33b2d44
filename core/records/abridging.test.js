import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {
  abridgeRecords,
  applyChange,
  completeRecords,
  EMPTY_BOOKS,
  withRecords,
} from '../index.js';

const overTheWire = value => JSON.parse(JSON.stringify(value));

/** Runs changes as the server does, and gives those taken with each record that they made. */
const push = (held, changes, from) => {
  let books = held;
  const made = new Map();
  const taken = changes.filter((change, at) => {
    const {status, updates} = applyChange(books, change, {
      role: 'owner',
      order: from + at,
      now: '2027-01-06T09:00:00.000Z',
      newId: () => `new-${from + at}`,
    });
    books = withRecords(books, updates);
    updates.forEach(update => made.set(`${update.type} ${update.id}`, update));
    return status === 200;
  });
  return {books, taken, records: [...made.values()]};
};

const text = fc.constantFrom('Ann', ' padded ', '', null);
const line = fc.record({
  id: fc.constantFrom('a', 'b'),
  description: fc.constant('Tiles'),
  qty: fc.integer({min: 1, max: 3}),
  unitPrice: fc.constant(25),
});
const FIELDS = {
  customer: {name: text, notes: text, phone: fc.constant('07700 900123')},
  job: {customerId: fc.constant('1'), title: text, status: fc.constant('paid')},
  quote: {jobId: fc.constant('1'), lines: fc.array(line, {maxLength: 1})},
};
const anyChange = fc.oneof(
  ...Object.entries(FIELDS).map(([type, fields]) =>
    fc.record({
      id: fc.uuid(),
      type: fc.constant(type),
      recordId: fc.constantFrom('1', '2'),
      fields: fc.record(fields, {requiredKeys: []}),
      base: fc.constantFrom(undefined, 'stale'),
      remove: fc.constantFrom(false, false, false, true),
    }),
  ),
);
const anyChanges = fc.array(anyChange, {maxLength: 40, size: 'max'});

test('a phone completes abridged records to just what a pull would give', () => {
  let abridged = 0;
  fc.assert(
    fc.property(anyChanges, anyChanges, (earlier, changes) => {
      const held = push(EMPTY_BOOKS, earlier, 1).books;
      const {taken, records} = push(held, changes, 100);
      const sent = overTheWire(abridgeRecords(records, held, taken));
      abridged += sent.filter(({rest}) => rest).length;
      const pulled = records.map(({type, id, fields, removed}) =>
        removed ? {type, id, removed} : {type, id, fields},
      );
      assert.deepEqual(completeRecords(sent, held, taken), overTheWire(pulled));
    }),
    {seed: 7, numRuns: 150},
  );
  assert.ok(abridged > 100);
});
