// A payment's form. What is typed as its amount is spread over the customer's invoices, and each share can be typed over.
import {useState} from 'react';
import {useFields, useFieldValues} from '~components/Common';
import {readField} from '~config/fieldKinds';
import {paymentFields, shareField} from '~config/invoiceFields';
import {
  balancesToPay,
  payableOn,
  paymentProblems,
  spreadOver,
} from '~core/billing';
import {formatMoney, sumOf} from '~core/money';
import {useLatestIndex} from '~hooks/records/useRecordIndex';

const nameAt = at => `share${at}`;

/** `forCustomer` starts it at all that they owe, and not only at this invoice. */
export const usePaymentForm = ({
  invoice,
  usual,
  today,
  isRefund,
  forCustomer,
}) => {
  const recordIndex = useLatestIndex();
  // The form's fields are fixed when it opens.
  const [balances] = useState(() =>
    balancesToPay(recordIndex(), invoice).slice(0, isRefund ? 1 : undefined),
  );
  const [own] = balances;
  const names = balances.map((_, at) => nameAt(at));
  const byName = valueOf =>
    Object.fromEntries(names.map((name, at) => [name, valueOf(at)]));
  const spread = amount => {
    const shares = spreadOver(balances, amount ?? 0, today);
    return byName(at => shares[at] || null);
  };
  const isSpread = ({amount}) =>
    balances.length > 1 && (forCustomer || amount > payableOn(own, today));
  const sharesOf = values =>
    isSpread(values)
      ? balances
          .map((each, at) => ({
            invoice: each.invoice,
            amount: values[nameAt(at)],
          }))
          .filter(({amount}) => amount > 0)
      : [{invoice, amount: values.amount}];

  const payable = sumOf(
    (forCustomer ? balances : [own]).map(each => payableOn(each, today)),
  );
  const amount =
    (isRefund ? own.credit : payable || own.instalments[0]?.amount) || null;
  const form = useFields(
    {...paymentFields, ...byName(at => shareField(balances[at].invoice))},
    {
      values: {...usual, amount, ...spread(amount)},
      check: values => {
        const shared = sumOf(sharesOf(values).map(share => share.amount ?? 0));
        return {
          ...paymentProblems(own, {...values, isRefund}, today),
          [names[0]]:
            values.amount > 0 &&
            shared !== values.amount &&
            `These come to ${formatMoney(shared, own.currency)}, and ${formatMoney(values.amount, own.currency)} was paid.`,
        };
      },
    },
  );
  const {values} = useFieldValues(form);

  return {
    form,
    spreadRows: isSpread(values)
      ? balances.map((balance, at) => ({name: nameAt(at), balance}))
      : [],
    respread: typed =>
      form.fill(spread(readField(paymentFields.amount, typed).value)),
    submit: save =>
      form.submit(read => {
        const {method, paidOn, note} = read;
        return save(sharesOf(read), {
          amount: read.amount,
          method,
          paidOn,
          note,
          isRefund,
        });
      }),
  };
};
