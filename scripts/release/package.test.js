// The package as a user installs it, outside the checkout. Each install may compile SQLite.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {startHarness} from '../../e2e/support/harness.js';
import {readJson} from '../support/install.js';
import {inProject} from '../support/root.js';

const {name, version} = readJson('package.json');

// `npm test` passes its own settings down, and they would point a nested npm at the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([key]) =>
      !/^(npm_(package|lifecycle)_|npm_config_(local_prefix|save|engine|omit))/.test(
        key,
      ),
  ),
);

const runIn = (cwd, program, ...args) =>
  execFileSync(program, args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();

const SOURCES = {
  'npm pack': folder => {
    runIn(inProject(), 'npm', 'pack', '--pack-destination', folder);
    return join(folder, `${name}-${version}.tgz`);
  },
  // Git gives the last commit, not the working folder.
  'a git URL': () => `git+${pathToFileURL(inProject())}`,
};

const takeAJobToPaid = async harness => {
  const account = await harness.signUp();
  const customerId = await account.add('customer', {
    name: 'Pat Example',
    email: 'pat@example.com',
  });
  const jobId = await account.add('job', {customerId, title: 'Hall floor'});
  const lines = [{id: 'tiles', description: 'Tiles', qty: 11, unitPrice: 25}];
  const quoteId = await account.add('quote', {jobId, lines});
  const quote = await account.send('quote', quoteId);
  assert.equal(quote.number, 'Q-0001');
  assert.match(await (await fetch(quote.link)).text(), /£330\.00/);

  await account.add('decision', {jobId, quoteId, outcome: 'accepted'});
  const invoiceId = await account.add('invoice', {jobId, quoteId, lines});
  assert.equal((await account.send('invoice', invoiceId)).number, 'INV-0001');
  await account.add('payment', {
    jobId,
    invoiceId,
    amount: 330,
    paidOn: new Date().toISOString().slice(0, 10),
  });

  const phone = await harness.open({account});
  await phone.page.goto(`/?screen=JobDetail&jobId=${jobId}`);
  await phone.see('Hall floor');
  await phone.see(/^Paid$/);
  assert.deepEqual(phone.faults, []);
};

for (const [source, specOf] of Object.entries(SOURCES)) {
  test(`installed from ${source}, the command runs the main job`, async t => {
    const folder = mkdtempSync(join(tmpdir(), 'tiling-install-'));
    t.after(() => rmSync(folder, {recursive: true}));
    writeFileSync(
      join(folder, 'package.json'),
      JSON.stringify({private: true, allowScripts: {'better-sqlite3': true}}),
    );
    runIn(folder, 'npm', 'install', specOf(folder));

    const installed = () =>
      readdirSync(join(folder, 'node_modules', name), {recursive: true});
    const before = installed();
    assert.deepEqual(
      before.filter(path =>
        /^(core|server)\/.*(\.test\.js|testing)$/.test(path),
      ),
      [],
    );
    assert.ok(!existsSync(join(folder, 'node_modules/react-native')));

    const command = join(folder, 'node_modules/.bin', name);
    assert.equal(runIn(folder, command, '--version'), version);
    assert.match(runIn(folder, command, '--help'), /DATA_DIR/);
    const useCore = `import {parseLength} from '${name}'; console.log(parseLength('2400mm').value)`;
    assert.equal(
      runIn(folder, process.execPath, '--input-type=module', '-e', useCore),
      '2.4',
    );

    const harness = await startHarness({command: [command]});
    try {
      await takeAJobToPaid(harness);
    } finally {
      await harness.close();
    }
    assert.deepEqual(
      installed(),
      before,
      'Its data is kept outside the package.',
    );
  });
}
