// What an invoice or a credit note prints around its lines.
import {formatLongDay} from '../calendar/index.js';
import {formatMoney} from '../money/format.js';
import {less, lineTotalOf, percentOf, sumOf} from '../money/pennies.js';
import {asCharged, reverseChargeInWords} from '../money/reverseCharge.js';
import {plainTotalRows, showsVat} from '../money/totalRows.js';
import {sentFamilyOf} from '../quotes/revisions.js';
import {addAmounts} from './amounts.js';
import {billsIn, isCreditNote} from './bills.js';
import {linesShownOn} from './lumpSums.js';
import {retentionOf} from './retention.js';
import {lineOfVariation} from './variations.js';

export const INVOICE_TITLES = {
  deposit: 'Deposit invoice',
  stage: 'Stage invoice',
  final: 'Invoice',
  credit: 'Credit note',
};

export const invoiceTitleOf = ({kind, billedBefore}) =>
  kind === 'final' && billedBefore.length > 0
    ? 'Final invoice'
    : INVOICE_TITLES[kind];

// Numbers are looked up, never frozen: an offline one can still change.
const withId = (records, id) => records.find(record => record.id === id);

const deductionsOf = ({kind, billedBefore}) =>
  kind === 'final' ? billedBefore : [];

const deductionRow = (jobRecords, {id, subtotal}) => {
  const earlier = withId(jobRecords.invoices, id);
  const name = earlier?.number ?? 'an earlier invoice';
  const isPart = subtotal < earlier?.subtotal;
  return {
    label: `Billed on ${name}${isPart ? ', after credit' : ''}`,
    amount: -subtotal,
  };
};

/** The rows under the lines, for the screen and for print. The last is what changes hands. */
export const invoiceTotalRows = (document, jobRecords) => {
  const {kind, changes: variations, discountAmount, work, cisRate} = document;
  const rows = plainTotalRows({
    ...document,
    linesTotal: sumOf([work.subtotal, discountAmount]),
    // A percentage would look wrong beside changes that it does not apply to.
    discount: variations.length > 0 ? null : document.discount,
  });
  const total = rows.pop();
  const deductions = deductionsOf(document).map(each =>
    deductionRow(jobRecords, each),
  );
  if (deductions.length > 0) {
    const whole = {label: 'Job price', amount: work.subtotal};
    rows.splice(discountAmount > 0 ? 2 : 0, 0, whole, ...deductions);
  }
  const retention = retentionOf(document.toPay, document);
  const withheld = [
    cisRate !== null && {
      label: `CIS withheld ${cisRate} %`,
      amount: 0 - document.withheld,
    },
    retention > 0 && {
      label: `Retention ${document.retentionPercent} %`,
      amount: -retention,
    },
  ].filter(Boolean);
  const closing = {amount: less(document.toPay, retention), strong: true};
  const title = kind === 'credit' && 'Total credit';
  if (withheld.length === 0) {
    return [...rows, {label: title || total.label, ...closing}];
  }
  const label = title || (retention > 0 ? 'To pay now' : 'To pay');
  return [...rows, {...total, strong: false}, ...withheld, {label, ...closing}];
};

const retentionNote = ({releaseDays, toPay, ...document}, money) => {
  const [first, second] = releaseDays ?? [];
  return `The retention of ${money(retentionOf(toPay, document))} is due in two halves: ${first ? `on ${formatLongDay(first)}` : 'at practical completion'}, and ${second ? `on ${formatLongDay(second)}` : 'a year later'}.`;
};

const sterlingNote = ({vat, reverseVat, exchangeRate, currency}) =>
  `The VAT in sterling is ${formatMoney(lineTotalOf({qty: exchangeRate, unitPrice: vat || reverseVat}), 'GBP')}, at £${exchangeRate} to 1 ${currency}.`;

const billedBeforeNote = (document, money) => {
  const {work, billedBefore, reverseCharge} = document;
  if (reverseCharge) {
    return `VAT on the whole job is ${money(work.vat)}, of which ${money(addAmounts(billedBefore).vat)} was on earlier invoices.`;
  }
  const inWords = ({subtotal, vat}) =>
    `${money(sumOf([subtotal, vat]))}, including ${money(vat)} VAT`;
  const before = addAmounts(billedBefore.map(asCharged));
  return `The whole job is ${inWords(addAmounts([before, document]))}. Billed before: ${inWords(before)}.`;
};

