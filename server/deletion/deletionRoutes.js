import {done} from '../accounts/schemas.js';
import {deleteAccount} from './deleteAccount.js';

export const deletionRoutes = async app => {
  app.delete(
    '/account',
    {
      config: {rateLimit: {max: 30, timeWindow: '1 hour'}},
      schema: {
        summary: "Delete the account and, if it is the owner's, the business",
        response: {200: done},
      },
    },
    async ({caller}) => {
      await deleteAccount(app, caller);
      return {message: 'Your data is deleted.'};
    },
  );
};
