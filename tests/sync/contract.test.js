// One contract for the four calls, kept by the real server and by the stand-in.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';

import {startServer} from '../../server/testing/index.js';
import {createMemoryRemote} from '../../src/services/sync/memoryRemote.js';
import {remoteFor} from './testing/device.js';

const LINE = {id: 'tiles', description: 'Tiles', qty: 11, unitPrice: 25};

const change = (type, recordId, fields) => ({
  id: randomUUID(),
  type,
  recordId,
  fields,
});

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

const backends = {
  'the server': async () => {
    const {account} = await server.signUp();
    return [remoteFor(server.url, account), account.businessId];
  },
  'the stand-in': async () => {
    const now = () => new Date().toISOString();
    return [createMemoryRemote({businessId: 'b', newId: randomUUID, now}), 'b'];
  },
};

for (const [name, open] of Object.entries(backends)) {
  const withJob = async () => {
    const [remote, businessId] = await open();
    await remote.push([
      change('business', businessId, {vatRate: 20, vatNumber: 'GB000000000'}),
      change('customer', 'c', {name: 'Example', email: 'e@example.com'}),
      change('job', 'j', {customerId: 'c', title: 'Hall'}),
    ]);
    return remote;
  };
  // A push may answer only the first few.
  const statuses = async (remote, changes) => {
    const {results} = await remote.push(changes);
    const rest = changes.slice(results.length);
    return [
      ...results.map(({status}) => status),
      ...(rest.length > 0 ? await statuses(remote, rest) : []),
    ];
  };
  const stored = async (remote, id, since) => {
    const {records, cursor, more} = await remote.pull(since);
    const found = records.find(record => record.id === id);
    return !found && more ? stored(remote, id, cursor) : found.fields;
  };

  describe(name, () => {
    test('answers each change, and one refusal holds up no other', async () => {
      const remote = await withJob();
      const {results} = await remote.push([
        change('customer', 'c', {email: 'nonsense'}),
        change('customer', 'c', {address: '1 Example Road'}),
      ]);
      assert.deepEqual(
        results.map(({status}) => status),
        [400, 200],
      );
      assert.match(results[0].message, /^email: /);
      const {address, email} = await stored(remote, 'c');
      assert.deepEqual([address, email], ['1 Example Road', 'e@example.com']);
    });

    test('ignores a repeat, even after a later change', async () => {
      const remote = await withJob();
      const first = change('job', 'j', {title: 'First'});
      const later = change('job', 'j', {title: 'Later'});
      assert.deepEqual(await statuses(remote, [first, later]), [200, 200]);
      assert.deepEqual(await statuses(remote, [first]), [200]);
      assert.equal((await stored(remote, 'j')).title, 'Later');
    });

    test('pulls only what is new, removals included', async () => {
      const remote = await withJob();
      const {cursor, more} = await remote.pull();
      assert.equal(more, false);
      assert.deepEqual((await remote.pull(cursor)).records, []);
      await remote.push([{id: 'x', type: 'job', recordId: 'j', remove: true}]);
      assert.deepEqual((await remote.pull(cursor)).records, [
        {type: 'job', id: 'j', removed: true},
      ]);
    });

    test('takes a long push', async () => {
      const remote = await withJob();
      const many = Array.from({length: 500}, (_, at) =>
        change('customer', `c${at}`, {name: `Zoë ${at}`}),
      );
      assert.deepEqual(new Set(await statuses(remote, many)), new Set([200]));
      assert.equal((await stored(remote, 'c499')).name, 'Zoë 499');
    });

    for (const [type, call, first, second] of [
      ['quote', 'sendQuote', 'Q-0001', 'Q-0002'],
      ['invoice', 'sendInvoice', 'INV-0001', 'INV-0002'],
    ]) {
      test(`numbers, prices and locks each ${type} once`, async () => {
        const remote = await withJob();
        await remote.push([
          change('job', 'k', {customerId: 'c', title: 'Porch'}),
          change(type, 'one', {jobId: 'j', lines: [LINE]}),
          change(type, 'two', {jobId: 'k', lines: [LINE]}),
        ]);
        const reply = await remote[call]('one', {id: 's1'});
        assert.deepEqual([reply.number, reply.renumbered], [first, false]);
        assert.deepEqual(await remote[call]('one', {id: 's1'}), reply);
        const late = await remote[call]('two', {id: 's2', number: first});
        assert.deepEqual([late.number, late.renumbered], [second, true]);

        const {subtotal, vat, total} = await stored(remote, 'one');
        assert.deepEqual([subtotal, vat, total], [275, 55, 330]);
        const edit = change(type, 'one', {lines: []});
        assert.deepEqual(await statuses(remote, [edit]), [409]);
        assert.equal((await remote[call]('none', {})).status, 404);
      });
    }
  });
}
