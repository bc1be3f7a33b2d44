import {setTimeout as pause} from 'node:timers/promises';

/** Repeats `check` until it stops throwing: for what no screen shows, such as the server's records. */
export const eventually = async (check, timeoutMs = 15_000) => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await pause(50);
    }
  }
};
