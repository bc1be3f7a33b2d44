// Two phones work on one draft with no signal, and then sync.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {clashesInJob, describeClash} from '../clashes/index.js';
import {draftFieldsOf, extrasOfferedIn} from '../quotes/index.js';
import {
  documentOf,
  freezeDraft,
  keepingEdits,
  sendWarnings,
  takingEdits,
} from '../sending/index.js';
import {lateEditAsRevision} from '../sending/lateEdits.js';
import {remeasuredIn} from './remeasure.js';
import {zoneLine} from './newLines.js';
import {movedLine} from './rooms.js';
import {offline, queuedBy} from './testing/offline.js';
import {openPricedJob} from './testing/pricedJob.js';

const CHOICES = {
  tile: 'Floor tile',
  adhesive: 'Adhesive',
  grout: 'Grey grout',
  labour: 'Floor tiling',
};

const threeRooms = () => {
  const job = openPricedJob();
  const rooms = [
    job.measure('Kitchen', 4, 3),
    job.measure('Hall', 5, 1),
    job.measure('Porch', 2, 1.5),
  ];
  job.add({description: 'Skip'});
  const price = some => () => some.forEach(at => job.price(rooms[at], CHOICES));
  return {job, rooms, price};
};

test('whichever rooms each prices, on a draft or a revision, the quote is as one phone would make it', () => {
  const some = minLength => fc.shuffledSubarray([0, 1, 2], {minLength});
  const check = (before, isRevision, mine, theirs) => {
    const {job, price} = threeRooms();
    price(before)();
    if (isRevision) {
      job.ledger.send('quote', job.quote().id);
      job.apply();
    }
    offline(job, price(mine), price(theirs));
    const alone = threeRooms();
    alone.price([...before, ...mine, ...theirs])();
    assert.deepEqual(job.counts().sort(), alone.job.counts().sort());
    assert.deepEqual(job.warnings(), []);
  };
  fc.assert(fc.property(some(0), fc.boolean(), some(1), some(1), check), {
    seed: 9,
    numRuns: 60,
  });
});

test('a price typed on one phone keeps the room that the other added', () => {
  const {job, price} = threeRooms();
  price([0])();
  const type = () => job.edit(job.entry('Floor tile'), {unitPrice: 40});
  offline(job, price([1]), type);
  const {unitPrice, source} = job.entry('Floor tile').line;
  assert.deepEqual([unitPrice, source.partIds.length], [40, 2]);
});

test('of two tiles for one room the later stands, and the other is offered', () => {
  const {job, rooms, price} = threeRooms();
  offline(job, price([0]), () =>
    job.price(rooms[0], {...CHOICES, tile: 'Wall tile'}),
  );
  const [clash, ...others] = clashesInJob(job.jobRecords());
  const {label, current, other} = describeClash(job.ledger.recordIndex, clash);
  assert.deepEqual([label, others], ['Tile of Kitchen', []]);
  assert.match(
    `${current} / ${other}`,
    /^Wall tile.*£31.68.* \/ Floor tile.*£24.50/s,
  );
  const tiles = () => job.counts().filter(count => / tile:/.test(count));
  assert.deepEqual(
    [tiles(), job.warnings().length],
    [['Wall tile: 10 boxes'], 1],
  );

  job.ledger.commit(
    takingEdits(job.ledger.recordIndex, clash, job.ledger.newId),
  );
  assert.deepEqual([tiles(), job.warnings()], [['Floor tile: 14 boxes'], []]);
});

const inBothOrders = (phonesOn, check) => {
  for (const isReversed of [false, true]) {
    const {job, rooms, price} = threeRooms();
    price([0])();
    const phones = phonesOn(job, rooms[0]);
    offline(job, ...(isReversed ? phones.reverse() : phones));
    check(job, rooms[0]);
  }
};

const clashesShown = job =>
  clashesInJob(job.jobRecords()).map(clash =>
    describeClash(job.ledger.recordIndex, clash),
  );

const noticesIn = job => clashesShown(job).map(({label}) => label);

const takeOther = ({ledger, jobRecords}) =>
  ledger.commit(
    takingEdits(
      ledger.recordIndex,
      clashesInJob(jobRecords())[0],
      ledger.newId,
    ),
  );

