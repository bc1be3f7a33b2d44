// What sending and printing need to know of each type of document.
//
// schema    the frozen content, before it is priced
// series    (document) => 'Q', 'INV' or 'CN'
// content   ({books, business, customer, file, draft, today}) => a draft's content
// price     (document) => it with its totals, from its own content alone
// problem   ({document, file, draft}) => why it cannot be sent, or null
// describe  ({document, file, record, today, business}) => {title, totalRows, facts, statements}
import {invoiceDocument} from './invoices/invoiceDocument.js';
import {quoteDocument} from './quotes/quoteDocument.js';

export const DOCUMENT_TYPES = {quote: quoteDocument, invoice: invoiceDocument};
