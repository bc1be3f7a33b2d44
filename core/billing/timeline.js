import {formatMoney} from '../money/format.js';
import {
  recordEntry,
  revisionEntries,
  sendEntry,
  timelineOf,
} from '../quotes/documentTimeline.js';
import {balanceOn} from './balances.js';
import {paymentHistoryOf} from './payments.js';

export const invoiceTimelineOf = (jobRecords, invoice) => {
  const money = amount => formatMoney(amount, invoice.frozen.currency);
  const paymentEvents = payment => {
    const what = `${payment.isCreditMove ? 'Move of credit' : payment.isRefund ? 'Refund' : 'Payment'} of ${money(payment.amount)}`;
    return [
      recordEntry(payment, 'paid', `${what} recorded`),
      ...jobRecords.undos
        .filter(({factId}) => factId === payment.id)
        .map(undo => recordEntry(undo, 'withdrawn', `${what} reversed`)),
    ];
  };
  return timelineOf(jobRecords, invoice, [
    ...paymentHistoryOf(jobRecords, invoice).flatMap(paymentEvents),
    ...(balanceOn(jobRecords, invoice)?.credits ?? []).map(note =>
      sendEntry(
        note,
        'credited',
        `${money(note.frozen.toPay)} credited by ${note.number}`,
      ),
    ),
    ...revisionEntries(jobRecords.invoices, invoice),
  ]);
};
