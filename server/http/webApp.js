// The browser build, at `/`. Its file names under assets/ carry a hash of their content.
import {sep} from 'node:path';
import serveFiles from '@fastify/static';

export const webAppRoutes = async app => {
  app.addHook('onRoute', route => {
    route.config = {...route.config, public: true};
  });
  await app.register(serveFiles, {
    root: app.settings.webDir,
    suppressWarning: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        path.startsWith(`${app.settings.webDir}${sep}assets${sep}`)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
};
