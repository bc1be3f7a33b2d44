// Every route, asked about one business by a stranger, another business, a member and the owner.
import assert from 'node:assert/strict';
import {subscribe} from 'node:diagnostics_channel';
import {after, test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
import {
  NO_CHROMIUM,
  perform,
  PRIVATE_WORD,
  requestsAbout,
  seedBusiness,
} from './testing/everyRoute.js';
import {bodyOf, clientOf, startServer} from './testing/index.js';

const routes = new Map();
const onRoute = route =>
  [route.method]
    .flat()
    .filter(method => method !== 'HEAD')
    .forEach(method => routes.set(`${method} ${route.url}`, route));

subscribe('fastify.initialization', ({fastify}) =>
  fastify.addHook('onRoute', onRoute),
);

const server = await startServer({...NO_CHROMIUM, LOG_LEVEL: 'silent'});
after(server.stop);
const business = await seedBusiness(server);
const requests = requestsAbout(business);
const guarded = Object.entries(requests).filter(
  ([, {gets}]) => gets !== 'public',
);

const textOf = ({body, headers}) =>
  headers.get('content-type') === 'application/zip'
    ? Object.values(unzipSync(body))
        .map(file => strFromU8(file))
        .join()
    : JSON.stringify(body);

const assertAsDescribed = (route, {status, body}) => {
  if (status === 200) {
    routes.get(route).schema?.response?.[200].strict().parse(body);
  }
};

/** Asks every guarded route, and gives the replies. The last deletes the asker's account. */
const walk = async (client, column) => {
  const replies = [];
  for (const [route, request] of guarded) {
    const reply = await perform(client, route, request);
    assert.equal(
      reply.status,
      request.gets[column],
      `${route}: ${reply.body.message}`,
    );
    assertAsDescribed(route, reply);
    replies.push(reply);
  }
  return replies;
};

test('the walk, and the OpenAPI description, have every route', async () => {
  assert.deepEqual([...routes.keys()].sort(), Object.keys(requests).sort());
  const {paths} = await bodyOf(server.stranger.get('/openapi.json'));
  for (const [route, {gets}] of Object.entries(requests).filter(
    ([name]) => name !== 'GET /*',
  )) {
    const [method, path] = route.replace(/:(\w+)|(\*)/, '{$1$2}').split(' ');
    const {summary, security} = paths[path][method.toLowerCase()];
    assert.ok(summary, route);
    assert.equal(security.length, gets === 'public' ? 0 : 1, route);
  }
});

test('with no token, or a forged one, only the public routes answer', async () => {
  const [header, claims] = business.owner.token.split('.');
  const forger = clientOf(server.url, {
    token: `${header}.${claims}.${'A'.repeat(43)}`,
  });
  for (const [route, request] of Object.entries(requests)) {
    for (const client of request.gets === 'public'
      ? [server.stranger]
      : [server.stranger, forger]) {
      const reply = await perform(client, route, request);
      assert.equal(reply.status === 401, request.gets !== 'public', route);
      assertAsDescribed(route, reply);
    }
  }
});

test("another business's token sees nothing and changes nothing", async () => {
  const before = await business.owner.pull();
  const replies = await walk(await server.signUp(), 0);
  assert.ok(!replies.some(reply => textOf(reply).includes(PRIVATE_WORD)));
  assert.deepEqual(await business.owner.pull(), before);
});

test("a member's token gets all but the owner's routes", async () => {
  const replies = await walk(business.member, 1);
  assert.ok(replies.some(reply => textOf(reply).includes(PRIVATE_WORD)));
});

test("the owner's token gets them all", () => walk(business.owner, 2));
