import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  addDraft,
  addJob,
  addMember,
  assertRefused,
  bodyOf,
  clientOf,
  lastMailTo,
  newEmail,
  PASSWORD,
  startPost,
  startServer,
} from '../testing/index.js';

const server = await startServer();
after(server.stop);

const invite = (owner, email) => bodyOf(owner.post('/members/invite', {email}));
const accept = (guest, code) => guest.post('/members/accept', {code});
const teamOf = async client =>
  (await client.records('member'))
    .map(({invitedEmail, role, status}) => [invitedEmail, role, status])
    .sort((a, b) => a[1].localeCompare(b[1]));

test('an invited account joins with its code, however the code is typed', async () => {
  const [owner, guest] = [await server.signUp(), await server.signUp()];
  const jobId = await addJob(owner);
  const {code} = await invite(owner, guest.email.toUpperCase());
  assert.ok((await lastMailTo(server, guest.email)).includes(code));
  assert.deepEqual(await teamOf(owner), [
    [guest.email, 'member', 'invited'],
    [owner.email, 'owner', 'active'],
  ]);

  const member = clientOf(
    server.url,
    await bodyOf(accept(guest, ` ${code.toLowerCase().replace('-', ' ')} `)),
  );
  assert.deepEqual(
    [member.businessId, member.role],
    [owner.businessId, 'member'],
  );
  assert.equal((await member.records('job'))[0].id, jobId);
  assert.deepEqual((await teamOf(owner))[0], [guest.email, 'member', 'active']);
  await assertRefused(guest.get('/sync/pull'), 401);
  await assertRefused(accept(member, code), 400);
  await assertRefused(
    owner.post('/members/invite', {email: guest.email}),
    409,
    /already/,
  );
});

test('a code joins only the account that it was made for, until it is replaced, withdrawn or old', async t => {
  const [owner, guest, other] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const first = await invite(owner, guest.email);
  await assertRefused(accept(other, first.code), 400, /not made for/);
  const second = await invite(owner, guest.email);
  await assertRefused(accept(guest, first.code), 400);
  await bodyOf(owner.request('DELETE', `/members/${second.memberId}`));
  await assertRefused(accept(guest, second.code), 400);

  const third = await invite(owner, guest.email);
  t.mock.timers.enable({apis: ['Date'], now: Date.now() + 15 * 24 * 3600_000});
  const later = await bodyOf(
    guest.post('/auth/refresh', {refreshToken: guest.refreshToken}),
  );
  await assertRefused(
    accept(clientOf(server.url, later), third.code),
    400,
    /expired/,
  );
});

test('an account with records of its own is refused with the reason, and keeps them and its code', async () => {
  const [owner, guest] = [await server.signUp(), await server.signUp()];
  const customerId = await guest.add('customer', {name: 'Ann Example'});
  const {code} = await invite(owner, guest.email);
  await assertRefused(accept(guest, code), 409, /records of its own/);
  assert.equal((await guest.records('customer')).length, 1);
  await guest.commit([{type: 'customer', recordId: customerId, remove: true}]);
  await bodyOf(accept(guest, code));
});

test("another team's member, or an owner with a team, cannot be drawn away", async () => {
  const [owner, rival] = [await server.signUp(), await server.signUp()];
  const member = await addMember(server, owner);
  await assertRefused(
    accept(member, (await invite(rival, member.email)).code),
    409,
    /already in a team/,
  );
  await assertRefused(
    accept(owner, (await invite(rival, owner.email)).code),
    409,
    /records of its own/,
  );
});

test('a member works on jobs, quotes and invoices, but not on branding, prices or the team', async () => {
  const owner = await server.signUp();
  const member = await addMember(server, owner);
  assert.equal(
    (await member.send('invoice', await addDraft(member, 'invoice'))).number,
    'INV-0001',
  );
  const results = await member.push([
    {
      type: 'business',
      recordId: owner.businessId,
      fields: {bankDetails: 'Mine'},
    },
    {type: 'material', recordId: 'grout', fields: {name: 'Grout'}},
    {type: 'labourRate', recordId: 'floors', fields: {name: 'Floors'}},
    {type: 'member', recordId: member.memberId, fields: {role: 'owner'}},
    {type: 'customer', recordId: 'bea', fields: {name: 'Bea Example'}},
  ]);
  assert.deepEqual(
    results.map(({status}) => status),
    [403, 403, 403, 403, 200],
  );
  await assertRefused(
    member.post('/members/invite', {email: newEmail()}),
    403,
    /Not allowed/,
  );
});

test('removal takes effect at once, and the account starts again empty', async () => {
  const owner = await server.signUp();
  const member = await addMember(server, owner);
  const remove = id => owner.request('DELETE', `/members/${id}`);
  const finishPush = await startPost(`${server.url}/sync/push`, member.token);
  await member.pull();
  await bodyOf(remove(member.memberId));
  await assertRefused(finishPush({changes: []}), 410);
  await bodyOf(remove(member.memberId));
  await assertRefused(member.get('/sync/pull'), 410);
  await assertRefused(
    member.post('/auth/refresh', {refreshToken: member.refreshToken}),
    410,
  );

  const alone = await bodyOf(
    server.stranger.post('/auth/login', {
      email: member.email,
      password: PASSWORD,
    }),
  );
  assert.notEqual(alone.businessId, owner.businessId);
  const [own] = await owner.records('member');
  await assertRefused(remove(own.id), 409, /owner/);

  const {code} = await invite(owner, member.email);
  await clientOf(
    server.url,
    await bodyOf(accept(clientOf(server.url, alone), code)),
  ).pull();
});
