// Every route needs a token, unless it says `config: {public: true}`.
// `config: {ownerOnly: true}` keeps a team's members out.
import {Refusal} from '../errors.js';
import {callerOf} from './signIns.js';

export const requireSignIn = app => {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async request => {
    const {config} = request.routeOptions;
    if (config.public || request.is404) {
      return;
    }
    request.caller = await callerOf(request);
    if (config.ownerOnly && request.caller.role !== 'owner') {
      throw new Refusal(403, 'Not allowed: only the owner can do this.');
    }
  });
  // A body can take minutes to arrive, and its sender may have been removed meanwhile.
  app.addHook('preHandler', async request => {
    if (request.caller && request.body) {
      request.caller = await callerOf(request);
    }
  });
};
