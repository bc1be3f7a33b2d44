// What a job's materials cost the tiler. CIS is not withheld on that, so the job's
// invoices less its credit notes must state it once, by whichever route they came.
import {less, sumOf} from '../../money/pennies.js';
import {shareOf} from '../../money/vat.js';
import {addAmounts, materialsIn} from './amounts.js';
import {billsIn} from './bills.js';
import {changeOf, changesOn, isListedOn} from './changes.js';
import {agreedWorkOf, jobAccountOf, lastFinalIn} from './jobAccount.js';

const materialsOf = changes => sumOf(changes.map(({materials}) => materials));

/** What listing `changes`, in place of those that it was sent with, adds to a final invoice's materials. */
export const materialsChangedSince = (file, final, changes) => {
  const listed = file.variations.filter(each => isListedOn(final, each));
  return less(materialsOf(changes), materialsOf(listed.map(changeOf)));
};

/**
 * The cost for the whole job, made of `lines` and `changes`. Once a final invoice among
 * `bills` has stated one, perhaps typed over, only what has changed since then moves it.
 */
export const materialsCostOf = (
  file,
  lines,
  bills,
  changes = changesOn(file),
) => {
  const final = lastFinalIn(bills);
  if (!final) {
    return sumOf([materialsIn(lines), materialsOf(changes)]);
  }
  return sumOf([
    materialsOf([...final.frozen.billedBefore, final.frozen]),
    less(materialsIn(lines), materialsIn(final.lines)),
    materialsChangedSince(file, final, changes),
  ]);
};

/** The `subtotal` and `materials` billed over the job's price, if `bill` is one that counts towards it. */
export const excessOn = (file, bill) => {
  const account = jobAccountOf(file);
  const bills = billsIn(file.invoices).standing.filter(
    ({currency}) => currency === account?.currency,
  );
  if (!bills.includes(bill) || account.unbilled.subtotal >= 0) {
    return {subtotal: 0, materials: 0};
  }
  return {
    subtotal: -account.unbilled.subtotal,
    materials: less(
      addAmounts(bills.map(({billed}) => billed)).materials,
      materialsCostOf(file, agreedWorkOf(file).lines, bills),
    ),
  };
};

/**
 * The materials in `subtotal` of cancelled billing. What was billed over the job's price
 * has the materials that left the job. Anything more has its share of the bill's others.
 */
export const materialsCancelled = (file, bill, subtotal) => {
  const excess = excessOn(file, bill);
  if (subtotal <= excess.subtotal && subtotal < bill.left.subtotal) {
    return shareOf(excess.materials, subtotal, excess.subtotal);
  }
  const {left} = bill;
  const kept = shareOf(
    less(left.materials, excess.materials),
    less(left.subtotal, subtotal),
    less(left.subtotal, excess.subtotal),
  );
  return less(left.materials, kept);
};
