// What a customer reaches by a link, with no account. Only a POST decides anything.
import formBody from '@fastify/formbody';
import {z} from 'zod';
import {documentHtml} from '../../core/documents/index.js';
import {Refusal} from '../errors.js';
import {logoOf} from '../printing/logos.js';
import {replyWithPdf} from '../printing/replyWithPdf.js';
import {recordIndexAround} from '../records/reader.js';
import {recordAnswer} from './answers.js';
import {linkedDocumentIn, linkFor} from './linkedDocument.js';
import {customerPage, plainPage} from './pages.js';
import {recordVisit} from './visits.js';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const FAULT_TITLES = {404: 'This link leads nowhere', 429: 'One moment'};

const params = z.object({token: z.string()});

const answerForm = z.object({
  choice: z.enum(['accept', 'review', 'decline', 'total']),
  shown: z.coerce.number().optional(),
  name: z.string().default(''),
  // A browser sends each line break as two characters, but counts it as one.
  reason: z
    .string()
    .default('')
    .transform(text => text.replaceAll('\r\n', '\n')),
  earlyStart: z.literal('yes').optional(),
  extra: z.union([z.string(), z.array(z.string())]).default([]),
});

const limitedTo = max => ({public: true, rateLimit: {max, timeWindow: 60_000}});

const replyWithHtml = (reply, html) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(html);

const replyToFault = (error, request, reply) => {
  const status = error.statusCode ?? 500;
  if (status >= 500) {
    request.log.error({err: error, req: request}, 'A request failed');
  }
  const page = plainPage(
    FAULT_TITLES[status] ?? 'That did not work',
    error instanceof Refusal
      ? error.message
      : 'Nothing has been changed. Open your link and try again.',
  );
  return replyWithHtml(reply.code(status), page);
};

export const customerPageRoutes = async app => {
  await app.register(formBody);
  app.setErrorHandler(replyToFault);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow');
  });

  const open = async ({params: {token}}) => {
    const link = await linkFor(app.db, token);
    const {businessId, type, recordId} = link;
    const recordIndex = await recordIndexAround(
      app.db,
      businessId,
      type,
      recordId,
    );
    return linkedDocumentIn(recordIndex, link);
  };
  const logoFor = ({businessId, printable}) =>
    logoOf(app, businessId, printable);

  app.get(
    '/d/:token',
    {
      config: limitedTo(60),
      schema: {
        summary: "A sent quote or invoice, as its customer's page",
        params,
      },
    },
    async (request, reply) => {
      const linked = await open(request);
      await recordVisit(request, linked);
      return replyWithHtml(reply, customerPage(linked, await logoFor(linked)));
    },
  );

  app.post(
    '/d/:token',
    {
      config: limitedTo(20),
      schema: {summary: 'Accept or decline a quote', params, body: answerForm},
    },
    async ({params: {token}, body}, reply) => {
      const link = await linkFor(app.db, token);
      const {linked, isTaken, isTooLate, ...posted} = await recordAnswer(
        app,
        link,
        body,
      );
      if (isTaken) {
        // Without a fragment of its own, a redirect keeps the form's.
        return reply.redirect(`./${token}#top`, 303);
      }
      reply.code(isTooLate ? 409 : posted.problem ? 400 : 200);
      return replyWithHtml(
        reply,
        customerPage(linked, await logoFor(linked), posted),
      );
    },
  );

  // Mail and chat apps sometimes add a slash to a link.
  app.get(
    '/d/*',
    {
      config: limitedTo(60),
      schema: {summary: 'Leads to the link without what was added after it'},
    },
    async (request, reply) => {
      const [token, ...rest] = request.params['*'].split('/');
      await linkFor(app.db, token);
      const page = rest[0] === 'pdf' ? `${token}/pdf` : token;
      return reply.redirect(`${'../'.repeat(rest.length)}${page}`, 302);
    },
  );

  app.get(
    '/d/:token/pdf',
    {
      config: limitedTo(10),
      schema: {summary: 'The PDF, or its pages as HTML to print', params},
    },
    async (request, reply) => {
      const linked = await open(request);
      try {
        return await replyWithPdf(reply, linked.businessId, linked.printable);
      } catch (error) {
        if (error.statusCode !== 503) {
          throw error;
        }
        // With no Chromium here, the customer's own browser can print the pages.
        const logo = await logoFor(linked);
        return replyWithHtml(reply, documentHtml(linked.printable, {logo}));
      }
    },
  );
};
