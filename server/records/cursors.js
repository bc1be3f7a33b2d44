// Checks that a phone's cursor is from the business's current epoch.
import {z} from 'zod';
import {readCursor} from '../../core/records/index.js';
import {Refusal} from '../errors.js';
import {epochAfter} from './epochs.js';

export const cursorField = z
  .string()
  .regex(
    /^([\da-f]{12}(\.\d{1,15}){1,2})?$/,
    'That is not a cursor from this server.',
  );

export const sinceQuery = z.object({since: cursorField.optional()});

/** Where the caller's phone has got to. */
export const cursorOf = ({epoch}, {since}) => readCursor(since || `${epoch}.0`);

// The reply names the epoch, so that a phone part of the way through a recovery can tell whether
// the server was restored again.
const restored = epoch =>
  new Refusal(
    412,
    'The server was restored from a backup, and needs your records again.',
    {restored: true, epoch},
  );

// A cursor ahead of the server means that the database was restored by hand. Only the owner's
// request starts a new epoch, since that makes every phone upload all of its records.
const refuseAhead = async (db, {businessId, role, counter}) => {
  if (role !== 'owner') {
    throw new Refusal(
      503,
      "The server has lost recent records. It will carry on once the owner's phone has synced.",
    );
  }
  await db
    .updateTable('businesses')
    .set(epochAfter(counter))
    .where('id', '=', businessId)
    .where('counter', '=', counter)
    .execute();
  throw restored();
};

/**
 * A preHandler. It answers 412 to a cursor from before a restore, so that the phone gives back
 * its records first. Otherwise its changes could be refused because the server lost what they
 * refer to.
 */
export const requireSameEpoch = async ({server, caller, query}) => {
  const cursor = cursorOf(caller, query);
  if (cursor.epoch !== caller.epoch) {
    throw restored(caller.epoch);
  }
  if (Math.max(cursor.position, cursor.wholeAt) > caller.counter) {
    await refuseAhead(server.db, caller);
  }
};
