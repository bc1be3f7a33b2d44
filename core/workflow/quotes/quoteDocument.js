// What is particular to a quote when it is frozen and printed.
import * as z from 'zod';

import {addDays, formatLongDay} from '../../calendar/index.js';
import {priceLines} from '../../money/priceLines.js';
import {dayField, longTextField} from '../../records/fields.js';
import {quote} from '../../records/types/quote.js';
import {documentFields} from '../documentFields.js';
import {plansOf, plansSchema} from '../plans.js';
import {plainTotalRows} from '../totalRows.js';

const {jobId, createdAt, revisionOf, lines, ...choices} = quote.fields;

export const quoteDocument = {
  schema: z.object({
    ...choices,
    ...documentFields,
    validUntil: dayField,
    intro: longTextField,
    terms: longTextField,
    plans: plansSchema,
  }),
  series: () => 'Q',
  content: ({business, file, draft, today}) => ({
    ...draft,
    validUntil: addDays(today, business.quoteValidityDays),
    intro: business.intro,
    terms: business.terms,
    plans: plansOf(file),
  }),
  price: document => ({...document, ...priceLines(document)}),
  problem: () => null,
  describe: ({document}) => ({
    title: 'Quote',
    totalRows: plainTotalRows(document),
    facts: [
      {label: 'Date', value: formatLongDay(document.issuedAt)},
      {label: 'Valid until', value: formatLongDay(document.validUntil)},
    ],
    statements: [],
  }),
};
