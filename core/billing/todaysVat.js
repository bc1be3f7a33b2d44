// A job's terms once the business has joined or left VAT since it was priced.
import {formatMoney} from '../money/format.js';
import {less} from '../money/pennies.js';
import {chargedRateOf, mayReverseCharge} from '../money/reverseCharge.js';
import {billsIn} from './bills.js';
import {newVatRateOn} from './drafts.js';
import {agreedWorkOf, jobAccountOf, priceVariationsOn} from './jobAccount.js';
import {priceAsCharged} from './priceInvoice.js';

export const withTodaysVat = (jobRecords, terms, business, customer) => {
  const vatRate = newVatRateOn(jobRecords, terms, business) ?? terms.vatRate;
  const reverseCharge = Boolean(
    mayReverseCharge(business, customer, vatRate) && customer.reverseCharge,
  );
  return {...terms, vatRate, reverseCharge};
};

/** The job's `{vat, total}` on these `terms` with these `changes`, after any reductions. */
export const jobPriceOn = (jobRecords, terms, variations) => {
  const {active} = billsIn(jobRecords.invoices);
  const {vat, total} = priceAsCharged({...terms, changes: variations}, active);
  return {
    vat,
    total: less(total, jobAccountOf(jobRecords)?.reduced.total ?? 0),
  };
};

export const newRateInWords = terms => {
  const rate = chargedRateOf(terms);
  return `With ${rate ? `${rate} %` : 'no'} VAT now on what is still to bill`;
};

/** What the job would come to, while its figures still have the old rate; or null. */
export const oldVatInWords = (jobRecords, business, customer) => {
  const account = jobAccountOf(jobRecords);
  if (
    !(account?.unbilled.subtotal > 0) ||
    newVatRateOn(jobRecords, account, business) === null
  ) {
    return null;
  }
  const terms = withTodaysVat(
    jobRecords,
    agreedWorkOf(jobRecords),
    business,
    customer,
  );
  const {total} = jobPriceOn(jobRecords, terms, priceVariationsOn(jobRecords));
  const money = amount => formatMoney(amount, account.currency);
  return total === account.price.total
    ? null
    : `${newRateInWords(terms)}, the job comes to ${money(total)}. It shows as ${money(account.price.total)} until an invoice takes the new rate.`;
};
