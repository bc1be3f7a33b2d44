// PDFs for the browser build. They are made from the server's own records, never
// from HTML that a client sends.
import {z} from 'zod';
import {
  businessIn,
  dayAt,
  idField,
  printableFor,
  PRINTED_TYPES,
} from '../../core/index.js';
import {Refusal} from '../errors.js';
import {booksAround} from '../records/reader.js';
import {replyWithPdf} from './replyWithPdf.js';

export const printingRoutes = async app => {
  for (const type of PRINTED_TYPES) {
    app.get(
      `/${type}s/:id/pdf`,
      {
        schema: {
          summary: `The ${type} as a PDF`,
          description: 'Answers 503 where the server has no Chromium.',
          params: z.object({id: idField}),
        },
      },
      async ({caller: {businessId}, params: {id}}, reply) => {
        const books = await booksAround(app.db, businessId, type, id);
        const today = dayAt(Date.now(), businessIn(books).timeZone);
        const printable = printableFor(books, type, id, today);
        if (!printable) {
          throw new Refusal(404, `There is no such ${type}.`);
        }
        return replyWithPdf(reply, businessId, printable);
      },
    );
  }
};
