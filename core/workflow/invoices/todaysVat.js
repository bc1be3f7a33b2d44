// A job's terms once the business has joined or left VAT since it was priced.
import {formatMoney} from '../../money/format.js';
import {less} from '../../money/pennies.js';
import {chargedRateOf, mayReverseCharge} from '../reverseCharge.js';
import {billsIn} from './bills.js';
import {newVatRateOn} from './drafts.js';
import {agreedWorkOf, jobAccountOf, priceChangesOn} from './jobAccount.js';
import {priceAsCharged} from './priceInvoice.js';

export const withTodaysVat = (file, terms, business, customer) => {
  const vatRate = newVatRateOn(file, terms, business) ?? terms.vatRate;
  const reverseCharge = Boolean(
    mayReverseCharge(business, customer, vatRate) && customer.reverseCharge,
  );
  return {...terms, vatRate, reverseCharge};
};

/** The job's `{vat, total}` on these `terms` with these `changes`, after any reductions. */
export const jobPriceOn = (file, terms, changes) => {
  const {standing} = billsIn(file.invoices);
  const {vat, total} = priceAsCharged({...terms, changes}, standing);
  return {vat, total: less(total, jobAccountOf(file)?.reduced.total ?? 0)};
};

export const newRateInWords = terms => {
  const rate = chargedRateOf(terms);
  return `With ${rate ? `${rate} %` : 'no'} VAT now on what is still to bill`;
};

/** What the job would come to, while its figures still have the old rate; or null. */
export const oldVatInWords = (file, business, customer) => {
  const account = jobAccountOf(file);
  if (
    !(account?.unbilled.subtotal > 0) ||
    newVatRateOn(file, account, business) === null
  ) {
    return null;
  }
  const terms = withTodaysVat(file, agreedWorkOf(file), business, customer);
  const {total} = jobPriceOn(file, terms, priceChangesOn(file));
  const money = amount => formatMoney(amount, account.currency);
  return total === account.price.total
    ? null
    : `${newRateInWords(terms)}, the job comes to ${money(total)}. It shows as ${money(account.price.total)} until an invoice takes the new rate.`;
};
