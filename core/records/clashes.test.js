import assert from 'node:assert/strict';
import {describe, test} from 'node:test';

import {describeClash} from '../clashes/index.js';
import {keepingEdits, takingEdits, unpickingEdits} from '../sending/index.js';
import {openLedger} from '../testing/ledger.js';
import {clashesIn} from './openClashes.js';
import {withRecords} from './recordIndex.js';

/** Each edit is made on the record as it is now, and they arrive in turn. */
const race = (ledger, type, recordId, ...edits) => {
  const base = ledger.get(type, recordId).version;
  ledger.commit(edits.map(fields => ({type, recordId, base, fields})));
};

const offered = ({recordIndex}) =>
  clashesIn(recordIndex).map(open => {
    const {label, current, other} = describeClash(recordIndex, open);
    return [label, current, other];
  });

const withAddresses = () => {
  const ledger = openLedger();
  const jobId = ledger.addJob({siteAddress: '3 Mill Row'});
  race(
    ledger,
    'job',
    jobId,
    {siteAddress: '3 Mill Row, gate 1966'},
    {siteAddress: 'Flat 2, 3 Mill Row'},
  );
  const [open] = clashesIn(ledger.recordIndex);
  const address = () => ledger.get('job', jobId).siteAddress;
  return {ledger, jobId, open, address};
};

const BOTH = [['Site address', 'Flat 2, 3 Mill Row', '3 Mill Row, gate 1966']];

const withQuote = () => {
  const ledger = openLedger();
  const id = ledger.add('quote', {
    jobId: ledger.addJob(),
    lines: [{id: 'work', description: 'Tiling', qty: 10, unitPrice: 40}],
  });
  return {ledger, id};
};

describe('two values for one field', () => {
  test('the later stands, and the other is offered until someone picks', () => {
    const {ledger, jobId} = withAddresses();
    assert.deepEqual(offered(ledger), BOTH);
    race(ledger, 'job', jobId, {siteAddress: 'Flat 2b, 3 Mill Row'});
    assert.deepEqual(offered(ledger), [
      ['Site address', 'Flat 2b, 3 Mill Row', '3 Mill Row, gate 1966'],
    ]);
  });

  test('either can be picked, and the pick undone', () => {
    for (const [pick, expected] of [
      [(recordIndex, open) => keepingEdits(open), 'Flat 2, 3 Mill Row'],
      [takingEdits, '3 Mill Row, gate 1966'],
    ]) {
      const {ledger, open, address} = withAddresses();
      ledger.commit(pick(ledger.recordIndex, open));
      assert.deepEqual([address(), offered(ledger)], [expected, []]);
      ledger.commit(unpickingEdits(open));
      assert.deepEqual(offered(ledger), BOTH);
    }
  });

  test('different fields, and the same value twice, are no clash', () => {
    const ledger = openLedger();
    const edits = [{title: 'Hall'}, {town: 'Leeds'}, {title: 'Hall'}];
    race(ledger, 'job', ledger.addJob(), ...edits);
    assert.deepEqual(offered(ledger), []);
  });

  test('a line has a version for each field', () => {
    const {ledger, id} = withQuote();
    const patches = [{unitPrice: 42.5}, {qty: 12}, {unitPrice: 45}];
    race(
      ledger,
      'quote',
      id,
      ...patches.map(p => ({lines: [{id: 'work', ...p}]})),
    );
    assert.equal(ledger.get('quote', id).lines[0].qty, 12);
    assert.deepEqual(offered(ledger), [
      ['Price of Tiling', '£45.00', '£42.50'],
    ]);
    assert.deepEqual(ledger.queriesOn('quote', ledger.get('quote', id)), [
      'Send before checking?',
    ]);
  });

  test('taking a value on a sent quote puts it in a draft revision', () => {
    const {ledger, id} = withQuote();
    race(ledger, 'quote', id, {depositPercent: 25}, {depositPercent: 10});
    ledger.send('quote', id);
    const [open] = clashesIn(ledger.recordIndex);
    ledger.commit(takingEdits(ledger.recordIndex, open, ledger.newId));
    assert.deepEqual(
      ledger
        .jobRecords(open.record.jobId)
        .quotes.map(quote => quote.depositPercent),
      [10, 25],
    );
    assert.deepEqual(offered(ledger), []);
  });

  test('a sketch is one value, and no copy of the area is made', () => {
    const ledger = openLedger();
    const jobId = ledger.addJob();
    const triangle = size => ({
      points: [
        {x: 0, y: 0},
        {x: size, y: 0},
        {x: 0, y: size},
      ],
    });
    const id = ledger.add('area', {jobId, name: 'Hall', ...triangle(1)});
    race(ledger, 'area', id, triangle(2), triangle(4));
    assert.deepEqual(offered(ledger), [
      ['Sketch', 'Floor 8.00 m²', 'Floor 2.00 m²'],
    ]);
    ledger.commit(
      takingEdits(ledger.recordIndex, clashesIn(ledger.recordIndex)[0]),
    );
    assert.deepEqual(
      ledger.jobRecords(jobId).areas.map(({points}) => points[1].x),
      [2],
    );
  });
});

describe('a line that one phone removes as another edits it', () => {
  const removal = {lines: [{id: 'work', remove: true}]};
  for (const [order, inOrder] of Object.entries({
    'removal first': edit => [removal, edit],
    'edit first': edit => [edit, removal],
  })) {
    test(`stays whole, ${order}`, () => {
      const {ledger, id} = withQuote();
      race(ledger, 'quote', id, ...inOrder({lines: [{id: 'work', qty: 12}]}));
      const {lines, clashes} = ledger.get('quote', id);
      assert.deepEqual(
        lines.map(line => [line.description, line.qty, line.unitPrice]),
        [['Tiling', 12, 40]],
      );
      assert.deepEqual(
        clashes.map(({isRemoval}) => isRemoval),
        [true],
      );
    });

    test(`goes if it was only moved, ${order}`, () => {
      const {ledger, id} = withQuote();
      race(
        ledger,
        'quote',
        id,
        ...inOrder({lines: [{id: 'work', position: 5}]}),
      );
      assert.deepEqual(ledger.get('quote', id).lines, []);
    });
  }
});

describe('records of another release', () => {
  test('gain the defaults of fields that they lack', () => {
    const {ledger, id} = withQuote();
    const {scope, lines, ...fields} = ledger.get('quote', id);
    const older = {...fields, lines: [{id: 'work', unitPrice: 40}]};
    ledger.recordIndex = withRecords(ledger.recordIndex, [
      {type: 'quote', id, fields: older},
    ]);
    const read = ledger.get('quote', id);
    assert.deepEqual([read.scope, read.lines[0].replaces], ['', []]);
  });

  test('are refused past a limit of nesting', () => {
    const deep = Array(40)
      .fill()
      .reduce(inner => ({inner}), {});
    const {status, message} = openLedger().tryChange({
      type: 'customer',
      recordId: 'pat',
      fields: {name: 'Pat', deep},
    });
    assert.deepEqual(
      [status, message],
      [400, 'fields: This is nested more than 32 deep.'],
    );
  });
});