// A credit note's CIS is capped at what was withheld, so the working is shown only if it adds up.
const cisNote = ({kind, subtotal, materials, cisRate, withheld}, money) => {
  const labour = Math.max(less(subtotal, materials), 0);
  const sum = `${money(labour)}, after materials costing ${money(materials)}`;
  if (kind !== 'credit') {
    return `CIS is withheld on ${sum}.`;
  }
  const isShown = materials > 0 && withheld === percentOf(labour, cisRate);
  return `The CIS withheld falls by ${money(withheld)}${isShown ? `: ${cisRate} % of ${sum}` : ''}.`;
};

/** What the totals need said beside them: earlier invoices, the job's VAT, the reverse charge and CIS. */
export const invoiceNotesOf = document => {
  const {reverseVat} = document;
  const money = amount => formatMoney(amount, document.currency);
  const deductions = deductionsOf(document);
  return [
    // The document never changes, so it cannot say whether they have been paid.
    deductions.length > 0 &&
      'Anything unpaid on an earlier invoice is due as well as this one.',
    deductions.length > 0 &&
      showsVat(document) &&
      billedBeforeNote(document, money),
    document.reverseCharge &&
      (document.kind === 'credit'
        ? `Reverse charge: Customer to account to HMRC for the VAT adjustment of ${money(-reverseVat)}.`
        : reverseChargeInWords(document, reverseVat)),
    document.cisRate > 0 && cisNote(document, money),
    document.retentionPercent && retentionNote(document, money),
    document.exchangeRate && sterlingNote(document),
  ].filter(Boolean);
};

const headerField = (label, value) => value && {label, value};

export const replacementNote = (jobRecords, record, {kind, total}) => {
  const previous = sentFamilyOf(jobRecords.invoices, record)
    .filter(({sentOrder}) => !record.number || sentOrder < record.sentOrder)
    .at(-1);
  const verb = kind === 'credit' && total === 0 ? 'withdraws' : 'replaces';
  return previous && `This ${verb} ${previous.number}.`;
};

// A revision restates the whole invoice, and the customer may think that it undoes their credit.
export const creditsNote = (jobRecords, record, {currency}) => {
  const earlier = jobRecords.invoices.filter(
    ({sentOrder}) => !record.number || sentOrder < record.sentOrder,
  );
  const notes = billsIn(earlier).billOf(record.revisionOf)?.credits ?? [];
  return notes
    .map(
      ({number, frozen}) =>
        `Credit note ${number} still takes ${formatMoney(frozen.toPay, currency)} off this invoice.`,
    )
    .join(' ');
};

const creditFields = ({invoiceId}, jobRecords) => {
  const {number, issuedAt} = withId(jobRecords.invoices, invoiceId) ?? {};
  return [
    headerField('Invoice', number),
    headerField('Invoice date', number && formatLongDay(issuedAt)),
  ];
};

const billFields = ({suppliedOn, dueAt, quoteIds, quoteId}, {quotes}) => {
  const ids = quoteIds.length > 1 ? quoteIds : [quoteId];
  return [
    headerField('Supply date', formatLongDay(suppliedOn)),
    headerField('Due', formatLongDay(dueAt)),
    headerField('Quote', ids.map(id => withId(quotes, id)?.number).join(', ')),
  ];
};

const howToPay = ({business}, {number}) => ({
  title: 'How to pay',
  text: business.bankDetails,
  facts: [{label: 'Payment reference', value: number ?? 'Given when sent'}],
});

export const describeInvoice = ({document, jobRecords, record}) => {
  const isCredit = isCreditNote(document);
  return {
    document: {
      ...document,
      detail: 'lines',
      lines: [
        ...linesShownOn(document),
        ...document.changes.map(lineOfVariation),
      ],
    },
    title: invoiceTitleOf(document),
    totalRows: invoiceTotalRows(document, jobRecords),
    facts: [
      headerField('Date', formatLongDay(document.issuedAt)),
      ...(isCredit ? creditFields : billFields)(document, jobRecords),
      headerField('Your reference', document.customerReference),
    ].filter(Boolean),
    statements: [
      ...invoiceNotesOf(document),
      replacementNote(jobRecords, record, document),
      creditsNote(jobRecords, record, document),
    ].filter(Boolean),
    panels: isCredit ? [] : [howToPay(document, record)],
  };
};
