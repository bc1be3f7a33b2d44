// Records a payment, or a refund of credit.
import {ActionButton, Field, Sheet, useFields} from '~components/Common';
import {paymentFields} from '~config/invoiceFields';
import {currencySignOf, formatMoney, paymentProblems} from '~core';
import {usePayments} from '~hooks/usePayments';

export const PaymentSheet = ({
  file,
  invoice,
  balance,
  today,
  isRefund,
  onClose,
}) => {
  const {usual, record} = usePayments(file, invoice);
  const {currency} = balance;
  const amount = isRefund ? balance.credit : balance.outstanding;
  const form = useFields(paymentFields, {
    values: {...usual, amount: amount || null},
    check: values => paymentProblems(balance, {...values, isRefund}, today),
  });
  const save = async values =>
    (await record({...values, isRefund})) && onClose();
  const noun = isRefund ? 'refund' : 'payment';
  return (
    <Sheet
      title={`Record a ${noun}`}
      subtitle={`${invoice.number} · ${formatMoney(amount, currency)} ${isRefund ? 'in credit' : 'outstanding'}`}
      form={form}
      onClose={onClose}
      footer={
        <ActionButton label={`Save ${noun}`} onPress={form.submit(save)} />
      }>
      <Field form={form} name="amount" prefix={currencySignOf(currency)} />
      <Field form={form} name="method" />
      <Field form={form} name="paidOn" max={today} />
      <Field form={form} name="note" />
    </Sheet>
  );
};
