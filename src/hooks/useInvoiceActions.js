// What can be done with a job's invoices and credit notes, from any screen.
import {
  cancellationFields,
  draftCreditOf,
  draftFinalOf,
  draftRevisionOf,
  earlyInvoiceFields,
  excessCreditFields,
  finalInvoiceFields,
  invoiceRevisionEdit,
  jobFileIn,
} from '~core';
import {newId} from '~utils/newId';
import {useLatestBooks} from './useBooks';
import {useDraftEditor} from './useDraftEditor';
import {todayIn} from './useToday';

export const useInvoiceActions = () => {
  const books = useLatestBooks();
  const {open, openDraft, deleteDraft} = useDraftEditor('invoice');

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
      const edit = invoiceRevisionEdit(
        file,
        invoice,
        newId(),
        todayIn(books()),
      );
      return openDraft(edit.fields, draftRevisionOf(file.invoices, invoice));
    },

    /** Settles a double: the customer holds both, so one is cancelled on paper. */
    cancelInvoice: invoice =>
      openDraft(
        cancellationFields(invoice, 'Cancelled: this work was billed twice'),
        draftCreditOf(jobFileIn(books(), invoice.jobId), invoice),
      ),

    creditExcess: file => {
      const fields = excessCreditFields(file);
      return openDraft(fields, draftCreditOf(file, {id: fields.invoiceId}));
    },
  };
};
