// Runs suites part by part, with every core kept busy.
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {start} from './children.js';

const HUNG_MS = 25 * 60_000;

// The extra one uses the time that the others spend waiting for a frame, a timer or the disk.
const PARTS_AT_ONCE = availableParallelism() + 1;

const NONE = {passed: 0, failed: 0, skipped: 0};

export const sumOf = counts =>
  counts.reduce(
    (sum, {passed, failed, skipped}) => ({
      passed: sum.passed + passed,
      failed: sum.failed + failed,
      skipped: sum.skipped + skipped,
    }),
    NONE,
  );

const runPart = async (part, env) => {
  const child = start(process.execPath, part.args, {env});
  const limit = setTimeout(child.stop, HUNG_MS).unref();
  const {code, output} = await child.ended;
  clearTimeout(limit);
  const counts = part.countsIn(output);
  // A part that crashed, hung or held no test reports no failure of its own.
  const isBroken = code !== 0 || counts.passed + counts.skipped === 0;
  return {...counts, failed: Math.max(counts.failed, Number(isBroken)), output};
};

const report = ({name, results}) => {
  const {passed, failed, skipped} = sumOf(results);
  const seconds = results.reduce((sum, result) => sum + result.ms, 0) / 1000;
  const notes = [
    `${passed} ok`,
    failed && `${failed} FAILING`,
    skipped && `${skipped} skipped`,
  ];
  console.log(
    `${failed ? '✖' : '✔'} ${name.padEnd(9)} ${notes.filter(Boolean).join(', ')} (${seconds.toFixed(0)} s)`,
  );
};

/** Gives each part's `{name, passed, failed, skipped}`. `scratch` is a folder that the caller clears. */
export const runSuites = async (suites, scratch) => {
  const baseEnv = {
    ...process.env,
    TMPDIR: scratch,
    TEST_DATABASE_URL: undefined,
    TEST_SERVER_FLAGS: '--no-opt --single-threaded-gc',
    FORCE_COLOR: '0',
  };
  const queue = [];
  for (const {name, parts, prepare} of suites) {
    const suite = {name, prepare, parts: parts(), results: []};
    if (suite.parts.length === 0) {
      throw new Error(`The ${name} suite has no tests.`);
    }
    queue.push(...suite.parts.map(part => ({suite, part})));
  }

  const results = [];
  const work = async () => {
    while (queue.length > 0) {
      const {suite, part} = queue.shift();
      suite.prepared ??= suite.prepare?.(join(scratch, suite.name));
      const env = {...baseEnv, ...(await suite.prepared)};
      const startedAt = Date.now();
      const result = {
        ...(await runPart(part, env)),
        name: `${suite.name}: ${part.name}`,
        ms: Date.now() - startedAt,
      };
      if (result.failed > 0) {
        console.log(`\n── ${result.name} ──\n${result.output}`);
      }
      results.push(result);
      if (suite.results.push(result) === suite.parts.length) {
        report(suite);
      }
    }
  };
  await Promise.all(Array.from({length: PARTS_AT_ONCE}, work));
  return results;
};
