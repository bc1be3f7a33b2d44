import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {jobStatus} from '../jobs/index.js';
import {RECORD_TYPES, undoEdit} from '../records/index.js';
import {reopeningEdits} from './acceptance.js';
import {activityEdit} from './activities.js';
import {
  followUpInWords,
  freshOnlineAnswers,
  quotesAwaitingReply,
} from './followUp.js';
import {extendedSignature, isSignature} from './signature.js';
import {sentQuote} from './testing/sentQuote.js';
import {quoteTimelineOf} from './timeline.js';

test('a quote holds through its last day, and can be accepted by hand after it', () => {
  const {ledger, status, decide} = sentQuote();
  ledger.today = '2026-10-31';
  assert.equal(status(), 'sent');
  ledger.today = '2026-11-01';
  assert.equal(status(), 'expired');
  decide('accepted');
  assert.equal(status(), 'accepted');
});

test('an answer can be corrected, undone or cleared, and the job follows', () => {
  const {ledger, decide, jobRecords, quote, status} = sentQuote();
  const standing = () => [status(), jobStatus(jobRecords())];
  decide('declined', {reason: 'Too dear'});
  assert.deepEqual(standing(), ['declined', 'lost']);
  const slip = decide('accepted');
  assert.deepEqual(standing(), ['accepted', 'accepted']);
  ledger.commit([undoEdit(slip)]);
  assert.deepEqual(standing(), ['declined', 'lost']);
  ledger.commit(reopeningEdits(jobRecords(), quote()));
  assert.deepEqual(standing(), ['sent', 'quoted']);
  decide('withdrawn');
  assert.deepEqual(standing(), ['withdrawn', 'enquiry']);
});

test("the customer's own answer outlives one from a phone that had not heard of it", () => {
  const {decide, status, jobRecords, quote} = sentQuote();
  const online = decide('accepted', {
    via: 'link',
    by: 'Zoë',
    extraIds: ['heating'],
  });
  decide('withdrawn');
  assert.equal(status(), 'accepted');
  const events = quoteTimelineOf(jobRecords(), quote());
  assert.deepEqual(
    events.slice(1).map(({text, detail, note}) => [text, detail, note]),
    [
      ['Accepted online by Zoë', 'With Underfloor heating', null],
      ['Withdrawn', '', 'the customer had already answered'],
    ],
  );
  decide('declined', {corrects: online.id});
  assert.equal(status(), 'declined');
});

test('an accepted quote stands until its revision is accepted', () => {
  const {decide, revise, status} = sentQuote();
  decide('accepted');
  const id = revise();
  assert.deepEqual([status(), status(id)], ['accepted', 'sent']);
  decide('declined', {}, id);
  assert.deepEqual([status(), status(id)], ['accepted', 'declined']);
  decide('accepted', {}, id);
  assert.deepEqual([status(), status(id)], ['replaced', 'accepted']);
});

test('accepting one of two quotes on a job closes the other', () => {
  const {ledger, jobId, decide, status} = sentQuote();
  const other = ledger.add('quote', {jobId, lines: [{id: 'a', unitPrice: 9}]});
  ledger.send('quote', other);
  decide('accepted');
  assert.equal(status(other), 'replaced');
});

test('through any run of revisions and answers, one quote at most stands accepted', () => {
  const step = fc.tuple(
    fc.constantFrom('revise', 'accepted', 'declined', 'withdrawn', 'reopen'),
    fc.nat(),
  );
  fc.assert(
    fc.property(fc.array(step, {maxLength: 10}), steps => {
      const {ledger, jobRecords, decide, revise, status} = sentQuote();
      for (const [act, pick] of steps) {
        const quote = jobRecords().quotes[pick % jobRecords().quotes.length];
        if (act === 'revise') {
          revise();
        } else if (act === 'reopen') {
          ledger.commit(reopeningEdits(jobRecords(), quote));
        } else {
          decide(act, {}, quote.id);
          assert.ok(act !== 'accepted' || status(quote.id) === 'accepted');
        }
        const statuses = jobRecords().quotes.map(({id}) => status(id));
        for (const single of ['accepted', 'sent']) {
          assert.ok(statuses.filter(each => each === single).length <= 1);
        }
      }
    }),
    {seed: 5, numRuns: 60},
  );
});

test('a quote is followed up until it is answered, expires or its job moves on', () => {
  const {ledger, jobId, jobRecords, quote} = sentQuote();
  const waitingOn = day =>
    quotesAwaitingReply(ledger.recordIndex, day).map(
      ({daysLeft, isExpiring}) => [daysLeft, isExpiring],
    );
  assert.deepEqual(waitingOn('2026-10-23'), [[8, false]]);
  assert.deepEqual(waitingOn('2026-10-24'), [[7, true]]);
  assert.deepEqual(waitingOn('2026-11-01'), []);

  const news = () =>
    followUpInWords(jobRecords(), quote(), '2026-10-05', 'UTC');
  assert.equal(news(), 'Not shared yet');
  ledger.commit([activityEdit(quote(), 'shared', 'a')]);
  assert.equal(news(), 'Sent 4 days ago');
  ledger.today = '2026-10-04';
  ledger.commit([activityEdit(quote(), 'opened', 'b')], {role: 'server'});
  assert.equal(news(), 'Opened yesterday');

  ledger.add('move', {jobId, to: 'lost'});
  assert.deepEqual(waitingOn('2026-10-23'), []);
});

test('an online answer is news for a week, or until the job moves on', () => {
  const {ledger, jobId, decide} = sentQuote();
  const countOn = day => freshOnlineAnswers(ledger.recordIndex, day).length;
  decide('accepted', {via: 'link', by: 'Zoë'});
  assert.deepEqual([countOn('2026-10-08'), countOn('2026-10-09')], [1, 0]);
  ledger.add('move', {jobId, to: 'in_progress'});
  assert.equal(countOn('2026-10-02'), 0);
});

test('any scribble, on the pad or off it, is a path that can be stored', () => {
  const at = fc.double({min: -900, max: 900, noNaN: true});
  const {signature} = RECORD_TYPES.decision.fields;
  fc.assert(
    fc.property(fc.array(fc.tuple(at, at, fc.boolean())), touches => {
      const path = touches.reduce(
        (drawn, [x, y, isNew]) => extendedSignature(drawn, {x, y}, isNew),
        extendedSignature('', {x: 1, y: 1}, true),
      );
      assert.equal(signature.parse(path), path);
    }),
    {seed: 5},
  );
  assert.equal(isSignature(extendedSignature('', {x: 1, y: 1}, true)), false);
  assert.equal(signature.safeParse('M1 1"/><script>').success, false);
});
