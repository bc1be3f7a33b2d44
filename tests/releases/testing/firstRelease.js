// The real 0.1.0, taken from this repository's history and run on today's packages.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';

import {inProject} from '../../../scripts/support/root.js';

const COMMIT = '5ead391';
const PATHS = [
  'package.json',
  'core',
  'server',
  'src/services',
  'src/native',
  'tests/sync',
];

const folder = mkdtempSync(join(tmpdir(), 'release-0.1.0-'));
process.on('exit', () => rmSync(folder, {recursive: true, force: true}));

const archive = join(folder, 'source.tar');
execFileSync('git', ['archive', '--output', archive, COMMIT, ...PATHS], {
  cwd: inProject(),
});
execFileSync('tar', ['-xf', archive, '-C', folder]);
symlinkSync(
  inProject('node_modules'),
  join(folder, 'node_modules'),
  'junction',
);

export const importFirstRelease = path =>
  import(pathToFileURL(join(folder, path)).href);
