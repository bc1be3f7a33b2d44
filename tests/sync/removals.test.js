// A removal takes only what its phone had seen, whichever reaches the server first.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {clashesIn} from '../../core/records/index.js';
import {
  addJob,
  bodyOf,
  plainPicture,
  startServer,
} from '../../server/testing/index.js';
import {openTwoDevices} from './testing/device.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

const png = await plainPicture().png().toBuffer();

const withJob = async () => {
  const {a, b, client} = await openTwoDevices(server);
  const jobId = await a.addJob();
  await a.add('area', {jobId, name: 'Hall'});
  await a.sync();
  await b.sync();
  await a.replica.commit([{type: 'job', recordId: jobId, remove: true}]);
  await b.change('job', jobId, {notes: 'Key under pot'});
  return {a, b, client, jobId};
};

const assertKept = (phone, jobId) => {
  assert.equal(phone.get('job', jobId).notes, 'Key under pot');
  assert.deepEqual(
    phone.all('area').map(({name}) => name),
    ['Hall'],
  );
};

test('a job stays, with its photo’s file, when its removal arrives after unseen work', async () => {
  const {a, b, client, jobId} = await withJob();
  await b.sync();
  const {id} = await bodyOf(client.upload(png, {jobId}));
  const {refused} = await a.sync();
  assert.match(refused[0].message, /^Another phone has worked on it/);
  assertKept(a, jobId);
  await bodyOf(client.get(`/photos/${id}`));
});

test('a job comes back with what was in it, and both phones are told, when the work arrives second', async () => {
  const {a, b, jobId} = await withJob();
  for (const phone of [a, b, a]) {
    await phone.sync();
  }
  for (const phone of [a, b]) {
    assertKept(phone, jobId);
    assert.deepEqual(
      clashesIn(phone.state().recordIndex).map(({type, clash}) => [
        type,
        clash.isRemoval,
      ]),
      [['job', true]],
    );
  }
});

test('a removal takes its own phone’s unsent work, and work that it has seen', async () => {
  const {a, b} = await openTwoDevices(server);
  const jobId = await b.addJob();
  await b.sync();
  await a.sync();
  await a.add('area', {jobId});
  await a.replica.commit([{type: 'job', recordId: jobId, remove: true}]);
  await b.add('customer', {name: 'Someone else'});
  await b.sync();
  const {refused} = await a.sync();
  assert.deepEqual([refused, a.all('job'), a.all('area')], [[], [], []]);
});

test('for a plain request, the push’s cursor says what it had seen', async () => {
  const client = await server.signUp();
  const jobId = await addJob(client);
  const remove = async (id, since) => {
    const changes = [{id, type: 'job', recordId: jobId, remove: true}];
    const {results} = await bodyOf(
      client.post(`/sync/push?since=${since}`, {changes}),
    );
    return results[0].status;
  };
  const {cursor} = await client.pull();
  await client.add('area', {jobId});
  assert.equal(await remove('early', cursor), 409);
  assert.equal(await remove('late', (await client.pull()).cursor), 200);
});
