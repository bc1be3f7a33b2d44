// Seeded histories of one tiler's work on one job, and all that the quote then says.
// `job` is an `openPricedJob`, and `rules` are as `TODAYS_RULES`, so any release can play them.
import {createHash} from 'node:crypto';
import {documentHtml, printableFor} from '../../documents/index.js';
import {jobRecordsIn} from '../../records/index.js';
import {sendWarnings} from '../../sending/index.js';
import {isTopUp} from '../minimumCharges.js';
import {productLine, zoneLine} from '../newLines.js';
import {movedLine, movedRoom} from '../rooms.js';
import {WORKED_PRICES} from './workedPrices.js';

/** What a history asks of a release. */
export const TODAYS_RULES = {
  documentHtml,
  isTopUp,
  jobRecordsIn,
  movedLine,
  movedRoom,
  printableFor,
  productLine,
  sendWarnings,
  zoneLine,
};

export const HISTORY_PRICES = [
  ...WORKED_PRICES.bathroom,
  ['labourRate', {name: 'Small works', price: 40, minimumCharge: 400}],
  ['labourRate', {name: 'Day rate', basis: 'per_day', price: 240}],
  [
    'material',
    {name: 'Leveller', kind: 'leveller', unit: 'bag', unitPrice: 19, cost: 15},
  ],
  ['material', {name: 'Mat', unit: 'm2', unitPrice: 12}],
];

const ROOMS = ['Hall', 'Kitchen', 'Porch'];

const randomFrom = seed => {
  let count = 0;
  const roll = sides =>
    createHash('md5').update(`${seed} ${count++}`).digest().readUInt32BE() %
    sides;
  return {roll, pick: (...options) => options[roll(options.length)]};
};

