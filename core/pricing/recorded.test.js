// `recorded.json` holds, by seed, a digest of the lines, totals and questions that 0.1.0 gave for
// a generated history. Histories that meet a fault which has since been fixed are not in it.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {
  digestOf,
  HISTORY_PRICES,
  playHistory,
  readingOf,
  TODAYS_RULES,
} from './testing/histories.js';
import {openPricedJob} from './testing/pricedJob.js';

const RECORDED = JSON.parse(
  readFileSync(new URL('testing/recorded.json', import.meta.url)),
);

test('generated histories give the figures that were recorded', () => {
  for (const [seed, digest] of Object.entries(RECORDED)) {
    const job = openPricedJob(HISTORY_PRICES);
    playHistory(job, TODAYS_RULES, seed);
    const reading = readingOf(job, TODAYS_RULES);
    assert.equal(
      digestOf(reading),
      digest,
      `Seed ${seed}:\n${reading.lines.join('\n')}`,
    );
  }
});
