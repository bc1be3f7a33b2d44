// A push's reply stands in for a pull, but only for a phone that has missed nothing.
import assert from 'node:assert/strict';
import {after, before, mock, test} from 'node:test';

import {startServer} from '../../server/testing/index.js';
import {openDevice, remoteFor} from './testing/device.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

const syncedPhone = async () => {
  const owner = await server.signUp();
  const remote = remoteFor(server.url, owner.account);
  const phone = await openDevice(remote);
  await phone.sync();
  return {owner, phone, remote, pulls: mock.method(remote, 'pull').mock};
};

test('an edit takes one request, and is stored as the server settled it', async () => {
  const {owner, phone, pulls} = await syncedPhone();
  const id = await phone.add('customer', {
    name: ' Ann Example ',
    phone: '+44 7700 900123',
  });
  await phone.sync();
  await phone.restart();
  assert.equal(pulls.callCount(), 0);
  assert.deepEqual(phone.state().queue, []);
  const {records, cursor} = await owner.pull();
  const {fields} = records.find(record => record.id === id);
  assert.deepEqual(phone.get('customer', id), {...fields, id});
  assert.equal(fields.phone, '00447700900123');
  assert.equal(phone.state().cursor, cursor);
});

test('a phone that has missed something pulls it', async () => {
  const {owner, phone, pulls} = await syncedPhone();
  await owner.add('customer', {name: 'Theirs'});
  await phone.add('customer', {name: 'Mine'});
  await phone.sync();
  assert.equal(pulls.callCount(), 1);
  assert.deepEqual(
    phone.all('customer').map(({name}) => name),
    ['Theirs', 'Mine'],
  );
});

test('a change with no id, or that is no change at all, holds up no other', async () => {
  const {remote} = await syncedPhone();
  const change = {type: 'customer', recordId: 'ann', fields: {name: 'Ann'}};
  const {results} = await remote.push([
    change,
    null,
    'text',
    {...change, id: 'c1'},
  ]);
  const noId = {id: null, status: 400, message: 'id: Give an id.'};
  assert.deepEqual(results, [noId, noId, noId, {id: 'c1', status: 200}]);
});
