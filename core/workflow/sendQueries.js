// What is worth a second thought before a draft is sent.
import {formatMoney} from '../money/format.js';
import {businessIn, jobFileIn} from '../records/books.js';
import {followLines} from '../takeoff/lines/follow.js';
import {partPricedZonesOf} from '../takeoff/lines/takeOffLines.js';
import {documentOf} from './freezing.js';
import {changesOn} from './invoices/changes.js';
import {invoiceQuery, jobAccountOf, newVatRateFor} from './invoices/index.js';
import {priceWork} from './invoices/priceInvoice.js';

const adriftQuery = ({file, draft}) => {
  const [first, ...others] = followLines(file, draft.lines).filter(
    entry => entry.isAdrift,
  );
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    first && {
      title: 'Charge for an area that has gone?',
      message: `No longer measured, and still in the price: ${first.line.description}${more}.`,
    }
  );
};

// Any other line that is missing was removed on purpose. Trim can be needed only after a remeasure.
const trimQuery = ({file, draft}) => {
  const lacking = partPricedZonesOf(file, draft.lines)
    .filter(({missing}) => missing.some(({kind}) => kind === 'trim'))
    .map(({zone}) => zone.label);
  return (
    lacking.length > 0 && {
      title: 'Send it without the trim?',
      message: `Trim is chosen for ${lacking.join(' and ')}, but is not on this quote. Price the area again to add it.`,
    }
  );
};

const belowBilledQuery = ({file, document}) => {
  const {billed, currency} = jobAccountOf(file) ?? {};
  const {subtotal} = priceWork(
    {...document, baseNet: document.subtotal, changes: changesOn(file)},
    [],
  );
  return (
    currency === document.currency &&
    billed.subtotal > Math.max(subtotal, 0) && {
      title: 'Quote less than you have billed?',
      message: `${formatMoney(billed.total, currency)} has been billed on this job. If they accept, you will need to credit the difference.`,
    }
  );
};

const vatChangeQuery = ({file, draft, document, business}) => {
  const vatRate = newVatRateFor(file, draft, document, business);
  if (vatRate === 0) {
    return {
      title: `Charge ${document.vatRate} % VAT?`,
      message: 'You no longer have a VAT number, so you may not charge VAT.',
    };
  }
  return (
    vatRate && {
      title: 'Charge no VAT?',
      message: `You have registered for VAT since this job began, so ${vatRate} % may be due on this invoice.`,
    }
  );
};

const QUERIES = {
  quote: [adriftQuery, trimQuery, belowBilledQuery],
  invoice: [adriftQuery, vatChangeQuery, invoiceQuery],
};

/** Each `{title, message}` to confirm. */
export const sendQueries = (books, type, draft, today) => {
  const given = {
    draft,
    document: documentOf(books, type, draft, today),
    file: jobFileIn(books, draft.jobId),
    business: businessIn(books),
  };
  return QUERIES[type].map(query => query(given)).filter(Boolean);
};
