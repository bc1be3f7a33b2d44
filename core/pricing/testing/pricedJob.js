// A job with a price list, worked on as the screens do.
import assert from 'node:assert/strict';
import {rectanglePoints} from '../../geometry/index.js';
import {formatCount} from '../../money/index.js';
import {
  quoteEdits,
  quoteToPriceIn,
  shoppingListOf,
} from '../../quotes/index.js';
import {openLedger} from '../../testing/ledger.js';
import {entriesOf} from '../draftLines.js';
import {addedLine, duplicatedLine, editedLine} from '../editing.js';
import {
  keptLines,
  removedLines,
  waivedMinimum,
  zoneTakenOff,
} from '../removing.js';
import {remeasureSeen} from '../remeasure.js';
import {zoneAt} from '../jobZones.js';
import {basisIn, productsIn} from '../priceList.js';
import {isZoneOn, priceZone} from '../priceZone.js';
import {WORKED_PRICES} from './workedPrices.js';

export const openPricedJob = (prices = WORKED_PRICES.bathroom) => {
  const ledger = openLedger();
  const jobId = ledger.addJob();
  prices.forEach(([type, fields]) => ledger.add(type, fields));
  const jobRecords = () => ledger.jobRecords(jobId);
  const basis = () => basisIn(ledger.recordIndex, jobId);
  const quote = () =>
    quoteToPriceIn(ledger.recordIndex, {jobId}, ledger.newId());
  const entries = () => entriesOf(basis(), quote());
  const product = name =>
    [...productsIn(ledger.recordIndex).values()].find(
      each => each.name === name,
    );
  const apply = (changes = {}) => ledger.commit(quoteEdits(quote(), changes));
  const undoable = ({changes, undo}) => {
    apply(changes);
    return () => apply(undo);
  };
  const entry = description =>
    entries().find(({line}) => line.description === description);

  return {
    ledger,
    jobId,
    jobRecords,
    basis,
    quote,
    entries,
    entry,
    product,
    apply,
    undoable,
    add: line => apply(addedLine(entries(), {id: ledger.newId(), ...line})),
    /** Takes an entry, or its line's description. */
    edit: (which, changed) =>
      apply(editedLine(entries(), which.line ? which : entry(which), changed)),
    /** These three give the function that undoes them. */
    remove: (...ids) => undoable(removedLines(basis(), quote(), ids)),
    takeOff: (areaId, zoneId = 'main') =>
      undoable(zoneTakenOff(basis(), quote(), {areaId, zoneId})),
    waive: topUp => undoable(waivedMinimum(entries(), topUp)),
    duplicate: line => apply(duplicatedLine(entries(), line, ledger.newId())),
    move: apply,
    isOn: areaId => isZoneOn(quote(), {areaId, zoneId: 'main'}),
    keepAdrift: () =>
      apply(
        keptLines(
          entries(),
          entries().filter(each => each.isAdrift),
        ),
      ),
    acceptRemeasure: () => apply(remeasureSeen(basis(), quote())),
    warnings: () => ledger.queriesOn('quote', quote()),
    lines: () => entries().map(({line}) => line),
    shoppingList: () => shoppingListOf(jobRecords(), basis().products),
    /** Each line as "Adhesive: 6 bags". */
    counts: () =>
      entries().map(
        ({line}) => `${line.description}: ${formatCount(line.qty, line.unit)}`,
      ),
    zone: (areaId, zoneId = 'main') => zoneAt(jobRecords(), {areaId, zoneId}),
    measure: (name, width, depth) =>
      ledger.add('area', {jobId, name, points: rectanglePoints(width, depth)}),
    remeasure: (areaId, width, depth) =>
      ledger.change('area', areaId, {points: rectanglePoints(width, depth)}),
    relist: (name, fields) => {
      const {kind, id} = product(name);
      ledger.change(kind === 'labour' ? 'labourRate' : 'material', id, fields);
    },

    /** Products are given by name. */
    price: (areaId, {zoneId = 'main', jointMm = 3, pattern, ...choices}) => {
      const named = Object.entries(choices).map(([slot, value]) => [
        slot,
        typeof value === 'string' ? product(value) : value,
      ]);
      const fields = {
        tiling: {jointMm, pattern},
        ...Object.fromEntries(named),
        areaId,
        zoneId,
      };
      const priced = priceZone(basis(), quote(), fields);
      assert.equal(priced.problem, undefined);
      apply(priced.changes);
      return priced;
    },
  };
};
