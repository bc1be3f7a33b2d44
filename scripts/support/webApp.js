import {inProject} from './root.js';

/** Builds the browser app. `settings` are Vite's, and add to vite.config.js. */
export const buildWebApp = async (
  outDir = inProject('dist/web'),
  settings = {},
) => {
  const {build} = await import('vite');
  // Vite sets NODE_ENV, which would reach whatever this process starts next.
  const {NODE_ENV} = process.env;
  process.env.NODE_ENV = 'production';
  await build({
    configFile: inProject('vite.config.js'),
    logLevel: 'warn',
    build: {outDir},
    ...settings,
  });
  delete process.env.NODE_ENV;
  Object.assign(process.env, NODE_ENV && {NODE_ENV});
};
