// `npm test [suite…]`: installs what is missing, and runs every suite that this machine can.
import {chmodSync, mkdtempSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {installWhatIsMissing} from './support/install.js';
import {fastTmpdir} from './test/fastTmpdir.js';
import {runNode} from './test/runNode.js';
import {SUITES} from './test/suites.js';

const exitWith = reason => {
  console.error(reason);
  process.exit(1);
};

const names = SUITES.map(({name}) => name);
const asked = process.argv.slice(2);
const unknown = asked.find(name => !names.includes(name));
if (unknown) {
  exitWith(`There is no suite "${unknown}". Choose from: ${names.join(', ')}.`);
}

const lacking = ({needs = []}) => needs.filter(({isThere}) => !isThere());
const wanted = SUITES.filter(({name, onlyIfAsked}) =>
  asked.length > 0 ? asked.includes(name) : !onlyIfAsked,
);
const leftOut = wanted
  .filter(suite => lacking(suite).length > 0)
  .map(
    suite =>
      `Left out: the ${suite.name} suite. It needs ${lacking(suite)
        .map(({advice}) => advice)
        .join(' and ')}.`,
  );
if (leftOut.length > 0 && (process.env.CI || asked.length > 0)) {
  exitWith(leftOut.join('\n'));
}

installWhatIsMissing();

// The release suites run programs from the temporary folder, and /dev/shm is often mounted noexec.
const needsDisk = wanted.some(({onlyIfAsked}) => onlyIfAsked);
const scratch = mkdtempSync(
  join(needsDisk ? tmpdir() : fastTmpdir(), 'tiling-'),
);
// PostgreSQL may run as another user, who must be able to reach its own folder in here.
chmodSync(scratch, 0o711);

const interruption = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => interruption.abort(new Error('Stopped.')));
}

const passes = async ({name, args, setUp}) => {
  const {env, tearDown} = (await setUp?.(join(scratch, name))) ?? {};
  try {
    return await runNode(args, {
      // Only the postgres suite may see TEST_DATABASE_URL, or the others would use PostgreSQL too.
      env: {
        ...process.env,
        TMPDIR: scratch,
        TEST_DATABASE_URL: undefined,
        ...env,
      },
      signal: interruption.signal,
    });
  } finally {
    tearDown?.();
  }
};

try {
  const summary = [];
  for (const suite of wanted.filter(each => lacking(each).length === 0)) {
    console.log(`\n── ${suite.name} ──`);
    const startedAt = Date.now();
    const passed = await passes(suite);
    interruption.signal.throwIfAborted();
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    summary.push(
      `${passed ? '✔' : '✖'} ${suite.name} ${passed ? 'passed' : 'FAILED'} (${seconds} s)`,
    );
    if (!passed) {
      process.exitCode = 1;
    }
  }
  console.log(['', ...leftOut, ...summary].join('\n'));
} catch (error) {
  console.error(error.message);
  process.exitCode = interruption.signal.aborted ? 130 : 1;
} finally {
  // A browser that is closing may still be writing there, so retry.
  await rm(scratch, {recursive: true, force: true, maxRetries: 5});
}
