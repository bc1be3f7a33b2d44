// A real server for tests: on a free port, with a temporary folder, and on a fresh
// schema of TEST_DATABASE_URL where that is set.
import {buildApp, ownAddressOf} from '../app.js';
import {readSettings} from '../settings.js';
import {clientOf, signUpAt} from './client.js';
import {freshSite} from './site.js';

export * from './client.js';
export {onPostgres} from './database.js';
export {freshSite};

/** `env` holds settings by their variables' names, such as `{PUBLIC_URL: 'https://example.com'}`. */
export const startServer = async (env = {}, options = {}) => {
  const site = await freshSite(env);
  const app = await buildApp(readSettings(site.env), {
    announce: () => {},
    ...options,
  });
  await app.listen({host: '127.0.0.1', port: app.settings.port});
  const url = ownAddressOf(app);
  return {
    app,
    url,
    env: site.env,
    dataDir: app.settings.dataDir,
    stranger: clientOf(url),
    signUp: email => signUpAt(url, email),
    stop: async () => {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await site.remove();
    },
  };
};
