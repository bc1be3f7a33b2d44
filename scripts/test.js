// `npm test [suite…]`: installs what is missing, and runs every suite that this machine can.
import {chmodSync, mkdtempSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {installWhatIsMissing} from './support/install.js';
import {stopAll} from './test/children.js';
import {quickFolder} from './test/quickFolder.js';
import {runSuites, sumOf} from './test/runSuites.js';
import {SUITES} from './test/suites.js';

const refuse = reason => {
  console.error(reason);
  process.exit(1);
};

const names = SUITES.map(({name}) => name);
const asked = process.argv.slice(2);
const unknown = asked.find(name => !names.includes(name));
if (unknown) {
  refuse(`There is no suite "${unknown}". Choose from: ${names.join(', ')}.`);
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
  refuse(leftOut.join('\n'));
}

installWhatIsMissing();

// The release suites install and run programs there, which a folder in memory may forbid.
const needsDisk = wanted.some(({onlyIfAsked}) => onlyIfAsked);
const scratch = mkdtempSync(
  join(needsDisk ? tmpdir() : quickFolder(), 'tiling-'),
);
// PostgreSQL may run as another user, who must be able to reach its own folder in here.
chmodSync(scratch, 0o711);

const finish = async code => {
  await stopAll();
  // A closing browser may still be writing there, and only this `rm` looks again when it retries.
  await rm(scratch, {recursive: true, force: true, maxRetries: 5});
  process.exit(code);
};
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => finish(130));
}

try {
  const results = await runSuites(
    wanted.filter(suite => lacking(suite).length === 0),
    scratch,
  );
  const {passed, failed} = sumOf(results);
  const failing = results
    .filter(result => result.failed > 0)
    .map(({name}) => `Failing in ${name}`);
  console.log(
    ['', ...leftOut, ...failing, `${passed} passed, ${failed} failed`].join(
      '\n',
    ),
  );
  await finish(failed > 0 ? 1 : 0);
} catch (error) {
  console.error(error.message);
  await finish(1);
}