test('what is typed on a line whose product the other phone changes is offered, and Send asks', () => {
  const typings = [
    [{qty: 16}, '16 boxes × £24.50'],
    [{unitPrice: 33}, '14 boxes × £33.00'],
    [{description: 'Grey'}, 'Grey, 14 boxes × £24.50'],
  ];
  for (const [typed, words] of typings) {
    for (const tile of ['Wall tile', null]) {
      inBothOrders(
        (job, kitchen) => [
          () => job.edit('Floor tile', typed),
          () =>
            job.price(kitchen, {
              ...CHOICES,
              tile,
              ...(!tile && {tiling: null}),
            }),
        ],
        job => {
          assert.deepEqual(noticesIn(job), ['Tile of Kitchen']);
          assert.ok(clashesShown(job)[0].other.endsWith(`Edited to: ${words}`));
          assert.deepEqual(job.warnings(), ['Send before checking?']);
          takeOther(job);
          const {line} = job.entry(typed.description ?? 'Floor tile');
          assert.deepEqual({...line, ...typed}, line);
          assert.deepEqual(
            [job.entry('Wall tile'), job.warnings()],
            [undefined, []],
          );
        },
      );
    }
  }
});

test('a typed price is shown though the other phone chose the customer’s own tile', () =>
  inBothOrders(
    (job, kitchen) => [
      () => job.edit('Floor tile', {unitPrice: 33}),
      () =>
        job.price(kitchen, {
          ...CHOICES,
          tile: 'Wall tile',
          customerSupplies: true,
        }),
    ],
    job => assert.match(clashesShown(job)[0].other, /14 boxes × £33.00$/),
  ));

test('a price that the other phone hides with Customer supplies is offered, until it is turned down', () =>
  inBothOrders(
    (job, kitchen) => [
      () => job.edit('Floor tile', {unitPrice: 33}),
      () => job.price(kitchen, {...CHOICES, customerSupplies: true}),
    ],
    (job, kitchen) => {
      assert.match(clashesShown(job)[0].other, /^No\n.*14 boxes × £33.00$/);
      job.ledger.commit(keepingEdits(clashesInJob(job.jobRecords())[0]));
      job.price(kitchen, {...CHOICES, customerSupplies: true, spareBoxes: 1});
      assert.deepEqual(noticesIn(job), []);
    },
  ));

test('typing that reaches a quote after its product was changed and sent is offered on the revision', () => {
  const {job, rooms, price} = threeRooms();
  price([0])();
  const {ledger} = job;
  const [late] = queuedBy(ledger, () =>
    job.edit('Floor tile', {unitPrice: 33}),
  ).slice(-1);
  job.price(rooms[0], {...CHOICES, tile: 'Wall tile'});
  ledger.send('quote', job.quote().id);
  ledger.commit(
    lateEditAsRevision(ledger.recordIndex, late, ledger.newId).map(
      ({changeId, ...edit}) => ({...edit, id: changeId}),
    ),
  );
  assert.deepEqual(job.warnings(), ['Send before checking?']);
  takeOther(job);
  assert.equal(job.entry('Floor tile').line.unitPrice, 33);
});

test('a phone that types on a line, then drops its product or removes it, has no clash with itself', () =>
  inBothOrders(
    (job, kitchen) => [
      () => {
        job.edit('Grey grout', {qty: 2});
        job.price(kitchen, {...CHOICES, grout: null});
        job.edit('Adhesive', {qty: 5});
        job.remove(job.entry('Adhesive').line.id);
      },
      () => job.edit('Floor tile', {qty: 16}),
    ],
    job => assert.deepEqual([noticesIn(job), job.lines().length], [[], 3]),
  ));

test('different choices for one room both stand', () =>
  inBothOrders(
    (job, kitchen) => [
      () => job.price(kitchen, {...CHOICES, tile: 'Wall tile'}),
      () => job.price(kitchen, {...CHOICES, grout: 'White grout'}),
    ],
    job => {
      assert.ok(job.entry('Wall tile') && job.entry('White grout'));
      assert.deepEqual([job.lines().length, job.warnings()], [5, []]);
    },
  ));

