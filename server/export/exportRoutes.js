import {limitBy} from '../http/rateLimits.js';
import {exportOf} from './archive.js';

export const exportRoutes = async app => {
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
};
