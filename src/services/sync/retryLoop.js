// Runs a piece of network work when asked, never twice at once, and again
// after a failure with a growing wait.
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60000;

/** The jitter stops phones that lost the server at the same time from all retrying at once. */
const backoffMs = failures =>
  Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS) *
  (0.5 + Math.random() / 2);

export const createRetryLoop = work => {
  let running = null;
  let following = null;
  let timer = null;
  let failures = 0;
  let isStopped = false;

  const later = waitMs => {
    clearTimeout(timer);
    timer = isStopped ? null : setTimeout(run, waitMs);
  };

  const attempt = async () => {
    try {
      await work();
      failures = 0;
    } catch {
      later(backoffMs(++failures));
    }
    running = null;
    return failures === 0;
  };

  /** Resolves to whether a run succeeded. If one is in progress, it waits and starts another. */
  const run = async () => {
    if (running) {
      following ??= running.then(() => {
        following = null;
        return run();
      });
      return following;
    }
    clearTimeout(timer);
    timer = null;
    if (isStopped) {
      return false;
    }
    running = Promise.resolve().then(attempt);
    return running;
  };

  return {
    run,
    /** Runs after `waitMs`, unless a run or a retry is already due. */
    soon: waitMs => timer ?? later(waitMs),
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
};
