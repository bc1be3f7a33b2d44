// What the customer holds: the page at their link, and the PDF that it gives.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {draftBathroom} from '../../core/documents/testing/bathroom.js';
import {revisionEdit} from '../../core/quotes/index.js';
import {EXTRAS} from '../../core/quotes/testing/extras.js';
import {freezeDraft} from '../../core/sending/index.js';
import {needsPrinting, pdfPages} from '../printing/testing/readPdf.js';
import {seedBathroom} from '../printing/testing/seedBathroom.js';
import {startServer} from '../testing/index.js';

const FORM = {'content-type': 'application/x-www-form-urlencoded'};
const ACCEPT = 'choice=accept&name=Zo%C3%AB+Example';
const INVITATION =
  /To go ahead|accept online|when you accept|Yours to take|right to cancel/i;

let server;
before(async () => {
  server = await startServer({
    UNLIMITED_ADDRESSES: '127.0.0.1',
    PUBLIC_URL: 'https://quotes.example.com',
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
  });
});
after(() => server.stop());

const inOneLine = text => text.replace(/\s+/g, ' ');
const wordsOf = html =>
  inOneLine(html.replace(/<style>.*?<\/style>/gs, '').replace(/<[^>]+>/g, ' '));

const sentJob = async ({business, customer, quote, document} = {}) => {
  const me = await server.signUp();
  const job = await seedBathroom(me);
  await me.change('business', me.businessId, {...business});
  await me.change('customer', job.customerId, {...customer});
  await me.change('quote', job.quoteId, {lines: EXTRAS, ...quote});
  const {link} = await me.send('quote', job.quoteId, {document});
  const {pathname: path} = new URL(link);
  const get = (tail = '') => server.stranger.get(path + tail);
  return {
    ...{me, path, get, ...job},
    post: form =>
      server.stranger.request('POST', path, Buffer.from(form), FORM),
    page: async () => wordsOf((await get()).body),
    pdf: async () => inOneLine(pdfPages((await get('/pdf')).body).join(' ')),
    decide: fields =>
      me.add('decision', {jobId: job.jobId, quoteId: job.quoteId, ...fields}),
  };
};

test(
  'the accepted PDF says who, when, the extras, and the agreed total and deposit',
  needsPrinting,
  async () => {
    const {post, pdf} = await sentJob();
    assert.match(await pdf(), INVITATION);
    await post(`${ACCEPT}&extra=0`);
    const copy = await pdf();
    for (const said of [
      /Accepted online by Zoë Example on \d+ \w+ \d{4}, for £2,670\.62/,
      /Before extras £2,286\.62.*Extras chosen £384\.00.*Agreed total £2,670\.62/,
      /agreed deposit is 25 % \(£667\.66\)/,
      /Extras chosen .*Underfloor heating.*Extras not taken .*Marble/,
      /How to pay the deposit.*Sort code 00-00-00/,
    ]) {
      assert.match(copy, said);
    }
    assert.doesNotMatch(copy, /To go ahead|accept online|when you accept/);
  },
);

test('a signature stays on the copy when an early start is noted, and who told the tiler is never shown', async () => {
  const signature = 'M10 20L30 40L50 20L70 40L90 20L110 40';
  const signed = await sentJob();
  const corrects = await signed.decide({
    outcome: 'accepted',
    via: 'signature',
    by: 'Zoë Example',
    signature,
  });
  await signed.decide({
    outcome: 'accepted',
    by: 'Her builder',
    asksEarlyStart: true,
    corrects,
  });
  const {body} = await signed.get();
  assert.ok(body.includes(`d="${signature}"`));
  assert.match(
    body,
    /Accepted and signed by Zoë Example.*You asked for the work to begin/s,
  );
  assert.doesNotMatch(body, /Her builder/);

  const latest = (await signed.me.records('decision')).at(-1).id;
  await signed.decide({
    outcome: 'accepted',
    by: 'Her builder',
    extraIds: ['heating'],
    corrects: latest,
  });
  const changed = (await signed.get()).body;
  assert.match(
    changed,
    /Fern Tiling recorded your acceptance on .* for £2,670\.62/,
  );
  assert.ok(!changed.includes(signature), 'She did not sign for that total.');
  assert.doesNotMatch(changed, /Her builder/);
});

test('the accepted page says how to pay the deposit, to today’s account, until it is paid', async () => {
  const {me, jobId, post, page} = await sentJob();
  await post(ACCEPT);
  await me.change('business', me.businessId, {
    bankDetails: 'Sort code 11-11-11',
  });
  assert.match(
    await page(),
    /Sort code 11-11-11 To pay £571\.66 Payment reference Q-0001/,
  );
  const portion = {basis: 'percent', value: 25};
  const invoiceId = await me.add('invoice', {jobId, kind: 'deposit', portion});
  await me.send('invoice', invoiceId);
  const pay = amount =>
    me.add('payment', {jobId, invoiceId, amount, paidOn: '2026-10-01'});
  await pay(500);
  assert.match(await page(), /To pay £71\.66 Payment reference INV-0001/);
  await pay(71.66);
  assert.doesNotMatch(await page(), /How to pay/);
});

