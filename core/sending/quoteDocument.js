// What is particular to a quote when it is frozen and printed.
import * as z from 'zod';

import {billsIn, isBilled} from '../billing/bills.js';
import {jobAccountOf} from '../billing/jobAccount.js';
import {billedApartFrom} from '../billing/priceInvoice.js';
import {variationsOn} from '../billing/variations.js';
import {addDays, formatLongDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {less, lineTotalOf, percentOf, sumOf} from '../money/pennies.js';
import {
  mayReverseCharge,
  reverseChargeInWords,
} from '../money/reverseCharge.js';
import {plainTotalRows, showsVat} from '../money/totalRows.js';
import {productsIn} from '../pricing/priceList.js';
import {depositAskedOn} from '../quotes/deposit.js';
import {pricedWithExtras} from '../quotes/extras.js';
import {plansOf, plansSchema} from '../quotes/plans.js';
import {acceptedQuotesOf, quotesAddedToBy} from '../quotes/quoteStatus.js';
import {documentFields} from '../records/documentFields.js';
import {
  dayField,
  flagField,
  idField,
  longTextField,
  optional,
  withDefault,
} from '../records/fields.js';
import {quote} from '../records/types/quote.js';
import {depositPanelOf, quoteOutcomeOf} from './quoteOutcome.js';
import {changeListOf, revisionNoteOf} from './revisionNote.js';

const {
  jobId,
  createdAt,
  revisionOf,
  lines,
  choices,
  parts,
  overrides,
  showsPlan,
  ...printed
} = quote.fields;

const MAX_EXTRAS = 50;
const MOST_LINE_CHANGES = 4;

// The totals leave out the extras, which stay among the lines.
const price = document => {
  const priced = pricedWithExtras(document, []);
  const all =
    priced.lines.length === document.lines.length
      ? priced.lines
      : document.lines.map(line => ({...line, lineTotal: lineTotalOf(line)}));
  return {...document, ...priced, lines: all};
};

const problem = ({document}) => {
  if (document.lines.every(line => line.optional)) {
    return 'Every line is an optional extra. Add the work that the quote is for.';
  }
  return document.total < 0
    ? 'This quote comes to less than nothing. Check its prices.'
    : null;
};

const depositStatement = (document, outcome) => {
  const {depositPercent, currency} = document;
  const total = outcome?.agreed?.deposit ?? depositAskedOn(document).total;
  const deposit = `${depositPercent} % (${formatMoney(total, currency)})`;
  if (total <= 0) {
    return null;
  }
  if (!outcome) {
    return `A deposit of ${deposit} is invoiced when you accept.`;
  }
  return outcome.agreed
    ? `The agreed deposit is ${deposit}.`
    : `It asked for a deposit of ${deposit}.`;
};

// The figures that were sent stay, and the extras that were chosen follow them.
const totalRowsOf = (document, agreed) => {
  const rows = plainTotalRows(document);
  if (!agreed?.extraIds.length) {
    return rows;
  }
  return [
    ...rows.slice(0, -1),
    {label: 'Before extras', amount: document.total},
    {label: 'Extras chosen', amount: agreed.extrasAdd},
    {label: 'Agreed total', amount: agreed.total, strong: true},
  ];
};

const agreedVatStatement = (document, agreed) =>
  agreed?.extraIds.length > 0 &&
  showsVat(document) &&
  agreed.vat > 0 &&
  `The agreed total includes ${formatMoney(agreed.vat, document.currency)} of VAT.`;

// A quote that hides its line prices does not give them away here.
const revisionStatement = (note, {detail}) =>
  [
    `This replaces ${note.previous.number}.`,
    ...changeListOf(
      detail === 'lines' ? note : {...note, lines: []},
      MOST_LINE_CHANGES,
    ),
  ].join('\n');

const moreWorkStatement = (jobRecords, {addsTo}) => {
  const earlier = jobRecords.quotes.filter(({id}) => addsTo.includes(id));
  return (
    earlier.length > 0 &&
    `This is for more work, on top of ${earlier.map(({number}) => number).join(' and ')}.`
  );
};

const vatReversedOn = ({subtotal, vatRate, billedApart}) =>
  percentOf(Math.max(less(subtotal, billedApart?.subtotal ?? 0), 0), vatRate);

const describe = ({document, jobRecords, record, today, business}) => {
  const outcome = quoteOutcomeOf(jobRecords, record, today, business.timeZone);
  const agreed = outcome?.agreed;
  const howToPay =
    agreed && depositPanelOf(jobRecords, record, agreed, business);
  const note = revisionNoteOf(jobRecords, record, document);
  return {
    title: 'Quote',
    outcome,
    totalRows: totalRowsOf(document, agreed),
    panels: howToPay ? [howToPay] : [],
    facts: [
      {label: 'Date', value: formatLongDay(document.issuedAt)},
      agreed
        ? {label: 'Accepted', value: agreed.day}
        : {label: 'Valid until', value: formatLongDay(document.validUntil)},
    ],
    statements: [
      document.reverseCharge &&
        reverseChargeInWords(
          document,
          vatReversedOn(
            agreed
              ? {...document, ...pricedWithExtras(document, agreed.extraIds)}
              : document,
          ),
        ),
      moreWorkStatement(jobRecords, document),
      agreedVatStatement(document, agreed),
      depositStatement(document, outcome),
      note && revisionStatement(note, document),
    ].filter(Boolean),
  };
};

const termsOf = (business, customer, jobRecords, draft) => {
  const {active} = billsIn(jobRecords.invoices);
  const vatRate = jobRecords.job.vatRate ?? business.vatRate;
  const addsTo = quotesAddedToBy(jobRecords, draft);
  const beside = acceptedQuotesOf(jobRecords).find(
    each => addsTo.length > 0 || each.frozen.addsTo.length > 0,
  );
  const terms = {
    vatRate,
    addsTo,
    // A job has one currency, since its quotes and invoices are added up.
    currency: (active.at(-1) ?? beside?.frozen)?.currency,
    reverseCharge:
      customer.reverseCharge && mayReverseCharge(business, customer, vatRate),
  };
  const isMoreWork = addsTo.length > 0;
  return {
    ...terms,
    cancellationNotice:
      draft.cancellationNotice ??
      (!customer.isContractor &&
        (terms.currency ?? business.currency) === 'GBP'),
    billedApart: isMoreWork ? null : billedApartFrom(terms, active),
    changesNet: isMoreWork
      ? 0
      : sumOf(variationsOn(jobRecords).map(({amount}) => amount)),
    reduction: isMoreWork ? 0 : (jobAccountOf(jobRecords)?.reduced.total ?? 0),
  };
};

export const quoteDocument = {
  schema: z.object({
    ...printed,
    ...documentFields,
    lines: documentFields.lines.refine(
      all => all.filter(line => line.optional).length <= MAX_EXTRAS,
      `A quote can offer up to ${MAX_EXTRAS} optional extras.`,
    ),
    cancellationNotice: flagField,
    reverseCharge: flagField,
    // The quotes that stood accepted when it was first sent. It is for more work than those.
    addsTo: withDefault(z.array(idField).max(MAX_EXTRAS), []),
    // By the quote's total: a deposit that was printed as other than its exact share.
    statedDeposits: optional(z.record(z.string().max(20), z.number())),
    // What the job had been billed at other VAT rates, so that the total is what will be paid.
    billedApart: optional(
      z.object({subtotal: z.number().positive(), vat: z.number()}),
    ),
    // Agreed changes are billed on top of whichever quote is accepted.
    changesNet: withDefault(z.number(), 0),
    // What credit notes have lowered the job's price by, with VAT. It comes off any quote.
    reduction: withDefault(z.number(), 0),
    validUntil: dayField,
    intro: longTextField,
    terms: longTextField,
    plans: plansSchema,
  }),
  series: () => 'Q',
  content: ({recordIndex, business, customer, jobRecords, draft, today}) => ({
    ...draft,
    ...termsOf(business, customer, jobRecords, draft),
    depositPercent: isBilled(jobRecords) ? 0 : draft.depositPercent,
    validUntil: addDays(today, business.quoteValidityDays),
    intro: business.intro,
    terms: business.terms,
    plans: plansOf(jobRecords, draft, productsIn(recordIndex)),
  }),
  price,
  problem,
  describe,
};
