// A record index for tests, changed only through the rules that the product uses.
import assert from 'node:assert/strict';

import {
  applyChange,
  EMPTY_RECORD_INDEX,
  jobRecordsIn,
  recordIn,
  withRecords,
} from '../records/index.js';
import {applySend, sendWarnings} from '../sending/index.js';

export const openLedger = (business = {}) => {
  let count = 0;
  const newId = () => `id-${++count}`;
  const run = (rule, input, context) => {
    const outcome = rule(
      ledger.recordIndex,
      {id: newId(), ...input},
      {
        role: 'owner',
        order: count,
        today: ledger.today,
        now: `${ledger.today}T09:00:00.000Z`,
        newId,
        ...context,
      },
    );
    ledger.recordIndex = withRecords(ledger.recordIndex, outcome.updates);
    return outcome;
  };
  const taken = outcome => {
    assert.equal(outcome.status, 200, outcome.message);
    return outcome;
  };

  const ledger = {
    recordIndex: EMPTY_RECORD_INDEX,
    today: '2026-10-01',
    newId,
    /** These two give the outcome; the rest fail the test on a refusal. */
    tryChange: (change, context) => run(applyChange, change, context),
    trySend: (send, context) => run(applySend, send, context),
    commit: (edits, context) =>
      edits.forEach(edit => taken(ledger.tryChange(edit, context))),
    change: (type, recordId, fields) =>
      ledger.commit([{type, recordId, fields}]),
    add: (type, fields) => {
      const recordId = newId();
      ledger.change(type, recordId, fields);
      return recordId;
    },
    send: (type, recordId) => taken(ledger.trySend({type, recordId})).reply,
    /** The title of each question that sending this draft would ask. */
    queriesOn: (type, draft) =>
      sendWarnings(ledger.recordIndex, type, draft, ledger.today).map(
        ({title}) => title,
      ),
    addJob: (job = {}, customer = {}) =>
      ledger.add('job', {
        title: 'Bathroom',
        customerId: ledger.add('customer', {
          name: 'Example Customer',
          phone: '07700900123',
          ...customer,
        }),
        ...job,
      }),
    get: (type, id) => recordIn(ledger.recordIndex, type, id),
    jobRecords: jobId => jobRecordsIn(ledger.recordIndex, jobId),
  };

  const fields = {name: 'Fern Tiling', vatNumber: 'GB000000000', vatRate: 20};
  taken(
    ledger.tryChange(
      {
        type: 'business',
        recordId: 'business',
        fields: {...fields, ...business},
      },
      {role: 'server'},
    ),
  );
  return ledger;
};
