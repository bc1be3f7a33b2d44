import assert from 'node:assert/strict';
import {test} from 'node:test';

import {earlyStartWarning} from './earlyStart.js';
import {sentQuote} from './testing/sentQuote.js';
import {decisionDetailOf} from './timeline.js';

// Already 2 October in London.
const createdAt = '2026-10-01T23:30:00.000Z';

const accepted = (cancellationNotice, answer) => {
  const job = sentQuote({quote: {cancellationNotice}});
  const decision = job.decide('accepted', {createdAt, ...answer});
  const queryOn = day =>
    earlyStartWarning(job.jobRecords(), day, 'Europe/London');
  return {...job, decision, queryOn};
};

test('a start within the 14 days to cancel gets a warning, where the quote gave notice of them', () => {
  const {queryOn} = accepted(true);
  assert.match(
    queryOn('2026-10-16').message,
    /^Zoë Example can cancel until at least 16 October 2026\./,
  );
  assert.equal(queryOn('2026-10-17'), null);
  assert.equal(accepted(false).queryOn('2026-10-03'), null);
});

test('a request to start sooner is on record, and outlasts a revision', () => {
  const job = accepted(true, {asksEarlyStart: true, extraIds: ['heating']});
  assert.match(
    decisionDetailOf(job.quote(), job.decision),
    /^With .*\nAsked you to start within the 14 days$/,
  );
  job.decide('accepted', {createdAt}, job.revise({scope: 'The floor too.'}));
  assert.equal(job.queryOn('2026-10-03'), null);
});

test('a request that was corrected away does not count, nor one from before the job was lost', () => {
  const corrected = accepted(true, {asksEarlyStart: true});
  corrected.decide('accepted', {createdAt, corrects: corrected.decision.id});
  assert.match(corrected.queryOn('2026-10-03').message, /16 October/);

  const wonBack = accepted(true, {asksEarlyStart: true});
  wonBack.ledger.add('move', {jobId: wonBack.jobId, to: 'lost'});
  wonBack.decide(
    'accepted',
    {createdAt: '2026-11-02T12:00:00.000Z'},
    wonBack.revise(),
  );
  assert.match(wonBack.queryOn('2026-11-03').message, /16 November/);
});
