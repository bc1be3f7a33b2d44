import {useMemo} from 'react';
import {documentOf, jobFileIn, quoteStatus, recordIn} from '~core';
import {useBooks} from './useBooks';
import {useToday} from './useToday';

/** `{quote, file, document, status}` as they stand today, or null if the quote has gone. */
export const useQuote = quoteId => {
  const books = useBooks();
  const today = useToday();
  return useMemo(() => {
    const quote = recordIn(books, 'quote', quoteId);
    const file = jobFileIn(books, quote?.jobId);
    return file
      ? {
          quote,
          file,
          document: documentOf(books, 'quote', quote, today),
          status: quoteStatus(file, quote, today),
        }
      : null;
  }, [books, quoteId, today]);
};
