// The requests that other programs may rely on, made with none of the app's code.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  addDraft,
  addJob,
  assertRefused,
  bodyOf,
  plainPicture,
  recordOf,
  startServer,
} from './testing/index.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

const NOW = '2026-10-01T09:00:00.000Z';
const TRIANGLE = [
  {x: 0, y: 0},
  {x: 4, y: 0},
  {x: 4, y: 3},
];

// Derived figures are wrong on purpose, since the server must work them out itself.
const PRICED = {
  lines: [
    {
      id: 'tiles',
      description: 'Tiles',
      qty: 11,
      unit: 'm2',
      unitPrice: 25,
      sourceId: null,
      lineTotal: 1,
    },
  ],
  ...{number: null, status: 'draft', issuedAt: null},
  ...{subtotal: 1, vat: 1, total: 1},
};

/** By type, `[required, the rest]`. Each record takes its type as its id. */
const RECORDS = {
  customer: [
    {name: 'Ann Example'},
    {phone: '07700900123', email: null, address: null, deleted: false},
  ],
  job: [
    {customerId: 'customer', title: 'Bathroom'},
    {status: 'enquiry', siteLat: null, reviewRequestedAt: null, updatedAt: NOW},
  ],
  area: [
    {jobId: 'job'},
    {surface: 'wall', points: TRIANGLE, cutouts: null, areaM2: 1},
  ],
  material: [{}, {name: 'Tile', unit: 'm2', unitPrice: 25, archived: false}],
  labourRate: [{}, {name: 'Fixing', basis: 'per_day', price: 240}],
  quote: [{jobId: 'job'}, {...PRICED, validUntil: null}],
  invoice: [{jobId: 'job'}, {...PRICED, quoteId: 'quote', paidAmount: 0}],
  photo: [
    {jobId: 'job'},
    {storageKey: 'photo', kind: 'after', takenAt: NOW, uploadState: 'pending'},
  ],
};

const editsOf = fieldsFor =>
  Object.entries(RECORDS).map(([type, [required, rest]]) => ({
    type,
    recordId: type,
    fields: {...required, ...fieldsFor(rest, type)},
  }));

test('a record needs only its required fields, and the rest may be null', async () => {
  const me = await server.signUp();
  await me.commit(editsOf(() => ({})));
  await me.commit(
    editsOf(rest => Object.fromEntries(Object.keys(rest).map(k => [k, null]))),
  );
  assert.equal((await recordOf(me, 'photo', 'photo')).storageKey, 'photo');
});

test('whole records are taken, and a sent one is numbered and priced by the server', async () => {
  const me = await server.signUp();
  const {businessId} = me;
  await me.change('business', businessId, {vatRate: 20, logoKey: null});
  await me.commit(editsOf((rest, id) => ({...rest, id, businessId})));
  for (const [type, number] of [
    ['quote', 'Q-0001'],
    ['invoice', 'INV-0001'],
  ]) {
    const reply = await me.send(type, type);
    assert.deepEqual([reply.number, reply.renumbered], [number, false]);
    assert.equal((await fetch(reply.link)).status, 200);
    const nulls = {id: null, number: null, document: null};
    assert.deepEqual(await me.send(type, type, nulls), reply);
    const {lines, subtotal, vat, total} = await recordOf(me, type, type);
    assert.deepEqual(
      [lines[0].lineTotal, subtotal, vat, total],
      [275, 275, 55, 330],
    );
  }
});

test('a bad change is refused by its field, and holds up no other', async () => {
  const me = await server.signUp();
  const jobId = await addJob(me);
  const good = {type: 'customer', recordId: 'bo', fields: {name: 'Bo Example'}};
  const adding = (type, fields) => ({type, recordId: 'new', fields});
  const results = await me.push([
    {...good, id: 'not an id\u0000'},
    {...good, type: 'supplier'},
    {...good, recordId: 7},
    {...good, fields: null},
    adding('customer', {}),
    adding('job', {title: 'Hall', customerId: 'nobody'}),
    adding('area', {jobId, points: TRIANGLE.slice(1)}),
    adding('quote', {jobId, lines: [{id: 'tiles', qty: '11'}]}),
    {...good, remove: null, base: null},
  ]);
  assert.deepEqual(
    results.map(({status, message}) => [status, message?.split(':')[0]]),
    [
      ...'id type recordId fields name customerId points lines.0.qty'
        .split(' ')
        .map(field => [400, field]),
      [200, undefined],
    ],
  );
});

test('a picture comes back by its id, and a bad field is named', async () => {
  const me = await server.signUp();
  const bytes = await plainPicture().png().toBuffer();
  const fields = {jobId: await addJob(me), kind: 'before', takenAt: NOW};
  const {id, storageKey} = await bodyOf(me.upload(bytes, fields));
  assert.equal((await recordOf(me, 'photo', id)).storageKey, storageKey);
  const picture = await me.get(`/photos/${id}`);
  assert.equal(picture.headers.get('content-type'), 'image/jpeg');
  await assertRefused(me.upload(bytes, {...fields, kind: 'x'}), 400, /^kind:/);
});

test('a request with no body may still say that it is JSON', async () => {
  const me = await server.signUp();
  const bare = (method, path) =>
    me.request(method, path, undefined, {'content-type': 'application/json'});
  const path = `/quotes/${await addDraft(me, 'quote')}/send`;
  assert.equal((await bodyOf(bare('POST', path))).number, 'Q-0001');
  await assertRefused(bare('POST', '/sync/push'), 400, /^body:/);
  await bodyOf(bare('DELETE', '/account'));
  await assertRefused(me.get('/sync/pull'), 410);
});
