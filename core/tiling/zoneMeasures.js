// The measures of a zone, besides its area, that the quantity of some work or material can follow.
import {formatLength} from '../geometry/formatLength.js';

/**
 * `coversM` is how many metres one item usually covers: a tube of silicone, or a bar for a
 * doorway. `words` matches the description of a line typed for it by hand.
 */
export const ZONE_MEASURES = {
  siliconeM: {name: 'Silicone', coversM: 10, words: /silicone|sealant/i},
  skirtingM: {name: 'Skirting', coversM: 1, words: /skirting/i},
  thresholdM: {name: 'Thresholds', coversM: 0.9, words: /threshold|door bar/i},
  movementM: {
    name: 'Movement joints',
    coversM: 2.5,
    words: /movement|expansion/i,
  },
  trimM: {name: 'Trim', coversM: 2.5, words: /trim|nosing/i},
  steps: {name: 'Steps'},
};

export const followsLength = ({follows}) =>
  Boolean(follows) && follows !== 'steps';

/** Whether it is sold by the item, and so needs to say how many metres one covers. */
export const needsCoverage = work =>
  followsLength(work) && work.kind !== 'labour' && work.unit !== 'm';

/** "Silicone, 17.19 m" or "13 steps". */
export const measureText = (zone, measure) => {
  if (measure === 'steps') {
    return `${zone.steps} ${zone.steps === 1 ? 'step' : 'steps'}`;
  }
  const name =
    measure === 'trimM' && zone.steps > 0
      ? 'Nosing'
      : ZONE_MEASURES[measure].name;
  return `${name}, ${formatLength(Number(zone[measure].toFixed(2)))}`;
};
