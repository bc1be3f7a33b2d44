// Parses a length as a tiler types it. Ambiguous text gets a "Did you mean…?" with the
// possible values.
import {total} from './clipping.js';
import {formatLength} from './formatLength.js';
import {figureIn, lengthTermsOf, METRES_IN} from './lengthTerms.js';
import {SKETCH_LIMITS} from './limits.js';

const LONGEST_TEXT = 80;
const HINT = 'Type a length, such as 2.4, 2400mm, 7ft 10in or 1.2+0.85.';

const metresOf = (terms, bareUnit) => {
  const metres = total(
    terms.map(({sign, figure, unit}) => {
      const readAs = unit ?? bareUnit;
      return sign * figureIn(figure, readAs) * METRES_IN[readAs];
    }),
  );
  return Math.round(metres * 1e7) / 1e7 + 0;
};

const offerIn = (unit, value) => ({
  label:
    unit === 'cm'
      ? `${Number((value * 100).toFixed(1))} cm`
      : formatLength(value, unit),
  value,
});

const isWhole = ({figure}) => /^\d+$/.test(figure);

// The possible values of the terms, the most literal first.
const readingsOf = (terms, unit) => {
  const [first, second] = terms;
  if (terms.length === 2 && first.unit === 'ft' && second.unit === 'in') {
    // On drawings, 7'-10" means 7 ft 10 in, and is not a subtraction.
    return [metresOf(terms), metresOf([first, {...second, sign: first.sign}])];
  }
  // In "120+85cm" the last unit may be meant for the whole sum.
  const lastUnit = terms[terms.length - 1].unit;
  const sharesUnit =
    lastUnit && terms.every(term => term.unit || isWhole(term));
  return [metresOf(terms, unit), metresOf(terms, sharesUnit ? lastUnit : unit)];
};

// A number with no unit that is out of range was probably meant in another unit.
const otherUnitsFor = (terms, unit) => {
  if (terms.every(term => term.unit)) {
    return [];
  }
  if (unit === 'mm') {
    return [{...offerIn('m', metresOf(terms, 'm')), unit: 'm'}];
  }
  const asMm = metresOf(terms, 'mm');
  const asCm = offerIn('cm', metresOf(terms, 'cm'));
  return [{...offerIn('mm', asMm), unit: 'mm'}, ...(asMm < 1 ? [asCm] : [])];
};

const looksLikeMetres = terms =>
  terms.some(
    term => !term.unit && !isWhole(term) && figureIn(term.figure, 'mm') < 10,
  );

/**
 * `{value}` in metres, or `{problem, offers: [{label, value}]}`. `unit` is what
 * a bare figure means: 'm' or 'mm'. An offer that reads it in the other names that `unit`.
 */
export const parseLength = (text, unit = 'm', range = {}) => {
  const {min = SKETCH_LIMITS.shortestEdgeM, max = SKETCH_LIMITS.longestEdgeM} =
    range;
  const typed = typeof text === 'number' ? String(text) : text;
  const terms =
    typeof typed === 'string' && typed.length <= LONGEST_TEXT
      ? lengthTermsOf(typed)
      : null;
  if (!terms) {
    return {problem: HINT, offers: []};
  }
  const fits = value => value >= min && value <= max;
  const isDoubtful = unit === 'mm' && looksLikeMetres(terms);
  const readings = [...new Set(readingsOf(terms, unit))];
  const values = isDoubtful ? [] : readings.filter(fits);
  if (values.length === 1) {
    return {value: values[0]};
  }
  const offers = values.length
    ? values.map(value => offerIn(unit, value))
    : otherUnitsFor(terms, unit).filter(offer => fits(offer.value));
  if (offers.length) {
    const labels = offers.map(offer => offer.label).join(' or ');
    return {problem: `Did you mean ${labels}?`, offers};
  }
  return {
    problem: Number.isNaN(readings[0])
      ? HINT
      : `The length must be between ${formatLength(min, unit)} and ${formatLength(max, unit)}.`,
    offers,
  };
};
