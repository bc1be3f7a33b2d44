// What two phones have both done, for the tiler to settle.
import {Notice} from '~components/Common';
import {
  billsIn,
  doublePaymentsOn,
  formatDay,
  formatMoney,
  invoicesToCheckOn,
} from '~core';
import {useInvoiceActions} from '~hooks/useInvoiceActions';
import {usePayments} from '~hooks/usePayments';

const DoubleInvoice = ({invoice, rival}) => {
  const {cancelInvoice} = useInvoiceActions();
  const keeping = (kept, other) => ({
    label: `Keep ${kept.number}`,
    onPress: () => cancelInvoice(other),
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

const DoublePayment = ({file, invoice, payment, twin}) => {
  const {reverse, keep} = usePayments(file, invoice);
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
      text={`${note.number} is for more than was left on its invoice, so it does not count. Revise it to less, or to 0 to withdraw it.`}
      actions={[
        {label: `Revise ${note.number}`, onPress: () => reviseInvoice(note)},
      ]}
    />
  );
};

export const InvoiceDoubles = ({file, invoice}) => {
  const {billOf, surplusCredits} = billsIn(file.invoices);
  const bill = billOf(invoice.id);
  return (
    <>
      {bill?.doubleOf && (
        <DoubleInvoice invoice={invoice} rival={bill.doubleOf} />
      )}
      {surplusCredits.includes(invoice) && <SurplusCredit note={invoice} />}
      {doublePaymentsOn(file)
        .filter(({payment}) => billOf(payment.invoiceId) === bill)
        .map(pair => (
          <DoublePayment key={pair.payment.id} {...{file, invoice}} {...pair} />
        ))}
    </>
  );
};

export const JobDoubles = ({file}) =>
  invoicesToCheckOn(file).map(invoice => (
    <InvoiceDoubles key={invoice.id} {...{file, invoice}} />
  ));
