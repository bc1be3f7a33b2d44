import {jobFileIn} from '../../records/books.js';
import {documentOf} from '../freezing.js';
import {invoiceQuery} from './invoiceChecks.js';

/** `{title, message}` to confirm before a draft is sent, or null. */
export const sendQuery = (books, type, draft, today) =>
  type === 'invoice'
    ? invoiceQuery({
        document: documentOf(books, type, draft, today),
        file: jobFileIn(books, draft.jobId),
        draft,
      })
    : null;
