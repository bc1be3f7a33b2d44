// A job with a price list, worked on as the screens do.
import assert from 'node:assert/strict';
import {
  NO_CHOICES,
  editsAddingTo,
  followLines,
  formatCount,
  listedProductsOf,
  priceTakeOff,
  pricingEdits,
  quoteToPriceIn,
  recordsIn,
  rectanglePoints,
  withTile,
  zoneAt,
} from '../../index.js';
import {openLedger} from '../../testing/ledger.js';
import {WORKED_PRICES} from './workedPrices.js';

export const openPricedJob = (prices = WORKED_PRICES.bathroom) => {
  const ledger = openLedger();
  const jobId = ledger.addJob();
  prices.forEach(([type, fields]) => ledger.add(type, fields));
  const file = () => ledger.file(jobId);
  const quote = () => quoteToPriceIn(ledger.books, {jobId}, ledger.newId());
  const entries = () => followLines(file(), quote().lines);
  const product = name =>
    listedProductsOf(
      recordsIn(ledger.books, 'material'),
      recordsIn(ledger.books, 'labourRate'),
    ).find(each => each.name === name);
  const patch = (...patches) => ledger.commit(editsAddingTo(quote(), patches));

  return {
    ledger,
    jobId,
    file,
    quote,
    entries,
    product,
    patch,
    add: line => patch({id: ledger.newId(), ...line}),
    queries: () => ledger.queriesOn('quote', quote()),
    lines: () => entries().map(({line}) => line),
    entry: description =>
      entries().find(({line}) => line.description === description),
    /** Each line as "Adhesive: 6 bags". */
    counts: () =>
      entries().map(
        ({line}) => `${line.description}: ${formatCount(line.qty, line.unit)}`,
      ),
    zone: areaId => zoneAt(file(), {areaId, zoneId: 'main'}),
    measure: (name, width, depth) =>
      ledger.add('area', {jobId, name, points: rectanglePoints(width, depth)}),
    remeasure: (areaId, width, depth) =>
      ledger.change('area', areaId, {points: rectanglePoints(width, depth)}),

    /** Products are given by name. */
    price: (areaId, {tile, jointMm = 3, ...choices}) => {
      const place = {jobId, areaId, zoneId: 'main'};
      const named = Object.entries(choices).map(([slot, value]) => [
        slot,
        typeof value === 'string' ? product(value) : value,
      ]);
      const fields = {
        ...withTile({...NO_CHOICES, tiling: {jointMm}}, product(tile) ?? null),
        spareBoxes: 0,
        ...Object.fromEntries(named),
        ...place,
      };
      const draft = quote();
      const priced = priceTakeOff({file: file(), quote: draft, fields});
      assert.equal(priced.problem, undefined);
      ledger.commit(pricingEdits(draft, priced));
      return priced;
    },
  };
};
