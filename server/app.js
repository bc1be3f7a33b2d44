// Builds the server. Routes find `db`, `settings`, `signingKey`, `sendMail`, `printer` and `origin` on it.
import {readFile} from 'node:fs/promises';
import {isIPv6} from 'node:net';
import {createSecureContext} from 'node:tls';
import Fastify from 'fastify';
import {requireSignIn} from './accounts/requireSignIn.js';
import {reconcileDeletedAccounts} from './backup/eraseDeletedAccounts.js';
import {openDatabase} from './database/open.js';
import {OperatorError} from './errors.js';
import {replyToError} from './http/errorReplies.js';
import {loggerFor} from './http/logging.js';
import {registerPlugins} from './http/plugins.js';
import {LIMITS} from './limits.js';
import {mailerFor} from './mail/mailer.js';
import {openPrinter} from './printing/printer.js';
import {routeGroups} from './routes.js';
import {signingKeyOf} from './signatures.js';

const readTls = async ({certFile, keyFile}) => {
  try {
    const tls = {cert: await readFile(certFile), key: await readFile(keyFile)};
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY cannot be used: ${error.message}`,
    );
  }
};

export const ownAddressOf = app => {
  const {host, tls} = app.settings;
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  const port = app.server.address()?.port ?? app.settings.port;
  return `${tls ? 'https' : 'http'}://${isIPv6(name) ? `[${name}]` : name}:${port}`;
};

/** `log` is a stream for the log, and `announce` takes lines meant for the operator. */
export const buildApp = async (
  settings,
  {log, announce = console.log} = {},
) => {
  const app = Fastify({
    https: settings.tls && (await readTls(settings.tls)),
    trustProxy: settings.trustProxy,
    logger: loggerFor(settings.logLevel, log),
    bodyLimit: LIMITS.smallBodyBytes,
    requestTimeout: 300_000,
    frameworkErrors: replyToError,
  });
  const db = await openDatabase(settings);
  app.addHook('onClose', () => db.destroy());
  await reconcileDeletedAccounts(db, settings).catch(async error => {
    await db.destroy();
    throw error;
  });
  app.decorate('db', db);
  app.decorate('signingKey', await signingKeyOf(db));
  app.decorate('settings', settings);
  app.decorate('sendMail', mailerFor(settings, announce));
  app.decorate('printer', openPrinter(settings));
  app.addHook('onClose', () => app.printer.close());
  // Links never come from a request's Host header, which its sender chooses.
  app.decorate('origin', () => settings.publicUrl ?? ownAddressOf(app));
  await registerPlugins(app);
  requireSignIn(app);
  routeGroups.forEach(group => app.register(group));
  return app;
};
