// What can be done with a job's invoices and credit notes, from any screen.
import {
  cancellationFields,
  draftCreditLike,
  draftFinalOf,
  earlyInvoiceFields,
  excessCreditFields,
  finalInvoiceFields,
  invoiceRevisionEdit,
  withdrawalFields,
} from '~core/billing';
import {draftRevisionOf} from '~core/quotes';
import {jobRecordsIn} from '~core/records';
import {useDraftEditor} from '~hooks/documents/useDraftEditor';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {newId} from '~utils/newId';

export const useInvoiceActions = () => {
  const recordIndex = useLatestIndex();
  const {open, openDraft, deleteDraft} = useDraftEditor('invoice');
  const openCredit = fields =>
    openDraft(
      fields,
      draftCreditLike(jobRecordsIn(recordIndex(), fields.jobId), fields),
    );

  return {
    openInvoice: open,
    deleteDraft,
    openDraft,

    startInvoice: jobId => {
      const jobRecords = jobRecordsIn(recordIndex(), jobId);
      return openDraft(
        finalInvoiceFields(jobRecords),
        draftFinalOf(jobRecords),
      );
    },

    startDeposit: jobId =>
      openDraft(earlyInvoiceFields(jobRecordsIn(recordIndex(), jobId))),

    reviseInvoice: invoice => {
      const jobRecords = jobRecordsIn(recordIndex(), invoice.jobId);
      const edit = invoiceRevisionEdit(jobRecords, invoice, newId());
      return openDraft(
        edit.fields,
        draftRevisionOf(jobRecords.invoices, invoice),
      );
    },

    /** The customer holds it, so it is cancelled with a credit note, by a credit note. */
    cancelInvoice: (invoice, reason) =>
      openCredit(cancellationFields(invoice, reason)),

    withdrawCredit: note =>
      openDraft(
        withdrawalFields(jobRecordsIn(recordIndex(), note.jobId), note),
      ),

    creditExcess: (jobRecords, changeId) =>
      openCredit(excessCreditFields(jobRecords, changeId)),
  };
};
