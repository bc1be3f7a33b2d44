import {Refusal} from '../errors.js';

/** Behind a declared proxy, a request that did not come over TLS is turned down. */
export const requireTls = app =>
  app.addHook('onRequest', async request => {
    if (
      request.protocol !== 'https' &&
      request.routeOptions.url !== '/health'
    ) {
      throw new Refusal(
        426,
        `Use ${app.settings.publicUrl}, which is encrypted.`,
      );
    }
  });
