// The suites of `npm test`, slowest first, so that the short ones fill the gaps at the end.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {
  chromiumProgram,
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
    process.env.TEST_DATABASE_URL ||
    (process.getuid && postgresProgram('initdb')),
  advice:
    'PostgreSQL (apt install postgresql, or brew install postgresql, or set TEST_DATABASE_URL)',
};

const testsIn = folder =>
  readdirSync(inProject(folder), {recursive: true})
    .filter(name => name.endsWith('.test.js'))
    .map(name => join(folder, name))
    .sort();

const isPrinting = file => file.startsWith(join('server', 'printing'));

const countAfter = (output, word) =>
  Number(new RegExp(`^ℹ ${word} (\\d+)$`, 'm').exec(output)?.[1] ?? 0);

const underNode = files =>
  files.map(file => ({
    name: file,
    args: ['--test-reporter=spec', file],
    countsIn: output => ({
      passed: countAfter(output, 'pass'),
      failed: countAfter(output, 'fail') + countAfter(output, 'cancelled'),
      // Node's own count leaves out a whole `describe` that is skipped.
      skipped: output.match(/^\s*﹣ /gm)?.length ?? 0,
    }),
  }));

const underJest = platform => [
  {
    name: `jest as ${platform}`,
    args: [
      'node_modules/jest/bin/jest.js',
      '--runInBand',
      '--selectProjects',
      platform,
    ],
    countsIn: output => {
      const line = /^Tests: .*/m.exec(output)?.[0] ?? '';
      const count = word =>
        Number(new RegExp(`(\\d+) ${word}`).exec(line)?.[1] ?? 0);
      return {
        passed: count('passed'),
        failed: count('failed'),
        skipped: count('skipped'),
      };
    },
  },
];

/** `prepare(folder)` gives the settings that the suite's processes need. */
export const SUITES = [
  {name: 'ios', parts: () => underJest('ios')},
  {name: 'android', parts: () => underJest('android')},
  {
    name: 'browser',
    needs: [CHROMIUM, PDF_TEXT],
    parts: () => underNode(testsIn('e2e')),
    prepare: async folder => {
      await buildWebApp(folder);
      return {WEB_DIR: folder};
    },
  },
  {
    name: 'printing',
    needs: [CHROMIUM, PDF_TEXT],
    parts: () => underNode(testsIn('server').filter(isPrinting)),
  },
  {
    name: 'postgres',
    needs: [POSTGRES],
    parts: () => underNode(testsIn('server').filter(file => !isPrinting(file))),
    prepare: async folder => ({
      TEST_DATABASE_URL:
        process.env.TEST_DATABASE_URL || (await startPostgres(folder)),
    }),
  },
  {
    name: 'server',
    parts: () => underNode(testsIn('server').filter(file => !isPrinting(file))),
  },
  {name: 'sync', parts: () => underNode(testsIn('tests'))},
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
