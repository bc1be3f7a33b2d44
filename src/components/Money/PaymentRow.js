// A payment in a list across jobs. It opens its invoice.
import {ListRow} from '~components/Common';
import {formatDay, formatMoney, paymentInWords, signedAmountOf} from '~core';
import {useInvoiceActions} from '~hooks/useInvoiceActions';

export const PaymentRow = ({payment, invoice}) => {
  const {openInvoice} = useInvoiceActions();
  const {customer, job, currency} = invoice.frozen;
  return (
    <ListRow
      title={customer.name}
      subtitle={`${invoice.number} · ${job.title}\n${formatDay(payment.paidOn)} · ${paymentInWords(payment)}`}
      value={formatMoney(signedAmountOf(payment), currency)}
      onPress={() => openInvoice(invoice.id)}
    />
  );
};
