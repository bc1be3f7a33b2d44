// Records a payment, which may pay several of a customer's invoices, or a refund of credit.
import {ActionButton, Field, Sheet} from '~components/Common';
import {currencySignOf, formatMoney} from '~core/money';
import {usePaymentForm} from '~hooks/invoices/usePaymentForm';
import {usePayments} from '~hooks/invoices/usePayments';
import {lengthenDoubleTap} from '~patches/doubleTaps';

export const PaymentSheet = ({
  invoice,
  balance,
  today,
  isRefund = false,
  forCustomer,
  onClose,
}) => {
  const {usual, record} = usePayments(invoice);
  const {form, spreadRows, respread, submit} = usePaymentForm({
    invoice,
    usual,
    today,
    isRefund,
    forCustomer,
  });
  const money = amount => formatMoney(amount, balance.currency);
  const prefix = currencySignOf(balance.currency);
  const save = async (shares, fields) => {
    // Mark paid comes up under the finger.
    lengthenDoubleTap();
    return (await record(shares, fields)) && onClose();
  };
  const noun = isRefund ? 'refund' : 'payment';
  const standing = isRefund
    ? `${money(balance.credit)} in credit`
    : `${money(balance.outstanding)} outstanding`;
  return (
    <Sheet
      title={`Record a ${noun}`}
      subtitle={
        forCustomer && spreadRows.length > 0
          ? 'It goes to the oldest invoice first'
          : `${invoice.number} · ${standing}`
      }
      form={form}
      onClose={onClose}
      footer={<ActionButton label={`Save ${noun}`} onPress={submit(save)} />}>
      <Field {...{form, prefix}} name="amount" onChange={respread} />
      {spreadRows.map(({name, balance: each}) => (
        <Field
          key={name}
          {...{form, name, prefix}}
          hint={`${each.invoice.frozen.job.title} · ${money(each.outstanding)} outstanding`}
        />
      ))}
      <Field form={form} name="method" />
      <Field form={form} name="paidOn" max={today} />
      <Field form={form} name="note" />
    </Sheet>
  );
};
