// What is particular to an invoice when it is frozen and printed.
import * as z from 'zod';

import {addDays, formatLongDay} from '../../calendar/index.js';
import {priceLines} from '../../money/priceLines.js';
import {dayField} from '../../records/fields.js';
import {invoice} from '../../records/types/invoice.js';
import {documentFields} from '../documentFields.js';
import {plainTotalRows} from '../totalRows.js';

export const invoiceDocument = {
  schema: z.object({
    ...documentFields,
    kind: invoice.fields.kind,
    dueAt: dayField,
  }),
  series: () => 'INV',
  content: ({business, draft, today}) => ({
    ...draft,
    dueAt: addDays(today, business.paymentTermsDays),
  }),
  price: document => ({...document, ...priceLines(document)}),
  problem: () => null,
  describe: ({document}) => ({
    title: 'Invoice',
    totalRows: plainTotalRows(document),
    facts: [
      {label: 'Date', value: formatLongDay(document.issuedAt)},
      {label: 'Due', value: formatLongDay(document.dueAt)},
    ],
    statements: [],
  }),
};
