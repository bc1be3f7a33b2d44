// What is particular to an invoice or a credit note when it is frozen and printed.
import * as z from 'zod';

import {invoiceProblem} from '../billing/invoiceChecks.js';
import {invoiceContent} from '../billing/invoiceContent.js';
import {describeInvoice} from '../billing/invoiceWording.js';
import {priceInvoice} from '../billing/priceInvoice.js';
import {variationsSchema} from '../billing/variations.js';
import {LARGEST_NUMBER} from '../money/parseAmount.js';
import {documentFields} from '../records/documentFields.js';
import {
  dayField,
  idField,
  numberField,
  optional,
  withDefault,
} from '../records/fields.js';
import {MAX_LINES} from '../records/line.js';
import {invoice} from '../records/types/invoice.js';

const {
  jobId,
  createdAt,
  revisionOf,
  overrides,
  dueOn,
  materialsCost,
  ...choices
} = invoice.fields;

const figure = numberField(-LARGEST_NUMBER, LARGEST_NUMBER);
const sum = withDefault(figure, 0);
const amounts = {subtotal: sum, vat: sum, materials: sum};

export const invoiceDocument = {
  schema: z
    .object({
      ...choices,
      ...documentFields,
      dueAt: dayField,
      materials: sum,
      // The quotes that stood accepted, and what a final invoice's lines should come to by them.
      quoteIds: z.array(idField).max(MAX_LINES).default([]),
      agreedNet: optional(figure),
      changes: variationsSchema,
      // How far its materials are from the quotes', and from the cost that was worked out.
      differenceInMaterials: sum,
      materialsTypedOver: sum,
      // How much of each agreed change a credit note settles.
      settles: z
        .array(z.object({id: idField, amount: figure}))
        .max(MAX_LINES)
        .default([]),
      // How much of a revision its own credit notes have settled.
      credited: optional(z.object({subtotal: sum, vat: sum})),
      // What a portion comes to with VAT, where that is what was asked for.
      share: optional(figure),
      releaseDays: optional(z.array(optional(dayField)).length(2)),
      // What the job's other invoices had billed, as this one's phone knew it.
      billedBefore: z
        .array(
          z.object({
            id: idField,
            familyId: idField,
            vatRate: choices.vatRate,
            reverseCharge: choices.reverseCharge,
            ...amounts,
          }),
        )
        .max(MAX_LINES)
        .default([]),
      // What there was left to bill or to credit.
      left: optional(z.object({...amounts, withheld: sum})),
    })
    .transform(content => ({
      ...content,
      suppliedOn: content.suppliedOn ?? content.issuedAt,
    })),
  series: ({kind}) => (kind === 'credit' ? 'CN' : 'INV'),
  content: invoiceContent,
  price: priceInvoice,
  problem: invoiceProblem,
  describe: describeInvoice,
};
