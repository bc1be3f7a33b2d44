// Pennies, VAT, totals, and amounts as people type them.
export {
  currencySignOf,
  formatArea,
  formatCount,
  formatMoney,
  formatQuantity,
  formatUnit,
  unitFromText,
} from './format.js';
export {amountText, parseAmount} from './parseAmount.js';
export {
  less,
  lineTotalOf,
  percentOf,
  roundedToSum,
  sumOf,
  toPenny,
} from './pennies.js';
export {priceLines} from './priceLines.js';
export {chargedRateOf} from './reverseCharge.js';
export {plainTotalRows, showsVat} from './totalRows.js';
export {standardVatRateFor, vatWarningOn} from './vatWarning.js';