const stepsOn = (job, rules, {roll, pick}) => {
  const {ledger} = job;
  const areas = ROOMS.map(name => job.measure(name, 1 + roll(40) / 10, 2));
  const onArea = act => () => {
    const areaId = pick(...areas);
    return job.zone(areaId) && act(areaId);
  };
  const onLine = act => () => {
    const entries = job.entries().filter(({line}) => !rules.isTopUp(line));
    const entry = entries[roll(1000) % entries.length];
    return entry && act(entry, entry.line);
  };
  const perhapsUndone = undo => roll(3) === 0 && undo();
  const adrift = () => job.entries().filter(entry => entry.isAdrift);
  return {
    price: onArea(areaId =>
      job.price(areaId, {
        tile: pick('Floor tile', 'Floor tile', 'Wall tile', null),
        pattern: pick('straight', 'diagonal'),
        wastePercent: pick(10, 15),
        spareBoxes: pick(0, 0, 1),
        customerSupplies: roll(8) === 0,
        adhesive: 'Adhesive',
        grout: pick('Grey grout', 'White grout', null),
        leveller: pick('Leveller', null, null),
        trim: pick(null, null, {...job.product('Trim'), edgeM: 1 + roll(6)}),
        labour: pick(
          'Floor tiling',
          'Small works',
          {...job.product('Day rate'), qty: 2},
          null,
        ),
        preparation: pick(
          [],
          [],
          [job.product('Mat')],
          [job.product('Tanking')],
        ),
      }),
    ),
    remeasure: onArea(areaId => job.remeasure(areaId, 1 + roll(40) / 10, 3)),
    rename: onArea(id => ledger.change('area', id, {name: `Room ${roll(3)}`})),
    deleteArea: onArea(recordId =>
      ledger.commit([{type: 'area', recordId, remove: true}]),
    ),
    takeOff: onArea(id => job.isOn(id) && perhapsUndone(job.takeOff(id))),
    addByArea: onArea(id =>
      job.add(rules.zoneLine(job.product('Wall tiling'), job.zone(id))),
    ),
    addSaved: () =>
      job.add(rules.productLine(job.product('Silicone'), 1 + roll(3))),
    addText: () =>
      job.add({
        description: 'Skip',
        unitPrice: 80 + roll(50),
        room: pick('', 'Hall'),
      }),
    addExtra: onLine((entry, line) =>
      job.add({
        description: 'Marble',
        unitPrice: 900,
        optional: true,
        replaces: line.optional ? [] : [line.id],
      }),
    ),
    typeQuantity: onLine((entry, {qty}) => job.edit(entry, {qty: qty + 1})),
    typePrice: onLine((entry, {unitPrice}) =>
      job.edit(entry, {unitPrice: unitPrice + 2}),
    ),
    typeWording: onLine(entry =>
      job.edit(entry, {description: `Item ${roll(99)}`}),
    ),
    typeRoom: onLine(entry => job.edit(entry, {room: pick('Materials', '')})),
    makeOptional: onLine((entry, {optional}) =>
      job.edit(
        entry,
        optional ? {optional: false, replaces: []} : {optional: true},
      ),
    ),
    remove: onLine((entry, {id}) => perhapsUndone(job.remove(id))),
    duplicate: onLine((entry, line) => job.duplicate(line)),
    moveLine: onLine((entry, line) =>
      job.move(rules.movedLine(job.lines(), line, pick(-1, 1))),
    ),
    moveRoom: onLine((entry, {room}) =>
      job.move(rules.movedRoom(job.lines(), room, pick(-1, 1))),
    ),
    waive: () => {
      const topUp = job.lines().find(rules.isTopUp);
      return topUp && perhapsUndone(job.waive(topUp));
    },
    acceptRemeasure: () =>
      job.quote().opening.length === 0 && job.acceptRemeasure(),
    resolveAdrift: () =>
      adrift().length > 0 &&
      (roll(2)
        ? job.keepAdrift()
        : job.remove(...adrift().map(x => x.line.id))),
    raisePrice: () =>
      job.relist(pick('Adhesive', 'Floor tile'), {unitPrice: 25 + roll(9)}),
    layOut: () =>
      job.quote().opening.length === 0 &&
      ledger.change('quote', job.quote().id, {
        detail: pick('lines', 'rooms', 'total'),
        discount: pick(null, {kind: 'percent', value: 5}),
      }),
    send: () => ledger.trySend({type: 'quote', recordId: job.quote().id}),
  };
};

/** Plays a history, and calls `afterStep(name)` as it goes. */
export const playHistory = (job, rules, seed, afterStep = () => {}) => {
  const random = randomFrom(seed);
  const steps = stepsOn(job, rules, random);
  const names = [...Object.keys(steps), ...Array(7).fill('price')];
  const later = Array.from({length: 2 + random.roll(10)}, () =>
    random.pick(...names),
  );
  for (const name of ['price', ...later]) {
    steps[name]();
    afterStep(name);
  }
};

/** The latest quote's lines, totals, questions at sending and page, with no ids. */
export const readingOf = ({ledger, jobRecords}, rules) => {
  const {recordIndex, today} = ledger;
  const quote = jobRecords().quotes.at(-1);
  const printable = rules.printableFor(recordIndex, 'quote', quote.id, today);
  const {lines, subtotal, vat, total} = printable.document;
  return {
    lines: lines.map(line =>
      [
        ...[
          'description',
          'qty',
          'unit',
          'unitPrice',
          'cost',
          'room',
          'category',
          'optional',
        ].map(name => line[name]),
        line.replaces
          .map(id => lines.findIndex(other => other.id === id))
          .sort(),
      ].join('|'),
    ),
    totals: [subtotal, vat, total],
    asked: quote.number
      ? []
      : rules.sendWarnings(recordIndex, 'quote', quote, today),
    html: rules
      .documentHtml(printable, {})
      .replace(/<style[^]*?<\/style>/g, ''),
  };
};

export const digestOf = ({lines, totals, asked}) =>
  createHash('md5')
    .update(JSON.stringify([lines, totals, asked.length]))
    .digest('hex')
    .slice(0, 8);
