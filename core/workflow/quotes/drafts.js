// Which quote a job is working on, and how a new one starts.
import {recordsIn} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {sentFamilyOf} from '../revisions.js';
import {acceptedQuoteOf} from './quoteStatus.js';

/** The job's newest draft, or null. */
export const draftQuoteOf = file =>
  file.quotes.findLast(quote => !isSent(quote)) ?? null;

/** The sent quote that a change of price should revise, or null. */
export const quoteToReviseOf = file => {
  const quote = acceptedQuoteOf(file) ?? file.quotes.findLast(isSent);
  return quote ? sentFamilyOf(file.quotes, quote).at(-1) : null;
};

/** A new quote is laid out, and asks for a deposit, as the last one sent did. */
export const newQuoteFields = (books, jobId) => {
  const last = recordsIn(books, 'quote').findLast(isSent);
  if (!last) {
    return {jobId};
  }
  const {detail, depositPercent, cancellationNotice} = last;
  return {jobId, detail, depositPercent, cancellationNotice};
};
