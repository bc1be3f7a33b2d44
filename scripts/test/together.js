// Runs the test files that it is given one after another in this process, so that their
// libraries are loaded and compiled once. Each is a suite of its own, with its own hooks.
import {after, describe} from 'node:test';
import {pathToFileURL} from 'node:url';

let lastEnded = Promise.resolve();

for (const file of process.argv.slice(2)) {
  const turn = lastEnded;
  lastEnded = new Promise(end =>
    describe(file, async () => {
      // A test joins the suite in which the promises that led to it were made.
      await new Promise(start => turn.then(start));
      try {
        await import(pathToFileURL(file));
      } catch (error) {
        end();
        throw error;
      }
      after(() => end());
    }),
  );
}
