// How each kind of invoice starts, with nothing retyped.
import {chargedRateOf} from '../money/reverseCharge.js';
import {grossShareOf} from '../money/vat.js';
import {acceptanceOf, quotedWorkOf} from '../quotes/acceptance.js';
import {nameAmong, revisionEdit, sentFamilyOf} from '../quotes/revisions.js';
import {isSent} from '../records/draftType.js';
import {activeFinalOf, billsIn, isBilled} from './bills.js';
import {INVOICE_TITLES} from './invoiceWording.js';
import {agreedWorkOf, jobAccountOf} from './jobAccount.js';

// Dropping each line's source stops a later remeasure from changing the agreed quantity.
const billedLinesOf = lines =>
  lines.map(({lineTotal, ...line}, at) => ({
    ...line,
    position: at + 1,
    source: null,
  }));

const carriedOver = jobRecords => {
  const last = billsIn(jobRecords.invoices).active.at(-1)?.invoice;
  return {
    jobId: jobRecords.job.id,
    quoteId: quotedWorkOf(jobRecords)?.quoteIds.at(-1) ?? null,
    vatRate: (agreedWorkOf(jobRecords) ?? last)?.vatRate ?? null,
    customerReference: last?.customerReference ?? '',
  };
};

/** With no quote, a cancelled invoice still gives its lines, so that nothing is retyped. */
export const finalInvoiceFields = jobRecords => {
  const work =
    agreedWorkOf(jobRecords) ??
    billsIn(jobRecords.invoices).bills.findLast(
      ({invoice}) => invoice.kind === 'final',
    )?.invoice;
  return {
    ...carriedOver(jobRecords),
    kind: 'final',
    followsFinal: Boolean(activeFinalOf(jobRecords)),
    lines: billedLinesOf(work?.lines ?? []),
    discount: work?.discount ?? null,
    detail: work?.detail ?? 'lines',
  };
};

/** The `{total}` of the deposit that was quoted, until one is drafted or anything is billed. */
export const depositToBill = jobRecords => {
  const total = quotedWorkOf(jobRecords)?.deposit;
  const isStarted =
    isBilled(jobRecords) ||
    jobRecords.invoices.some(each => each.kind === 'deposit' && !isSent(each));
  return total > 0 && !isStarted ? {total} : null;
};

/** A deposit, or a stage once anything has been billed. */
export const earlyInvoiceFields = jobRecords => {
  const isFirst = !isBilled(jobRecords);
  const quoted = quotedWorkOf(jobRecords);
  const asked = (isFirst && quoted?.deposit) || 0;
  const percent = asked && acceptanceOf(jobRecords).depositPercent;
  // Several quotes can each ask for their own share.
  const isShare =
    quoted &&
    asked === grossShareOf(quoted.baseNet, percent, chargedRateOf(quoted));
  return {
    ...carriedOver(jobRecords),
    kind: isFirst ? 'deposit' : 'stage',
    portion: isShare
      ? {basis: 'percent', value: percent}
      : {basis: 'gross', value: asked},
  };
};

export const invoiceRevisionEdit = (jobRecords, invoice, recordId) =>
  revisionEdit(
    'invoice',
    sentFamilyOf(jobRecords.invoices, invoice).at(-1),
    recordId,
  );

/** A credit note is withdrawn by revising it to nothing. */
export const withdrawalFields = (jobRecords, note) => ({
  ...invoiceRevisionEdit(jobRecords, note).fields,
  portion: {basis: 'net', value: 0},
});

export const draftFinalOf = jobRecords =>
  jobRecords.invoices.findLast(
    each => each.kind === 'final' && !isSent(each),
  ) ?? null;

/** True until the job's price has all been billed. A job with no price yet can always be invoiced. */
export const hasMoreToBill = jobRecords => {
  const account = jobAccountOf(jobRecords);
  return !account || account.unbilled.subtotal > 0 || !isBilled(jobRecords);
};

/** The rate to use in place of `vatRate`, where the business has joined or left VAT since the job was priced; or null. */
export const newVatRateOn = (jobRecords, {vatRate}, business) => {
  const first =
    acceptanceOf(jobRecords)?.quote ??
    billsIn(jobRecords.invoices).active[0]?.invoice;
  const isRegistered = Boolean(business.vatNumber);
  const hasChanged =
    first && Boolean(first.frozen.business.vatNumber) !== isRegistered;
  const needed = isRegistered
    ? (jobRecords.job.vatRate ?? business.vatRate)
    : 0;
  return hasChanged && Boolean(needed) !== Boolean(vatRate) ? needed : null;
};

/** The same for a draft. A correction keeps the rate of what it corrects. */
export const newVatRateFor = (jobRecords, draft, document, business) =>
  draft.kind === 'credit' || draft.revisionOf
    ? null
    : newVatRateOn(jobRecords, document, business);

/** The fields that give a final draft the agreed lines, in place of its own. */
export const agreedLinesFields = (jobRecords, draft) => {
  const {quoteId, lines, discount, detail, vatRate} =
    finalInvoiceFields(jobRecords);
  const removalsOf = items => items.map(({id}) => ({id, remove: true}));
  return {
    ...{quoteId, discount, detail, vatRate},
    lines: [...removalsOf(draft.lines), ...lines],
    overrides: removalsOf(draft.overrides),
  };
};

export const invoiceNameOf = (jobRecords, invoice) =>
  nameAmong(
    jobRecords.invoices,
    invoice,
    `Draft ${INVOICE_TITLES[invoice.kind].toLowerCase()}`,
  );
