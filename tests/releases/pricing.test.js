// What the real 0.1.0 priced, stored or queued has the same figures today.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {rectanglePoints} from '../../core/geometry/index.js';
import {recordsToFormat2, storeToFormat2} from '../../core/migrations/index.js';
import {
  HISTORY_PRICES,
  playHistory,
  readingOf,
  TODAYS_RULES,
} from '../../core/pricing/testing/histories.js';
import {
  applyChange,
  clashesIn,
  EMPTY_RECORD_INDEX,
  withRecords,
} from '../../core/records/index.js';
import {applySend, documentOf} from '../../core/sending/index.js';
import {startServer} from '../../server/testing/index.js';
import {openDevice, remoteFor} from '../sync/testing/device.js';
import {firstCore, openFirstPricedJob} from './testing/firstPricedJob.js';
import {importFirstRelease} from './testing/firstRelease.js';

const oldApp = await importFirstRelease('tests/sync/testing/device.js');
const oldServer = await importFirstRelease('server/testing/index.js');

const FIRST_RULES = {
  ...firstCore,
  jobRecordsIn: firstCore.jobFileIn,
  sendWarnings: firstCore.sendQueries,
};

const TODAY = '2026-10-01';
const asJson = value => JSON.parse(JSON.stringify(value));

const recordsOf = recordIndex =>
  Object.keys(firstCore.RECORD_TYPES).flatMap(type =>
    firstCore
      .recordsIn(recordIndex, type)
      .map(({id, ...fields}) => asJson({type, id, fields, asOf: 1})),
  );

const figuresIn = (release, recordIndex, jobId) => {
  const jobRecords = () => release.jobRecordsIn(recordIndex, jobId);
  const {lines, totals} = readingOf(
    {ledger: {recordIndex, today: TODAY}, jobRecords},
    release,
  );
  return {lines, totals, quotes: jobRecords().quotes.length};
};

/** Plays a history on 0.1.0. Gives the job, and what a phone that went offline at its second step holds. */
const playOffline = seed => {
  const job = openFirstPricedJob(HISTORY_PRICES);
  const {ledger} = job;
  const {tryChange, trySend} = ledger;
  const store = {records: null, queue: [], kept: {}};
  const queue = (kind, body) => {
    const position = store.queue.length + 1;
    const entry = {
      kind,
      position,
      at: `${TODAY}T09:00:00.000Z`,
      body: {id: `c${position}`, ...body},
    };
    return store.records && store.queue.push(asJson(entry));
  };
  ledger.tryChange = change => {
    queue('change', change);
    return tryChange(change);
  };
  ledger.trySend = send => {
    const draft = ledger.get('quote', send.recordId);
    const given = [ledger.books, 'quote', draft, TODAY];
    if (draft && !firstCore.sendProblem(...given)) {
      const {document} = firstCore.freezeDraft(...given);
      queue('send', {
        ...send,
        document,
        draft: firstCore.draftFieldsOf('quote', draft),
      });
    }
    return trySend(send);
  };
  playHistory(
    job,
    FIRST_RULES,
    seed,
    () => (store.records ??= recordsOf(ledger.books)),
  );
  // Today's rules read these from the list, so each would move a figure.
  job.relist('Floor tile', {tilesPerBox: 5});
  job.relist('Adhesive', {kgPerM2: 6.5});
  job.relist('Small works', {minimumCharge: 500});
  return {job, store};
};

const replayed = ({records, queue}) =>
  asJson(queue).reduce(
    (recordIndex, {kind, at, body}, order) => {
      const context = {
        role: 'owner',
        order: 1000 + order,
        now: at,
        today: TODAY,
        newId: () => `new-${order}`,
      };
      const {status, message, updates} = (
        kind === 'send' ? applySend : applyChange
      )(recordIndex, body, context);
      assert.equal(status, 200, message);
      return withRecords(recordIndex, updates);
    },
    withRecords(EMPTY_RECORD_INDEX, asJson(records)),
  );

