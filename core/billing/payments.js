// Recording a customer's money against their invoices, and noticing slips in that.
import {daysBetween, formatDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {less, sumOf} from '../money/pennies.js';
import {sentFamilyOf} from '../quotes/revisions.js';
import {undoEdit} from '../records/events.js';
import {
  customerJobRecordsIn,
  jobRecordsIn,
  recordIn,
} from '../records/recordIndex.js';
import {MAX_PARTS, PAYMENT_METHODS} from '../records/types/payment.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {amountIn} from './amounts.js';
import {balanceOn, balancesOf, netPaidIn} from './balances.js';
import {billsIn} from './bills.js';
import {pastDayProblem} from './days.js';
import {payableOn} from './retention.js';

const DOUBLE_WITHIN_DAYS = 3;

/** A payment for each `{invoice, amount}`. Together they are one sum, with one receipt. */
export const paymentEdits = (shares, fields, newId) => {
  const parts = shares.map(({invoice}) => ({
    id: newId(),
    jobId: invoice.jobId,
  }));
  return shares.map(({invoice, ...share}, at) => ({
    type: 'payment',
    recordId: parts[at].id,
    fields: {
      ...{...fields, ...share, jobId: invoice.jobId, invoiceId: invoice.id},
      parts: parts.length > 1 ? parts : [],
    },
  }));
};

/** The `{id, jobId}` of each payment in the sum that this one is part of. */
export const partsOf = payment =>
  payment.parts.length > 0 ? payment.parts : [payment];

/** The same as whole records, as far as they have synced. */
export const paymentsInSum = (recordIndex, payment) =>
  partsOf(payment).flatMap(
    ({id}) => recordIn(recordIndex, 'payment', id) ?? [],
  );

/** Marks a payment as not a duplicate. The id is fixed, so two phones write one record. */
export const paymentCheckEdit = ({id, jobId}) => ({
  type: 'paymentCheck',
  recordId: `check-${id.slice(-94)}`,
  fields: {jobId, paymentId: id},
});

const balancesOfCustomer = (recordIndex, {jobId, frozen}) =>
  customerJobRecordsIn(
    recordIndex,
    jobRecordsIn(recordIndex, jobId).job.customerId,
  )
    .flatMap(jobRecords => balancesOf(jobRecords))
    .filter(({currency}) => currency === frozen.currency)
    .sort((a, b) => a.firstSentOrder - b.firstSentOrder);

/** The balances that a payment on `invoice` could go to: its own, then the customer's others, oldest first. */
export const balancesToPay = (recordIndex, invoice) => {
  const own = balanceOn(jobRecordsIn(recordIndex, invoice.jobId), invoice);
  const others = balancesOfCustomer(recordIndex, invoice).filter(
    each => each !== own && each.outstanding > 0,
  );
  return [own, ...others].slice(0, MAX_PARTS);
};

/** How much of `amount` goes to each balance: what is payable, then retention. The first holds any more as credit. */
export const spreadOver = (balances, amount, today) => {
  let left = amount;
  const take = most => {
    const taken = Math.min(left, most);
    left = less(left, taken);
    return taken;
  };
  return balances
    .map(balance => take(payableOn(balance, today)))
    .map((due, at) => sumOf([due, take(less(balances[at].outstanding, due))]))
    .map((share, at) => (at === 0 ? sumOf([share, left]) : share));
};

/** `{from, amount}`: credit on another of the customer's jobs that could pay a balance; or null. */
export const creditOfferedFor = (recordIndex, {invoice, outstanding}) => {
  const held =
    outstanding > 0 &&
    balancesOfCustomer(recordIndex, invoice).find(({credit}) => credit > 0);
  return held
    ? {from: held.invoice, amount: Math.min(held.credit, outstanding)}
    : null;
};

export const creditMoveEdits = ({from, amount}, invoice, paidOn, newId) =>
  paymentEdits(
    [{invoice: from, isRefund: true}, {invoice}],
    {amount, paidOn, method: 'other', isCreditMove: true},
    newId,
  );

const isSameSum = (one, other) =>
  one.amount === other.amount && Boolean(one.isRefund) === other.isRefund;

const isSameTime = (one, other) =>
  Math.abs(daysBetween(one.paidOn, other.paidOn)) <= DOUBLE_WITHIN_DAYS;

/**
 * `[{payment, twin}]`: the same sum again on one invoice within a few days, or on a job
 * that has had more than it was ever asked for. Credit notes are ignored here.
 */
export const duplicatePaymentsOn = memoizeByRef(jobRecords => {
  const balances = balancesOf(jobRecords);
  const groups = balances.map(({payments}) => payments);
  const asked = balances
    .filter(({duplicateOf}) => !duplicateOf)
    .map(({invoice}) =>
      Math.max(
        ...sentFamilyOf(jobRecords.invoices, invoice).map(
          ({frozen}) => frozen.toPay,
        ),
      ),
    );
  const isOverpaid = netPaidIn(groups.flat()) > sumOf(asked);
  const checked = new Set(
    jobRecords.paymentChecks.map(({paymentId}) => paymentId),
  );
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

const warningOn = (jobRecords, invoice, payment) => {
  const {outstanding, payments, currency} = balanceOn(jobRecords, invoice);
  const {amount, paidOn, isRefund} = payment;
  const money = sum => formatMoney(sum, currency);
  const twin = payments.find(
    other => isSameSum(payment, other) && isSameTime(payment, other),
  );
  const [began] = [
    jobRecords.job.createdAt.slice(0, 10),
    invoice.issuedAt,
  ].sort();
  const warnings = [
    !isRefund &&
      amount > outstanding && {
        title: `Record ${money(less(amount, outstanding))} more than is owed?`,
        reason: `${money(outstanding)} is outstanding on ${invoice.number}. The rest will be held as their credit.`,
      },
    twin && {
      title: 'Record the same amount again?',
      reason: `${money(amount)} is already on record for ${formatDay(twin.paidOn)}.`,
    },
    paidOn < began && {
      title: 'Paid before the job began?',
      reason: `${formatDay(paidOn)} is before this job was added, on ${formatDay(began)}.`,
    },
  ].filter(Boolean);
  return {
    title: warnings[0]?.title,
    message: warnings.map(({reason}) => reason).join(' '),
  };
};

/** `{title, message}` to confirm before `shares`, each `{invoice, amount}`, are recorded; or null. */
export const paymentWarning = (recordIndex, shares, fields) =>
  shares
    .map(({invoice, amount}) =>
      warningOn(jobRecordsIn(recordIndex, invoice.jobId), invoice, {
        ...fields,
        amount,
      }),
    )
    .find(({title}) => title) ?? null;

/** `{edits, message}`. Money that was refunded or moved out of a payment is reversed with it. */
export const reversalOf = (recordIndex, payment) => {
  const parts = paymentsInSum(recordIndex, payment);
  const balanceOf = ({jobId, invoiceId}) =>
    balanceOn(
      jobRecordsIn(recordIndex, jobId),
      recordIn(recordIndex, 'invoice', invoiceId),
    );
  const refunds = parts.flatMap(part => {
    const {payments} = balanceOf(part);
    const isSpent = !part.isRefund && part.amount > netPaidIn(payments);
    return payments.filter(
      each => isSpent && each.isRefund && each.order > part.order,
    );
  });
  const money = all => formatMoney(amountIn(all), balanceOf(payment).currency);
  const numbersOf = all =>
    all.map(each => balanceOf(each).invoice.number).join(' or ');
  const movedTo = refunds
    .flatMap(refund => paymentsInSum(recordIndex, refund))
    .filter(({isRefund}) => !isRefund);
  const also = ` Nor will the ${money(refunds)} that was refunded${movedTo.length > 0 ? ` or moved to ${numbersOf(movedTo)}` : ' out of it'}.`;
  return {
    edits: [payment, ...refunds].flatMap(partsOf).map(undoEdit),
    message: `${money(payment.isCreditMove ? [payment] : parts)} will no longer count on ${numbersOf(parts)}.${refunds.length > 0 ? also : ''} It stays on record, marked as reversed.`,
  };
};

/** Every payment ever recorded on an invoice or its revisions, reversed ones too. */
export const paymentHistoryOf = (jobRecords, invoice) => {
  const {billOf} = billsIn(jobRecords.invoices);
  const bill = billOf(invoice.id);
  return jobRecords.payments.filter(
    ({invoiceId}) => bill && billOf(invoiceId) === bill,
  );
};

export const paymentInWords = ({method, isRefund, isCreditMove}) => {
  if (isCreditMove) {
    return `Credit ${isRefund ? 'moved to' : 'from'} another job`;
  }
  return isRefund
    ? `Refund: ${PAYMENT_METHODS[method].toLowerCase()}`
    : PAYMENT_METHODS[method];
};
