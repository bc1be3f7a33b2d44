import {invoiceStatus, outstandingOn} from '../../../core/billing/index.js';
import {zonesOf} from '../../../core/geometry/index.js';
import {jobStatus} from '../../../core/jobs/index.js';
import {quoteStatus} from '../../../core/quotes/index.js';
import {recordsByJobIn} from '../../../core/records/index.js';
import {documentOf} from '../../../core/sending/index.js';

/** The day that pinned data was last written on, and is always judged on. */
export const TODAY = '2026-10-01';

/** What a tiler would see of each job, by its title. */
export const figuresOf = recordIndex => {
  const rowOf = (type, record, status) => {
    const {subtotal, vat, total} = documentOf(recordIndex, type, record, TODAY);
    return {number: record.number ?? null, status, subtotal, vat, total};
  };
  return Object.fromEntries(
    recordsByJobIn(recordIndex).map(jobRecords => [
      jobRecords.job.title,
      {
        status: jobStatus(jobRecords),
        zonesM2: jobRecords.areas.flatMap(zonesOf).map(({areaM2}) => areaM2),
        quotes: jobRecords.quotes.map(quote =>
          rowOf('quote', quote, quoteStatus(jobRecords, quote, TODAY)),
        ),
        invoices: jobRecords.invoices.map(invoice => ({
          ...rowOf(
            'invoice',
            invoice,
            invoiceStatus(jobRecords, invoice, TODAY),
          ),
          outstanding: outstandingOn(jobRecords, invoice),
        })),
      },
    ]),
  );
};
