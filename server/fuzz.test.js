// Seeded fuzzing: each route's well-formed request, with a few of its values spoiled.
// FUZZ_RUNS and FUZZ_SEED make a longer or a different run.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {PRINTED_TYPES} from '../core/documents/index.js';
import {
  NO_CHROMIUM,
  perform,
  requestsAbout,
  seedBusiness,
} from './testing/everyRoute.js';
import {addDraft, bodyOf, startServer} from './testing/index.js';

const numRuns = Number(process.env.FUZZ_RUNS ?? 25);
const seed = Number(process.env.FUZZ_SEED ?? 20261001);

const logged = [];
const server = await startServer(
  {...NO_CHROMIUM, UNLIMITED_ADDRESSES: '127.0.0.1', LOG_LEVEL: 'error'},
  {log: {write: line => logged.push(line)}},
);
after(server.stop);
const business = await seedBusiness(server);
const {owner} = business;

const deep = JSON.parse(`${'['.repeat(2000)}${']'.repeat(2000)}`);
const AWKWARD = [
  ...[
    undefined,
    null,
    true,
    0,
    -1,
    0.5,
    1e-7,
    9999999,
    1e21,
    1e308,
    -1e308,
    [],
    [null],
    {},
    deep,
  ],
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    '%',
    '../..',
    "'",
    'constructor',
    '__proto__',
    'é'.repeat(3000),
  ],
  ...[
    '0000-00-00',
    '9999-12-31',
    'a\u0000@example.com',
    business.jobId,
    business.quote.id,
    owner.businessId,
  ],
  {toString: 1},
  {length: 1e9},
];

const anyValue = fc.oneof(
  {weight: 3, arbitrary: fc.constantFrom(...AWKWARD)},
  fc.jsonValue({maxDepth: 2}),
);

const pathsIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [
        [key],
        ...pathsIn(value[key]).map(rest => [key, ...rest]),
      ])
    : [];

const withValueAt = (whole, [key, ...rest], value) => {
  const copy = Array.isArray(whole) ? [...whole] : {...whole};
  copy[key] = rest.length > 0 ? withValueAt(copy[key], rest, value) : value;
  return copy;
};

const spoiled = (whole, paths = pathsIn(whole)) =>
  fc
    .array(fc.tuple(fc.constantFrom(...paths), anyValue), {
      minLength: 1,
      maxLength: 2,
    })
    .map(faults =>
      faults.reduce((sofar, fault) => withValueAt(sofar, ...fault), whole),
    );

/** `ask` makes a request for each input. 503 is the answer of a server with no Chromium. */
const neverFails = (inputs, ask, runs = numRuns) =>
  fc.assert(
    fc.asyncProperty(inputs, async input => {
      logged.length = 0;
      const {status, body} = await ask(input);
      assert.ok(status < 500 || status === 503, logged.join());
      assert.ok(
        status < 400 ||
          typeof body === 'string' ||
          typeof body.message === 'string',
      );
    }),
    {seed, numRuns: runs, timeout: 30_000, endOnFailure: true},
  );

let count = 0;
const freshId = () => `fuzz-${++count}`;
const requests = requestsAbout(business);

for (const [route, {gets, file, ...request}] of Object.entries(requests)) {
  const paths = pathsIn(request).filter(
    path => path.length > 1 || path[0] === 'body',
  );
  if (paths.length > 0) {
    test(`${route} with spoiled values`, () =>
      neverFails(spoiled(request, paths), input =>
        perform(owner, route, {...input, file}),
      ));
  }
}

test('every route with a body that is not what it claims', () => {
  const types = [
    'application/json',
    'text/plain',
    'multipart/form-data; boundary=b',
    'multipart/form-data',
    'application/x-www-form-urlencoded',
    ';',
  ];
  const paths = Object.entries(requests)
    .filter(([route]) => route.startsWith('POST'))
    .map(([route, {params}]) =>
      route.slice(5).replace(/:(\w+)/, (all, name) => params[name]),
    );
  const bodies = fc.oneof(
    fc.uint8Array({maxLength: 200}),
    fc.json().map(Buffer.from),
    fc.constant(
      Buffer.from(
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut sho',
      ),
    ),
  );
  return neverFails(
    fc.tuple(
      fc.constantFrom(...paths),
      fc.constantFrom(...types),
      fc.constantFrom('identity', 'identity', 'gzip', 'br'),
      bodies,
    ),
    ([path, type, encoding, bytes]) =>
      owner.request('POST', path, bytes, {
        'content-type': type,
        'content-encoding': encoding,
      }),
    numRuns * 8,
  );
});

test('a picture with spoiled bytes', () =>
  neverFails(
    fc.array(fc.tuple(fc.nat(business.picture.length - 1), fc.nat(255)), {
      minLength: 1,
    }),
    faults => {
      const bytes = Buffer.from(business.picture);
      faults.forEach(([at, byte]) => (bytes[at] = byte));
      return owner.upload(bytes, {jobId: business.jobId});
    },
  ));

const spoiledRecords = fc.array(
  fc.oneof(
    ...business.records.map(record =>
      spoiled(record, pathsIn({fields: record.fields})),
    ),
  ),
  {minLength: 10, maxLength: 20},
);

test('every type of record with spoiled fields, as new and as an edit', () =>
  neverFails(
    spoiledRecords,
    records =>
      owner.post('/sync/push', {
        changes: records.map(({type, id, fields}, at) => ({
          id: freshId(),
          type,
          recordId: at % 4 ? freshId() : id,
          fields,
        })),
      }),
    numRuns * 2,
  ));

test('a spoiled document that is taken can still be shown to its customer', async () => {
  const fresh = await seedBusiness(server);
  for (const type of ['quote', 'invoice']) {
    const route = `POST /${type}s/:id/send`;
    const {document} = requestsAbout(fresh)[route].body;
    await neverFails(spoiled(document), async input => {
      const params = {id: await addDraft(fresh.owner, type)};
      const reply = await perform(fresh.owner, route, {
        params,
        body: {document: input},
      });
      return reply.status === 200
        ? server.stranger.get(new URL(reply.body.link).pathname)
        : reply;
    });
  }
});

test('spoiled records offered after a restore', async () => {
  await server.app.db
    .updateTable('businesses')
    .set({epoch: 'f'.repeat(12), restoredAt: 1000})
    .execute();
  await neverFails(spoiledRecords, records =>
    owner.post('/sync/recover', {
      cursor: business.cursor.replace(/\d+$/, '999'),
      records: records
        .filter(({fields}) => fields?.constructor === Object)
        .map((record, at) => (at % 4 ? {...record, id: freshId()} : record)),
    }),
  );
});

test('whatever was taken can still be pulled, printed and exported', async () => {
  await owner.pull();
  await bodyOf(owner.get('/account/export'));
  for (const type of PRINTED_TYPES) {
    const ids = (await owner.records(type)).map(({id}) => id);
    await neverFails(
      fc.constantFrom(...ids),
      id => owner.get(`/${type}s/${id}/pdf`),
      numRuns / 5,
    );
  }
  for (const type of ['quote', 'invoice']) {
    const ids = (await owner.records(type)).map(({id}) => id);
    await neverFails(
      fc.constantFrom(...ids),
      id => owner.post(`/${type}s/${id}/send`),
      numRuns / 5,
    );
  }
});
