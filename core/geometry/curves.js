// Approximates an arc by short straight edges that enclose exactly the same area.
import {SKETCH_LIMITS} from './limits.js';
import {
  between,
  clamp,
  directionOf,
  distance,
  headingOf,
  stepFrom,
  towards,
} from './vectors.js';

const STEP_RADIANS = Math.PI / 16;
const SHORTEST_STEP_M = SKETCH_LIMITS.shortestEdgeM * 1.5;

const stepsFor = (radius, sweep, least) =>
  clamp(
    Math.floor((radius * sweep) / SHORTEST_STEP_M),
    least,
    Math.max(8, Math.ceil(sweep / STEP_RADIANS)),
  );

const arcOf = (chord, rise) => ({
  radius: (chord * chord) / (8 * rise) + rise / 2,
  sweep: 4 * Math.atan((2 * rise) / chord),
});

export const arcLengthOf = (chord, rise) => {
  if (!rise || !chord) {
    return chord;
  }
  const {radius, sweep} = arcOf(chord, Math.abs(rise));
  return radius * sweep;
};

/**
 * The points between `from` and `to` on an arc. `rise` is the distance from the middle of
 * the chord to the arc. A positive rise bulges to the left when going from `from` to `to`
 * on screen.
 */
export const arcPoints = (from, to, rise) => {
  const chord = distance(from, to);
  if (!rise || !chord) {
    return [];
  }
  const {radius, sweep} = arcOf(chord, Math.abs(rise));
  const steps = stepsFor(radius, sweep, 1);
  const step = sweep / steps;
  const along = directionOf(from, to);
  const sense = Math.sign(rise);
  const centre = stepFrom(
    between(from, to),
    {x: along.y, y: -along.x},
    rise - sense * radius,
  );
  // Points exactly on the arc would enclose too little area, so they sit slightly outside
  // it. `radiusFactor` makes the triangles' total area equal the sector's.
  const wanted = sweep / Math.sin(step);
  const radiusFactor = wanted / (1 + Math.sqrt(1 + (steps - 2) * wanted));
  const start = headingOf(centre, from);
  return Array.from({length: steps - 1}, (_, i) =>
    stepFrom(
      centre,
      towards(start + sense * step * (i + 1)),
      radius * radiusFactor,
    ),
  );
};

/** A circle centred on the origin. */
export const circlePoints = diameter => {
  const steps = stepsFor(diameter / 2, 2 * Math.PI, 4);
  const step = (2 * Math.PI) / steps;
  const radius = (diameter / 2) * Math.sqrt(step / Math.sin(step));
  return Array.from({length: steps}, (_, i) =>
    stepFrom({x: 0, y: 0}, towards(step * (i + 0.5)), radius),
  );
};