test('drafts and queues from generated histories are migrated with the same figures, once', () => {
  // The last prices one area three times and then deletes it.
  for (const seed of [...Array(60).keys(), 464]) {
    const {job, store} = playOffline(seed);
    const expected = figuresIn(FIRST_RULES, job.ledger.books, job.jobId);
    const records = recordsToFormat2(recordsOf(job.ledger.books));
    assert.deepEqual(recordsToFormat2(asJson(records)), asJson(records));
    for (const migrated of [{records, queue: []}, storeToFormat2(store, 1)]) {
      assert.deepEqual(
        figuresIn(TODAYS_RULES, replayed(migrated), job.jobId),
        expected,
        `seed ${seed}`,
      );
    }
  }
});

/** A 0.1.0 phone has priced a hall on a 0.1.0 server, which is then updated. */
const afterServerUpdate = async t => {
  const {env, remove} = await oldServer.freshSite();
  const first = await oldServer.startServer(env);
  const {account} = await first.signUp();
  const open = (url, options) =>
    oldApp.openDevice(oldApp.remoteFor(url, account), options);
  let phone = await open(first.url);
  await phone.sync();
  const jobId = await phone.addJob();
  await phone.add('material', {
    name: 'Adhesive',
    kind: 'adhesive',
    unit: 'bag',
    unitPrice: 20,
  });
  const price = async name => {
    const areaId = await phone.add('area', {
      jobId,
      name,
      points: rectanglePoints(4, 3),
    });
    const {books: recordIndex} = phone.state();
    const [adhesive] = firstCore.listedProductsOf(phone.all('material'), []);
    const quote = firstCore.quoteToPriceIn(recordIndex, {jobId}, 'quote');
    const fields = {
      ...firstCore.NO_CHOICES,
      adhesive,
      spareBoxes: 0,
      jobId,
      areaId,
      zoneId: 'main',
    };
    const priced = firstCore.priceTakeOff({
      file: firstCore.jobFileIn(recordIndex, jobId),
      quote,
      fields,
    });
    await phone.replica.commit(firstCore.pricingEdits(quote, priced));
  };
  await price('Hall');
  await phone.sync();
  await first.stop();

  const server = await startServer(env);
  t.after(() => server.stop().then(remove));
  const {storage} = phone;
  phone = await open(server.url, {storage});
  const today = options => openDevice(remoteFor(server.url, account), options);
  /** Sees the phone held, updates it, and gives the quotes that another phone then has. */
  const update = async () => {
    await assert.rejects(phone.sync(), ({response}) => response.status === 503);
    assert.deepEqual(phone.state().refusals, []);
    const [updated, other] = [await today({storage}), await today()];
    await updated.sync();
    await other.sync();
    const {recordIndex} = other.state();
    assert.deepEqual(
      [updated.state().refusals, clashesIn(recordIndex)],
      [[], []],
    );
    return other
      .all('quote')
      .map(quote => [
        quote.number ?? null,
        ...documentOf(recordIndex, 'quote', quote, TODAY).lines.map(
          ({qty, unitPrice}) => `${qty} × ${unitPrice}`,
        ),
      ]);
  };
  return {phone, price, today, update};
};

test('a room that 0.1.0 priced waits for the app’s update, and then pools', async t => {
  const {price, update} = await afterServerUpdate(t);
  await price('Porch');
  assert.deepEqual(await update(), [[null, '6 × 20']]);
});

test('a quote that 0.1.0 froze waits for the app’s update, and then goes with no revision', async t => {
  const {phone, update} = await afterServerUpdate(t);
  await phone.send('quote', 'quote');
  assert.deepEqual(await update(), [['Q-0001', '3 × 20']]);
});

test('a room that 0.1.0 priced on a draft that it pulled in today’s form joins the rest', async t => {
  const {phone, price, today, update} = await afterServerUpdate(t);
  const other = await today();
  await other.sync();
  await other.change('quote', 'quote', {lines: [{id: 'skip', unitPrice: 90}]});
  await other.sync();
  await phone.sync();
  assert.equal(phone.get('quote', 'quote').lines.length, 1);
  await price('Porch');
  assert.deepEqual((await update())[0].slice(1).sort(), ['1 × 90', '6 × 20']);
});
