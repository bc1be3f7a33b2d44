// A payment in a list across jobs. It opens its invoice.
import {ListRow} from '~components/Common';
import {paymentInWords, signedAmountOf} from '~core/billing';
import {formatDay} from '~core/calendar';
import {formatMoney} from '~core/money';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';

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
