import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {draftBathroom} from '../../core/documents/testing/bathroom.js';
import {revisionEdit} from '../../core/quotes/index.js';
import {EXTRAS, HEATING} from '../../core/quotes/testing/extras.js';
import {freezeDraft} from '../../core/sending/index.js';
import {needsPrinting, pdfPages} from '../printing/testing/readPdf.js';
import {seedBathroom} from '../printing/testing/seedBathroom.js';
import {startServer} from '../testing/index.js';

const PHONE = {'user-agent': 'Mozilla/5.0 (iPhone) Safari/604.1'};
const FORM = {'content-type': 'application/x-www-form-urlencoded'};
const ACCEPT = 'choice=accept&name=Zo%C3%AB+Example';

let server;
before(async () => {
  server = await startServer({
    UNLIMITED_ADDRESSES: '127.0.0.1',
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
  });
});
after(() => server.stop());

const wordsOf = html =>
  html.replace(/<style>.*?<\/style>/gs, '').replace(/<[^>]+>/g, ' ');

const pageAt = (link, {stranger} = server) => {
  const {pathname: path} = new URL(link);
  const get = (headers, tail = '') =>
    stranger.request('GET', path + tail, undefined, headers);
  return {
    get,
    words: async () => wordsOf((await get()).body),
    post: form => stranger.request('POST', path, Buffer.from(form), FORM),
  };
};

const sentJob = async ({prepare, document, at = server} = {}) => {
  const me = await at.signUp();
  const job = await seedBathroom(me);
  await me.change('quote', job.quoteId, {lines: EXTRAS});
  await prepare?.(me, job);
  const {link} = await me.send('quote', job.quoteId, {document});
  return {me, ...job, link, page: pageAt(link, at)};
};

const revise = async me => {
  const edit = revisionEdit('quote', (await me.records('quote'))[0], 'second');
  await me.commit([edit]);
  return me.send('quote', 'second');
};

test('accepting records who, when and which extras, once however often it is sent', async () => {
  const {me, page} = await sentJob();
  const replies = await Promise.all(
    [1, 2, 3].map(() => page.post(`${ACCEPT}&extra=0&extra=1&extra=99`)),
  );
  assert.deepEqual(
    replies.map(({status}) => status),
    [303, 303, 303],
  );
  const [decision, ...others] = await me.records('decision');
  assert.deepEqual(others, []);
  assert.deepEqual(
    [decision.outcome, decision.via, decision.by, decision.extraIds],
    ['accepted', 'link', 'Zoë Example', ['heating', 'marble']],
  );
  assert.ok(Date.now() - Date.parse(decision.createdAt) < 60_000);
  assert.match(await page.words(), /by Zoë Example on .* for £2,754\.62/);
  assert.match(await page.words(), /Slate floor tiles\s+Not taken/);
  assert.equal((await page.post('choice=decline')).status, 409);
});

test('a customer who can cancel may ask for an early start, and no other', async () => {
  for (const cancellationNotice of [true, false]) {
    const {me, page} = await sentJob({
      prepare: (owner, {quoteId}) =>
        owner.change('quote', quoteId, {cancellationNotice}),
    });
    assert.equal(/Start sooner/.test(await page.words()), cancellationNotice);
    await page.post(`${ACCEPT}&earlyStart=yes`);
    const [{asksEarlyStart}] = await me.records('decision');
    assert.equal(asksEarlyStart, cancellationNotice);
    assert.equal(
      /You asked for the work to begin/.test(await page.words()),
      cancellationNotice,
    );
  }
});

test('declining keeps the reason for the tiler', async () => {
  const {me, page} = await sentJob();
  await page.post('choice=decline&reason=Too+dear%0D%0Asorry&extra=0');
  const [{outcome, reason, extraIds}] = await me.records('decision');
  assert.deepEqual(
    [outcome, reason, extraIds],
    ['declined', 'Too dear\nsorry', []],
  );
  assert.match(await page.words(), /This quote was declined/);
});

