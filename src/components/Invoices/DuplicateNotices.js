// What two phones have both done, for the tiler to settle.
import {Notice} from '~components/Common';
import {
  balanceOn,
  billsIn,
  duplicatePaymentsOn,
  invoicesToCheckOn,
} from '~core/billing';
import {formatDay} from '~core/calendar';
import {formatMoney} from '~core/money';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {usePayments} from '~hooks/invoices/usePayments';

const DuplicateInvoice = ({invoice, rival}) => {
  const {cancelInvoice} = useInvoiceActions();
  const keeping = (kept, other) => ({
    label: `Keep ${kept.number}`,
    onPress: () =>
      cancelInvoice(other, 'Cancelled: this work was billed twice'),
  });
  return (
    <Notice
      tone="warning"
      title="Billed twice"
      text={`${rival.number} and ${invoice.number} bill the same work, so ${invoice.number} is left out of what is owed. Keep one, and send the credit note that cancels the other. Payments go to the one that you keep.`}
      actions={[keeping(rival, invoice), keeping(invoice, rival)]}
    />
  );
};

const DuplicatePayment = ({invoice, payment, twin}) => {
  const {reverse, keep} = usePayments(invoice);
  const days = [...new Set([twin.paidOn, payment.paidOn])].map(formatDay);
  return (
    <Notice
      tone="warning"
      title="Recorded twice?"
      text={`There are two entries of ${formatMoney(payment.amount, invoice.frozen.currency)}, dated ${days.join(' and ')}. Both count for now.`}
      actions={[
        {label: 'Reverse the second', onPress: () => reverse(payment)},
        {label: 'Keep both', onPress: () => keep(payment)},
      ]}
    />
  );
};

const SurplusCredit = ({note}) => {
  const {reviseInvoice} = useInvoiceActions();
  return (
    <Notice
      tone="warning"
      title="Credited twice"
      text={`${note.number} is for more than was left on its invoice, so it does not count. Revise it to less, or withdraw it.`}
      actions={[
        {label: `Revise ${note.number}`, onPress: () => reviseInvoice(note)},
      ]}
    />
  );
};

const SurplusRefund = ({invoice, balance}) => {
  const {reverse} = usePayments(invoice);
  const refund = balance.payments.findLast(({isRefund}) => isRefund);
  return (
    <Notice
      tone="warning"
      title="Refunded more than was paid"
      text={`${formatMoney(-balance.paid, balance.currency)} more has gone back on ${invoice.number} than came in, so it is added to what they owe.`}
      actions={[
        {label: 'Reverse the last refund', onPress: () => reverse(refund)},
      ]}
    />
  );
};

export const InvoiceDuplicates = ({jobRecords, invoice}) => {
  const {billOf, surplusCredits} = billsIn(jobRecords.invoices);
  const bill = billOf(invoice.id);
  const balance = balanceOn(jobRecords, invoice);
  return (
    <>
      {bill?.duplicateOf && (
        <DuplicateInvoice invoice={invoice} rival={bill.duplicateOf} />
      )}
      {surplusCredits.includes(invoice) && <SurplusCredit note={invoice} />}
      {balance?.paid < 0 && <SurplusRefund {...{invoice, balance}} />}
      {duplicatePaymentsOn(jobRecords)
        .filter(({payment}) => billOf(payment.invoiceId) === bill)
        .map(pair => (
          <DuplicatePayment key={pair.payment.id} invoice={invoice} {...pair} />
        ))}
    </>
  );
};

export const JobDuplicates = ({jobRecords}) =>
  invoicesToCheckOn(jobRecords).map(invoice => (
    <InvoiceDuplicates key={invoice.id} {...{jobRecords, invoice}} />
  ));
