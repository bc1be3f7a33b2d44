// Hit testing: which corner, edge, feature or label a touch is on.
import {ringAreaOf, ringContains} from '../polygons.js';
import {distance, distanceToSegment, leastBy} from '../vectors.js';
import {toGround} from './view.js';

// Half of a 48-point target.
export const FINGER = 24;

const distanceToEdge = (at, {from, curve, to}) =>
  Math.min(
    ...[from, ...curve].map((point, i) =>
      distanceToSegment(at, point, curve[i] ?? to),
    ),
  );

const outsideBy = (page, {x, y, width, height}) =>
  Math.hypot(
    Math.max(Math.abs(page.x - x) - width / 2, 0),
    Math.max(Math.abs(page.y - y) - height / 2, 0),
  );

// Each target has `off`, its distance from the touch in points, and a `bias`. The lowest
// sum wins, so a negative bias lets a small target beat a larger one that overlaps it.
const shapeTargets = (corners, edges, featureId, at, scale) => [
  ...corners.map((corner, index) => ({
    hit: {kind: 'corner', index, featureId},
    off: distance(at, corner) * scale,
    bias: -14,
  })),
  ...edges.map(edge => ({
    hit: {kind: 'edge', index: edge.index, featureId},
    off: distanceToEdge(at, edge) * scale,
    bias: 0,
  })),
];

const featureTarget = (feature, at, scale, isChosen) => ({
  hit: {kind: 'feature', featureId: feature.id},
  off: ringContains(feature.points, at) ? 0 : distance(at, feature) * scale,
  bias: (isChosen ? -4 : 6) + Math.min(ringAreaOf(feature.points), 10) / 10,
});

/**
 * `{kind: 'corner' | 'edge' | 'feature' | 'label', index, featureId, key}` or null. Pass
 * `labels` for a tap. Leave them out for a drag, which grabs what is under them.
 */
export const hitAt = (face, view, page, options) => {
  const {featureId, labels = [], cornersOnly} = options;
  const at = toGround(view, page);
  const {scale} = view;
  const chosen = face.features.find(feature => feature.id === featureId);
  const targets = [
    ...labels
      .filter(({kind}) => kind !== 'corner' && kind !== 'name')
      .map(label => {
        const off = outsideBy(page, label);
        // A label is already half a touch target high, so it gets less margin.
        return {
          hit: {kind: 'label', key: label.key},
          off: off * 1.6,
          bias: off ? -2 : -40,
        };
      }),
    ...(chosen?.edges
      ? shapeTargets(chosen.points, chosen.edges, featureId, at, scale).map(
          target => ({...target, bias: target.bias - 12}),
        )
      : []),
    ...(face.floorEdge
      ? []
      : shapeTargets(face.corners, face.edges, null, at, scale)),
    ...face.features
      .filter(feature => !feature.isFromFloor)
      .map(feature => featureTarget(feature, at, scale, feature === chosen)),
  ].filter(({hit}) => !cornersOnly || hit.kind === 'corner');
  const reach = cornersOnly ? 2 * FINGER : FINGER;
  return (
    leastBy(targets, ({off, bias}) => (off <= reach ? off + bias : NaN))?.hit ??
    null
  );
};
