import {
  documentOf,
  invoiceStatus,
  jobFilesIn,
  jobStatus,
  outstandingOn,
  quoteStatus,
  zonesOf,
} from '../../../core/index.js';

/** The day that pinned data was last written on, and is always judged on. */
export const TODAY = '2026-10-01';

/** What a tiler would see of each job, by its title. */
export const figuresOf = books => {
  const rowOf = (type, record, status) => {
    const {subtotal, vat, total} = documentOf(books, type, record, TODAY);
    return {number: record.number ?? null, status, subtotal, vat, total};
  };
  return Object.fromEntries(
    jobFilesIn(books).map(file => [
      file.job.title,
      {
        status: jobStatus(file),
        zonesM2: file.areas.flatMap(zonesOf).map(({areaM2}) => areaM2),
        quotes: file.quotes.map(quote =>
          rowOf('quote', quote, quoteStatus(file, quote, TODAY)),
        ),
        invoices: file.invoices.map(invoice => ({
          ...rowOf('invoice', invoice, invoiceStatus(file, invoice, TODAY)),
          outstanding: outstandingOn(file, invoice),
        })),
      },
    ]),
  );
};
