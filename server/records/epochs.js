// An epoch identifies a business's history between restores. Each restore starts a new one.
import {randomBytes} from 'node:crypto';

export const newEpoch = () => randomBytes(6).toString('hex');

/**
 * The new columns for a business that was restored to `counter`. Phones may hold higher
 * positions from before the restore, and new ones must be above them all. The time in
 * milliseconds is, since no business keeps up a thousand changes a second.
 */
export const epochAfter = counter => {
  const restoredAt = Math.max(counter + 1, Date.now());
  return {epoch: newEpoch(), restoredAt, counter: restoredAt};
};
