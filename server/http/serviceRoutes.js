import {z} from 'zod';

const config = {public: true};

export const serviceRoutes = async app => {
  app.get(
    '/health',
    {
      config,
      schema: {
        summary: 'Whether the server and its database answer',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await app.db.selectFrom('serverSecrets').select('name').execute();
      return {status: 'ok'};
    },
  );

  app.get(
    '/openapi.json',
    {config, schema: {summary: 'This description'}},
    () => app.swagger(),
  );
};
