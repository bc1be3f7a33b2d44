import {z} from 'zod';
import {
  idField,
  newPasswordField,
  passwordField,
} from '../../core/records/index.js';
import {done, email, secret, signedIn} from '../accounts/schemas.js';
import {
  endSignIn,
  endSignInsOf,
  refreshSignIn,
  refuseIfGone,
  startSignIn,
} from '../accounts/signIns.js';
import {
  createUser,
  hashPassword,
  isPasswordOf,
  swapPasswordHash,
  userByEmail,
} from '../accounts/users.js';
import {instantIn} from '../database/instants.js';
import {Refusal} from '../errors.js';
import {limitBy} from '../http/rateLimits.js';
import {recoverLostAccount} from './lostAccounts.js';

const RECENT_LINK_MINUTES = 30;

// A team often shares one IP address, so the tight limits count by email.
const config = {public: true, rateLimit: {max: 300, timeWindow: '1 minute'}};

const noMatch = () =>
  new Refusal(401, 'That email and password do not match an account.');

const mayReplacePassword = async (user, caller, currentPassword) =>
  !user.passwordHash ||
  (caller.provenAt ?? '') > instantIn(-RECENT_LINK_MINUTES, 'minute') ||
  (Boolean(currentPassword) && isPasswordOf(user, currentPassword));

export const signInRoutes = async app => {
  const {db, settings} = app;

  app.post(
    '/auth/signup',
    {
      config,
      schema: {
        summary: 'Make an account and its empty business',
        body: z.object({email, password: newPasswordField}),
        response: {200: signedIn},
      },
    },
    async ({body}) => {
      const passwordHash = await hashPassword(body.password);
      return db.transaction().execute(async trx => {
        const user = await createUser(trx, settings, {
          email: body.email,
          passwordHash,
        });
        return startSignIn(app, trx, user.id);
      });
    },
  );

  app.post(
    '/auth/login',
    {
      config,
      preHandler: [
        limitBy(app, ({ip, body}) => `${ip} ${body.email}`, {
          max: 20,
          minutes: 5,
        }),
        limitBy(app, ({body}) => body.email, {max: 300, minutes: 60}),
      ],
      schema: {
        summary: 'Sign in with a password',
        body: z.object({email, password: passwordField}),
        response: {200: signedIn},
      },
    },
    async ({body}) => {
      const user = await userByEmail(db, body.email);
      if (!(await isPasswordOf(user, body.password))) {
        throw noMatch();
      }
      return db.transaction().execute(async trx => {
        if (!(await swapPasswordHash(trx, user, user.passwordHash))) {
          throw noMatch();
        }
        return startSignIn(app, trx, user.id);
      });
    },
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Swap a refresh token for new tokens',
        body: z.object({refreshToken: secret}),
        response: {200: signedIn},
      },
    },
    ({body: {refreshToken}}) =>
      refreshSignIn(app, refreshToken).catch(async error => {
        if (error.statusCode === 401) {
          await recoverLostAccount(app, refreshToken);
        }
        throw error;
      }),
  );

  app.post(
    '/auth/logout',
    {
      config,
      schema: {
        summary: "Revoke this device's tokens",
        body: z.object({refreshToken: secret}),
        response: {200: done},
      },
    },
    async ({body}) => {
      await endSignIn(db, body.refreshToken);
      return {message: 'Signed out.'};
    },
  );

  app.post(
    '/auth/membership',
    {
      config,
      schema: {
        summary: 'Tell a signed-out device whether its member has been removed',
        body: z.object({
          memberId: idField,
          userId: idField,
          businessId: idField,
        }),
        response: {200: done},
      },
    },
    async ({body}) => {
      await refuseIfGone(db, body);
      return {message: 'No removal is on record.'};
    },
  );

  app.post(
    '/auth/password',
    {
      preHandler: limitBy(app, ({caller}) => caller.userId, {
        max: 10,
        minutes: 5,
      }),
      schema: {
        summary: 'Set a new password, and end the other sign-ins',
        body: z.object({
          password: newPasswordField,
          currentPassword: passwordField.optional(),
        }),
        response: {200: done},
      },
    },
    async ({caller, body}) => {
      const user = await userByEmail(db, caller.email);
      if (
        !user ||
        !(await mayReplacePassword(user, caller, body.currentPassword))
      ) {
        throw new Refusal(
          403,
          body.currentPassword
            ? 'That is not your current password. Try again, or sign in with an emailed link first.'
            : 'Enter your current password, or sign in with an emailed link first.',
          {field: 'currentPassword'},
        );
      }
      const passwordHash = await hashPassword(body.password);
      await db.transaction().execute(async trx => {
        if (!(await swapPasswordHash(trx, user, passwordHash))) {
          throw new Refusal(
            409,
            'The password has just been changed on another device.',
          );
        }
        await endSignInsOf(trx, caller.userId, {
          except: caller.signInId,
          reason: 'passwordChanged',
        });
      });
      return {message: 'Your password is changed.'};
    },
  );
};
