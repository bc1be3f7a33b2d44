#!/usr/bin/env node
// Before any schema is made. Compiled, they check a push in half the time.
import 'zod/compile';
import {OperatorError} from './errors.js';
import {readSettings} from './settings.js';
import {VERSION} from './version.js';

const HELP = `Usage: tiling-business-quoting [command]

Commands:
  (none)            Start the server, with the browser app at /
  backup <folder>   Copy the database and photos into a new folder
  restore <folder>  Put a backup back; both work while the server runs
  --help, -h        Show this
  --version, -v     Show the version

Settings, from the environment:
  PORT              3000; 0 picks a free port
  HOST              127.0.0.1; any other address needs TLS or TRUST_PROXY
  DATA_DIR          ~/.tiling-business-quoting; the database, photos and outbox
  DEPARTURES_FILE   DATA_DIR/departures.txt; who was deleted. Best on another disk
  DATABASE_URL      postgres://... to use PostgreSQL in place of SQLite
  PUBLIC_URL        The address that links to customers are built from
  TLS_CERT, TLS_KEY PEM files, to serve HTTPS
  TRUST_PROXY       The address of a proxy that does TLS
  ALLOW_PLAIN_HTTP  true, to try a phone on your own Wi-Fi
  SIGN_UP           open or closed
  SMTP_URL          smtps://... with MAIL_FROM; without it, mail goes to the outbox
  CHROMIUM_PATH     The browser that prints PDFs; by default it is looked for
  LOG_LEVEL         warn; info logs each request

docs/hosting.md has the rest.`;

const run = async args => {
  if (args.includes('--help') || args.includes('-h')) {
    return console.log(HELP);
  }
  if (args.includes('--version') || args.includes('-v')) {
    return console.log(VERSION);
  }
  const [command, folder] = args;
  if (args.length === 0) {
    const {serve} = await import('./serve.js');
    return serve(readSettings(process.env));
  }
  if (!['backup', 'restore'].includes(command)) {
    throw new OperatorError(`"${command}" is not a command. Try --help.`);
  }
  if (args.length !== 2) {
    throw new OperatorError(`Name one folder: ${command} <folder>`);
  }
  const commands = await import('./backup/commands.js');
  return console.log(
    await commands[command](readSettings(process.env), folder),
  );
};

run(process.argv.slice(2)).catch(error => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
