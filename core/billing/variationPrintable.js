// Recording a change, and the document that confirms it. The customer may hold that
// document, so nothing that happens later rewrites it.
import {formatLongDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {less} from '../money/pennies.js';
import {chargedRateOf} from '../money/reverseCharge.js';
import {plainTotalRows} from '../money/totalRows.js';
import {isUndone} from '../records/events.js';
import {businessIn, jobRecordsIn, recordIn} from '../records/recordIndex.js';
import {variation as variationType} from '../records/types/variation.js';
import {activeFinalOf} from './bills.js';
import {agreedWorkOf, priceVariationsOn} from './jobAccount.js';
import {letter} from './letter.js';
import {jobPriceOn, newRateInWords, withTodaysVat} from './todaysVat.js';
import {lineOfVariation, signedVariation} from './variations.js';

// A change's VAT is the job's VAT after it less the VAT before, so rounding cannot leave a penny over.
const asAgreedToday = (
  recordIndex,
  {jobId, price, isOmission, order = Infinity},
) => {
  const jobRecords = jobRecordsIn(recordIndex, jobId);
  const {job} = jobRecords;
  const business = businessIn(recordIndex);
  const customer = recordIn(recordIndex, 'customer', job.customerId);
  const agreed = agreedWorkOf(jobRecords);
  const settled = agreed ?? {
    baseNet: 0,
    currency: business.currency,
    vatRate: job.vatRate ?? business.vatRate,
  };
  const isBilled = activeFinalOf(jobRecords)?.sentOrder > order;
  const terms = isBilled
    ? settled
    : withTodaysVat(jobRecords, settled, business, customer);
  const earlier = priceVariationsOn(jobRecords).filter(
    variation => variation.order < order,
  );
  const amount = isOmission ? -price : price;
  const before = jobPriceOn(jobRecords, terms, earlier);
  const after = jobPriceOn(jobRecords, terms, [...earlier, {amount}]);
  return variationType.fields.asAgreed.parse({
    ...{...terms, business, customer, job, quoteId: agreed?.quoteIds[0]},
    isNewRate: chargedRateOf(terms) !== chargedRateOf(settled),
    vat: less(after.vat, before.vat),
    total: less(after.total, before.total),
    jobTotal: agreed && {before: before.total, after: after.total},
  });
};

export const variationEdit = (recordIndex, fields, recordId) => ({
  type: 'variation',
  recordId,
  fields: {...fields, asAgreed: asAgreedToday(recordIndex, fields)},
});

/** A printable with its `message`. One that was pushed with no `asAgreed` follows the job. */
export const variationPrintableOf = (recordIndex, type, id) => {
  const variation = recordIn(recordIndex, type, id);
  const signed = signedVariation(variation);
  const {isNewRate, quoteId, jobTotal, ...printed} =
    variation.asAgreed ?? asAgreedToday(recordIndex, variation);
  const document = {
    ...printed,
    type: 'change',
    lines: [lineOfVariation(signed)],
    subtotal: signed.amount,
  };
  const money = amount => formatMoney(amount, document.currency);
  const opening = isNewRate ? `${newRateInWords(document)}, the` : 'The';
  const effect = jobTotal
    ? `${opening} job goes from ${money(jobTotal.before)} to ${money(jobTotal.after)}.`
    : `It comes to ${money(document.total)}.`;
  const quote = recordIn(recordIndex, 'quote', quoteId);
  return {
    document,
    title: 'Agreed change',
    fileMark: signed.agreedOn,
    facts: [
      {label: 'Date', value: formatLongDay(signed.agreedOn)},
      ...(quote ? [{label: 'Quote', value: quote.number}] : []),
    ],
    totalRows: plainTotalRows(document),
    statements: [
      isUndone(jobRecordsIn(recordIndex, variation.jobId), variation)
        ? 'This change was taken back, and no longer stands.'
        : effect,
    ],
    message: letter(
      document,
      `To confirm what we agreed for ${document.job.title}, ${variation.isOmission ? 'leaving out' : 'adding'}: ${signed.description}\n\n${effect}`,
    ),
  };
};
