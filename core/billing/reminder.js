// The message that chases an invoice.
import {formatLongDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {less} from '../money/pennies.js';
import {balanceOn} from './balances.js';
import {payableOn} from './retention.js';

export const hasOldBankDetails = ({frozen}, business) =>
  frozen.business.bankDetails !== business.bankDetails;

/** A template for `messageFor`, or null while there is nothing to ask for. */
export const invoiceReminderOf = (jobRecords, invoice, bankDetails, today) => {
  const balance = balanceOn(jobRecords, invoice);
  const {paid, credits, credited, outstanding, instalments, dueAt} = balance;
  const money = amount => formatMoney(amount, balance.currency);
  const payable = payableOn(balance, today);
  const sentences = [
    `A reminder that ${instalments[0]?.isRetention ? 'retention on ' : ''}invoice {number} for {job} ${today > dueAt ? 'was' : 'is'} due on ${formatLongDay(dueAt ?? invoice.dueAt)}.`,
    credited > 0 &&
      `${money(credited)} has been credited (${credits.map(({number}) => number).join(', ')}).`,
    `${paid > 0 ? `Thank you for the ${money(paid)} paid so far; ` : ''}${money(payable)} is still to pay.`,
    payable < outstanding &&
      `That leaves ${money(less(outstanding, payable))} held as retention.`,
  ];
  const template = [
    'Hello {customer},',
    sentences.filter(Boolean).join(' '),
    bankDetails && '{bank}\nReference: {number}',
    'If it is already on its way, thank you, and please ignore this.',
    'Thanks,\n{business}',
  ];
  return payable > 0 ? template.filter(Boolean).join('\n\n') : null;
};
