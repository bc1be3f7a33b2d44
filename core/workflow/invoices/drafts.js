// How each kind of invoice starts, with nothing retyped.
import {less, sumOf} from '../../money/pennies.js';
import {isSent} from '../../records/draftType.js';
import {acceptanceOf} from '../quotes/acceptance.js';
import {nameAmong, revisionEdit, sentFamilyOf} from '../revisions.js';
import {addAmounts} from './amounts.js';
import {billsIn, isBilled} from './bills.js';
import {
  agreedWorkOf,
  isBilledOver,
  jobAccountOf,
  standingFinalOf,
} from './jobAccount.js';
import {INVOICE_TITLES} from './invoiceWording.js';
import {materialsChangedSince} from './materialsCost.js';
import {listedOnFinal} from './restating.js';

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
    quoteId: acceptanceOf(file)?.quote.id ?? null,
    vatRate: (agreedWorkOf(file) ?? last)?.vatRate ?? null,
    customerReference: last?.customerReference ?? '',
  };
};

export const finalInvoiceFields = file => {
  const agreed = agreedWorkOf(file);
  return {
    ...carriedOver(file),
    kind: 'final',
    followsFinal: Boolean(standingFinalOf(file)),
    lines: billedLinesOf(agreed?.lines ?? []),
    discount: agreed?.discount ?? null,
    detail: agreed?.detail ?? 'lines',
  };
};

/** The deposit that the accepted quote asks for, until one is drafted or anything is billed. */
export const depositToBill = file => {
  const accepted = acceptanceOf(file);
  const isStarted =
    isBilled(file) ||
    file.invoices.some(each => each.kind === 'deposit' && !isSent(each));
  return accepted?.deposit.total > 0 && !isStarted ? accepted.deposit : null;
};

/** A deposit, or a stage once anything has been billed. */
export const earlyInvoiceFields = file => {
  const isFirst = !isBilled(file);
  const accepted = acceptanceOf(file);
  return {
    ...carriedOver(file),
    kind: isFirst ? 'deposit' : 'stage',
    portion: {
      basis: accepted ? 'percent' : 'gross',
      value: (isFirst && accepted?.depositPercent) || 0,
    },
  };
};

export const creditNoteFields = (invoice, choices) => ({
  jobId: invoice.jobId,
  kind: 'credit',
  invoiceId: invoice.id,
  lowersPrice: true,
  portion: {basis: 'gross', value: 0},
  customerReference: invoice.customerReference,
  ...choices,
});

/** A credit note for all that is left of `invoice`, which leaves the job's price alone. */
export const cancellationFields = (invoice, description = '') =>
  creditNoteFields(invoice, {
    lowersPrice: false,
    portion: {basis: 'percent', value: 100},
    description,
  });

// A revised final invoice takes in what has happened since, so a cost that was typed must too.
const revisedMaterialsCost = (file, last) => {
  if (last.kind !== 'final' || last.materialsCost === null) {
    return last.materialsCost;
  }
  const {frozen} = last;
  const {changes, billedBefore} = listedOnFinal(file, last, frozen.currency);
  const whole = sumOf([
    last.materialsCost,
    addAmounts(frozen.billedBefore).materials,
    materialsChangedSince(file, last, changes),
  ]);
  return Math.max(less(whole, addAmounts(billedBefore).materials), 0);
};

/** A revision is issued afresh, so a due date that has passed is counted again. */
export const invoiceRevisionEdit = (file, invoice, recordId, today) => {
  const last = sentFamilyOf(file.invoices, invoice).at(-1);
  const edit = revisionEdit('invoice', last, recordId);
  const dueOn = last.dueOn >= today ? last.dueOn : null;
  const materialsCost = revisedMaterialsCost(file, last);
  return {...edit, fields: {...edit.fields, dueOn, materialsCost}};
};

export const draftFinalOf = file =>
  file.invoices.findLast(each => each.kind === 'final' && !isSent(each)) ??
  null;

/** Until a final invoice stands, and again when it no longer covers the job. An excess is credited first. */
export const hasMoreToBill = file =>
  standingFinalOf(file)
    ? jobAccountOf(file).unbilled.subtotal > 0
    : !isBilledOver(file);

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

/** The quote accepted since a draft took its lines, with the fields that catch it up; or null. */
export const laterQuoteFor = (file, draft) => {
  const accepted = acceptanceOf(file);
  if (
    draft.kind !== 'final' ||
    !accepted ||
    accepted.quote.id === draft.quoteId
  ) {
    return null;
  }
  const {quote, lines, discount, detail} = accepted;
  const removalsOf = items => items.map(({id}) => ({id, remove: true}));
  return {
    quote,
    fields: {
      quoteId: quote.id,
      lines: [...removalsOf(draft.lines), ...billedLinesOf(lines)],
      overrides: removalsOf(draft.overrides),
      discount,
      detail,
      vatRate: null,
    },
  };
};

export const invoiceNameOf = (file, invoice) =>
  nameAmong(
    file.invoices,
    invoice,
    `Draft ${INVOICE_TITLES[invoice.kind].toLowerCase()}`,
  );

/** A cancellation of `invoice` that was started and not sent, or null. */
export const draftCreditOf = (file, invoice) =>
  file.invoices.findLast(
    each => each.invoiceId === invoice.id && !each.lowersPrice && !isSent(each),
  ) ?? null;
