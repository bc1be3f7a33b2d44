// Recording a change, and the paper that confirms it. The customer may hold that
// paper, so nothing that happens later rewrites it.
import {formatLongDay} from '../../calendar/index.js';
import {formatMoney} from '../../money/format.js';
import {less} from '../../money/pennies.js';
import {businessIn, jobFileIn, recordIn} from '../../records/books.js';
import {variation as variationType} from '../../records/types/variation.js';
import {isUndone} from '../facts.js';
import {chargedRateOf} from '../reverseCharge.js';
import {letter} from '../sharing/letter.js';
import {plainTotalRows} from '../totalRows.js';
import {standingFinalOf} from './bills.js';
import {changeOf, lineOfChange} from './changes.js';
import {agreedWorkOf, priceChangesOn} from './jobAccount.js';
import {jobPriceOn, newRateInWords, withTodaysVat} from './todaysVat.js';

// Its VAT is its effect on the job's, so the figures add up.
const asAgreedToday = (books, {jobId, price, isOmission, order = Infinity}) => {
  const file = jobFileIn(books, jobId);
  const {job} = file;
  const business = businessIn(books);
  const customer = recordIn(books, 'customer', job.customerId);
  const agreed = agreedWorkOf(file);
  const settled = agreed ?? {
    baseNet: 0,
    currency: business.currency,
    vatRate: job.vatRate ?? business.vatRate,
  };
  const isBilled = standingFinalOf(file)?.sentOrder > order;
  const terms = isBilled
    ? settled
    : withTodaysVat(file, settled, business, customer);
  const earlier = priceChangesOn(file).filter(change => change.order < order);
  const amount = isOmission ? -price : price;
  const before = jobPriceOn(file, terms, earlier);
  const after = jobPriceOn(file, terms, [...earlier, {amount}]);
  return variationType.fields.asAgreed.parse({
    ...{...terms, business, customer, job, quoteId: agreed?.quoteIds[0]},
    isNewRate: chargedRateOf(terms) !== chargedRateOf(settled),
    vat: less(after.vat, before.vat),
    total: less(after.total, before.total),
    jobTotal: agreed && {before: before.total, after: after.total},
  });
};

export const variationEdit = (books, fields, recordId) => ({
  type: 'variation',
  recordId,
  fields: {...fields, asAgreed: asAgreedToday(books, fields)},
});

/** A printable with its `message`. One that was pushed with no `asAgreed` follows the job. */
export const agreedChangeOf = (books, type, id) => {
  const variation = recordIn(books, type, id);
  const change = changeOf(variation);
  const {isNewRate, quoteId, jobTotal, ...printed} =
    variation.asAgreed ?? asAgreedToday(books, variation);
  const document = {
    ...printed,
    type: 'change',
    lines: [lineOfChange(change)],
    subtotal: change.amount,
  };
  const money = amount => formatMoney(amount, document.currency);
  const opening = isNewRate ? `${newRateInWords(document)}, the` : 'The';
  const effect = jobTotal
    ? `${opening} job goes from ${money(jobTotal.before)} to ${money(jobTotal.after)}.`
    : `It comes to ${money(document.total)}.`;
  const quote = recordIn(books, 'quote', quoteId);
  return {
    document,
    title: 'Agreed change',
    fileMark: change.agreedOn,
    facts: [
      {label: 'Date', value: formatLongDay(change.agreedOn)},
      ...(quote ? [{label: 'Quote', value: quote.number}] : []),
    ],
    totalRows: plainTotalRows(document),
    statements: [
      isUndone(jobFileIn(books, variation.jobId), variation)
        ? 'This change was taken back, and no longer stands.'
        : effect,
    ],
    message: letter(
      document,
      `To confirm what we agreed for ${document.job.title}, ${variation.isOmission ? 'leaving out' : 'adding'}: ${change.description}\n\n${effect}`,
    ),
  };
};
