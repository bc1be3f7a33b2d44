// Under the reverse charge VAT is stated, and the customer pays it to HMRC.
import {formatMoney} from './format.js';

export const mayReverseCharge = (business, customer, vatRate) =>
  customer.isContractor && Boolean(business.vatNumber) && vatRate > 0;

/** The rate of the VAT that is added to what the customer pays. */
export const chargedRateOf = ({vatRate, reverseCharge}) =>
  reverseCharge ? 0 : vatRate;

export const asCharged = figures =>
  figures.reverseCharge ? {...figures, vat: 0, vatRate: 0} : figures;

export const reverseChargeInWords = ({vatRate, currency}, vat) =>
  `Reverse charge: Customer to pay the VAT to HMRC. VAT at ${vatRate} % is ${formatMoney(vat, currency)}, and is not in the total.`;
