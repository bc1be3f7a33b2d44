// Starts what browser tests and benchmarks need: a browser build, the real server and Chromium.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {chromium} from 'playwright-core';
import {chromiumProgram} from '../../scripts/support/programs.js';
import {buildWebApp} from '../../scripts/support/webApp.js';
import {newAccount} from './accounts.js';
import {openPhone} from './phone.js';
import {startServerProcess} from './serverProcess.js';

const launchChromium = (executablePath, flags) => {
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on the PATH, or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--use-fake-device-for-media-stream=fps=5', ...flags],
  });
};

/** `npm test` builds once and sets WEB_DIR. A file that is run alone makes its own build. */
export const startHarness = async ({
  webDir = process.env.WEB_DIR,
  env,
  command,
  program = chromiumProgram(),
  flags = [],
} = {}) => {
  const ownBuild =
    webDir || command ? null : await mkdtemp(join(tmpdir(), 'tiling-web-'));
  if (ownBuild) {
    await buildWebApp(ownBuild);
  }
  const server = await startServerProcess(
    {WEB_DIR: command ? undefined : (ownBuild ?? webDir), ...env},
    command,
  );
  const browser = await launchChromium(program, flags).catch(async error => {
    await server.stop();
    throw error;
  });
  return {
    server,
    browser,
    signUp: business => newAccount(server.url, business),
    open: options => openPhone(browser, server.url, options),
    close: async () => {
      await browser.close();
      await server.stop();
      if (ownBuild) {
        await rm(ownBuild, {recursive: true});
      }
    },
  };
};
