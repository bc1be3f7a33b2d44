// SIMULATION_RUNS and SIMULATION_SEED choose the runs.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {Worker} from 'node:worker_threads';

const RUNS = Number(process.env.SIMULATION_RUNS ?? (process.env.CI ? 200 : 50));
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

test(`${RUNS} runs converge, lose nothing and number with no double or gap`, async () => {
  // The test runner tracks every promise in its own thread, and the runs make millions.
  const worker = new Worker(new URL('testing/simulation.js', import.meta.url), {
    workerData: Array.from({length: RUNS}, (_, at) => FIRST_SEED + at),
    execArgv: [],
  });
  assert.deepEqual(await once(worker, 'message'), [RUNS]);
});
