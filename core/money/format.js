// Display text for amounts. Nothing parses it back.
const formats = new Map();

// Building an Intl format costs far more than using one.
const formatFor = (key, options) => {
  if (!formats.has(key)) {
    formats.set(key, new Intl.NumberFormat('en-GB', options));
  }
  return formats.get(key);
};

/** "£1,250.50". Every currency shows at least two decimals, as amounts are calculated to two. */
export const formatMoney = (amount, currency) =>
  formatFor(currency, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  }).format(amount);

/** "17.2" or "1,200"; an area always shows two decimals, as "17.20". */
export const formatQuantity = (qty, unit) =>
  formatFor(unit === 'm2' ? 'area' : 'count', {
    minimumFractionDigits: unit === 'm2' ? 2 : 0,
    maximumFractionDigits: 6,
  }).format(qty);

export const formatArea = areaM2 => `${formatQuantity(areaM2, 'm2')} m²`;

const UNIT_WORDS = new Map([
  ['m2', ['m²', 'm²']],
  ['box', ['box', 'boxes']],
  ['bag', ['bag', 'bags']],
  ['tile', ['tile', 'tiles']],
  ['day', ['day', 'days']],
  ['length', ['length', 'lengths']],
]);

/** A line's unit is free text, so an unknown unit is shown as typed. */
export const formatUnit = (unit, qty = 1) =>
  UNIT_WORDS.get(unit)?.[qty === 1 ? 0 : 1] ?? unit;

/** "6 bags" or "17.20 m²"; things sold singly are just counted. */
export const formatCount = (qty, unit) =>
  unit && unit !== 'each'
    ? `${formatQuantity(qty, unit)} ${formatUnit(unit, qty)}`
    : formatQuantity(qty);

const M2_SPELLINGS = /^(m2|m²|sq\.? ?m|square metres?)$/;

/** The unit that typed text means, so that "boxes" and "box" are one unit. */
export const unitFromText = text => {
  const typed = text.trim().toLowerCase();
  const [known] =
    [...UNIT_WORDS].find(([, words]) => words.includes(typed)) ?? [];
  return M2_SPELLINGS.test(typed) ? 'm2' : (known ?? text.trim());
};

/** "£", for the front of a price field. */
export const currencySignOf = currency =>
  formatMoney(0, currency).replace(/[\d.\s]/g, '');
