// The real server, as its own process, on a free port and a temporary folder.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {inProject} from '../../scripts/support/root.js';
import {freshSite} from '../../server/testing/site.js';

const launch = async ([program, ...args], env) => {
  const child = spawn(program, args, {
    // Only what is named here: a developer's own DATABASE_URL or SMTP_URL must not reach a test.
    env: {
      PATH: process.env.PATH,
      CHROMIUM_PATH: process.env.CHROMIUM_PATH,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = () => child.kill();
  process.once('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', text => {
      const [address] = /http:\/\/\S+/.exec(text) ?? [];
      if (address) {
        resolve(address);
      }
    });
    exited.then(
      ([code]) =>
        reject(new Error(`The server ended with ${code} before it listened.`)),
      reject,
    );
  });
  const halt = async signal => {
    child.kill(signal);
    await exited;
  };
  return {url, halt, pid: child.pid};
};

/** `env` holds the server's environment variables, such as `{PUBLIC_URL}`. */
export const startServerProcess = async (
  env = {},
  command = [process.execPath, inProject('server/bin.js')],
) => {
  const site = await freshSite({UNLIMITED_ADDRESSES: '127.0.0.1', ...env});
  let running = await launch(command, site.env);
  const {url} = running;
  return {
    url,
    pid: () => running.pid,
    dataDir: site.env.DATA_DIR,
    /** Ends the process and keeps its data, for `resume`. */
    halt: signal => running.halt(signal),
    resume: async () => {
      running = await launch(command, {...site.env, PORT: new URL(url).port});
    },
    stop: async () => {
      await running.halt();
      await site.remove();
    },
  };
};
