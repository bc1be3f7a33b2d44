import {z} from 'zod';
import {updateDeletedAccountList} from '../accounts/deletedAccountList.js';
import {done, email, secret, signedIn} from '../accounts/schemas.js';
import {callerOf} from '../accounts/signIns.js';
import {limitBy} from '../http/rateLimits.js';
import {magicLinkPage} from './magicLinkPage.js';
import {mailMagicLink, verifyMagicLink} from './magicLinks.js';

export const magicLinkRoutes = async app => {
  app.post(
    '/auth/magic-link',
    {
      config: {public: true, rateLimit: {max: 60, timeWindow: '15 minutes'}},
      preHandler: limitBy(app, ({body}) => body.email, {max: 5, minutes: 15}),
      schema: {
        summary: 'Mail a link that signs in',
        body: z.object({email}),
        response: {200: done},
      },
    },
    async ({body}) => {
      await mailMagicLink(app, body.email);
      return {message: 'Check your email for a link that signs you in.'};
    },
  );

  app.get(
    '/auth/open/:token',
    {
      config: {public: true},
      schema: {
        summary: 'The page that a mailed link opens',
        params: z.object({token: secret}),
      },
    },
    ({params}, reply) =>
      reply.type('text/html; charset=utf-8').send(magicLinkPage(params.token)),
  );

  app.post(
    '/auth/magic-link/verify',
    {
      config: {public: true, rateLimit: {max: 300, timeWindow: '1 minute'}},
      schema: {
        summary: "Sign in with a mailed link's token",
        body: z.object({token: secret}),
        response: {
          200: signedIn.extend({
            needsPassword: z.boolean(),
            passwordErased: z.boolean(),
          }),
        },
      },
    },
    async request => {
      const caller = await callerOf(request).catch(() => null);
      const tokens = await verifyMagicLink(app, request.body.token, caller);
      // A first link may also have removed a team that a stranger invited.
      if (tokens.needsPassword) {
        await updateDeletedAccountList(app);
      }
      return tokens;
    },
  );
};
