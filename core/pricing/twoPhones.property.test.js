// Two phones with no signal each do anything to one draft. A "share" here is one
// product for one room, such as "Hall/Adhesive".
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {choicesAt} from './priceZone.js';
import {queuedBy} from './testing/offline.js';
import {openPricedJob} from './testing/pricedJob.js';

const ROOMS = ['Kitchen', 'Hall', 'Porch'];
const roomOf = share => share.split('/')[0];
const productOf = share => share.split('/')[1];

// An extra stays one, and still replaces a room's tile, when another tile is chosen.
const placeOf = share => share.replace(/\w+ tile$/, 'tile');

const sharesOn = ({needs}) =>
  needs.map(({zone, product}) => `${zone.room}/${product.name}`);

/** What a tiler would read on the draft. */
const readingOf = job => {
  const [entries, lines] = [job.entries(), job.lines()];
  const sharesWhere = isIt =>
    entries.filter(({line}) => isIt(line)).flatMap(sharesOn);
  return {
    shares: sharesWhere(() => true),
    optional: sharesWhere(line => line.optional),
    replaced: sharesWhere(({id}) => lines.some(x => x.replaces.includes(id))),
    typed: entries
      .filter(({line, isAdrift}) => line.source?.fixedQty && !isAdrift)
      .map(({line, measuredQty, needs}) => ({
        shares: sharesOn({needs}),
        figures: `${line.description} ${line.qty} for ${measuredQty}`,
        qty: line.qty,
        isAsMeasured: line.qty === measuredQty,
      })),
  };
};

/** Does `actions`, and gives the last reading with a diary of what was meant on the way. */
const work = (job, areaIds, actions) => {
  const diary = {
    ...{rooms: [], cutRooms: [], edited: [], retyped: []},
    ...{figures: [], optional: [], replaced: []},
  };
  let undoLast = () => {};
  const cut = (rooms, undo) => {
    diary.rooms.push(...rooms);
    diary.cutRooms.push(...rooms);
    undoLast = undo;
  };
  const save = job.edit;
  const onLine = act => action => {
    const measured = job.entries().filter(({line}) => line.source);
    const entry = measured[action.at % measured.length];
    return entry && act(entry, sharesOn(entry), action);
  };
  const editing = act =>
    onLine((entry, shares, action) => {
      act(entry, action);
      diary.edited.push(...shares);
      diary.retyped.push(entry.line.sourceId);
      diary.figures.push(
        ...readingOf(job)
          .typed.filter(each => each.shares.some(s => shares.includes(s)))
          .map(each => each.figures),
      );
    });
  const ACTIONS = {
    price: ({room, tile, adhesive, labour}) => {
      job.price(areaIds[room], {tile, adhesive, labour});
      diary.rooms.push(ROOMS[room]);
    },
    remeasure: ({room, size}) => job.remeasure(areaIds[room], size, 3),
    acceptRemeasure: () => job.acceptRemeasure(),
    takeOff: ({room}) =>
      job.isOn(areaIds[room]) && cut([ROOMS[room]], job.takeOff(areaIds[room])),
    remove: onLine(({line}, shares) =>
      cut(shares.map(roomOf), job.remove(line.id)),
    ),
    undo: () => undoLast(),
    type: editing((entry, {size}) => save(entry, {qty: entry.line.qty + size})),
    makeOptional: editing(entry => save(entry, {optional: true})),
    offerInstead: editing(({line}) =>
      job.add({optional: true, replaces: [line.id]}),
    ),
  };
  const note = () => {
    const reading = readingOf(job);
    diary.optional.push(...reading.optional);
    diary.replaced.push(...reading.replaced);
    return reading;
  };
  let last = note();
  for (const action of actions) {
    ACTIONS[action.kind](action);
    last = note();
  }
  return {last, diary};
};

const chosenFor = (job, room) => {
  const areaId = job.jobRecords().areas.find(({name}) => name === room).id;
  const {tile, adhesive, labour} = choicesAt(job.jobRecords(), job.quote(), {
    areaId,
    zoneId: 'main',
  });
  return [tile, adhesive, labour]
    .filter(Boolean)
    .map(({name}) => `${room}/${name}`);
};

const assertChargedOnce = ({shares}) => {
  assert.deepEqual(shares, [...new Set(shares)]);
  const tiled = shares.filter(share => share.endsWith(' tile')).map(roomOf);
  assert.deepEqual(tiled, [...new Set(tiled)]);
};

