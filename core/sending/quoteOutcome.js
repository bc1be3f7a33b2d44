// Where a sent quote stands, in the words of its PDF, its page and its message.
import {balanceOn} from '../billing/balances.js';
import {billsIn} from '../billing/bills.js';
import {dayAt, formatLongDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {less} from '../money/pennies.js';
import {acceptanceOf} from '../quotes/acceptance.js';
import {answerOn, isLostSince} from '../quotes/answers.js';
import {onlineStatusOf} from '../quotes/followUp.js';
import {successorOf} from '../quotes/quoteStatus.js';
import {isSent} from '../records/draftType.js';

const WAYS = {link: 'Accepted online', signature: 'Accepted and signed'};

// For an acceptance recorded by hand, `by` is the tiler's private note and is not printed.
const whoAccepted = ({via, by}, firm, day) =>
  via === 'hand'
    ? `${firm} recorded your acceptance on ${day}`
    : `${WAYS[via]}${by && ` by ${by}`} on ${day}`;

const accepted = ({jobRecords, quote, firm, answer, day}) => {
  const {extras, total, vat, deposit, currency} = acceptanceOf(
    jobRecords,
    quote,
  );
  const money = amount => formatMoney(amount, currency);
  const isLost = isLostSince(jobRecords, quote);
  return {
    title: 'This quote has been accepted',
    lines: [
      `${whoAccepted(answer, firm, day)}, for ${money(total)}.`,
      extras.length > 0 &&
        `That includes: ${extras.map(({description}) => description).join('; ')}.`,
      answer.asksEarlyStart &&
        'You asked for the work to begin before your 14 days to cancel are over.',
      isLost && 'The job has since been called off.',
    ],
    agreed: {
      total,
      vat,
      deposit: deposit.total,
      extraIds: extras.map(({id}) => id),
      extrasAdd: less(total, quote.total),
      day,
      name: answer.via === 'hand' ? null : answer.by,
      signature: answer.signature,
      asksEarlyStart: answer.asksEarlyStart,
      isLost,
    },
  };
};

// The reason for a refusal or a withdrawal is private.
const WORDING = {
  accepted,
  declined: ({firm, day}) => ({
    title: 'This quote was declined',
    lines: [
      `Declined on ${day}. If you change your mind, get in touch with ${firm}.`,
    ],
  }),
  withdrawn: ({firm}) => ({
    title: 'This quote has been withdrawn',
    lines: [`It can no longer be accepted. Ask ${firm} for a new one.`],
  }),
  closed: ({firm}) => ({
    title: 'This quote is closed',
    lines: [
      `It can no longer be accepted. If you would like the work done, get in touch with ${firm}.`,
    ],
  }),
  expired: ({quote, firm}) => ({
    title: 'This quote has expired',
    lines: [
      `It was valid until ${formatLongDay(quote.validUntil)}. Ask ${firm} whether the price still stands.`,
    ],
  }),
  billed: () => ({
    title: 'This job has been invoiced',
    lines: ['The quote is here for your records, and needs no answer.'],
  }),
  replaced: ({jobRecords, quote}) => ({
    title: 'This quote has been replaced',
    lines: [
      `${successorOf(jobRecords, quote).number} takes its place, so this one can no longer be accepted.`,
    ],
  }),
};

/**
 * `{status, title, lines}`, plus `agreed` if it was accepted. Null while the quote is still
 * open for an answer.
 */
export const quoteOutcomeOf = (jobRecords, quote, today, timeZone) => {
  const status = isSent(quote) && onlineStatusOf(jobRecords, quote, today);
  if (!WORDING[status]) {
    return null;
  }
  const answer = answerOn(jobRecords, quote);
  const {lines, ...rest} = WORDING[status]({
    jobRecords,
    quote,
    answer,
    firm: quote.frozen.business.name,
    day: answer && formatLongDay(dayAt(answer.createdAt, timeZone)),
  });
  return {status, lines: lines.filter(Boolean), ...rest};
};

const depositOwedOn = (jobRecords, quote, {deposit}) => {
  const bills = billsIn(jobRecords.invoices).active;
  if (bills.length === 0) {
    return {amount: deposit, reference: quote.number};
  }
  const {invoice} = bills.find(bill => bill.invoice.kind === 'deposit') ?? {};
  return {
    amount: invoice ? balanceOn(jobRecords, invoice).outstanding : 0,
    reference: invoice?.number,
  };
};

/** How to pay what is left of an accepted quote's deposit, to today's bank details; or null. */
export const depositPanelOf = (jobRecords, quote, agreed, {bankDetails}) => {
  const {amount, reference} = depositOwedOn(jobRecords, quote, agreed);
  if (agreed.isLost || agreed.deposit <= 0 || amount <= 0) {
    return null;
  }
  const {business, currency} = quote.frozen;
  return {
    anchor: 'pay',
    title: 'How to pay the deposit',
    text: bankDetails || `${business.name} will tell you how to pay.`,
    facts: [
      {label: 'To pay', value: formatMoney(amount, currency)},
      {label: 'Payment reference', value: reference},
    ],
  };
};
