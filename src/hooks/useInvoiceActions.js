// What can be done with a job's invoices and credit notes, from any screen.
import {
  cancellationFields,
  draftCreditLike,
  draftFinalOf,
  draftRevisionOf,
  earlyInvoiceFields,
  excessCreditFields,
  finalInvoiceFields,
  invoiceRevisionEdit,
  jobFileIn,
  withdrawalFields,
} from '~core';
import {newId} from '~utils/newId';
import {useLatestBooks} from './useBooks';
import {useDraftEditor} from './useDraftEditor';

export const useInvoiceActions = () => {
  const books = useLatestBooks();
  const {open, openDraft, deleteDraft} = useDraftEditor('invoice');
  const openCredit = fields =>
    openDraft(
      fields,
      draftCreditLike(jobFileIn(books(), fields.jobId), fields),
    );

  return {
    openInvoice: open,
    deleteDraft,
    openDraft,

    startInvoice: jobId => {
      const file = jobFileIn(books(), jobId);
      return openDraft(finalInvoiceFields(file), draftFinalOf(file));
    },

    startDeposit: jobId =>
      openDraft(earlyInvoiceFields(jobFileIn(books(), jobId))),

    reviseInvoice: invoice => {
      const file = jobFileIn(books(), invoice.jobId);
      const edit = invoiceRevisionEdit(file, invoice, newId());
      return openDraft(edit.fields, draftRevisionOf(file.invoices, invoice));
    },

    /** The customer holds it, so it is cancelled on paper, by a credit note. */
    cancelInvoice: (invoice, reason) =>
      openCredit(cancellationFields(invoice, reason)),

    withdrawCredit: note =>
      openDraft(withdrawalFields(jobFileIn(books(), note.jobId), note)),

    creditExcess: (file, changeId) =>
      openCredit(excessCreditFields(file, changeId)),
  };
};