test('a form with a fault comes back as it was filled in, and decides nothing', async () => {
  const {me, page} = await sentJob();
  for (const [form, complaint, kept] of [
    ['choice=accept&name=+&extra=0', /Type your name/, /value="0" checked/],
    [`${ACCEPT}&extra=1&extra=2`, /role="alert">Choose “Marble/, /value="Zoë/],
    [
      `choice=decline&reason=${'x'.repeat(1001)}`,
      /1,000 characters/,
      /x{1001}/,
    ],
    ['choice=maybe', /Nothing has been changed/, /<h1/],
    ['choice=accept&name=a&name=b', /Nothing has been changed/, /<h1/],
  ]) {
    const {status, body} = await page.post(form);
    assert.equal(status, 400);
    assert.match(body, complaint);
    assert.match(body, kept);
  }
  assert.deepEqual(await me.records('decision'), []);
});

test('with many extras a button works out the total, and accepts nothing', async () => {
  const lines = [1, 2, 3].map(at => ({...HEATING, id: `heating-${at}`}));
  const {me, page} = await sentJob({
    prepare: (owner, {quoteId}) => owner.change('quote', quoteId, {lines}),
  });
  assert.match(await page.words(), /Update the total/);
  const {body} = await page.post('choice=total&name=Zoe&extra=0&extra=5');
  assert.match(wordsOf(body), /Total with 2 of 6 extras\s+£3,054\.62/);
  assert.deepEqual(await me.records('decision'), []);
});

test("opening decides nothing, and only a person's visit counts, once a day", async () => {
  const {me, page} = await sentJob();
  await page.get({'user-agent': 'WhatsApp/2.24'}, `?${ACCEPT}`);
  await page.get({'user-agent': 'Mozilla/5.0 facebookexternalhit/1.1 Facebot'});
  await page.get(PHONE, '?own');
  assert.deepEqual(await me.records('activity'), []);
  await Promise.all([page.get(PHONE), page.get(PHONE)]);
  const kinds = (await me.records('activity')).map(({kind}) => kind);
  assert.deepEqual(kinds, ['opened']);
  assert.deepEqual(await me.records('decision'), []);
});

test('an expired, replaced or withdrawn quote says so, and cannot be accepted', async () => {
  const {ledger, quoteId} = draftBathroom();
  const draft = ledger.get('quote', quoteId);
  const {document} = freezeDraft(
    ledger.recordIndex,
    'quote',
    draft,
    '2020-01-01',
  );
  const expired = await sentJob({document});
  const replaced = await sentJob();
  const {link} = await revise(replaced.me);
  const withdrawn = await sentJob();
  await withdrawn.me.add('decision', {
    jobId: withdrawn.jobId,
    quoteId: withdrawn.quoteId,
    outcome: 'withdrawn',
    reason: 'A private reason',
  });

  for (const [word, {me, page}] of Object.entries({
    expired,
    replaced,
    withdrawn,
  })) {
    const {status, body} = await page.post(ACCEPT);
    assert.equal(status, 409);
    assert.match(body, new RegExp(`This quote has (been )?${word}`));
    assert.doesNotMatch(body, /<form|A private reason/);
    assert.ok((await me.records('decision')).every(({via}) => via !== 'link'));
  }
  assert.ok((await replaced.page.get()).body.includes(link.slice(-32)));
});

test("an old link does not lead to another customer's revision", async () => {
  const {me, jobId, page} = await sentJob();
  const customerId = await me.add('customer', {
    name: 'Other',
    phone: '07700900124',
  });
  await me.change('job', jobId, {customerId});
  const {link} = await revise(me);
  assert.ok(!(await page.get()).body.includes(link.slice(-32)));
});

test('the page runs nothing, loads nothing and holds nothing private', async () => {
  const typed = '<script>alert(1)</script>"><img src=x>';
  const {page} = await sentJob({
    prepare: async (me, {quoteId, jobId, customerId}) => {
      await me.change('business', me.businessId, {name: typed, terms: typed});
      await me.change('customer', customerId, {
        name: typed,
        notes: 'Slow payer',
      });
      await me.change('job', jobId, {notes: 'Key under the mat'});
      await me.change('quote', quoteId, {
        lines: [{id: 'marble', description: typed, cost: 31.37}],
      });
    },
  });
  const name = `choice=accept&name=${encodeURIComponent(typed)}`;
  const open = await page.get();
  const refused = await page.post(`${name}&extra=1&extra=2`);
  await page.post(`${name}&extra=1`);
  for (const {body, headers} of [open, refused, await page.get()]) {
    assert.match(body, /&lt;script&gt;alert/);
    assert.doesNotMatch(body, /<script|<img src=x|(src|href)="(https?:)?\/\//);
    assert.doesNotMatch(wordsOf(body), /26\.41|31\.37|margin/i);
    assert.doesNotMatch(body, /Slow payer|under the mat|26\.41|31\.37/);
    assert.match(headers.get('content-security-policy'), /default-src 'none'/);
    assert.match(headers.get('x-robots-tag'), /noindex/);
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('cache-control'), 'no-store');
  }
});

test("an invoice's page shows what is still owed, and neither it nor its quote takes an answer", async () => {
  const {me, jobId, page: quotePage} = await sentJob();
  const lines = [{id: 'tiles', description: 'Tiles', qty: 11, unitPrice: 25}];
  const invoiceId = await me.add('invoice', {jobId, lines});
  const page = pageAt((await me.send('invoice', invoiceId)).link);
  const pay = amount =>
    me.add('payment', {jobId, invoiceId, amount, paidOn: '2026-10-01'});
  await pay(100);
  assert.match(await page.words(), /£230\.00 to pay/);
  assert.equal((await page.post(ACCEPT)).status, 409);
  assert.equal((await quotePage.post(ACCEPT)).status, 409);
  assert.match(await quotePage.words(), /This job has been invoiced/);
  await pay(230);
  assert.match(await page.words(), /Paid\. Thank you/);
});

test("an invoice's page says what is still owed on the job's others", async () => {
  const {me, jobId} = await sentJob();
  const portion = {basis: 'gross', value: 120};
  const depositId = await me.add('invoice', {jobId, kind: 'deposit', portion});
  await me.send('invoice', depositId);
  const lines = [{id: 'tiles', description: 'Tiles', qty: 11, unitPrice: 25}];
  const finalId = await me.add('invoice', {jobId, lines});
  const page = pageAt((await me.send('invoice', finalId)).link);
  const pay = (invoiceId, amount) =>
    me.add('payment', {jobId, invoiceId, amount, paidOn: '2026-10-01'});
  assert.match(
    await page.words(),
    /£210\.00 to pay.*As well as this, £120\.00 is still to pay on INV-0001/s,
  );
  await pay(finalId, 210);
  assert.match(
    await page.words(),
    /£210\.00 received\. £120\.00 is still to pay on INV-0001/,
  );
  await pay(depositId, 120);
  assert.match(await page.words(), /There is nothing more to pay/);
});

test('the link gives the PDF', needsPrinting, async () => {
  const {page} = await sentJob();
  const {body} = await page.get({}, '/pdf');
  assert.match(pdfPages(body).join(''), /Q-0001.*£2,286\.62/s);
});

test('with no Chromium the link gives pages to print; wrong links are refused, then limited', async t => {
  const at = await startServer({CHROMIUM_PATH: '/no/such/chromium'});
  t.after(() => at.stop());
  const {page} = await sentJob({at});
  const printable = await page.get({}, '/pdf');
  assert.equal(printable.status, 200);
  assert.match(printable.body, /Page 1 of/);

  const wrong = pageAt(`${at.url}/d/${'x'.repeat(32)}`, at);
  for (let tries = 0; tries < 60; tries++) {
    assert.equal((await wrong.get()).status, 404);
  }
  const {status, body} = await page.get();
  assert.equal(status, 429);
  assert.match(body, /Wait a minute/);
});
