import {formatMoney} from '../../money/format.js';
import {sentFamilyOf} from '../revisions.js';
import {timelineOf} from '../sharing/timeline.js';
import {balanceOn} from './balances.js';
import {paymentHistoryOf} from './payments.js';

const sendEvent = (record, kind, text) => ({
  id: record.id,
  order: record.sentOrder,
  at: record.sentAt,
  kind,
  text,
});

const factEvent = ({id, order, createdAt}, kind, text) => ({
  id,
  order,
  at: createdAt,
  kind,
  text,
});

export const invoiceTimelineOf = (file, invoice) => {
  const money = amount => formatMoney(amount, invoice.frozen.currency);
  const paymentEvents = payment => {
    const what = `${payment.isRefund ? 'Refund' : 'Payment'} of ${money(payment.amount)}`;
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
    ...sentFamilyOf(file.invoices, invoice)
      .filter(({sentOrder}) => sentOrder > invoice.sentOrder)
      .map(later => sendEvent(later, 'revised', `Revised as ${later.number}`)),
  ]);
};
