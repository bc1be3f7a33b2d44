import rateLimit from '@fastify/rate-limit';
import {Refusal} from '../errors.js';
import {sharedCountsOf} from './sharedCounts.js';

const tooMany = ttl => {
  const minutes = Math.ceil(ttl / 60_000);
  return new Refusal(
    429,
    `Too many tries. Wait ${minutes === 1 ? 'a minute' : `${minutes} minutes`} and try again.`,
  );
};

/** Lets a route set `config.rateLimit`, which counts by network address. */
export const registerRateLimits = app =>
  app.register(rateLimit, {
    global: false,
    cache: 50_000,
    // With SQLite there is only one process, so counts are kept in memory.
    store: app.settings.databaseUrl && sharedCountsOf(app),
    allowList: request => app.settings.unlimitedAddresses.includes(request.ip),
    errorResponseBuilder: (request, {ttl}) => tooMany(ttl),
  });

/** A further limit, as a preHandler, that counts by something in the request. */
export const limitBy = (app, keyOf, {max, minutes}) => {
  const count = app.createRateLimit({
    keyGenerator: request => `${request.routeOptions.url} ${keyOf(request)}`,
    max,
    timeWindow: minutes * 60_000,
  });
  return async (request, reply) => {
    const {isExceeded, ttl, ttlInSeconds} = await count(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw tooMany(ttl);
    }
  };
};
