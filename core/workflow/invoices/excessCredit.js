// The credit note for what a job has been billed over its price.
import {less, percentOf} from '../../money/pennies.js';
import {isUndone} from '../facts.js';
import {billsIn, cancelsBilling, fileBeside} from './bills.js';
import {changesSince} from './changes.js';
import {creditNoteFields} from './drafts.js';
import {jobAccountOf, lastFinalIn} from './jobAccount.js';
import {excessOn} from './materialsCost.js';

const LONGEST_REASON = 500;

const changeInWords = (file, variation) => {
  const agreed = variation.isOmission ? 'Omitted' : 'Added';
  return `${isUndone(file, variation) ? 'Taken back' : agreed}: ${variation.description}`;
};

/** The changes that the final invoice does not allow for, less any that were credited already. */
const unbilledChangesOn = file => {
  const {bills, standing} = billsIn(file.invoices);
  const final = lastFinalIn(standing) ?? lastFinalIn(bills);
  const unbilled = changesSince(file, final);
  const creditedAt = Math.max(
    ...bills
      .flatMap(({credits}) => credits)
      .filter(cancelsBilling)
      .map(({sentOrder}) => sentOrder),
  );
  const latest = unbilled.filter(({order}) => order > creditedAt);
  // An omission that is larger than one invoice takes a second credit note.
  return latest.length > 0 ? latest : unbilled;
};

const TAX_TERMS = ['vatRate', 'reverseCharge', 'cisRate'];

// A credit note gives back no more CIS than its invoice withheld, and all of it if it
// credits the whole. So under CIS it goes against the latest invoice with room for it.
const billToCredit = (file, bills) => {
  const last = bills.findLast(({left}) => left.subtotal > 0) ?? bills.at(-1);
  const terms = last.invoice.frozen;
  const {subtotal, materials} = excessOn(file, last);
  const hasRoom = ({left, invoice}) =>
    left.subtotal > subtotal &&
    left.withheld >= percentOf(less(subtotal, materials), terms.cisRate) &&
    TAX_TERMS.every(name => invoice.frozen[name] === terms[name]);
  return (terms.cisRate > 0 && bills.findLast(hasRoom)) || last;
};

/** It credits as much as one invoice allows, and names the changes that caused it. */
export const excessCreditFields = file => {
  const {currency, unbilled} = jobAccountOf(file);
  const bills = billsIn(file.invoices).standing.filter(
    bill => bill.currency === currency,
  );
  const {invoice, left} = billToCredit(file, bills);
  const reason = unbilledChangesOn(file)
    .map(({variation}) => changeInWords(file, variation))
    .join('; ');
  return creditNoteFields(invoice, {
    lowersPrice: false,
    portion: {basis: 'net', value: Math.min(-unbilled.subtotal, left.subtotal)},
    description:
      reason.length > LONGEST_REASON
        ? `${reason.slice(0, LONGEST_REASON - 1)}…`
        : reason || 'Billed over the agreed price',
  });
};

/** What a draft credit note for `subtotal` does to its job, for the tiler. */
export const creditEffectInWords = (file, draft, subtotal) => {
  if (draft.lowersPrice) {
    return 'The job costs this much less, as agreed with the customer.';
  }
  const beside = fileBeside(file, draft);
  const bill = billsIn(beside.invoices).billOf(draft.invoiceId);
  const excess = excessOn(beside, bill).subtotal;
  if (excess === 0) {
    return 'The job’s price stays. Work left unbilled can be billed again.';
  }
  const rest = subtotal > excess ? ' The rest can be billed again.' : '';
  return `The job’s price is already lower. This takes off what was billed over it.${rest}`;
};
