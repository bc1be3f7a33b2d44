// The distances from a feature to the edges that it faces.
import {TOUCHING_M} from '../limits.js';
import {sharesAcross} from '../stretches.js';
import {
  dot,
  leastBy,
  minus,
  plus,
  stepFrom,
  toRadians,
  towards,
} from '../vectors.js';
import {shapeOfFeature} from './featureKinds.js';
import {gapBetween} from './placing.js';

// The point to look from when finding the edges that a feature faces. A window's centre can
// be above the tiling, so the point is moved down to be inside the wall.
const viewpointOf = ({bounds}, {x, y}) => ({
  x,
  y: Math.max(y, bounds.top + 0.001),
});

const facedEdges = (face, feature) =>
  (shapeOfFeature(feature) === 'strip' ? [90, 270] : [180, 90, 0, 270]).map(
    degrees => {
      const look = towards(toRadians(feature.turn + degrees));
      const from = viewpointOf(face, feature);
      const reaches = sharesAcross(from, plus(from, look), face.corners);
      return leastBy(face.edges, (edge, i) =>
        reaches[i] > 0 && dot(edge.inward, look) < -0.5 ? reaches[i] : NaN,
      );
    },
  );

/** `[{edge, gapM, isHeld, from, to}]`, where `from` and `to` draw the gap. */
export const gapsOf = (face, feature) => {
  const held = feature.holds.map(hold => hold.edgeId);
  const edges = new Set([
    ...facedEdges(face, feature),
    ...face.edges.filter(edge => held.includes(edge.id)),
  ]);
  return [...edges]
    .filter(edge => edge && !edge.riseM)
    .map(edge => {
      const gapM = gapBetween(feature.points, edge);
      const reach = dot(minus(feature, edge.from), edge.inward);
      const from = stepFrom(feature, edge.inward, -reach);
      const to = stepFrom(from, edge.inward, gapM);
      const isHeld = held.includes(edge.id);
      return {edge, gapM, isHeld, from, to};
    })
    .filter(({gapM}) => gapM > -TOUCHING_M);
};
