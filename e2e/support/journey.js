// A browser test. A file's journeys share a server and Chromium. Each has its own accounts and browser contexts.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {headlessShellOrChromium} from '../../scripts/support/programs.js';
import {LEAN_CHROMIUM} from './leanChromium.js';
import {startHarness} from './harness.js';

const JOURNEY_TIMEOUT_MS = 180_000;

const program = headlessShellOrChromium();
// The headless shell has no permission prompt, so the camera is always allowed.
// deviceServices.test.js tests a refusal in the full Chromium.
const flags = [...LEAN_CHROMIUM, '--use-fake-ui-for-media-stream'];

const saveFailureScreenshots = async (name, phones) => {
  for (const [index, phone] of phones.entries()) {
    const label = `failed-${name.replace(/\W+/g, '-').slice(0, 60)}-${index + 1}`;
    const picture = await phone.screenshot(label).catch(() => 'no picture');
    console.error([picture, ...phone.faults].join('\n'));
  }
};

/** Gives a `journey` whose server has the settings in `env`. Call it at the top of a test file. */
export const journeysWith = env => {
  // Started by the first journey that runs, so a file that runs none starts nothing.
  let starting;
  after(async () => (await starting)?.close());

  return (name, steps) =>
    test(name, {timeout: JOURNEY_TIMEOUT_MS}, async t => {
      starting ??= startHarness({
        env: {CHROMIUM_PATH: program, ...env},
        program,
        flags,
      });
      const harness = await starting;
      const phones = [];
      t.after(() => Promise.all(phones.map(phone => phone.close())));
      const open = options =>
        harness.open({...options, onOpen: phone => phones.push(phone)});
      try {
        await steps({server: harness.server, signUp: harness.signUp, open, t});
      } catch (error) {
        await saveFailureScreenshots(name, phones);
        throw error;
      }
      assert.deepEqual(
        phones.flatMap(phone => phone.faults),
        [],
      );
    });
};

/** `steps` takes `{server, signUp, open}`. It fails too if any page that it opened reports a fault. */
export const journey = journeysWith({});
