// The knock-on effects of changing one zone on the lines that it shares with other zones.
import {BLANKS, combined, differenceOf, withChanges} from './draftChanges.js';
import {entriesOf} from './draftLines.js';
import {hasOwnPrice} from './listPrices.js';
import {priceOverrideOf} from './overrides.js';
import {asRemoved} from './parts.js';

/**
 * A pooled line keeps its price when rooms are added or removed. It takes a new price only
 * once every room on it has been priced with that one. A line that is removed and added
 * again loses its old position and any waived minimum charge.
 */
const overridesBetween = (before, after, isChosenNow) => {
  const earlier = new Map(before.map(entry => [entry.line.id, entry]));
  return after
    .filter(({needs}) => needs.length > 0)
    .flatMap(({line, needs, override}) => {
      const was = earlier.get(line.id);
      if (!was) {
        return differenceOf(
          {...BLANKS.overrides, ...override},
          {id: line.id, movedTo: null, minimumCharge: null},
        );
      }
      const {unitPrice, cost} = needs[0].product;
      const isAsked =
        needs.some(isChosenNow) &&
        unitPrice !== (was.needs[0]?.product ?? was.line).unitPrice &&
        needs.every(({product}) => product.unitPrice === unitPrice);
      const due = isAsked ? {...line, unitPrice, cost} : was.line;
      const isExempt =
        hasOwnPrice(was.line) ||
        line.customerSupplies ||
        was.line.customerSupplies;
      return isExempt ||
        (due.unitPrice === line.unitPrice && due.cost === line.cost)
        ? []
        : priceOverrideOf(due, due.unitPrice);
    });
};

// If only a deleted area's part is left on a line, the line would start charging for it
// again. So remove that part too.
const orphansBetween = (before, after) => {
  const measured = new Set(before.filter(x => !x.isAdrift).map(x => x.line.id));
  return after
    .filter(({line, isAdrift}) => isAdrift && measured.has(line.id))
    .flatMap(({parts}) => parts.map(asRemoved));
};

/** `changes` to a zone, plus the changes that they cause on shared lines. */
export const withSharedEffects = (
  basis,
  quote,
  changes,
  isChosenNow = () => false,
) => {
  const before = entriesOf(basis, quote);
  const after = entriesOf(basis, withChanges(quote, changes));
  return combined(changes, {
    overrides: overridesBetween(before, after, isChosenNow),
    parts: orphansBetween(before, after),
  });
};
