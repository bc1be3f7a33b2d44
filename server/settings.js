// Everything that an operator can set, read from the environment and checked once.
import {isIP} from 'node:net';
import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {z} from 'zod';
import {OperatorError} from './errors.js';

export const deletedAccountListIn = folder => join(folder, 'departures.txt');

const PORT_RULE = 'must be a whole number from 0 to 65535';

const addresses = z
  .string()
  .transform(text => text.split(',').map(part => part.trim()))
  .refine(
    list => list.every(entry => isIP(entry.replace(/\/\d{1,3}$/, ''))),
    'must be IP addresses with commas between them',
  );

const origin = z
  .url({protocol: /^https?$/, abort: true, error: 'must start with https://'})
  .transform(text => new URL(text))
  .refine(url => url.href === `${url.origin}/`, 'must have no path')
  .transform(url => url.origin);

const variables = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(join(homedir(), '.tiling-business-quoting')),
  WEB_DIR: z
    .string()
    .default(fileURLToPath(new URL('../dist/web', import.meta.url))),
  DEPARTURES_FILE: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: origin.optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: addresses.optional(),
  ALLOW_PLAIN_HTTP: z.stringbool('must be true or false').default(false),
  SIGN_UP: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().optional(),
  CHROMIUM_PATH: z.string().optional(),
  UNLIMITED_ADDRESSES: addresses
    .refine(list => list.every(isIP), 'takes no ranges')
    .default([]),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info'],
      'must be silent, error, warn or info',
    )
    .default('warn'),
});

const isLoopback = host => /^(localhost|::1|127(\.\d+){3})$/.test(host);

const conflictIn = set => {
  if (Boolean(set.TLS_CERT) !== Boolean(set.TLS_KEY)) {
    return 'Set TLS_CERT and TLS_KEY together.';
  }
  if (set.SMTP_URL && !set.MAIL_FROM) {
    return 'SMTP_URL needs MAIL_FROM, the address that mail is sent from.';
  }
  if (set.ALLOW_PLAIN_HTTP) {
    return null;
  }
  if (!isLoopback(set.HOST) && !set.TLS_CERT && !set.TRUST_PROXY) {
    return `HOST=${set.HOST} can be reached from other machines, so it needs TLS. Set TLS_CERT and TLS_KEY, or TRUST_PROXY to the address of a proxy that does TLS. To try a phone on your own Wi-Fi, set ALLOW_PLAIN_HTTP=true.`;
  }
  if (set.TRUST_PROXY && !set.PUBLIC_URL?.startsWith('https:')) {
    return 'TRUST_PROXY needs PUBLIC_URL, the https:// address of the proxy.';
  }
  return null;
};

export const readSettings = env => {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const {data: set, error} = variables.safeParse(Object.fromEntries(given));
  const problem = error
    ? `${error.issues[0].path[0]} ${error.issues[0].message}.`
    : conflictIn(set);
  if (problem) {
    throw new OperatorError(problem);
  }
  return {
    port: set.PORT,
    host: set.HOST,
    dataDir: resolve(set.DATA_DIR),
    deletedAccountsFile: resolve(
      set.DEPARTURES_FILE ?? deletedAccountListIn(set.DATA_DIR),
    ),
    webDir: resolve(set.WEB_DIR),
    databaseUrl: set.DATABASE_URL,
    publicUrl: set.PUBLIC_URL,
    tls: set.TLS_CERT && {certFile: set.TLS_CERT, keyFile: set.TLS_KEY},
    trustProxy: set.TRUST_PROXY,
    allowPlainHttp: set.ALLOW_PLAIN_HTTP,
    signUpIsOpen: set.SIGN_UP === 'open',
    smtpUrl: set.SMTP_URL,
    mailFrom: set.MAIL_FROM,
    chromiumPath: set.CHROMIUM_PATH,
    unlimitedAddresses: set.UNLIMITED_ADDRESSES,
    logLevel: set.LOG_LEVEL,
  };
};
