// A worked bathroom, as records and as a printable, for tests and benchmarks.
import {exampleAreas} from '../../geometry/sketch/examples.js';
import {quoteOrInvoicePrintable} from '../../sending/freezing.js';
import {openLedger} from '../../testing/ledger.js';

export const FERN_TILING = {
  name: 'Fern Tiling',
  legalName: 'Sam Fern',
  address: '4 Example Yard\nExampleton EX1 2AB',
  contactLines: ['07700 900456', 'hello@example.com'],
  vatNumber: 'GB000000000',
  vatRate: 20,
  bankDetails: 'Sam Fern\nSort code 00-00-00\nAccount 00000000',
  intro:
    'Thank you for showing me round. Here is my price for the work that we talked about, with everything needed to finish it.',
  terms:
    'The balance is due within 14 days of finishing.\nAnything hidden under the old surfaces is priced and agreed with you before we carry on.\nOur workmanship is guaranteed for two years.',
  signOff: 'With thanks,\nSam Fern',
};

export const EXAMPLE_CUSTOMER = {
  name: 'Zoë Example',
  phone: '07700900123',
  address: '12 Sample Street\nExampleton EX3 4CD',
};

export const linesFrom = rows =>
  rows.map(([description, qty, unit, unitPrice, more], position) => ({
    id: `line-${position}`,
    position,
    description,
    qty,
    unit,
    unitPrice,
    room: 'Bathroom',
    ...more,
  }));

export const BATHROOM_ROWS = [
  ['Tile the walls', 17.2, 'm2', 45],
  ['Tile the floor', 3.37, 'm2', 50],
  ['Form and tile the niche', 1, 'each', 60],
  ['Tank the shower walls', 1, 'each', 150],
  ['Wall tiles, 600 × 300', 14, 'box', 31.68, {cost: 26.41}],
  ['Floor tiles, 330 × 330', 4, 'box', 24.5],
  ['Flexible adhesive, 20 kg', 6, 'bag', 22],
  ['Grout, 5 kg', 2, 'bag', 14],
  ['Edge trim, 2.5 m', 3, 'length', 11.5],
  ['Silicone', 2, 'each', 8.5],
];

export const BATHROOM_QUOTE = {
  lines: linesFrom(BATHROOM_ROWS),
  scope:
    'Tank the shower walls, then tile all four walls to the ceiling and the floor up to the bath. Trim the window and the niche, grout and seal.',
  exclusions: 'Plumbing and electrical work. Taking away the old tiles.',
  depositPercent: 25,
};

export const BATHROOM_AREA = exampleAreas().bathroom;

const zoneOf = (zoneId, name, tileWidthMm, tileHeightMm, more) => ({
  zoneId,
  tile: {
    id: zoneId,
    kind: 'tile',
    name,
    unit: 'box',
    unitPrice: 30,
    tileWidthMm,
    tileHeightMm,
    tileThicknessMm: 9,
    tilesPerBox: 8,
  },
  tiling: {tileWidthMm, tileHeightMm, ...more},
});

const BATHROOM_ZONES = [
  zoneOf('main', 'Stone-effect porcelain', 330, 330, {jointMm: 3}),
  zoneOf('walls', 'Matt white ceramic', 600, 300, {
    jointMm: 2,
    pattern: 'brick_half',
  }),
];

/** Tiles for the plan alone, since the quote's lines are typed. */
export const bathroomChoices = areaId =>
  BATHROOM_ZONES.map(zone => ({
    ...zone,
    areaId,
    id: zone.zoneId,
    isRemoved: true,
  }));

/** `count` numbered lines, fifteen to a room. */
export const numberedLines = count =>
  linesFrom(
    Array.from({length: count}, (_, at) => [
      `Item ${at + 1}: supply and lay${at % 7 === 3 ? ' rectified porcelain on a decoupling mat, with every cut edge polished by hand, to the end' : ''}.`,
      1 + (at % 9),
      'm2',
      42.5,
      {room: `Room ${1 + Math.floor(at / 15)}`},
    ]),
  );

/** A draft of the quote; anything given replaces the worked job's own, and `area: null` leaves the plan out. */
export const draftBathroom = ({business, customer, job, area, quote} = {}) => {
  const ledger = openLedger({...FERN_TILING, ...business});
  const jobId = ledger.addJob(
    {title: 'Family bathroom', ...job},
    {...EXAMPLE_CUSTOMER, ...customer},
  );
  const choices =
    area === null
      ? []
      : bathroomChoices(ledger.add('area', {jobId, ...BATHROOM_AREA, ...area}));
  const quoteId = ledger.add('quote', {
    jobId,
    choices,
    ...BATHROOM_QUOTE,
    ...quote,
  });
  const printable = () =>
    quoteOrInvoicePrintable(ledger.recordIndex, 'quote', quoteId, ledger.today);
  return {ledger, jobId, quoteId, printable};
};

export const sentBathroom = changes => {
  const {ledger, quoteId, printable} = draftBathroom(changes);
  ledger.send('quote', quoteId);
  return printable();
};

/** Twenty clauses of thirty words. */
export const LONG_TERMS = Array.from(
  {length: 20},
  (_, at) =>
    `Clause ${at + 1}: the room must be clear, dry and lit before we arrive, and any delay that follows from its not being so is charged at the daily rate given above.`,
).join('\n\n');
