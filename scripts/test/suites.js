// The suites of `npm test`, quickest first. Each is one run of `node --test` or of Jest.
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {
  chromiumProgram,
  headlessShellOrChromium,
  pdfTextProgram,
  postgresProgram,
} from '../support/programs.js';
import {inProject} from '../support/root.js';
import {buildWebApp} from '../support/webApp.js';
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

// One test file per core. With more, a browser test on two cores would time out.
const FILES_AT_ONCE = Math.min(availableParallelism(), 4);

// Only a file that hangs takes this long.
const FILE_TIMEOUT_MS = 25 * 60_000;

const nodeTest = files => [
  '--test',
  '--test-reporter=spec',
  `--test-concurrency=${FILES_AT_ONCE}`,
  `--test-timeout=${FILE_TIMEOUT_MS}`,
  ...files,
];

const jest = platform => [
  'node_modules/jest/bin/jest.js',
  `--maxWorkers=${FILES_AT_ONCE}`,
  `--selectProjects=${platform}`,
];

// server/bin.js compiles zod's schemas, so the server's tests do too.
const serverTests = [
  '--import=zod/compile',
  ...nodeTest(testsIn('server').filter(file => !isPrinting(file))),
];

/**
 * `args` are Node's. `setUp(folder)` runs first, and may create that temporary folder.
 * It gives `{env, tearDown}`: the variables that the tests need, and what to run after them.
 */
export const SUITES = [
  {name: 'core', args: nodeTest(testsIn('core'))},
  {
    name: 'printing',
    needs: [CHROMIUM, PDF_TEXT],
    args: nodeTest(testsIn('server').filter(isPrinting)),
  },
  {name: 'sync', args: nodeTest(testsIn('tests'))},
  {
    name: 'server',
    args: serverTests,
    setUp: () => ({env: {CHROMIUM_PATH: headlessShellOrChromium()}}),
  },
  {
    name: 'postgres',
    needs: [POSTGRES],
    args: serverTests,
    setUp: folder => {
      const {url, stop} = process.env.TEST_DATABASE_URL
        ? {url: process.env.TEST_DATABASE_URL}
        : startPostgres(folder);
      return {
        env: {CHROMIUM_PATH: headlessShellOrChromium(), TEST_DATABASE_URL: url},
        tearDown: stop,
      };
    },
  },
  {name: 'ios', args: jest('ios')},
  {name: 'android', args: jest('android')},
  {
    name: 'browser',
    needs: [CHROMIUM, PDF_TEXT],
    args: nodeTest(testsIn('e2e')),
    setUp: async folder => {
      await buildWebApp(folder);
      return {env: {WEB_DIR: folder}};
    },
  },
  {
    name: 'phones',
    onlyIfAsked: true,
    args: nodeTest(['scripts/release/phones.test.js']),
  },
  {
    name: 'package',
    onlyIfAsked: true,
    needs: [CHROMIUM, PDF_TEXT],
    args: nodeTest(['scripts/release/package.test.js']),
  },
];
