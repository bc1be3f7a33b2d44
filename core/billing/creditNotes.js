// A credit note does one of three things: it lowers the price, cancels its invoice,
// or settles changes that were agreed after the invoice went.
import {less, percentOf, sumOf} from '../money/pennies.js';
import {shareOf} from '../money/vat.js';
import {isSent} from '../records/draftType.js';
import {amountIn} from './amounts.js';
import {billsIn, billsOn} from './bills.js';
import {
  jobAccountOf,
  QUOTED,
  REPEATED,
  unbilledVariationsOn,
} from './jobAccount.js';

const LONGEST_REASON = 500;

export const creditNoteFields = (invoice, choices) => ({
  jobId: invoice.jobId,
  kind: 'credit',
  invoiceId: invoice.id,
  lowersPrice: true,
  portion: {basis: 'gross', value: 0},
  customerReference: invoice.customerReference,
  ...choices,
});

export const cancellationFields = (invoice, description = '') =>
  creditNoteFields(invoice, {
    lowersPrice: false,
    portion: {basis: 'percent', value: 100},
    description,
  });

export const isCancellation = ({lowersPrice, portion}) =>
  !lowersPrice && portion?.basis === 'percent' && portion.value === 100;

export const NO_EXCESS = {subtotal: 0, materials: 0, changes: []};

/** `{subtotal, materials, changes}`: what is billed over the job's price, or just for one change. */
export const excessOn = (jobRecords, changeId) => {
  const variations = unbilledVariationsOn(jobRecords).filter(
    ({id}) => !changeId || id === changeId,
  );
  const account = jobAccountOf(jobRecords);
  const [amount, materials] = changeId
    ? [amountIn(variations), variations[0]?.materials]
    : [account?.unbilled.subtotal, account?.unbilledMaterials];
  return amount < 0
    ? {subtotal: -amount, materials: -materials, changes: variations}
    : NO_EXCESS;
};

/** The changes, each with its `amount`, that crediting `subtotal` of an excess settles: extras first, then the oldest. */
export const settledBy = ({changes: variations, ...excess}, subtotal) => {
  const extras = variations.filter(({amount}) => amount > 0);
  let left = sumOf([Math.min(subtotal, excess.subtotal), amountIn(extras)]);
  const omissions = [...variations, {...REPEATED, amount: -left}]
    .filter(({amount}) => amount < 0)
    .map(each => {
      const taken = Math.min(-each.amount, left);
      left = less(left, taken);
      return {...each, amount: -taken};
    });
  return subtotal > 0
    ? [...extras, ...omissions.filter(({amount}) => amount < 0)]
    : [];
};

/** For CIS: the materials of the omitted work, plus a share of the rest if more than that is credited. */
export const materialsCredited = (excess, left, subtotal) => {
  if (subtotal <= excess.subtotal && subtotal < left.subtotal) {
    return shareOf(excess.materials, subtotal, excess.subtotal);
  }
  const remaining = shareOf(
    less(left.materials, excess.materials),
    less(left.subtotal, subtotal),
    less(left.subtotal, excess.subtotal),
  );
  return less(left.materials, remaining);
};

export const settledInWords = settled => {
  const text = settled
    .filter(({id}) => id !== REPEATED.id)
    .map(({id, amount, description, isTakenBack}) => {
      const verb = isTakenBack
        ? 'Taken back'
        : amount < 0
          ? 'Omitted'
          : 'Added';
      return id === QUOTED ? description : `${verb}: ${description}`;
    })
    .join('; ');
  return text.length > LONGEST_REASON
    ? `${text.slice(0, LONGEST_REASON - 1)}…`
    : text || 'Billed over the agreed price';
};

/** A credit note for what was over-billed, against the latest invoice with enough net and CIS left. */
export const excessCreditFields = (jobRecords, changeId = null) => {
  const {subtotal, materials} = excessOn(jobRecords, changeId);
  const bills = billsOn(jobRecords, jobAccountOf(jobRecords).currency);
  const last = bills.findLast(({left}) => left.subtotal > 0) ?? bills.at(-1);
  const terms = last.invoice.frozen;
  const hasRoom = ({left, invoice: {frozen}}) =>
    left.subtotal > subtotal &&
    left.withheld >= percentOf(less(subtotal, materials), terms.cisRate ?? 0) &&
    ['vatRate', 'reverseCharge', 'cisRate'].every(
      name => frozen[name] === terms[name],
    );
  return creditNoteFields((bills.findLast(hasRoom) ?? last).invoice, {
    lowersPrice: false,
    portion: {basis: 'changes', value: 0},
    changeId,
  });
};

/** An unsent credit note that asks for just what `fields` do, or null. */
export const draftCreditLike = (jobRecords, fields) =>
  jobRecords.invoices.findLast(
    each =>
      !isSent(each) &&
      !each.revisionOf &&
      each.invoiceId === fields.invoiceId &&
      each.changeId === (fields.changeId ?? null) &&
      each.portion?.basis === fields.portion.basis &&
      isCancellation(each) === isCancellation(fields),
  ) ?? null;

/** What a draft credit note does to its job, for the tiler. */
export const creditEffectInWords = (
  jobRecords,
  {lowersPrice, settles, subtotal, invoiceId, revisionOf},
) => {
  if (revisionOf && subtotal === 0) {
    return 'This withdraws the credit note, so nothing comes off the invoice for it.';
  }
  if (lowersPrice) {
    return 'The job costs this much less, as agreed with the customer.';
  }
  if (subtotal <= -amountIn(settles)) {
    return 'The job’s price is already lower. This takes off what was billed over it.';
  }
  const stillLower = (
    billsIn(jobRecords.invoices).billOf(invoiceId)?.credits ?? []
  )
    .filter(note => note.lowersPrice)
    .map(
      ({number}) => ` ${number} still lowers it, unless you withdraw that too.`,
    );
  return `The job keeps its agreed price, and can be billed again.${stillLower.join('')}`;
};
