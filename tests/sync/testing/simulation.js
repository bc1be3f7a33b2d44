// Three phones and the real server on a bad network, with restarts and wrong clocks.
// It is a worker, which runs the seeds that it is given and posts how many it ran.
import assert from 'node:assert/strict';
import {parentPort, workerData as seeds} from 'node:worker_threads';

import {isSent, RECORD_TYPES} from '../../../core/records/index.js';
import {startSignIn} from '../../../server/accounts/signIns.js';
import {createUser, hashPassword} from '../../../server/accounts/users.js';
import {
  clientOf,
  newEmail,
  PASSWORD,
  startServer,
} from '../../../server/testing/index.js';
import {EditRefused} from '../../../src/services/sync/queueEntries.js';
import {ACTIONS} from './actions.js';
import {createBadNetwork} from './badNetwork.js';
import {openDevice, remoteFor} from './device.js';
import {createRandom} from './random.js';
import {countTypedValues} from './typedValues.js';

const STEPS = 80;
const DAY_MS = 86400000;

const server = await startServer({UNLIMITED_ADDRESSES: '127.0.0.1'});

const unless = isExpected => error => {
  if (!isExpected(error)) {
    throw error;
  }
};
const networkFault = unless(
  error => error.isAxiosError && !(error.response?.status < 502),
);
const refusedOnThePhone = unless(error => error instanceof EditRefused);

const everythingOn = phone =>
  Object.keys(RECORD_TYPES).map(type => phone.all(type));

const assertNumbering = documents => {
  const numbers = documents.filter(isSent).map(({number}) => number);
  assert.equal(new Set(numbers).size, numbers.length, `doubles in ${numbers}`);
  const firsts = numbers
    .map(number => number.split('-'))
    .filter(parts => parts.length === 2)
    .map(([, count]) => Number(count))
    .sort((a, b) => a - b);
  assert.deepEqual(
    firsts,
    firsts.map((_, at) => at + 1),
  );
};

// Signing up has its own tests. Here, hashing the same password 400 times would only take time.
const passwordHash = await hashPassword(PASSWORD);

const newUser = async () => {
  const {app, url} = server;
  const account = await app.db.transaction().execute(async trx => {
    const user = {email: newEmail(), passwordHash};
    return startSignIn(
      app,
      trx,
      (await createUser(trx, app.settings, user)).id,
    );
  });
  return clientOf(url, account);
};

const openFirm = async () => {
  const [owner, invited] = [await newUser(), await newUser()];
  const {body} = await owner.post('/members/invite', {email: invited.email});
  const joined = await invited.post('/members/accept', {code: body.code});
  return [owner.account, joined.body];
};

const simulate = async seed => {
  const random = createRandom(seed);
  let count = 0;
  const typed = countTypedValues();
  const world = {random, typed, newId: () => `${seed}-${++count}`};
  const network = createBadNetwork(server, random);
  const [owner, member] = await openFirm();
  const reliable = remoteFor(server.url, owner);
  const phones = [];
  for (const [account, daysOut] of [
    [owner, 0],
    [owner, -400],
    [member, 3],
  ]) {
    const now = () => new Date(Date.now() + daysOut * DAY_MS).toISOString();
    const remote = remoteFor(server.url, account, network.adapter);
    phones.push(
      await openDevice(remote, {role: account.role, newId: world.newId, now}),
    );
  }
  const syncAll = async () => {
    const {faultRate} = network;
    network.faultRate = 0;
    for (const phone of phones) {
      await phone.sync();
    }
    network.faultRate = faultRate;
  };
  const jobId = await phones[0].addJob();
  for (const type of ['quote', 'invoice']) {
    await phones[0].add(type, {jobId, lines: [{id: 'first', unitPrice: 1}]});
  }
  await phones[0].add('area', {jobId});
  await syncAll();

  const promises = [];
  for (let step = 0; step < STEPS; step++) {
    const phone = random.pick(phones);
    if (random.chance(0.3)) {
      await phone.sync().catch(networkFault);
    } else if (random.chance(0.06)) {
      await phone.restart();
    } else if (random.chance(0.08)) {
      await network.deliverDelayed();
    } else if (random.chance(0.001)) {
      await server.restart();
    } else {
      promises.push(
        await Promise.resolve(random.pick(ACTIONS)(phone, world)).catch(
          refusedOnThePhone,
        ),
      );
    }
  }
  do {
    await syncAll();
  } while (phones.some(phone => phone.state().queue.length > 0));
  await syncAll();

  const newcomer = await openDevice(reliable);
  await newcomer.sync();
  for (const phone of phones) {
    await phone.restart();
    assert.deepEqual(everythingOn(phone), everythingOn(newcomer));
    // Only a removal may be turned down, where it would have taken unseen work.
    assert.deepEqual(
      phone.state().refusals.filter(({body}) => !body.remove),
      [],
    );
  }
  assert.deepEqual(typed.lostFrom(newcomer.state().recordIndex), []);
  for (const {what, holds} of promises.filter(Boolean)) {
    assert.ok(holds(newcomer.state().recordIndex), `lost: ${what}`);
  }
  assertNumbering(newcomer.all('quote'));
  assertNumbering(newcomer.all('invoice'));
};

try {
  for (const seed of seeds) {
    await simulate(seed).catch(error => {
      throw new Error(`SIMULATION_SEED=${seed} fails`, {cause: error});
    });
  }
} finally {
  await server.stop();
}
parentPort.postMessage(seeds.length);
