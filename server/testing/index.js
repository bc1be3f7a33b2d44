// A real server for tests: on a free port, with a temporary folder, and on a fresh
// database at TEST_DATABASE_URL where that is set.
import {setTimeout as delay} from 'node:timers/promises';
import {buildApp, ownAddressOf} from '../app.js';
import {readSettings} from '../settings.js';
import {clientOf, signUpAt} from './client.js';
import {freshSite} from './site.js';

export * from './client.js';
export * from './fixtures.js';
export {onPostgres} from './database.js';
export {freshSite};

const listen = async (env, options) => {
  const app = await buildApp(readSettings(env), {
    announce: () => {},
    ...options,
  });

  await app.listen({host: '127.0.0.1', port: app.settings.port});
  return app;
};

const close = async app => {
  const closed = app.close();
  app.server.closeAllConnections();
  await closed;
};

/**
 * `env` holds settings by their variables' names, such as `{PUBLIC_URL: 'https://example.com'}`.
 * `options` are `buildApp`'s.
 */
export const startServer = async (env = {}, options = {}) => {
  const site = await freshSite(env);
  const app = await listen(site.env, options).catch(async error => {
    await site.remove();
    throw error;
  });
  const url = ownAddressOf(app);
  const server = {
    app,
    url,
    env: site.env,
    dataDir: app.settings.dataDir,
    stranger: clientOf(url),
    signUp: email => signUpAt(url, email),
    /** Closes the app, and builds it again on the same data and port. */
    restart: async (changed = {}) => {
      await close(server.app);
      // Lets this process's own client notice that its connections have gone.
      await delay(10);
      server.app = await listen(
        {...site.env, ...changed, PORT: new URL(url).port},
        options,
      );
    },
    stop: async () => {
      await close(server.app);
      await site.remove();
    },
  };
  return server;
};

/** A server that stops when the test does. */
export const serverFor = async (test, env, options) => {
  const server = await startServer(env, options);
  test.after(server.stop);
  return server;
};
