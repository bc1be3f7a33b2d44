import {formatMoney} from '../../money/format.js';
import {
  factEvent,
  revisionEvents,
  sendEvent,
  timelineOf,
} from '../sharing/timeline.js';
import {balanceOn} from './balances.js';
import {paymentHistoryOf} from './payments.js';

export const invoiceTimelineOf = (file, invoice) => {
  const money = amount => formatMoney(amount, invoice.frozen.currency);
  const paymentEvents = payment => {
    const what = `${payment.isCreditMove ? 'Move of credit' : payment.isRefund ? 'Refund' : 'Payment'} of ${money(payment.amount)}`;
    return [
      factEvent(payment, 'paid', `${what} recorded`),
      ...file.undos
        .filter(({factId}) => factId === payment.id)
        .map(undo => factEvent(undo, 'withdrawn', `${what} reversed`)),
    ];
  };
  return timelineOf(file, invoice, [
    ...paymentHistoryOf(file, invoice).flatMap(paymentEvents),
    ...(balanceOn(file, invoice)?.credits ?? []).map(note =>
      sendEvent(
        note,
        'credited',
        `${money(note.frozen.toPay)} credited by ${note.number}`,
      ),
    ),
    ...revisionEvents(file.invoices, invoice),
  ]);
};
