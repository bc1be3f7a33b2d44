// PDFs for the browser build. They are made from the server's own records, never
// from HTML that a client sends.
import {z} from 'zod';
import {dayAt} from '../../core/calendar/index.js';
import {printableFor, PRINTED_TYPES} from '../../core/documents/index.js';
import {businessIn, idField} from '../../core/records/index.js';
import {Refusal} from '../errors.js';
import {recordIndexAround} from '../records/reader.js';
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
        const recordIndex = await recordIndexAround(
          app.db,
          businessId,
          type,
          id,
        );
        const today = dayAt(Date.now(), businessIn(recordIndex).timeZone);
        const printable = printableFor(recordIndex, type, id, today);
        if (!printable) {
          throw new Refusal(404, `There is no such ${type}.`);
        }
        return replyWithPdf(reply, businessId, printable);
      },
    );
  }
};
