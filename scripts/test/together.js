// Runs the test files that it is given one after another in this process, so that their
// libraries are loaded and compiled once. Each is a suite of its own, with its own hooks.
import {after, describe, test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {pathToFileURL} from 'node:url';

// From Node 22, no test runs until every suite that was declared beforehand has loaded.
// So the suites are declared while this one runs. parts.js leaves it out of the count.
await new Promise(begun =>
  test('the run begins', async () => {
    begun();
    await nextTurn();
  }),
);

let lastEnded = Promise.resolve();

for (const file of process.argv.slice(2)) {
  const turn = lastEnded;
  lastEnded = new Promise(end =>
    describe(file, async () => {
      // A test joins the suite in which the promises that led to it were made.
      await new Promise(start => turn.then(start));
      // First, since a hook that fails stops those after it.
      after(() => end());
      try {
        await import(pathToFileURL(file));
      } catch (error) {
        end();
        throw error;
      }
    }),
  );
}
