import {z} from 'zod';
import {
  idField,
  instantField,
  MAX_CHANGES_PER_PUSH,
  readCursor,
} from '../../core/records/index.js';
import {Refusal} from '../errors.js';
import {cursorOf, requireSameEpoch, sinceQuery} from '../records/cursors.js';
import {newLink} from '../records/links.js';
import {writeRecords} from '../records/writer.js';
import {
  holdOlderAppsPush,
  holdOlderAppsSend,
  requireSafeFormat,
} from './olderApps.js';
import {pullPage} from './pull.js';
import {pushChanges} from './push.js';
import {
  changeResult,
  numberField,
  recordFields,
  recordsBodyOptions,
} from './schemas.js';
import {sendDocument} from './send.js';

// core checks each change by itself, so that one refusal holds up no other.
const change = z
  .unknown()
  .transform(given => (typeof given === 'object' && given) || {})
  .describe(
    '{id, type, recordId, fields, base?, dismiss?}, or remove: true in place of fields',
  );

const pulledRecord = z.object({
  type: z.string(),
  id: z.string(),
  fields: recordFields.optional(),
  removed: z.literal(true).optional(),
});

const pulledPage = z.object({
  records: z.array(pulledRecord),
  cursor: z.string(),
  more: z.boolean(),
});

const pushReply = z.object({
  results: z.array(changeResult.extend({id: z.string().nullable()})),
  page: pulledPage.optional(),
});

const sendRoute = (app, type) =>
  app.post(
    `/${type}s/:id/send`,
    {
      ...recordsBodyOptions,
      preHandler: requireSameEpoch,
      schema: {
        summary: `Number, freeze and lock one ${type}`,
        params: z.object({id: idField}),
        querystring: sinceQuery,
        body: z
          .object({
            id: idField.nullish(),
            number: numberField.nullish(),
            sentAt: instantField.nullish(),
            document: recordFields.nullish(),
            draft: recordFields.nullish(),
          })
          .nullish(),
        response: {
          200: z.object({
            recordId: z.string(),
            number: z.string(),
            renumbered: z.boolean(),
            link: z.string(),
          }),
        },
      },
    },
    ({caller: {businessId, role}, params, body, headers}) =>
      writeRecords(app.db, businessId, async writer => {
        await holdOlderAppsSend({headers, body}, writer, type, params.id);
        const send = {...body, type, recordId: params.id};
        const {status, message, reply} = await sendDocument(writer, send, {
          role,
          ...newLink(app),
        });
        if (status !== 200) {
          throw new Refusal(status, message);
        }
        return reply;
      }),
  );

export const syncRoutes = async app => {
  app.addHook('onRequest', requireSafeFormat);

  app.post(
    '/sync/push',
    {
      ...recordsBodyOptions,
      preHandler: requireSameEpoch,
      schema: {
        summary: "Apply a phone's queued changes",
        querystring: sinceQuery,
        body: z.object({
          changes: z
            .array(change)
            .max(
              MAX_CHANGES_PER_PUSH,
              `Send at most ${MAX_CHANGES_PER_PUSH} changes at once.`,
            ),
        }),
        response: {200: pushReply},
      },
    },
    request => {
      const {caller, body, query} = request;
      holdOlderAppsPush(request);
      const cursor = query.since ? readCursor(query.since) : undefined;
      return pushChanges(app, caller, {changes: body.changes, cursor});
    },
  );

  app.get(
    '/sync/pull',
    {
      preHandler: requireSameEpoch,
      schema: {
        summary: 'The records that changed since a cursor',
        querystring: sinceQuery.extend({
          bytes: z.coerce.number().int().positive().optional(),
        }),
        response: {
          200: pulledPage.extend({
            progress: z
              .object({done: z.number(), total: z.number()})
              .optional(),
          }),
        },
      },
    },
    async ({caller, query}, reply) => {
      const cursor = cursorOf(caller, query);
      const page = await pullPage(app.db, caller, cursor, query.bytes);
      return reply.type('application/json; charset=utf-8').send(page);
    },
  );

  sendRoute(app, 'quote');
  sendRoute(app, 'invoice');
};
