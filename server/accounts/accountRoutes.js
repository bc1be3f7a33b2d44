import {exportOf} from '../export/archive.js';
import {limitBy} from '../http/rateLimits.js';
import {deleteAccount} from './deletion.js';
import {done} from './schemas.js';

export const accountRoutes = async app => {
  app.get(
    '/account/export',
    {
      config: {ownerOnly: true},
      preHandler: limitBy(app, ({caller}) => caller.businessId, {
        max: 10,
        minutes: 10,
      }),
      schema: {summary: 'A zip of every record and picture, with spreadsheets'},
    },
    async ({caller}, reply) => {
      const {stream, fileName} = await exportOf(app, caller.businessId);
      return reply
        .type('application/zip')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(stream);
    },
  );

  app.delete(
    '/account',
    {
      config: {rateLimit: {max: 30, timeWindow: '1 hour'}},
      schema: {
        summary: "Delete the account and, if it is the owner's, the business",
        response: {200: done},
      },
    },
    async ({caller}) => {
      await deleteAccount(app, caller);
      return {message: 'Your data is deleted.'};
    },
  );
};
