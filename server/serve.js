// Runs the server until it is told to stop.
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {buildApp, ownAddressOf} from './app.js';
import {OperatorError} from './errors.js';

const GRACE_MS = 5000;

const whyNotListening = ({code, message}, {host, port}) =>
  code === 'EADDRINUSE'
    ? `Port ${port} is already in use. Stop the program that has it, or choose another with PORT.`
    : `Cannot listen on ${host}, port ${port}: ${message}`;

// Requests under way may finish. One that is cut off was never acknowledged, so its phone repeats it.
const stop = async app => {
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await app.close();
  process.exit(0);
};

export const serve = async settings => {
  const app = await buildApp(settings);
  await app.ready();
  await app
    .listen({host: settings.host, port: settings.port})
    .catch(async error => {
      await app.close();
      throw new OperatorError(whyNotListening(error, settings));
    });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stop(app));
  }
  console.log(`Listening at ${ownAddressOf(app)}`);
  console.log(`Data is kept in ${settings.dataDir}`);
  if (!existsSync(join(settings.webDir, 'index.html'))) {
    console.log('The browser app is not built, so only the API is served.');
  }
};
