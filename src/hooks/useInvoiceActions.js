// What can be done with a job's invoices and credit notes, from any screen.
import {StackActions, useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {useConfirm} from '~context/ConfirmContext';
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
import {useEdits} from './useEdits';
import {todayIn} from './useToday';

export const useInvoiceActions = () => {
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {add, remove} = useEdits();
  const books = () => store.getState().workspace.books;

  // From one invoice to another is a step sideways, so Back still leads to the job.
  const openInvoice = invoiceId => {
    const {routes, index} = navigation.getState();
    if (routes[index].name === 'InvoiceEditor') {
      navigation.dispatch(StackActions.replace('InvoiceEditor', {invoiceId}));
    } else {
      navigation.navigate('InvoiceEditor', {invoiceId});
    }
  };

  /** Opens `draft` if there is one, and otherwise a new one of `fields`. */
  const openDraft = async (fields, draft) => {
    const id = draft?.id ?? (await add('invoice', fields));
    if (id) {
      openInvoice(id);
    }
    return Boolean(id);
  };

  return {
    openInvoice,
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

    deleteDraft: async invoice => {
      const isSure = await confirm({
        title: 'Delete this draft?',
        message: 'It has not been sent. The rest of the job is kept.',
        confirmLabel: 'Delete',
        danger: true,
      });
      if (isSure && (await remove('invoice', invoice.id))) {
        navigation.goBack();
      }
    },
  };
};
