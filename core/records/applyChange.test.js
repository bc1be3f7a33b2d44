import assert from 'node:assert/strict';
import {describe, test} from 'node:test';

import fc from 'fast-check';

import {sendWarnings} from '../sending/index.js';
import {openLedger} from '../testing/ledger.js';
import {MAX_LINES} from './line.js';
import {recordsByJobIn, recordsIn} from './recordIndex.js';

const add = (ledger, type, fields, context) =>
  ledger.tryChange({type, recordId: ledger.newId(), fields}, context);

const remove = (ledger, type, recordId) =>
  ledger.tryChange({type, recordId, remove: true});

const line = (id, unitPrice = 10) => ({id, description: id, qty: 1, unitPrice});

describe('checking a change', () => {
  const refusals = [
    ['customer', {}, /^name: /],
    ['customer', {name: '  '}, /^name: /],
    ['customer', {name: 'A', email: 'a@b'}, /^email: /],
    ['customer', {name: 'A', phone: '07700 9001x3'}, /^phone: /],
    ['customer', {name: 'A', jobId: 'j'}, /^jobId: /],
    ['customer', {name: 'A', constructor: 9}, /^constructor: /],
    ['customer', [], /^fields: /],
    ['job', {title: 'Hall', customerId: 'nobody'}, /^customerId: /],
    ['material', {name: 'Tile', unitPrice: '12abc'}, /^unitPrice: /],
    ['toString', {}, /^type: /],
  ];
  for (const [type, fields, message] of refusals) {
    test(`names the field in ${type} ${JSON.stringify(fields)}`, () => {
      const outcome = add(openLedger(), type, fields);
      assert.equal(outcome.status, 400);
      assert.match(outcome.message, message);
    });
  }

  test('keeps the digits of a phone number as people type it', () => {
    const ledger = openLedger();
    const stored = phone =>
      ledger.get('customer', ledger.add('customer', {name: 'A', phone})).phone;
    assert.equal(stored('+44 (0)7700 900-123'), '00447700900123');
    assert.equal(stored('(01632) 960.123'), '01632960123');
    assert.equal(stored(' '), null);
  });

  test('passes over derived fields', () => {
    const ledger = openLedger();
    const jobId = ledger.addJob({status: 'paid'});
    assert.equal(ledger.get('job', jobId).status, undefined);
  });

  test('refuses a member the branding and the rates, but not the jobs', () => {
    const ledger = openLedger();
    const member = {role: 'member'};
    const branding = {type: 'business', recordId: 'business', fields: {}};
    assert.equal(ledger.tryChange(branding, member).status, 403);
    assert.equal(add(ledger, 'labourRate', {price: 1}, member).status, 403);
    assert.equal(add(ledger, 'customer', {name: 'A'}, member).status, 200);
    assert.equal(add(ledger, 'business', {name: 'Second'}).status, 403);
  });

  test('never edits or removes an event', () => {
    const ledger = openLedger();
    const id = ledger.add('move', {jobId: ledger.addJob(), to: 'complete'});
    const edit = {type: 'move', recordId: id, fields: {to: 'lost'}};
    assert.equal(ledger.tryChange(edit).status, 409);
    assert.equal(remove(ledger, 'move', id).status, 409);
  });

  test("refuses a reference to another job's record", () => {
    const ledger = openLedger();
    const quoteId = ledger.add('quote', {jobId: ledger.addJob()});
    const fields = {jobId: ledger.addJob(), quoteId, outcome: 'accepted'};
    assert.match(add(ledger, 'decision', fields).message, /^quoteId: /);
  });
});

