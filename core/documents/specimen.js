// An example quote in a business's own branding, for choosing that branding.
import {addDays} from '../calendar/index.js';
import {rectanglePoints} from '../geometry/polygons.js';
import {letterheadOf} from '../records/letterhead.js';
import {DOCUMENT_TYPES} from '../sending/documentTypes.js';

const LINES = [
  ['Lay the floor, half brick', 6.01, 'm2', 50],
  ['Porcelain tiles, 600 × 300', 5, 'box', 32],
  ['Flexible adhesive, 20 kg', 2, 'bag', 22],
  ['Grout, 5 kg', 1, 'bag', 14],
].map(([description, qty, unit, unitPrice], at) => ({
  id: `line-${at}`,
  room: 'Bathroom',
  replaces: [],
  description,
  qty,
  unit,
  unitPrice,
}));

const PLAN = {
  area: {
    name: 'Bathroom',
    surface: 'floor',
    points: rectanglePoints(3, 2.4),
    cutouts: [rectanglePoints(1.7, 0.7)],
  },
  tilings: [
    {
      zoneId: 'main',
      tileName: 'Porcelain tiles',
      tiling: {
        tileWidthMm: 600,
        tileHeightMm: 300,
        jointMm: 3,
        pattern: 'brick_half',
      },
    },
  ],
};

export const specimenQuote = (business, today) => {
  const {price, describe} = DOCUMENT_TYPES.quote;
  const document = price({
    type: 'quote',
    issuedAt: today,
    validUntil: addDays(today, business.quoteValidityDays),
    currency: business.currency,
    vatRate: business.vatRate,
    business: letterheadOf(business),
    customer: {name: 'Example Customer', address: '1 Example Street'},
    job: {title: 'Bathroom floor'},
    intro: business.intro,
    terms: business.terms,
    detail: 'lines',
    depositPercent: 0,
    lines: LINES,
    plans: [PLAN],
  });
  return {
    document,
    number: 'Example',
    ...describe({
      document,
      jobRecords: {quotes: []},
      record: {id: 'specimen'},
      today,
      business,
    }),
  };
};
