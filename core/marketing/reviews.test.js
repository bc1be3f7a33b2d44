import assert from 'node:assert/strict';
import {test} from 'node:test';
import {jobRecordsIn} from '../records/recordIndex.js';
import {openLedger} from '../testing/ledger.js';
import {
  isTooSoonForReview,
  reviewAskedOn,
  reviewObstacleOf,
  withCorrectedName,
} from './reviews.js';

test('a review needs a finished job and a link', () => {
  const ledger = openLedger();
  const customerId = ledger.add('customer', {name: 'Ann Example'});
  const obstacleAfter = (to, reviewLink) => {
    const jobId = ledger.add('job', {customerId, title: 'Hall'});
    ledger.add('move', {jobId, to});
    return reviewObstacleOf(jobRecordsIn(ledger.recordIndex, jobId), {
      reviewLink,
    });
  };
  const link = 'https://example.com/review';
  assert.equal(obstacleAfter('in_progress', link), 'unfinished');
  assert.equal(obstacleAfter('lost', link), 'unfinished');
  assert.equal(obstacleAfter('complete', null), 'noLink');
  assert.equal(obstacleAfter('complete', link), null);
});

test('the 30 days are counted in the business’s own days', () => {
  const askedOn = reviewAskedOn(
    {reviewRequestedAt: '2026-06-30T23:30:00Z'},
    {timeZone: 'Europe/London'},
  );
  assert.equal(askedOn, '2026-07-01');
  assert.equal(isTooSoonForReview(askedOn, '2026-07-31'), true);
  assert.equal(isTooSoonForReview(askedOn, '2026-08-01'), false);
  assert.equal(isTooSoonForReview(null, '2026-07-01'), false);
});

test('a corrected name changes the greeting, and no other word', () => {
  assert.equal(
    withCorrectedName('Also, Al: thanks from Al Tiling', 'Al', 'Ali $&'),
    'Also, Ali $&: thanks from Al Tiling',
  );
  assert.equal(withCorrectedName('Hello!', 'Al', 'Ali'), 'Hello!');
});

test('a review link may be typed without its https://', () => {
  const ledger = openLedger();
  ledger.change('business', 'business', {reviewLink: ' example.com/r/review '});
  assert.equal(
    ledger.get('business', 'business').reviewLink,
    'https://example.com/r/review',
  );
});
