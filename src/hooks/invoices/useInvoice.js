import {useMemo} from 'react';
import {balanceOn, invoiceStatus} from '~core/billing';
import {jobRecordsIn, recordIn} from '~core/records';
import {documentOf} from '~core/sending';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';

/** `{invoice, jobRecords, document, status, balance, today}`, or null if the invoice has gone. */
export const useInvoice = invoiceId => {
  const recordIndex = useRecordIndex();
  const today = useToday();
  return useMemo(() => {
    const invoice = recordIn(recordIndex, 'invoice', invoiceId);
    const jobRecords = jobRecordsIn(recordIndex, invoice?.jobId);
    return jobRecords
      ? {
          invoice,
          jobRecords,
          today,
          document: documentOf(recordIndex, 'invoice', invoice, today),
          status: invoiceStatus(jobRecords, invoice, today),
          balance: balanceOn(jobRecords, invoice),
        }
      : null;
  }, [recordIndex, invoiceId, today]);
};