test(
  'a replaced, declined, expired or lost quote is marked so on its PDF, and invites no answer',
  needsPrinting,
  async () => {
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
    const [first] = await replaced.me.records('quote');
    await replaced.me.commit([revisionEdit('quote', first, 'second')]);
    await replaced.me.send('quote', 'second');
    const declined = await sentJob();
    await declined.decide({
      outcome: 'declined',
      by: 'Her builder',
      reason: 'Mean',
    });
    const closed = await sentJob();
    await closed.me.add('move', {jobId: closed.jobId, to: 'lost'});

    for (const [word, job] of Object.entries({
      expired,
      replaced,
      declined,
      closed,
    })) {
      const pdf = await job.pdf();
      assert.match(
        pdf,
        new RegExp(`This quote [\\w ]*${word}.*Q-0001 \\(${word}\\)`),
      );
      for (const copy of [pdf, await job.page()]) {
        assert.doesNotMatch(copy, INVITATION);
        assert.doesNotMatch(copy, /Her builder|Mean/);
      }
      assert.equal((await job.post(ACCEPT)).status, 409);
    }
  },
);

test('taking back “lost” opens the link again', async () => {
  const {me, jobId, post} = await sentJob();
  const factId = await me.add('move', {jobId, to: 'lost'});
  assert.equal((await post(ACCEPT)).status, 409);
  await me.add('undo', {jobId, factId});
  assert.equal((await post(ACCEPT)).status, 303);
});

test(
  'a homeowner’s PDF has the statutory form, and a company’s has its registered details',
  needsPrinting,
  async () => {
    const business = {
      companyNumber: '00000000',
      registeredIn: 'Wales',
      registeredOffice: '1 Example House',
    };
    const home = await (await sentJob({business})).pdf();
    assert.match(
      home,
      /To Sam Fern, trading as Fern Tiling, 4 Example Yard, Exampleton EX1 2AB/,
    );
    assert.match(
      home,
      /I\/We \[\*\] hereby give notice that I\/We \[\*\] cancel my\/our/,
    );
    assert.match(
      home,
      /Registered in Wales, company no\. 00000000\. Registered office: 1 Example House/,
    );
    const trade = await (await sentJob({customer: {isContractor: true}})).pdf();
    assert.doesNotMatch(trade, /right to cancel|Registered/);
  },
);

test('with six extras, £1,800 is shown on a step of its own before it binds', async () => {
  const me = await server.signUp();
  const customerId = await me.add('customer', {
    name: 'Zoë',
    phone: '07700900123',
  });
  const jobId = await me.add('job', {customerId, title: 'Hall'});
  const extras = [100, 100, 100, 100, 200, 200].map((unitPrice, at) => ({
    id: `extra-${at}`,
    description: `Extra ${at}`,
    unitPrice,
    optional: true,
  }));
  const lines = [
    {id: 'work', description: 'Tiling', unitPrice: 1000},
    ...extras,
  ];
  const {link} = await me.send('quote', await me.add('quote', {jobId, lines}));
  const post = form =>
    server.stranger.request(
      'POST',
      new URL(link).pathname,
      Buffer.from(form),
      FORM,
    );
  const ticked = `${ACCEPT}${extras.map((extra, at) => `&extra=${at}`).join('')}`;

  for (const form of [ticked, `${ticked}&shown=1000`]) {
    const {status, body} = await post(form);
    assert.equal(status, 200);
    assert.match(wordsOf(body), /Check your total.*Accept for £1,800\.00/);
    assert.match(body, /name="shown" value="1800"/);
  }
  assert.deepEqual(await me.records('decision'), []);
  assert.equal((await post(`${ticked}&shown=1800`)).status, 303);
  assert.equal((await me.records('decision'))[0].extraIds.length, 6);
});

test('a browser that cannot follow the ticks is shown the total first too', async () => {
  const {me, post} = await sentJob();
  const {body} = await post('choice=review&name=Zoe&extra=0');
  assert.match(body, /Accept for £2,670\.62/);
  assert.deepEqual(await me.records('decision'), []);
});

test(
  'one total gives away no price of a line that an extra replaces',
  needsPrinting,
  async () => {
    const {pdf, page} = await sentJob({quote: {detail: 'total'}});
    const printed = await pdf();
    assert.match(printed, /Marble floor tiles £70\.00 In place of/);
    assert.doesNotMatch(printed + (await page()), /£98\.00|£168\.00/);
  },
);

test('a link with a slash after it leads to the page, and a wrong one says so in words', async () => {
  const {path, get} = await sentJob();
  for (const [tail, wanted] of [
    ['/', ''],
    ['//', ''],
    ['/pdf/', '/pdf'],
  ]) {
    const {headers} = await get(tail);
    const to = new URL(headers.get('location'), server.url + path + tail);
    assert.equal(to.pathname, path + wanted);
  }
  const {status, body} = await server.stranger.get('/d/wrong/');
  assert.equal(status, 404);
  assert.match(body, /<h1.*This link leads nowhere/);
});
