import {z} from 'zod';
import {idField} from '../../core/records/index.js';
import {updateDeletedAccountList} from '../accounts/deletedAccountList.js';
import {done, email, signedIn} from '../accounts/schemas.js';
import {limitBy} from '../http/rateLimits.js';
import {writeRecords} from '../records/writer.js';
import {acceptInvite, INVITE_DAYS, inviteMember} from './invites.js';
import {removeMember} from './removal.js';

const ENTER_CODE = 'Enter the code from your invite.';

/** The owner is shown the code too, so an invite still works if its mail fails. */
const mailInvite = (app, to, {code, businessName}) => {
  const text = [
    `You are invited to join ${businessName || 'a tiling business'}.`,
    `Sign up at ${app.origin()} or in the app with this email address, choose "I have an invite" (it is also in Settings), and enter:`,
    code,
    `The code works for ${INVITE_DAYS} days.`,
  ].join('\n\n');
  return app.sendMail({to, subject: 'Your invite to a team', text}).then(
    () => Boolean(app.settings.smtpUrl),
    error => {
      app.log.error({err: error}, 'An invite could not be mailed');
      return false;
    },
  );
};

export const teamRoutes = async app => {
  app.post(
    '/members/invite',
    {
      config: {ownerOnly: true, rateLimit: {max: 200, timeWindow: '1 hour'}},
      preHandler: limitBy(app, ({caller}) => caller.businessId, {
        max: 30,
        minutes: 60,
      }),
      schema: {
        summary: 'Invite an email address into the business',
        body: z.object({email}),
        response: {
          200: z.object({
            code: z.string(),
            memberId: z.string(),
            mailed: z.boolean(),
          }),
        },
      },
    },
    async ({caller, body}) => {
      const invite = await inviteMember(app.db, caller, body.email);
      const {code, memberId} = invite;
      return {
        code,
        memberId,
        mailed: await mailInvite(app, body.email, invite),
      };
    },
  );

  app.post(
    '/members/accept',
    {
      preHandler: limitBy(app, ({caller}) => caller.userId, {
        max: 10,
        minutes: 15,
      }),
      schema: {
        summary: 'Join the business that invited this account',
        body: z.object({
          code: z
            .string(ENTER_CODE)
            .trim()
            .min(1, ENTER_CODE)
            .max(100, ENTER_CODE),
        }),
        response: {200: signedIn},
      },
    },
    async ({caller, body}) => {
      const tokens = await acceptInvite(app, caller, body.code);
      await updateDeletedAccountList(app);
      return tokens;
    },
  );

  app.delete(
    '/members/:id',
    {
      config: {ownerOnly: true},
      schema: {
        summary: 'Remove a member, or withdraw an invite',
        params: z.object({id: idField}),
        response: {200: done},
      },
    },
    async ({caller, params}) => {
      await writeRecords(app.db, caller.businessId, writer =>
        removeMember(writer, app.settings.dataDir, params.id),
      );
      await updateDeletedAccountList(app);
      return {message: 'Removed from the team.'};
    },
  );
};
