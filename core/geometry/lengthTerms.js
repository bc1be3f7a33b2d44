// Splits a typed length into signed terms, each a figure with or without a unit.

export const METRES_IN = {m: 1, cm: 0.01, mm: 0.001, ft: 0.3048, in: 0.0254};

const SPELLINGS = [
  [/([¼½¾⅛⅜⅝⅞])/g, ' $1'],
  [/["“”„″]|['‘’′´`]{2}|inch(es)?|ins/g, 'in'],
  [/['‘’′´`]|feet|foot/g, 'ft'],
  [/millimet(re|er)s?/g, 'mm'],
  [/centimet(re|er)s?/g, 'cm'],
  [/met(re|er)s?|mtrs?/g, 'm'],
  [/[−–—]/g, '-'],
];

const tidy = text =>
  SPELLINGS.reduce(
    (tidied, [pattern, plain]) => tidied.replace(pattern, plain),
    text.toLowerCase(),
  )
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    // In 3-1/2" the hyphen joins the fraction on, and is not a minus.
    .replace(/(\d)- ?(?=\d+\/\d)/g, '$1 ')
    .replace(/([a-z])\./g, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();

const GROUPED = /^[1-9]\d?[, ]\d{3}(\.\d*)?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/;

/**
 * In mm and cm, the comma in "2,400" separates thousands. Otherwise a comma is a decimal
 * point.
 */
export const figureIn = (figure, unit) => {
  if ((unit === 'mm' || unit === 'cm') && GROUPED.test(figure)) {
    return Number(figure.replace(/[, ]/, ''));
  }
  const fraction = FRACTION.exec(figure);
  if (fraction && (unit === 'in' || unit === 'ft')) {
    return Number(fraction[1] ?? 0) + fraction[2] / fraction[3];
  }
  return DECIMAL.test(figure) ? Number(figure.replace(',', '.')) : NaN;
};

const PART = /([\d.,/ ]+)(mm|cm|m|ft|in|$)/g;
const FOLLOWS = {ft: ['in'], m: ['cm', 'mm'], cm: ['mm']};

// "7ft 10in" is one term of two parts; so is "7ft 10", as it is spoken.
const partsOf = term => {
  if (term.replace(PART, '') !== '') {
    return null;
  }
  const parts = [...term.matchAll(PART)].map(([, figure, unit], i, all) => ({
    figure: figure.trim(),
    unit: unit || (all[i - 1]?.[2] === 'ft' ? 'in' : null),
  }));
  const isInOrder = parts.every(
    (part, i) => i === 0 || FOLLOWS[parts[i - 1].unit]?.includes(part.unit),
  );
  return parts.length && isInOrder ? parts : null;
};

/** `[{sign, figure, unit}]`, or null for text that is not a length. */
export const lengthTermsOf = text => {
  const terms = [];
  for (const signed of tidy(text).split(/(?=[+-])/)) {
    const parts = partsOf(signed.replace(/^[+-]/, '').trim());
    if (!parts) {
      return null;
    }
    const sign = signed.startsWith('-') ? -1 : 1;
    terms.push(...parts.map(part => ({...part, sign})));
  }
  return terms;
};
