// A customer's link is a random token that stands for one sent document.
import {z} from 'zod';
import {newSecret} from '../secrets.js';

export const linkToken = z.string().regex(/^[\w-]{32}$/);

export const newLink = (app, token = newSecret()) => ({
  token,
  link: `${app.origin()}/d/${token}`,
  linkIsPublic: Boolean(app.settings.publicUrl),
});

export const tokenIn = link => link.slice(link.lastIndexOf('/') + 1);

/** `{businessId, type, recordId}` for a token, or null. Any text is safe to ask about. */
export const findLink = async (db, token) =>
  (linkToken.safeParse(token).success &&
    (await db
      .selectFrom('links')
      .select(['businessId', 'type', 'recordId'])
      .where('token', '=', token)
      .executeTakeFirst())) ||
  null;
