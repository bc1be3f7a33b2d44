import {z} from 'zod';
import {Refusal} from '../errors.js';
import {storageCheckFor} from './health.js';

const config = {public: true};

export const serviceRoutes = async app => {
  const checkStorage = storageCheckFor(app);

  app.get(
    '/health',
    {
      config,
      schema: {
        summary: 'Whether the server can store records and photos',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      const problem = await checkStorage();
      if (problem) {
        throw new Refusal(503, problem);
      }
      return {status: 'ok'};
    },
  );

  app.get(
    '/openapi.json',
    {config, schema: {summary: 'This description'}},
    () => app.swagger(),
  );
};
