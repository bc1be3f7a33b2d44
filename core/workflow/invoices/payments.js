// Recording payments, and noticing one that two phones have both recorded.
import {daysBetween, formatDay} from '../../calendar/index.js';
import {formatMoney} from '../../money/format.js';
import {less, sumOf} from '../../money/pennies.js';
import {perFile} from '../../records/books.js';
import {moneyField, PAYMENT_METHODS} from '../../records/types/payment.js';
import {balanceOn, balancesOf, owedBeside} from './balances.js';
import {billsIn} from './bills.js';
import {pastDayProblem} from './days.js';

export {moneyField, PAYMENT_METHODS};

const DOUBLE_WITHIN_DAYS = 3;

export const paymentEdit = (invoice, fields, recordId) => ({
  type: 'payment',
  recordId,
  fields: {...fields, jobId: invoice.jobId, invoiceId: invoice.id},
});

/** Two phones that vouch for one payment write the same record. */
export const paymentCheckEdit = ({id, jobId}) => ({
  type: 'paymentCheck',
  recordId: `check-${id.slice(-94)}`,
  fields: {jobId, paymentId: id},
});

const isSameSum = (one, other) =>
  one.amount === other.amount && Boolean(one.isRefund) === other.isRefund;

const isSameTime = (one, other) =>
  Math.abs(daysBetween(one.paidOn, other.paidOn)) <= DOUBLE_WITHIN_DAYS;

/** A payment on record that one about to be added to `invoice` would repeat, or null. */
export const twinPaymentOf = (file, invoice, payment) =>
  balanceOn(file, invoice).payments.find(
    other => isSameSum(payment, other) && isSameTime(payment, other),
  ) ?? null;

/**
 * `[{payment, twin}]`: the same sum again on one invoice within a few days, or
 * anywhere on a job that it leaves overpaid.
 */
export const doublePaymentsOn = perFile(file => {
  const balances = balancesOf(file);
  const isOverpaid = balances.some(({credit}) => credit > 0);
  const checked = new Set(file.paymentChecks.map(({paymentId}) => paymentId));
  const groups = balances.map(({payments}) => payments);
  return (isOverpaid ? [groups.flat()] : groups).flatMap(payments =>
    payments
      .filter(({id}) => !checked.has(id))
      .map(payment => ({
        payment,
        twin: payments.find(
          other =>
            other.order < payment.order &&
            isSameSum(payment, other) &&
            (isOverpaid || isSameTime(payment, other)),
        ),
      }))
      .filter(({twin}) => twin),
  );
});

/** `{name: message}` for a payment or refund that cannot be recorded. */
export const paymentProblems = (balance, payment, today) => ({
  paidOn: pastDayProblem(payment.paidOn, today),
  amount:
    payment.isRefund &&
    payment.amount > balance.credit &&
    `Only ${formatMoney(balance.credit, balance.currency)} is held as credit.`,
});

// One transfer often settles a deposit and the final invoice together.
const overpaymentQuery = (file, invoice, over) => {
  const {outstanding, currency} = balanceOn(file, invoice);
  const money = amount => formatMoney(amount, currency);
  const others = owedBeside(file, invoice).filter(
    each => each.currency === currency,
  );
  const owed = sumOf(others.map(each => each.outstanding));
  const numbers = others.map(each => each.invoice.number).join(' and ');
  const elsewhere = owed > 0 ? ` here, and ${money(owed)} on ${numbers}` : '';
  const standing = `${money(outstanding)} is outstanding${elsewhere}.`;
  if (over <= owed) {
    return {
      title: `Put ${money(over)} towards ${others.length > 1 ? 'the job’s other invoices' : numbers}?`,
      message: standing,
    };
  }
  return {
    title: `Record ${money(less(over, owed))} more than is owed?`,
    message: `${standing} The rest will be held as credit on this job.`,
  };
};

/** `{title, message}` to confirm before a payment is recorded, or null. */
export const paymentQuery = (file, invoice, payment) => {
  const {outstanding, currency} = balanceOn(file, invoice);
  const money = amount => formatMoney(amount, currency);
  const over = payment.isRefund ? 0 : less(payment.amount, outstanding);
  const twin = twinPaymentOf(file, invoice, payment);
  const repeat =
    twin &&
    `${money(twin.amount)} is already on record for ${formatDay(twin.paidOn)}.`;
  if (over > 0) {
    const {title, message} = overpaymentQuery(file, invoice, over);
    return {title, message: `${message} ${repeat ?? ''}`.trim()};
  }
  return twin && {title: 'Record the same amount again?', message: repeat};
};

/** Every payment ever recorded on an invoice or its revisions, reversed ones too. */
export const paymentHistoryOf = (file, invoice) => {
  const {billOf} = billsIn(file.invoices);
  const bill = billOf(invoice.id);
  return bill
    ? file.payments.filter(({invoiceId}) => billOf(invoiceId) === bill)
    : [];
};

export const paymentInWords = ({method, isRefund}) =>
  isRefund
    ? `Refund: ${PAYMENT_METHODS[method].toLowerCase()}`
    : PAYMENT_METHODS[method];

export const hasOldBankDetails = ({frozen}, business) =>
  frozen.business.bankDetails !== business.bankDetails;

/** `[template, fields]` for `messageFor`. Today's bank details are a field, so their braces stay text. */
export const invoiceReminderOf = (file, invoice, {bankDetails}, today) => {
  const {paid, outstanding, currency} = balanceOn(file, invoice);
  const money = amount => formatMoney(amount, currency);
  const template = [
    'Hello {customer},',
    `A reminder that invoice {number} for {job} ${today > invoice.dueAt ? 'was' : 'is'} due on {date}. ${paid > 0 ? 'Thank you for the {paid} paid so far; ' : ''}{outstanding} is still to pay.`,
    bankDetails && '{bank}\nReference: {number}',
    'If it is already on its way, thank you, and please ignore this.',
    'Thanks,\n{business}',
  ];
  return [
    template.filter(Boolean).join('\n\n'),
    {paid: money(paid), outstanding: money(outstanding), bank: bankDetails},
  ];
};
