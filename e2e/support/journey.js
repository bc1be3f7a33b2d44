// A browser test. Journeys share a server and Chromium, and each has accounts and storage of its own.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {lightChromiumProgram} from '../../scripts/support/programs.js';
import {LEAN_CHROMIUM} from './leanChromium.js';
import {sparesOn} from './spares.js';
import {setStage} from './stage.js';

const JOURNEY_MS = 180_000;

const program = lightChromiumProgram();
// The light build has no way to ask for the camera. deviceServices.test.js has it asked for and refused.
const flags = [...LEAN_CHROMIUM, '--use-fake-ui-for-media-stream'];

const stages = new Map();
after(() =>
  Promise.all([...stages.values()].map(async stage => (await stage).close())),
);

const withSpares = stage => ({...stage, ...sparesOn(stage)});

const stageFor = env => {
  if (!stages.has(env)) {
    stages.set(
      env,
      setStage({env: {CHROMIUM_PATH: program, ...env}, program, flags}).then(
        withSpares,
      ),
    );
  }
  return stages.get(env);
};

const showWhereItStopped = async (name, phones) => {
  for (const [index, phone] of phones.entries()) {
    const label = `failed-${name.replace(/\W+/g, '-').slice(0, 60)}-${index + 1}`;
    const picture = await phone.screenshot(label).catch(() => 'no picture');
    console.error([picture, ...phone.faults].join('\n'));
  }
};

/** Gives a `journey` whose server has the settings in `env`. */
export const journeysWith = env => (name, steps) =>
  test(name, {timeout: JOURNEY_MS}, async t => {
    const stage = await stageFor(env);
    const phones = [];
    let putAway = phone => phone.close();
    // The first phone is the warmest, and the last one given back is the next to be lent.
    t.after(async () => {
      for (const phone of phones.reverse()) {
        await putAway(phone);
      }
    });
    const open = options =>
      stage.open({...options, onOpen: phone => phones.push(phone)});
    try {
      await steps({server: stage.server, signUp: stage.signUp, open, t});
    } catch (error) {
      await showWhereItStopped(name, phones);
      throw error;
    }
    assert.deepEqual(
      phones.flatMap(phone => phone.faults),
      [],
    );
    putAway = stage.giveBack;
  });

/** `steps` takes `{server, signUp, open}`. It fails too if any page that it opened reports a fault. */
export const journey = journeysWith({});
