import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {inProject} from '../support/root.js';

const HAS_PROCESS_GROUPS = process.platform !== 'win32';

/**
 * Runs Node with `args` on this terminal, and says whether it exited with 0. It leads its own
 * process group, so that a server which a test started ends with it, also when `signal` aborts.
 */
export const runNode = async (args, {env, signal}) => {
  signal.throwIfAborted();
  const child = spawn(process.execPath, args, {
    cwd: inProject(),
    env,
    detached: HAS_PROCESS_GROUPS,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const killGroup = () => {
    try {
      process.kill(HAS_PROCESS_GROUPS ? -child.pid : child.pid, 'SIGKILL');
    } catch {
      // The whole group has already ended.
    }
  };
  signal.addEventListener('abort', killGroup);
  const [code] = await once(child, 'exit');
  signal.removeEventListener('abort', killGroup);
  killGroup();
  return code === 0;
};
