import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sentDocumentOf} from '../../core/records/index.js';
import {findLink} from '../records/links.js';
import {
  addDraft,
  addJob,
  addMember,
  assertRefused,
  recordOf,
  startServer,
  TILES,
} from '../testing/index.js';

const server = await startServer({PUBLIC_URL: 'https://quotes.example.com/'});
after(server.stop);

const setUp = async () => {
  const owner = await server.signUp();
  await owner.change('business', owner.businessId, {
    name: 'Fern Tiling',
    vatRate: 20,
    bankDetails: 'First bank',
  });
  const id = await addDraft(owner, 'quote');
  const reply = await owner.send('quote', id);
  return {owner, reply, sent: await recordOf(owner, 'quote', id)};
};

test('a send numbers, prices and locks, and a repeat gets the same reply', async () => {
  const {owner, reply, sent} = await setUp();
  assert.deepEqual(
    [sent.number, sent.subtotal, sent.vat, sent.total],
    ['Q-0001', 275, 55, 330],
  );
  assert.deepEqual(await owner.send('quote', sent.id), reply);
  assert.deepEqual(
    (await owner.request('POST', `/quotes/${sent.id}/send`)).body,
    reply,
  );
  const [{status}] = await owner.push([
    {type: 'quote', recordId: sent.id, fields: {lines: [{...TILES, qty: 12}]}},
  ]);
  assert.equal(status, 409);
  assert.equal(
    (await owner.send('quote', await addDraft(owner, 'quote'))).number,
    'Q-0002',
  );
});

test('the link is a random token at the public address', async () => {
  const {owner, reply, sent} = await setUp();
  const [, token] = /^https:\/\/quotes\.example\.com\/d\/([\w-]{32})$/.exec(
    reply.link,
  );
  assert.deepEqual(
    {...(await findLink(server.app.db, token))},
    {businessId: owner.businessId, type: 'quote', recordId: sent.id},
  );
  assert.equal(sent.linkIsPublic, true);
  assert.equal(await findLink(server.app.db, '\u0000'), null);
});

test('a number that another job took gives way to the next, once', async () => {
  const {owner, sent} = await setUp();
  const id = await addDraft(owner, 'quote');
  const send = {
    id: 'offline',
    number: 'Q-0001',
    document: sentDocumentOf(sent),
  };
  const reply = await owner.send('quote', id, send);
  assert.deepEqual([reply.number, reply.renumbered], ['Q-0002', true]);
  assert.deepEqual(await owner.send('quote', id, send), reply);
});

test('a different document for a sent record becomes a revision with its own link', async () => {
  const {owner, sent} = await setUp();
  const document = {
    ...sentDocumentOf(sent),
    lines: [{...TILES, qty: 12}],
    total: 1,
  };
  const {number, recordId, link} = await owner.send('quote', sent.id, {
    id: 'other-phone',
    document,
  });
  assert.equal(number, 'Q-0001-2');
  assert.equal((await recordOf(owner, 'quote', recordId)).total, 360);
  assert.equal(
    (await findLink(server.app.db, link.split('/').at(-1))).recordId,
    recordId,
  );
});

test('only a letterhead that the owner has saved is believed', async () => {
  const {owner, sent} = await setUp();
  const member = await addMember(server, owner);
  await owner.commit(
    ['Passing bank', 'Current bank'].map(bankDetails => ({
      type: 'business',
      recordId: owner.businessId,
      fields: {bankDetails},
    })),
  );
  const printedFor = async bankDetails => {
    const id = await addDraft(member, 'quote');
    await member.send('quote', id, {
      document: {
        ...sentDocumentOf(sent),
        business: {...sent.frozen.business, bankDetails},
      },
    });
    return (await recordOf(owner, 'quote', id)).frozen.business.bankDetails;
  };
  assert.equal(await printedFor('First bank'), 'First bank');
  assert.equal(await printedFor('Passing bank'), 'Passing bank');
  assert.equal(await printedFor("The member's bank"), 'Current bank');
});

test("a member cannot put their own words in place of the owner's terms", async () => {
  const {owner, sent} = await setUp();
  const member = await addMember(server, owner);
  for (const terms of ['Passing terms', 'Current terms']) {
    await owner.change('business', owner.businessId, {terms});
  }
  const printedFor = async wording => {
    const id = await addDraft(member, 'quote');
    await member.send('quote', id, {
      document: {...sentDocumentOf(sent), ...wording},
    });
    const {intro, terms} = (await recordOf(owner, 'quote', id)).frozen;
    return intro + terms;
  };
  assert.equal(await printedFor({terms: 'Passing terms'}), 'Passing terms');
  assert.equal(await printedFor({terms: 'Pay me in cash'}), 'Current terms');
  assert.equal(await printedFor({intro: 'Pay me in cash'}), 'Current terms');
});

test('a send that cannot be made says why, and takes no number', async () => {
  const {owner} = await setUp();
  const id = await addDraft(
    owner,
    'invoice',
    await addJob(owner, {}, {phone: null}),
  );
  await assertRefused(
    owner.post(`/invoices/${id}/send`),
    400,
    /phone number or an email/,
  );
  await assertRefused(
    owner.post(`/invoices/${id}/send`, {document: {lines: 3}}),
    400,
    /^document\./,
  );
  await assertRefused(owner.post('/invoices/missing/send'), 404);
  assert.equal(
    (await owner.send('invoice', await addDraft(owner, 'invoice'))).number,
    'INV-0001',
  );
});

test('a send that waited for signal keeps its own time, but never a future one', async () => {
  const {owner} = await setUp();
  const stampOf = async sentAt => {
    const id = await addDraft(owner, 'quote');
    await owner.send('quote', id, {sentAt});
    return (await recordOf(owner, 'quote', id)).sentAt;
  };
  const friday = '2020-10-02T15:00:00.000Z';
  assert.equal(await stampOf(friday), friday);
  assert.ok(
    Date.parse(await stampOf('2999-01-01T00:00:00.000Z')) <= Date.now(),
  );
});
