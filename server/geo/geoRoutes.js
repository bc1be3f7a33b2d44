import {z} from 'zod';
import {Refusal} from '../errors.js';
import {addressAt} from './addresses.js';

const degrees = limit => {
  const rule = `Give a number from -${limit} to ${limit}.`;
  return z
    .string(rule)
    .trim()
    .min(1, rule)
    .pipe(z.coerce.number(rule).min(-limit, rule).max(limit, rule));
};

export const geoRoutes = async app => {
  app.get(
    '/geo/reverse',
    {
      schema: {
        summary: 'An address for a GPS fix',
        querystring: z.object({lat: degrees(90), lng: degrees(180)}),
        response: {
          200: z.object({
            address: z.string(),
            town: z.string().nullable(),
            source: z.enum(['site', 'town']),
          }),
        },
      },
    },
    async ({caller, query}) => {
      const found = await addressAt(app.db, caller.businessId, query);
      if (!found) {
        throw new Refusal(
          404,
          'No town is near that position. Type the address.',
        );
      }
      return found;
    },
  );
};
