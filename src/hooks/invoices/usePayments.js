// Recording a customer's money against their invoices, and taking an entry back.
import {useConfirm} from '~context/ConfirmContext';
import {
  creditMoveEdits,
  PAYMENT_METHODS,
  paymentCheckEdit,
  paymentEdits,
  paymentWarning,
  reversalOf,
} from '~core/billing';
import {formatMoney} from '~core/money';
import {undoEdit} from '~core/records';
import {useDeviceState} from '~hooks/device/useDeviceState';
import {useEdits} from '~hooks/records/useEdits';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';

export const usePayments = invoice => {
  const recordIndex = useLatestIndex();
  const {commit} = useEdits();
  const confirm = useConfirm();
  const today = useToday();
  const [method, keepMethod] = useDeviceState('paymentMethod', 'bank');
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
    const warning = paymentWarning(recordIndex(), shares, fields);
    if (
      asks &&
      warning &&
      !(await confirm({...warning, confirmLabel: 'Record it'}))
    ) {
      return false;
    }
    keepMethod(fields.method);
    const news = `${money(fields.amount)} ${fields.isRefund ? 'refunded' : 'received'}: ${PAYMENT_METHODS[fields.method].toLowerCase()}.`;
    return save(paymentEdits(shares, fields, newId), news, warning);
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
      const {edits, message} = reversalOf(recordIndex(), payment);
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
