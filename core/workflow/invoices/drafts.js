// How each kind of invoice starts, with nothing retyped.
import {grossShareOf} from '../../money/vat.js';
import {isSent} from '../../records/draftType.js';
import {acceptanceOf, quotedWorkOf} from '../quotes/acceptance.js';
import {chargedRateOf} from '../reverseCharge.js';
import {nameAmong, revisionEdit, sentFamilyOf} from '../revisions.js';
import {billsIn, isBilled, standingFinalOf} from './bills.js';
import {INVOICE_TITLES} from './invoiceWording.js';
import {agreedWorkOf, jobAccountOf} from './jobAccount.js';

// The agreed quantities stand, whatever is measured afterwards.
const billedLinesOf = lines =>
  lines.map(({lineTotal, ...line}, at) => ({
    ...line,
    position: at + 1,
    source: null,
  }));

const carriedOver = file => {
  const last = billsIn(file.invoices).standing.at(-1)?.invoice;
  return {
    jobId: file.job.id,
    quoteId: quotedWorkOf(file)?.quoteIds.at(-1) ?? null,
    vatRate: (agreedWorkOf(file) ?? last)?.vatRate ?? null,
    customerReference: last?.customerReference ?? '',
  };
};

/** With no quote, a cancelled invoice still gives its lines, so that nothing is retyped. */
export const finalInvoiceFields = file => {
  const work =
    agreedWorkOf(file) ??
    billsIn(file.invoices).bills.findLast(
      ({invoice}) => invoice.kind === 'final',
    )?.invoice;
  return {
    ...carriedOver(file),
    kind: 'final',
    followsFinal: Boolean(standingFinalOf(file)),
    lines: billedLinesOf(work?.lines ?? []),
    discount: work?.discount ?? null,
    detail: work?.detail ?? 'lines',
  };
};

/** The `{total}` of the deposit that was quoted, until one is drafted or anything is billed. */
export const depositToBill = file => {
  const total = quotedWorkOf(file)?.deposit;
  const isStarted =
    isBilled(file) ||
    file.invoices.some(each => each.kind === 'deposit' && !isSent(each));
  return total > 0 && !isStarted ? {total} : null;
};

/** A deposit, or a stage once anything has been billed. */
export const earlyInvoiceFields = file => {
  const isFirst = !isBilled(file);
  const quoted = quotedWorkOf(file);
  const asked = (isFirst && quoted?.deposit) || 0;
  const percent = asked && acceptanceOf(file).depositPercent;
  // Several quotes can each ask for their own share.
  const isShare =
    quoted &&
    asked === grossShareOf(quoted.baseNet, percent, chargedRateOf(quoted));
  return {
    ...carriedOver(file),
    kind: isFirst ? 'deposit' : 'stage',
    portion: isShare
      ? {basis: 'percent', value: percent}
      : {basis: 'gross', value: asked},
  };
};

export const invoiceRevisionEdit = (file, invoice, recordId) =>
  revisionEdit(
    'invoice',
    sentFamilyOf(file.invoices, invoice).at(-1),
    recordId,
  );

/** A credit note is withdrawn by revising it to nothing. */
export const withdrawalFields = (file, note) => ({
  ...invoiceRevisionEdit(file, note).fields,
  portion: {basis: 'net', value: 0},
});

export const draftFinalOf = file =>
  file.invoices.findLast(each => each.kind === 'final' && !isSent(each)) ??
  null;

/** Until the job's price has all been billed. A job with no price yet can always be invoiced. */
export const hasMoreToBill = file => {
  const account = jobAccountOf(file);
  return !account || account.unbilled.subtotal > 0 || !isBilled(file);
};

/** The rate to use in place of `vatRate`, where the business has joined or left VAT since the job was priced; or null. */
export const newVatRateOn = (file, {vatRate}, business) => {
  const first =
    acceptanceOf(file)?.quote ?? billsIn(file.invoices).standing[0]?.invoice;
  const isRegistered = Boolean(business.vatNumber);
  const hasChanged =
    first && Boolean(first.frozen.business.vatNumber) !== isRegistered;
  const needed = isRegistered ? (file.job.vatRate ?? business.vatRate) : 0;
  return hasChanged && Boolean(needed) !== Boolean(vatRate) ? needed : null;
};

/** The same for a draft. A correction keeps the rate of what it corrects. */
export const newVatRateFor = (file, draft, document, business) =>
  draft.kind === 'credit' || draft.revisionOf
    ? null
    : newVatRateOn(file, document, business);

/** The fields that give a final draft the agreed lines, in place of its own. */
export const agreedLinesFields = (file, draft) => {
  const {quoteId, lines, discount, detail, vatRate} = finalInvoiceFields(file);
  const removalsOf = items => items.map(({id}) => ({id, remove: true}));
  return {
    ...{quoteId, discount, detail, vatRate},
    lines: [...removalsOf(draft.lines), ...lines],
    overrides: removalsOf(draft.overrides),
  };
};

export const invoiceNameOf = (file, invoice) =>
  nameAmong(
    file.invoices,
    invoice,
    `Draft ${INVOICE_TITLES[invoice.kind].toLowerCase()}`,
  );
