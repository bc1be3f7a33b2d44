// An epoch is one unbroken history of a business. A restore starts another.
import {randomBytes} from 'node:crypto';

export const newEpoch = () => randomBytes(6).toString('hex');

/**
 * The columns of a business that has gone back to `counter`. The positions that were given
 * out since are unknown, and new ones must pass them all. No business makes a thousand
 * changes a second for long, so the clock is above them.
 */
export const epochAfter = counter => {
  const restoredAt = Math.max(counter + 1, Date.now());
  return {epoch: newEpoch(), restoredAt, counter: restoredAt};
};
