import {useMemo} from 'react';
import {quoteStatus} from '~core/quotes';
import {jobRecordsIn, recordIn} from '~core/records';
import {documentOf} from '~core/sending';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';

/** `{quote, jobRecords, document, status}` as they stand today, or null if the quote has gone. */
export const useQuote = quoteId => {
  const recordIndex = useRecordIndex();
  const today = useToday();
  return useMemo(() => {
    const quote = recordIn(recordIndex, 'quote', quoteId);
    const jobRecords = jobRecordsIn(recordIndex, quote?.jobId);
    return jobRecords
      ? {
          quote,
          jobRecords,
          document: documentOf(recordIndex, 'quote', quote, today),
          status: quoteStatus(jobRecords, quote, today),
        }
      : null;
  }, [recordIndex, quoteId, today]);
};
