// The processes of a test run. Each leads a group of its own, so that stopping it stops all that it started.
import {spawn} from 'node:child_process';
import {setTimeout as pause} from 'node:timers/promises';
import {inProject} from '../support/root.js';

const HAS_GROUPS = process.platform !== 'win32';
const GRACE_MS = 3000;

const running = new Set();
let isStopping = false;

const signalGroup = (child, signal) => {
  try {
    process.kill(HAS_GROUPS ? -child.pid : child.pid, signal);
  } catch {
    // Everything in it has ended already.
  }
};

/** Starts a program. `ended` gives `{code, output}`. Once the run is stopping, it never settles. */
export const start = (program, args, options) => {
  const child = spawn(program, args, {
    cwd: inProject(),
    detached: HAS_GROUPS,
    stdio: ['ignore', 'pipe', 'pipe'],
    ...options,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  // What it left behind would hold its output open.
  child.on('exit', () => signalGroup(child, 'SIGKILL'));
  child.on('error', error => (output += error.message));
  const closed = new Promise(resolve => child.on('close', resolve));
  const stop = async () => {
    signalGroup(child, 'SIGINT');
    await Promise.race([closed, pause(GRACE_MS, null, {ref: false})]);
    signalGroup(child, 'SIGKILL');
  };
  running.add(stop);
  const ended = new Promise(resolve =>
    closed.then(code => {
      running.delete(stop);
      if (!isStopping) {
        resolve({code, output});
      }
    }),
  );
  return {ended, stop, output: () => output};
};

export const stopAll = () => {
  isStopping = true;
  return Promise.all([...running].map(stop => stop()));
};
