// What sending and printing need to know of each type of document.
//
// schema    the frozen content, before it is priced
// series    (document) => 'Q', 'INV' or 'CN'
// content   ({recordIndex, business, customer, jobRecords, draft, today}) => a draft's content
// price     (document) => it with its totals, from its own content alone
// problem   ({document, jobRecords, draft}) => why it cannot be sent, or null
// describe  ({document, jobRecords, record, today, business}) => {title, totalRows, facts, statements}
import {invoiceDocument} from './invoiceDocument.js';
import {quoteDocument} from './quoteDocument.js';

export const DOCUMENT_TYPES = {quote: quoteDocument, invoice: invoiceDocument};
