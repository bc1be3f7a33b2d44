import {documentFileName, documentHtml} from '../../core/documents/index.js';
import {logoOf} from './logos.js';

// The plain name is for old clients; the starred one keeps accents (RFC 6266).
const dispositionOf = name => {
  const encoded = encodeURIComponent(name).replace(
    /['()]/g,
    mark => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return `inline; filename="${name.replace(/[^ -~]/g, '_')}"; filename*=UTF-8''${encoded}`;
};

/** Prints a printable of one business, and answers with the named PDF. */
export const replyWithPdf = async (reply, businessId, printable) => {
  const app = reply.server;
  const logo = await logoOf(app, businessId, printable);
  const pdf = await app.printer.print(documentHtml(printable, {logo}));
  return reply
    .type('application/pdf')
    .header('content-disposition', dispositionOf(documentFileName(printable)))
    .header('cache-control', 'no-store')
    .send(pdf);
};
