// Recording money against an invoice, and taking an entry back.
import {useConfirm} from '~context/ConfirmContext';
import {
  balanceOn,
  formatMoney,
  PAYMENT_METHODS,
  paymentCheckEdit,
  paymentEdit,
  paymentQuery,
  twinPaymentOf,
  undoEdit,
} from '~core';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useEdits} from './useEdits';
import {useKept} from './useKept';
import {useToday} from './useToday';

export const usePayments = (file, invoice) => {
  const {commit} = useEdits();
  const confirm = useConfirm();
  const today = useToday();
  const [method, keepMethod] = useKept('paymentMethod', 'bank');
  const money = amount => formatMoney(amount, invoice.frozen.currency);

  const save = async fields => {
    const payment = {id: newId(), jobId: invoice.jobId};
    // One that this phone repeats knowingly is not pointed out afterwards.
    const isRepeat = twinPaymentOf(file, invoice, fields);
    const isSaved = await commit([
      paymentEdit(invoice, fields, payment.id),
      ...(isRepeat ? [paymentCheckEdit(payment)] : []),
    ]);
    if (isSaved) {
      keepMethod(fields.method);
      notify(
        `${money(fields.amount)} ${fields.isRefund ? 'refunded' : 'received'}: ${PAYMENT_METHODS[fields.method].toLowerCase()}.`,
        {
          tone: 'success',
          action: {label: 'Undo', onPress: () => commit([undoEdit(payment)])},
        },
      );
    }
    return isSaved;
  };

  return {
    /** What a new payment starts as. */
    usual: {method, paidOn: today},

    record: async fields => {
      const query = paymentQuery(file, invoice, fields);
      const isSure =
        !query || (await confirm({...query, confirmLabel: 'Record it'}));
      return isSure && save(fields);
    },

    markPaid: () =>
      save({
        amount: balanceOn(file, invoice).outstanding,
        method,
        paidOn: today,
      }),

    reverse: async payment =>
      (await confirm({
        title: `Reverse this ${payment.isRefund ? 'refund' : 'payment'}?`,
        message: `${money(payment.amount)} will no longer count. It stays on record, marked as reversed.`,
        confirmLabel: 'Reverse',
        danger: true,
      })) && commit([undoEdit(payment)]),

    keep: payment => commit([paymentCheckEdit(payment)]),
  };
};
