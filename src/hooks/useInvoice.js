import {useMemo} from 'react';
import {balanceOn, documentOf, invoiceStatus, jobFileIn, recordIn} from '~core';
import {useBooks} from './useBooks';
import {useToday} from './useToday';

/** `{invoice, file, document, status, balance, today}`, or null if the invoice has gone. */
export const useInvoice = invoiceId => {
  const books = useBooks();
  const today = useToday();
  return useMemo(() => {
    const invoice = recordIn(books, 'invoice', invoiceId);
    const file = jobFileIn(books, invoice?.jobId);
    return file
      ? {
          invoice,
          file,
          today,
          document: documentOf(books, 'invoice', invoice, today),
          status: invoiceStatus(file, invoice, today),
          balance: balanceOn(file, invoice),
        }
      : null;
  }, [books, invoiceId, today]);
};
