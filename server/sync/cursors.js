// A cursor is `<epoch>.<position>`. Between the pages of one pull it has a third part:
// the position at which the phone last held everything.
import {z} from 'zod';
import {Refusal} from '../errors.js';

export const cursorField = z
  .string()
  .regex(
    /^([\da-f]{12}(\.\d{1,15}){1,2})?$/,
    'That is not a cursor from this server.',
  );

export const sinceQuery = z.object({since: cursorField.optional()});

export const readCursor = text => {
  const [epoch, position, wholeAt = position] = text.split('.');
  return {epoch, position: Number(position), wholeAt: Number(wholeAt)};
};

export const writeCursor = ({epoch, position, wholeAt}) =>
  [epoch, position, ...(wholeAt === position ? [] : [wholeAt])].join('.');

/**
 * Where the caller's phone has got to. A phone from before a restore is stopped here,
 * before any of its work could be refused for want of a record that the server lost.
 */
export const cursorOf = ({caller, query}) => {
  if (!query.since) {
    return {epoch: caller.epoch, position: 0, wholeAt: 0};
  }
  const cursor = readCursor(query.since);
  if (cursor.epoch !== caller.epoch) {
    throw new Refusal(
      412,
      'The server was restored from a backup, and needs your records again.',
      {restored: true},
    );
  }
  return cursor;
};

export const requireSameEpoch = async request => {
  cursorOf(request);
};