const assertNothingLost = (job, merged, one, other) => {
  const isLeftAlone = share => !other.diary.rooms.includes(roomOf(share));
  for (const part of ['shares', 'optional']) {
    for (const share of one.last[part].filter(isLeftAlone)) {
      const wasCut = part === 'optional' && !other.last.shares.includes(share);
      assert.ok(wasCut || merged[part].includes(share), `${part}: ${share}`);
    }
  }
  // Where both phones changed a room, the later choices stand and any gap is pointed out.
  for (const room of new Set(one.last.shares.map(roomOf))) {
    if (merged.shares.map(roomOf).includes(room)) {
      const isWhole = chosenFor(job, room).every(share =>
        merged.shares.includes(share),
      );
      assert.ok(isWhole || merged.warnings.includes('Send it part priced?'));
    } else {
      assert.ok(
        other.diary.rooms.includes(room) &&
          [one, other].some(({diary}) => diary.cutRooms.includes(room)),
        `${room} is off the quote`,
      );
    }
  }
};

const assertNothingWidened = (merged, one, other) => {
  for (const share of merged.shares) {
    assert.ok(
      one.last.shares.includes(share) ||
        other.diary.rooms.includes(roomOf(share)) ||
        other.diary.edited.map(roomOf).includes(roomOf(share)),
      `${share} is back`,
    );
  }
  for (const part of ['optional', 'replaced']) {
    const meant = [...one.diary[part], ...other.diary[part]];
    merged[part].forEach(share =>
      assert.ok(
        meant.map(placeOf).includes(placeOf(share)),
        `${part}: ${share}`,
      ),
    );
  }
};

const assertTypedStands = (job, merged, one, other, figuresSeen) => {
  for (const {shares, qty} of one.last.typed) {
    const isContested =
      other.diary.retyped.includes(job.product(productOf(shares[0])).id) ||
      shares.some(share => other.diary.cutRooms.includes(roomOf(share)));
    const isOffered = merged.warnings.includes('Send before checking?');
    const isNew = shares.some(share => one.diary.edited.includes(share));
    assert.ok(
      isContested ||
        isOffered ||
        !isNew ||
        merged.typed.some(each => each.qty === qty),
      `${qty} typed for ${shares}`,
    );
  }
  const unseen = merged.typed.filter(
    ({figures, isAsMeasured}) =>
      !isAsMeasured && !figuresSeen.includes(figures),
  );
  assert.ok(
    unseen.length === 0 || merged.warnings.includes('Keep the typed quantity?'),
  );
};

const deedOf = (...kinds) =>
  fc.record({
    kind: fc.constantFrom(...kinds),
    room: fc.nat(2),
    at: fc.nat(5),
    size: fc.integer({min: 1, max: 6}),
    tile: fc.constantFrom('Floor tile', 'Floor tile', 'Wall tile'),
    adhesive: fc.constantFrom('Adhesive', 'Adhesive', null),
    labour: fc.constantFrom(null, 'Floor tiling'),
  });
const anyAction = deedOf(
  ...['price', 'price', 'price', 'remeasure', 'acceptRemeasure'],
  ...['takeOff', 'remove', 'undo', 'undo'],
  ...['type', 'makeOptional', 'offerInstead'],
);
const actions = fc.array(anyAction, {minLength: 1, maxLength: 5});

test('in either order, no room is charged twice or loses its materials, and no typed quantity goes wrong unsaid', () => {
  const check = (start, isRevision, ...phonesDeeds) => {
    const job = openPricedJob();
    const {ledger} = job;
    const areaIds = ROOMS.map((name, at) => job.measure(name, 4 - at, 3));
    job.add({description: 'Skip'});
    const before = work(job, areaIds, start.flat());
    if (isRevision) {
      ledger.send('quote', job.quote().id);
      job.apply();
    }
    const phones = phonesDeeds.map(some => {
      let done;
      const queue = queuedBy(ledger, () => (done = work(job, areaIds, some)));
      return {...done, queue};
    });
    const figuresSeen = [before, ...phones].flatMap(({diary}) => diary.figures);
    const {recordIndex} = ledger;
    for (const arrivals of [phones, [...phones].reverse()]) {
      ledger.recordIndex = recordIndex;
      ledger.commit(arrivals.flatMap(({queue}) => queue));
      const merged = {...readingOf(job), warnings: job.warnings()};
      assertChargedOnce(merged);
      for (const [one, other] of [phones, [...phones].reverse()]) {
        assertNothingLost(job, merged, one, other);
        assertNothingWidened(merged, one, other);
        assertTypedStands(job, merged, one, other, figuresSeen);
      }
    }
  };
  const start = fc.tuple(
    fc.array(deedOf('price'), {maxLength: 3}),
    fc.array(anyAction, {maxLength: 1}),
  );
  fc.assert(fc.property(start, fc.boolean(), actions, actions, check), {
    seed: 9,
    numRuns: 200,
  });
});
