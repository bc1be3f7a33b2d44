import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addJob, assertRefused, bodyOf, startServer} from '../testing/index.js';

const server = await startServer();
after(server.stop);

const lookUp = (client, lat, lng) =>
  client.get(`/geo/reverse?lat=${lat}&lng=${lng}`);

test("a fix within 30 m of the business's own site gets its address, and any other the town", async () => {
  const [tiler, neighbour] = [await server.signUp(), await server.signUp()];
  const [siteLat, siteLng] = [51.3781, -2.3597];
  await addJob(tiler);
  await addJob(tiler, {siteAddress: '1 Example Street', siteLat, siteLng});
  const town = {address: 'Bath', town: 'Bath', source: 'town'};
  // A ten-thousandth of a degree of latitude is 11 m.
  assert.deepEqual(await bodyOf(lookUp(tiler, siteLat + 0.0002, siteLng)), {
    address: '1 Example Street',
    town: 'Bath',
    source: 'site',
  });
  assert.deepEqual(
    await bodyOf(lookUp(tiler, siteLat + 0.0003, siteLng)),
    town,
  );
  assert.deepEqual(await bodyOf(lookUp(neighbour, siteLat, siteLng)), town);
});

test('the open sea has no address, and a bad fix is named', async () => {
  const tiler = await server.signUp();
  await assertRefused(lookUp(tiler, 45, -35), 404, /Type the address/);
  await assertRefused(lookUp(tiler, 91, 0), 400, /^lat/);
  await assertRefused(lookUp(tiler, 51, ''), 400, /^lng/);
});
