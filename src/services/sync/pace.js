// Chooses how much to put in one request, so that it takes a few seconds at the current connection
// speed. A dropped connection then loses little, and the screen has progress to show.
import {isTimeOut} from './silence.js';

const MOST_GROWTH = 16;
// A measured speed expires after this long, since the phone may have moved to a weaker signal.
const TRUSTED_FOR_MS = 60000;

/** Sizes are in the caller's own unit. A request should take about `aimMs`. */
export const createPace = ({least, first, most, aimMs = 5000}) => {
  let size = first;
  let measuredAt = 0;

  const current = () =>
    Date.now() - measuredAt > TRUSTED_FOR_MS ? Math.min(size, first) : size;

  const learn = (carried, ms) => {
    const fits = carried * Math.min(aimMs / Math.max(ms, 1), MOST_GROWTH);
    // Shrink only after a slow request. A small, quick one does not show that a
    // larger one would be slow.
    if (ms > aimMs || fits > current()) {
      size = Math.round(Math.min(Math.max(fits, least), most));
      measuredAt = Date.now();
    }
  };

  return {
    size: current,

    /** Runs `request`, and adjusts the size from how long it took to transfer `sizeOf(reply)`. */
    timed: async (request, sizeOf) => {
      const start = Date.now();
      try {
        const reply = await request();
        learn(sizeOf(reply), Date.now() - start);
        return reply;
      } catch (error) {
        if (!error.response || isTimeOut(error)) {
          size = least;
        }
        throw error;
      }
    },
  };
};
