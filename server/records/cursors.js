// Checks that a phone's cursor is from this history of its business.
import {z} from 'zod';
import {readCursor} from '../../core/index.js';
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

// The epoch tells a phone whether this is the restore that it was part of the way through.
const restored = epoch =>
  new Refusal(
    412,
    'The server was restored from a backup, and needs your records again.',
    {restored: true, epoch},
  );

// A phone that is ahead of the server shows that the database was put back by hand.
// Only the owner's word starts an epoch, since every phone then offers all that it has.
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
 * A preHandler. It stops a phone from before a restore, before any of its work could be
 * refused for want of a record that the server lost.
 */
export const requireSameEpoch = async ({server, caller, query}) => {
  const cursor = cursorOf(caller, query);
  if (cursor.epoch !== caller.epoch) {
    throw restored(caller.epoch);
  }
  if (cursor.position > caller.counter) {
    await refuseAhead(server.db, caller);
  }
};
