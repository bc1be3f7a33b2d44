// A push or an offer that is too large for one request goes in parts, in order.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {withBackupFolder} from '../../server/testing/backups.js';
import {gzipBody} from '../../src/native/gzipBody.web.js';
import {createServerRemote} from '../../src/services/sync/serverRemote.js';
import {apiFor, openDevice} from './testing/device.js';

const tooLarge = data =>
  Object.assign(new Error('413'), {response: {status: 413, data}});

/** A phone whose long bodies each pass `inspect` first. */
const phoneOf = async (server, {account}, inspect) => {
  const remote = createServerRemote(apiFor(server.url, account), json => {
    inspect(json);
    return gzipBody(json);
  });
  const phone = await openDevice(remote);
  await phone.sync();
  return phone;
};

const addCustomers = async (phone, noteLengths) => {
  for (const [at, length] of noteLengths.entries()) {
    await phone.add('customer', {name: `Ann ${at}`, notes: 'n'.repeat(length)});
  }
};

const namesOnServer = async owner =>
  (await owner.pull()).records
    .filter(({type}) => type === 'customer')
    .map(({fields}) => fields.name);

test('no body passes a million characters, in a push or after a restore', async t => {
  const {server, owner, backUp, putBack} = await withBackupFolder(t);
  const lengths = [];
  const phone = await phoneOf(server, owner, json => lengths.push(json.length));
  await backUp();
  // The long ones lie together, so that a first cut is not enough.
  await addCustomers(phone, [...Array(60).fill(20_000), ...Array(140).fill(1)]);
  const names = phone.all('customer').map(({name}) => name);

  await phone.sync();
  assert.deepEqual(await namesOnServer(owner), names);
  await putBack();
  assert.deepEqual(await namesOnServer(owner), []);
  await phone.sync();
  assert.deepEqual(await namesOnServer(owner), names);
  assert.ok(lengths.length >= 4 && Math.max(...lengths) <= 1_000_000);
});

test("the server's 413 refuses only the change that is too large; a proxy's refuses none", async t => {
  const {server, owner} = await withBackupFolder(t);
  let words = '<h1>Too large</h1>';
  const phone = await phoneOf(server, owner, json => {
    if (json.length > 10_000) {
      throw tooLarge(words);
    }
  });
  await addCustomers(phone, [1, 15_000, 6000, 6000]);
  await assert.rejects(phone.sync(), /413/);
  assert.equal(phone.state().queue.length, 4);

  words = {message: 'That is too much to send at once.'};
  const {refused} = await phone.sync();
  assert.deepEqual(
    refused.map(({status, body}) => [status, body.fields.name]),
    [[413, 'Ann 1']],
  );
  assert.deepEqual(await namesOnServer(owner), ['Ann 0', 'Ann 2', 'Ann 3']);
});