test('a removed line stays if the other phone edited it, and not if it only moved it', () =>
  inBothOrders(
    job => [
      () =>
        job.remove(
          ...['Floor tile', 'Grey grout'].map(name => job.entry(name).line.id),
        ),
      () => {
        job.edit('Floor tile', {unitPrice: 40});
        job.move(movedLine(job.lines(), job.entry('Grey grout').line, -1));
      },
    ],
    job => {
      assert.equal(job.entry('Floor tile').line.unitPrice, 40);
      assert.equal(job.entry('Grey grout'), undefined);
      assert.deepEqual(noticesIn(job), ['Floor tile']);
    },
  ));

test('a line stays though its remover had edited it too, with one notice for all its rooms', () => {
  for (const isReversed of [false, true]) {
    const {job, price} = threeRooms();
    price([0, 1, 2])();
    const remove = () => job.remove(job.entry('Adhesive').line.id);
    const phones = [
      () => {
        job.edit('Adhesive', {category: 'other'});
        remove();
      },
      () => job.edit('Adhesive', {unitPrice: 25}),
    ];
    offline(job, ...(isReversed ? phones.reverse() : phones));
    const {line, parts} = job.entry('Adhesive');
    assert.deepEqual(
      [line.unitPrice, parts.length, noticesIn(job)],
      [25, 3, ['Adhesive']],
    );
    remove();
    assert.deepEqual([job.entry('Adhesive'), noticesIn(job)], [undefined, []]);
  }
});

test('a room that one phone takes off stays if the other prices it or types on it', () => {
  const works = [
    (job, kitchen) => job.price(kitchen, {...CHOICES, spareBoxes: 2}),
    job => job.edit('Floor tile', {qty: 16}),
  ];
  works.forEach(work =>
    inBothOrders(
      (job, kitchen) => [() => job.takeOff(kitchen), () => work(job, kitchen)],
      job =>
        assert.deepEqual(
          [job.entry('Floor tile').line.qty, noticesIn(job)],
          [16, ['Kitchen']],
        ),
    ),
  );
});

test('lines that were kept for a deleted room give way if the other phone prices it', () =>
  inBothOrders(
    (job, recordId) => [
      () => {
        job.ledger.commit([{type: 'area', recordId, remove: true}]);
        job.keepAdrift();
      },
      () => job.price(recordId, {...CHOICES, tile: 'Wall tile'}),
    ],
    job =>
      assert.deepEqual(
        job
          .lines()
          .map(line => line.description)
          .sort(),
        ['Adhesive', 'Floor tiling', 'Grey grout', 'Skip', 'Wall tile'],
      ),
  ));

test('a quote is sent as its phone saw it, and a room that came first goes on a revision', () => {
  const {job, price} = threeRooms();
  price([0])();
  const {ledger} = job;
  const seen = ledger.get('quote', job.quote().id);
  const {document} = freezeDraft(
    ledger.recordIndex,
    'quote',
    seen,
    ledger.today,
  );
  price([1])();
  const both = job.counts();
  ledger.trySend({
    type: 'quote',
    recordId: seen.id,
    document,
    draft: draftFieldsOf('quote', seen),
  });
  assert.deepEqual(
    remeasuredIn(job.jobRecords(), ledger.get('quote', seen.id)),
    [],
  );
  assert.deepEqual([job.quote().revisionOf, job.counts()], [seen.id, both]);
});

test('100 rooms priced with no signal queue at most 12 times the bytes of 10', () => {
  const bytesFor = count => {
    const job = openPricedJob();
    const rooms = Array.from({length: count}, () => job.measure('Room', 4, 3));
    const queue = queuedBy(job.ledger, () =>
      rooms.forEach(room => job.price(room, CHOICES)),
    );
    return JSON.stringify(queue).length;
  };
  assert.ok(bytesFor(100) <= 12 * bytesFor(10));
});

test('where each starts a draft, sending one asks about the other’s room', () => {
  const job = openPricedJob();
  const rooms = [job.measure('Kitchen', 4, 3), job.measure('Hall', 5, 1)];
  offline(job, ...rooms.map(room => () => job.price(room, CHOICES)));
  assert.deepEqual(job.warnings(), ['Leave out an area?']);
});

