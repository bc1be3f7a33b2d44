// Recording a customer's money against their invoices, and taking an entry back.
import {useConfirm} from '~context/ConfirmContext';
import {
  creditMoveEdits,
  formatMoney,
  PAYMENT_METHODS,
  paymentCheckEdit,
  paymentEdits,
  paymentQuery,
  reversalOf,
  undoEdit,
} from '~core';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useLatestBooks} from './useBooks';
import {useEdits} from './useEdits';
import {useKept} from './useKept';
import {useToday} from './useToday';

export const usePayments = invoice => {
  const books = useLatestBooks();
  const {commit} = useEdits();
  const confirm = useConfirm();
  const today = useToday();
  const [method, keepMethod] = useKept('paymentMethod', 'bank');
  const money = amount => formatMoney(amount, invoice.frozen.currency);

  // What the tiler has confirmed is not pointed out afterwards.
  const save = async (edits, news, isConfirmed) => {
    const parts = edits.map(({recordId, fields}) => ({
      id: recordId,
      jobId: fields.jobId,
    }));
    const isSaved = await commit([
      ...edits,
      ...(isConfirmed ? parts.map(paymentCheckEdit) : []),
    ]);
    if (isSaved) {
      const action = {
        label: 'Undo',
        onPress: () => commit(parts.map(undoEdit)),
      };
      notify(news, {tone: 'success', action});
    }
    return isSaved;
  };

  /** `shares` are the `{invoice, amount}` that `fields.amount` is made of. */
  const record = async (shares, fields, asks = true) => {
    const query = paymentQuery(books(), shares, fields);
    if (
      asks &&
      query &&
      !(await confirm({...query, confirmLabel: 'Record it'}))
    ) {
      return false;
    }
    keepMethod(fields.method);
    const news = `${money(fields.amount)} ${fields.isRefund ? 'refunded' : 'received'}: ${PAYMENT_METHODS[fields.method].toLowerCase()}.`;
    return save(paymentEdits(shares, fields, newId), news, query);
  };

  return {
    /** What a new payment starts as. */
    usual: {method, paidOn: today},
    record,

    markPaid: amount =>
      record([{invoice, amount}], {amount, method, paidOn: today}, false),

    moveCredit: offer =>
      save(
        creditMoveEdits(offer, invoice, today, newId),
        `${money(offer.amount)} of credit put towards ${invoice.number}.`,
        true,
      ),

    reverse: async payment => {
      const {edits, message} = reversalOf(books(), payment);
      const what = payment.isCreditMove
        ? 'move'
        : payment.isRefund
          ? 'refund'
          : 'payment';
      const isSure = await confirm({
        title: `Reverse this ${what}?`,
        message,
        confirmLabel: 'Reverse',
        danger: true,
      });
      return isSure && commit(edits);
    },

    keep: payment => commit([paymentCheckEdit(payment)]),
  };
};
