// `recorded.json` holds, by seed, a digest of the lines, totals and questions that 0.1.0 gave for
// a generated history. Histories that meet a fault which has since been fixed are not in it.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import * as core from '../index.js';
import {
  digestOf,
  HISTORY_PRICES,
  playHistory,
  readingOf,
} from './testing/histories.js';
import {openPricedJob} from './testing/pricedJob.js';

const RECORDED = JSON.parse(
  readFileSync(new URL('testing/recorded.json', import.meta.url)),
);

test('generated histories give the figures that were recorded', () => {
  for (const [seed, digest] of Object.entries(RECORDED)) {
    const job = openPricedJob(HISTORY_PRICES);
    playHistory(job, core, seed);
    const reading = readingOf(job, core);
    assert.equal(
      digestOf(reading),
      digest,
      `Seed ${seed}:\n${reading.lines.join('\n')}`,
    );
  }
});