describe('two phones', () => {
  test('keep their edits to different lines, in either order', () => {
    const ids = ['a', 'b', 'c', 'd'];
    const patches = [
      {id: 'a', unitPrice: 1},
      {id: 'b', remove: true},
      {id: 'c', position: 0.5},
      {...line('e'), position: 9},
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(patches, {minLength: 4}), arrivals => {
        const ledger = openLedger();
        const id = ledger.add('quote', {
          jobId: ledger.addJob(),
          lines: ids.map(each => line(each)),
        });
        arrivals.forEach(patch => ledger.change('quote', id, {lines: [patch]}));
        assert.deepEqual(
          ledger.get('quote', id).lines.map(l => `${l.id}${l.unitPrice}`),
          ['c10', 'a1', 'd10', 'e10'],
        );
      }),
      {seed: 1, numRuns: 30},
    );
  });

  test('keep both notes, while one of them types on', () => {
    const ledger = openLedger();
    const recordId = ledger.addJob({notes: 'Key under pot'});
    const {version} = ledger.get('job', recordId);
    const type = (id, base, notes) =>
      ledger.tryChange({id, type: 'job', recordId, base, fields: {notes}});
    type('a1', version, 'Key under pot\nDog in garden');
    type('b1', version, 'Key under pot\nBring');
    type('b2', 'b1', 'Key under pot\nBring grout');
    assert.equal(
      ledger.get('job', recordId).notes,
      'Key under pot\nDog in garden\nBring grout',
    );
  });

  test('keep both scopes of work, with none of the slips made while typing, and ask before sending', () => {
    const ledger = openLedger();
    const recordId = ledger.add('quote', {
      jobId: ledger.addJob(),
      scope: 'Tile the hall',
      exclusions: 'Plumbing',
      lines: [{id: 'work', unitPrice: 100}],
    });
    const quote = () => ledger.get('quote', recordId);
    const {version} = quote();
    const type = (id, base, fields) =>
      ledger.tryChange({id, type: 'quote', recordId, base, fields});
    type('a1', version, {scope: 'Tile the hall\nLift the carpet'});
    type('b1', version, {exclusions: 'Painting'});
    assert.equal(quote().exclusions, 'Painting');
    assert.deepEqual(ledger.queriesOn('quote', quote()), []);

    type('b2', version, {scope: 'Tile the hall\nSeal grot'});
    type('b3', 'b2', {scope: 'Tile the hall\nSeal gro'});
    type('b4', 'b3', {scope: 'Tile the hall\nSeal grout'});
    assert.equal(quote().scope, 'Tile the hall\nLift the carpet\nSeal grout');
    assert.deepEqual(ledger.queriesOn('quote', quote()), [
      'Send before checking?',
    ]);

    type('b5', quote().version, {scope: 'Tile and seal'});
    assert.equal(quote().scope, 'Tile and seal');
    assert.deepEqual(ledger.queriesOn('quote', quote()), []);
  });

  test("keep the terms that each of the owner's phones wrote", () => {
    const ledger = openLedger({terms: 'No cash'});
    const {version: base} = ledger.get('business', 'business');
    for (const terms of ['Pay in 7 days', 'Clear the room first']) {
      ledger.commit([
        {type: 'business', recordId: 'business', base, fields: {terms}},
      ]);
    }
    assert.equal(
      ledger.get('business', 'business').terms,
      'Pay in 7 days\nClear the room first',
    );
  });

  for (const type of ['quote', 'invoice']) {
    test(`ask about a joined message before sending the ${type} that it goes with`, () => {
      const ledger = openLedger();
      const jobId = ledger.addJob();
      const lines = [{id: 'work', unitPrice: 100}];
      for (const text of ['Hello {customer}', 'Dear {customer}']) {
        const fields = {[`${type}Message`]: text};
        ledger.commit([
          {type: 'business', recordId: 'business', base: null, fields},
        ]);
      }
      for (const sending of ['quote', 'invoice']) {
        const draft = ledger.get(sending, ledger.add(sending, {jobId, lines}));
        const asked = sendWarnings(
          ledger.recordIndex,
          sending,
          draft,
          ledger.today,
        );
        assert.equal(
          asked.some(({message}) => /The message sent with/.test(message)),
          sending === type,
        );
      }
    });
  }

  test("do not make one phone's run of edits clash with itself", () => {
    const ledger = openLedger();
    const recordId = ledger.addJob();
    const change = {type: 'job', recordId};
    ledger.tryChange({...change, id: 'a', base: null, fields: {notes: 'One'}});
    ledger.change('job', recordId, {title: 'Changed elsewhere'});
    ledger.tryChange({...change, id: 'b', base: 'a', fields: {notes: 'Two'}});
    assert.equal(ledger.get('job', recordId).notes, 'Two');
  });

  test('bring back a removed customer, archived, for a new job', () => {
    const ledger = openLedger();
    const customerId = ledger.add('customer', {name: 'Example Customer'});
    remove(ledger, 'customer', customerId);
    assert.equal(ledger.get('customer', customerId), null);
    ledger.add('job', {customerId, title: 'Hall'});
    const {name, deleted} = ledger.get('customer', customerId);
    assert.deepEqual([name, deleted], ['Example Customer', true]);
  });
});

describe('removing', () => {
  test('archives a customer who has jobs', () => {
    const ledger = openLedger();
    const {customerId} = ledger.get('job', ledger.addJob());
    assert.equal(remove(ledger, 'customer', customerId).status, 200);
    assert.equal(ledger.get('customer', customerId).deleted, true);
  });

  test('takes a job with its drafts, but never with something sent', () => {
    const ledger = openLedger();
    const [drafted, quoted] = [ledger.addJob(), ledger.addJob()];
    ledger.add('quote', {jobId: drafted});
    ledger.send(
      'quote',
      ledger.add('quote', {jobId: quoted, lines: [line('a')]}),
    );
    assert.equal(remove(ledger, 'job', drafted).status, 200);
    assert.match(remove(ledger, 'job', quoted).message, /Q-0001 has been sent/);
    assert.equal(recordsIn(ledger.recordIndex, 'quote').length, 1);
    assert.equal(recordsByJobIn(ledger.recordIndex).length, 1);
  });
});

test('a document is refused past its limit of lines', () => {
  const ledger = openLedger();
  const lines = Array.from({length: MAX_LINES + 1}, (_, at) => line(`l${at}`));
  const outcome = add(ledger, 'quote', {jobId: ledger.addJob(), lines});
  assert.match(outcome.message, /up to 1000 lines/);
});

test("a change leaves every other job's records as the same object", () => {
  const ledger = openLedger();
  const [changed, untouched] = [ledger.addJob(), ledger.addJob()];
  const [before, other] = [
    ledger.jobRecords(changed),
    ledger.jobRecords(untouched),
  ];
  ledger.add('quote', {jobId: changed});
  assert.equal(ledger.jobRecords(untouched), other);
  assert.deepEqual(
    [before.quotes.length, ledger.jobRecords(changed).quotes.length],
    [0, 1],
  );
});