// The kitchen takes 14 boxes and 3 bags, and the hall 12 and 3; together, 25 and 6.
const whileTheHallIsPriced = (action, check) => {
  for (const isFirst of [true, false]) {
    const job = openPricedJob();
    const [kitchen, hall] = [
      job.measure('Kitchen', 4, 3),
      job.measure('Hall', 5, 2),
    ];
    const choices = {...CHOICES, grout: null};
    job.price(kitchen, choices);
    const phones = [() => action(job, kitchen), () => job.price(hall, choices)];
    offline(job, ...(isFirst ? phones : phones.reverse()));
    const {recordIndex, today} = job.ledger;
    check(job, {
      ...documentOf(recordIndex, 'quote', job.quote(), today),
      asked: sendWarnings(recordIndex, 'quote', job.quote(), today).map(
        ({message}) => message,
      ),
    });
  }
};

test('what was typed on a pooled line stays as a room joins it, and its quantity gets a warning until seen', () =>
  whileTheHallIsPriced(
    job => job.edit(job.entry('Adhesive'), {qty: 8, description: 'S1'}),
    (job, {subtotal, asked}) => {
      assert.equal(subtotal, 1888.5);
      assert.deepEqual(asked, [
        'S1 was typed as 8 bags when it measured 3 bags. It now measures 6 bags.',
      ]);
      job.edit(job.entry('S1'), {});
      assert.deepEqual([job.entry('S1').line.qty, job.warnings()], [8, []]);
    },
  ));

test('a line that is made optional takes only its own rooms out of the total', () =>
  whileTheHallIsPriced(
    job => job.edit(job.entry('Floor tile'), {optional: true}),
    (job, {subtotal, lines}) => {
      assert.equal(subtotal, 1526);
      assert.deepEqual(
        lines
          .filter(({description}) => description === 'Floor tile')
          .map(({room, qty, optional}) => [room, qty, optional]),
        [
          ['Kitchen', 14, true],
          ['Hall', 12, false],
        ],
      );
    },
  ));

test('an extra replaces only the room that it was offered for', () =>
  whileTheHallIsPriced(
    job =>
      job.add({optional: true, replaces: [job.entry('Floor tile').line.id]}),
    (job, document) => {
      const [{adds, insteadOf}] = extrasOfferedIn(document);
      // 14 boxes at £24.50 come off, with their VAT.
      assert.deepEqual(
        [adds, insteadOf],
        [-411.6, 'In place of Floor tile (Kitchen)'],
      );
    },
  ));

test('removing a line, taking a room off, and undoing either, leave the other phone’s room priced', () => {
  const removal = job => job.remove(job.entry('Adhesive').line.id);
  const drop = job => job.takeOff(job.jobRecords().areas[0].id);
  for (const [cut, left] of [
    [removal, 1778.5],
    [drop, 860],
  ]) {
    whileTheHallIsPriced(
      job => cut(job),
      (job, {subtotal}) => assert.equal(subtotal, left),
    );
    whileTheHallIsPriced(
      job => cut(job)(),
      (job, {subtotal, asked}) =>
        assert.deepEqual([subtotal, asked], [1844.5, []]),
    );
  }
});

test('“Got it” on a remeasure gives way to a typed quantity', () => {
  const {job, rooms, price} = threeRooms();
  price([0])();
  job.remeasure(rooms[0], 6, 3);
  const entry = job.entry('Floor tile');
  offline(
    job,
    () => job.edit(entry, {qty: 30}),
    () => job.acceptRemeasure(),
  );
  assert.equal(job.entry('Floor tile').line.qty, 30);
});

test('pricing an area, in either way, brings it back from another phone’s deletion', () => {
  for (const pricing of [
    (job, areaId) => job.price(areaId, {labour: 'Floor tiling'}),
    (job, areaId) =>
      job.add(zoneLine(job.product('Floor tiling'), job.zone(areaId))),
  ]) {
    const job = openPricedJob();
    const recordId = job.measure('Hall', 5, 2);
    const area = job.ledger.get('area', recordId);
    offline(
      job,
      () => job.ledger.commit([{type: 'area', recordId, remove: true}]),
      () => pricing(job, recordId),
    );
    assert.deepEqual(
      job.jobRecords().areas.map(({name, points}) => [name, points]),
      [[area.name, area.points]],
    );
    assert.deepEqual(
      [job.counts(), job.warnings()],
      [['Floor tiling: 10.00 m²'], []],
    );
  }
});
