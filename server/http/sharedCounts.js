// A store for @fastify/rate-limit in the database, so that several processes share their counts.
import {callbackify} from 'node:util';
import {sql} from 'kysely';
import {digestOf} from '../secrets.js';

const CLEANUP_EVERY_MS = 60_000;

const countTry = async (db, key, windowMs) => {
  const now = Date.now();
  const hasEnded = sql`"rateCounts"."endsAt" <= ${now}`;
  const {count, endsAt} = await db
    .insertInto('rateCounts')
    // A key holds an email or a network address, which is not to be stored.
    .values({digest: digestOf(key), count: 1, endsAt: now + windowMs})
    .onConflict(clash =>
      clash.column('digest').doUpdateSet({
        count: sql`case when ${hasEnded} then 1 else "rateCounts".count + 1 end`,
        endsAt: sql`case when ${hasEnded} then excluded."endsAt" else "rateCounts"."endsAt" end`,
      }),
    )
    .returning(['count', 'endsAt'])
    .executeTakeFirstOrThrow();
  return {current: count, ttl: endsAt - now};
};

const scheduleCleanup = app => {
  const timer = setInterval(
    () =>
      app.db
        .deleteFrom('rateCounts')
        .where('endsAt', '<', Date.now())
        .execute()
        .catch(error => app.log.error({err: error}, 'Old counts were kept')),
    CLEANUP_EVERY_MS,
  ).unref();
  app.addHook('onClose', async () => clearInterval(timer));
};

export const sharedCountsOf = app => {
  scheduleCleanup(app);
  return class SharedCounts {
    constructor({routeInfo: {method, url} = {}}) {
      this.route = `${method} ${url}`;
    }

    child(limit) {
      return new SharedCounts(limit);
    }

    incr(key, done, windowMs, max) {
      const name = `${this.route} ${max} ${windowMs} ${key}`;
      callbackify(countTry)(app.db, name, windowMs, done);
    }
  };
};
