// Optional extras are lines that stay outside the total until they are chosen.
// A chosen extra takes the place of the lines that it `replaces`.
import {formatMoney} from '../money/format.js';
import {less, sumOf} from '../money/pennies.js';
import {priceLines} from '../money/priceLines.js';
import {chargedRateOf} from '../money/reverseCharge.js';
import {vatPartsOf} from '../money/vat.js';
import {namerAmong} from './lineNames.js';
import {printedLinesOf, replacedIdsOf} from './printedLines.js';

const chosenAmong = (lines, extraIds) => {
  const ids = new Set(extraIds);
  return lines.filter(line => line.optional && ids.has(line.id));
};

const areAlternatives = (one, other) =>
  one.replaces.includes(other.id) ||
  other.replaces.includes(one.id) ||
  one.replaces.some(id => other.replaces.includes(id));

/** Why these extras cannot be taken together, or null. */
export const extrasProblem = (lines, extraIds) => {
  const chosen = chosenAmong(lines, extraIds);
  for (const [at, extra] of chosen.entries()) {
    const rival = chosen.slice(0, at).find(one => areAlternatives(one, extra));
    if (rival) {
      return `Choose “${rival.description}” or “${extra.description}”, not both.`;
    }
  }
  return null;
};

/** The chosen extras. Of two alternatives only the first counts, whatever was stored. */
export const extrasTaken = (lines, extraIds) =>
  chosenAmong(lines, extraIds).reduce(
    (taken, extra) =>
      taken.some(one => areAlternatives(one, extra))
        ? taken
        : [...taken, extra],
    [],
  );

/** Ticks or unticks one extra. Ticking it unticks its alternatives. */
export const withExtraToggled = (lines, extraIds, id) => {
  if (extraIds.includes(id)) {
    return extraIds.filter(other => other !== id);
  }
  const extra = lines.find(line => line.id === id);
  const others = chosenAmong(lines, extraIds).filter(
    other => !areAlternatives(other, extra),
  );
  return [...others.map(other => other.id), id];
};

/** The lines and totals to be billed with these extras; none is optional now. */
export const pricedWithExtras = (document, extraIds) => {
  const {lines, discount, billedApart} = document;
  const taken = new Set(extrasTaken(lines, extraIds));
  const replaced = new Set(
    [...taken].flatMap(extra => replacedIdsOf(document, extra)),
  );
  const billed = lines
    .filter(line => (line.optional ? taken.has(line) : !replaced.has(line.id)))
    .map(line =>
      line.optional ? {...line, optional: false, replaces: []} : line,
    );
  const vatRate = chargedRateOf(document);
  const priced = priceLines({lines: billed, vatRate, discount});
  if (!billedApart) {
    return priced;
  }
  const parts = vatPartsOf(priced.subtotal, vatRate, billedApart);
  const vat = sumOf(parts.map(part => part.vat));
  return {...priced, vat, total: sumOf([priced.subtotal, vat])};
};

const priceInWords = (adds, currency) =>
  adds === 0
    ? 'No charge'
    : `${adds > 0 ? '+' : '−'}${formatMoney(Math.abs(adds), currency)}`;

/**
 * Each extra as it is offered: `{id, name, adds, price, insteadOf}`. `adds` is
 * its effect on the total, after any discount, VAT and the lines that it replaces.
 */
export const extrasOfferedIn = document =>
  document.lines
    .filter(line => line.optional)
    .map(({id, description, replaces}) => {
      const adds = less(pricedWithExtras(document, [id]).total, document.total);
      const replaced = printedLinesOf(document)
        .filter(line => !line.optional && replaces.includes(line.id))
        .map(namerAmong(document.lines));
      return {
        id,
        name: description || 'Extra',
        adds,
        price: priceInWords(adds, document.currency),
        insteadOf:
          replaced.length > 0 ? `In place of ${replaced.join('; ')}` : null,
      };
    });
