// The suites of `npm test`, slowest first, so that the short ones fill the gaps at the end.
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {
  chromiumProgram,
  lightChromiumProgram,
  pdfTextProgram,
  postgresProgram,
} from '../support/programs.js';
import {inProject} from '../support/root.js';
import {buildWebApp} from '../support/webApp.js';
import {underJest, underNode} from './parts.js';
import {startPostgres} from './postgres.js';

const CHROMIUM = {
  isThere: chromiumProgram,
  advice:
    'Chromium (apt install chromium, or install Chrome, or set CHROMIUM_PATH)',
};
const PDF_TEXT = {
  isThere: pdfTextProgram,
  advice: 'pdftotext (apt install poppler-utils, or brew install poppler)',
};
const POSTGRES = {
  isThere: () =>
    ['pg_dump', 'psql'].every(postgresProgram) &&
    (process.env.TEST_DATABASE_URL ||
      (process.getuid && postgresProgram('initdb'))),
  advice:
    'PostgreSQL (apt install postgresql, or brew install postgresql), or its pg_dump and psql with TEST_DATABASE_URL',
};

const testsIn = folder =>
  readdirSync(inProject(folder), {recursive: true})
    .filter(name => name.endsWith('.test.js'))
    .map(name => join(folder, name))
    .sort();

const isPrinting = file => file.startsWith(join('server', 'printing'));

// With compiled schemas, as the command has them.
const serverParts = () =>
  underNode(
    testsIn('server').filter(file => !isPrinting(file)),
    ['--import=zod/compile'],
  );

// Each share pays for a server and a browser of its own, so more would gain little.
const BROWSERS = Math.min(availableParallelism(), 4);

const dealtInto = (count, files) =>
  Array.from({length: count}, (_, share) =>
    files.filter((file, at) => at % count === share),
  );

/** `prepare(folder)` gives the settings that the suite's processes need. */
export const SUITES = [
  {name: 'ios', parts: () => underJest('ios')},
  {
    name: 'browser',
    needs: [CHROMIUM, PDF_TEXT],
    parts: () =>
      dealtInto(BROWSERS, testsIn('e2e')).flatMap(files =>
        // Loaded first, it keeps its server and browser until the last file has ended.
        underNode(files, ['--import=./e2e/support/journey.js']),
      ),
    prepare: async folder => {
      await buildWebApp(folder);
      return {WEB_DIR: folder};
    },
  },
  // By now it finds the app compiled.
  {name: 'android', parts: () => underJest('android')},
  {
    name: 'postgres',
    needs: [POSTGRES],
    parts: serverParts,
    prepare: async folder => ({
      CHROMIUM_PATH: lightChromiumProgram(),
      TEST_DATABASE_URL:
        process.env.TEST_DATABASE_URL || (await startPostgres(folder)),
    }),
  },
  {
    name: 'server',
    parts: serverParts,
    prepare: () => ({CHROMIUM_PATH: lightChromiumProgram()}),
  },
  {name: 'sync', parts: () => underNode(testsIn('tests'))},
  {
    name: 'printing',
    needs: [CHROMIUM, PDF_TEXT],
    parts: () => underNode(testsIn('server').filter(isPrinting)),
  },
  {name: 'core', parts: () => underNode(testsIn('core'))},
  {
    name: 'package',
    onlyIfAsked: true,
    needs: [CHROMIUM, PDF_TEXT],
    parts: () => underNode(['scripts/release/package.test.js']),
  },
  {
    name: 'phones',
    onlyIfAsked: true,
    parts: () => underNode(['scripts/release/phones.test.js']),
  },
];
