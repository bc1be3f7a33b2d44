// Dragging a corner or a whole edge. A drag that would change a typed length is refused,
// with a message that names the length.
import {SKETCH_LIMITS} from '../limits.js';
import {edgesOf} from '../sketch/outline.js';
import {diagonalKey} from '../plan/dimensions.js';
import {after, before} from '../polygons.js';
import {drawnFeatureFields, newCorner} from '../sketch/blank.js';
import {
  distance,
  dot,
  meetingOf,
  minus,
  plus,
  stepFrom,
  times,
} from '../vectors.js';
import {
  featureOn,
  fittedCorners,
  typoProblem,
  withCorners,
  withFeature,
} from './changes.js';
import {steppedWalls} from './reshapedWalls.js';
import {isStraightOn, lineUp, lineUpAlong} from './tracing.js';

const UNCHANGED_M = 1e-4;

export const nextCornerId = corners =>
  Math.max(...corners.map(corner => corner.id)) + 1;

// The outline of a face, or of a feature that was drawn on it.
const shapeOn = (sketch, face, featureId) => {
  const feature = featureOn(face, featureId);
  if (!feature) {
    return {
      corners: fittedCorners(face.stored.corners, face.corners),
      edges: face.edges,
      spans: face.diagonals.map(span => ({
        key: diagonalKey(face, span),
        name: span.name,
        ends: [face.corners[span.from], face.corners[span.to]],
      })),
      prefix: '',
      problem: typoProblem(face),
      others: [],
      store: (corners, {steps}) =>
        withCorners(sketch, face, corners, {
          walls: steppedWalls(sketch, face, steps),
        }),
    };
  }
  return {
    corners: fittedCorners(feature.corners, feature.points),
    edges: feature.edges,
    spans: [],
    prefix: `${feature.id}:`,
    others: face.corners,
    store: corners => {
      const drawn = drawnFeatureFields(corners, about =>
        fittedCorners(
          corners,
          about.map(point => times(point, 1 / face.scale)),
        ),
      );
      const fields = {...drawn, ...face.toRough(drawn), turn: 0, holds: []};
      return withFeature(sketch, face, feature.id, fields);
    },
  };
};

const changedTypedLengths = (shape, moved) => {
  const now = new Map(moved.map(corner => [corner.id, corner]));
  const edges = shape.corners.flatMap((corner, i) =>
    corner.lengthM === null
      ? []
      : {
          key: `${shape.prefix}edge:${corner.id}`,
          name: shape.edges[i].name,
          ends: [corner, after(shape.corners, i)],
          moved: [
            now.get(corner.id),
            after(moved, moved.indexOf(now.get(corner.id))),
          ],
        },
  );
  const spans = shape.spans.map(span => ({
    ...span,
    moved: span.ends.map(end => now.get(end.id)),
  }));
  return [...edges, ...spans].filter(
    span =>
      Math.abs(distance(...span.ends) - distance(...span.moved)) > UNCHANGED_M,
  );
};

// Applies the first candidate outline that leaves every typed length unchanged.
const firstAllowed = (shape, candidates, guides) => {
  if (shape.problem) {
    return {problem: shape.problem};
  }
  const allowed = candidates.find(
    ({corners}) => !changedTypedLengths(shape, corners).length,
  );
  if (allowed) {
    const {corners} = allowed;
    const points = edgesOf(corners, i => corners[i]).flatMap(edge => [
      edge.from,
      ...edge.curve,
    ]);
    return {sketch: shape.store(corners, allowed), guides, corners, points};
  }
  const held = changedTypedLengths(shape, candidates[0].corners);
  const names = held.map(span => span.name).join(' and ');
  return {
    problem: `${names} ${held.length > 1 ? 'were typed, so they hold' : 'was typed, so it holds'}.`,
    heldKeys: held.map(span => span.key),
  };
};

// Moves edge `index` so that it passes through `point`. Its ends slide along the
// neighbouring edges. Where a neighbour is parallel to it, a short new edge (a step) joins
// the two.
const slideEdge = ({corners, edges}, index, point) => {
  const {along, inward, from, id} = edges[index];
  const push = dot(minus(point, from), inward);
  const end = (index + 1) % corners.length;
  const slid = (at, neighbour) =>
    meetingOf(point, along, corners[at], neighbour.along);
  const [start, finish] = [
    slid(index, before(edges, index)),
    slid(end, edges[end]),
  ];
  const firstId = nextCornerId(corners);
  const into = [];
  const stepAt = at => {
    into.push(firstId + into.length);
    return newCorner(into[into.length - 1], at);
  };
  const pushed = corner => stepFrom(corner, inward, push);
  const canStep = corners.length + 2 <= SKETCH_LIMITS.corners;
  const hasSteps = canStep && Math.abs(push) >= SKETCH_LIMITS.shortestEdgeM;
  const moved = corners.flatMap((corner, i) => {
    if (i === index) {
      return [
        ...(!start && hasSteps ? [stepAt(corner)] : []),
        {...corner, ...(start ?? (hasSteps ? pushed(corner) : {}))},
        ...(!finish && hasSteps ? [stepAt(pushed(corners[end]))] : []),
      ];
    }
    return i === end && finish ? {...corner, ...finish} : corner;
  });
  return {corners: moved, steps: {edgeId: id, ids: into}};
};

const apartFrom = (shape, index, ...offsets) => [
  ...shape.corners.filter(
    (_, i, {length}) => !offsets.some(o => (index + o + length) % length === i),
  ),
  ...shape.others,
];

/**
 * `grip` is what was grabbed, `{index, featureId}`. `shift` is how far the finger has
 * moved.
 */
export const dragEdge = (sketch, face, grip, shift, {reachM}) => {
  const shape = shapeOn(sketch, face, grip.featureId);
  const {from, inward} = shape.edges[grip.index];
  const {point, guides} = lineUpAlong(
    stepFrom(from, inward, dot(shift, inward)),
    inward,
    Math.abs(inward.x * inward.y) < 0.05
      ? apartFrom(shape, grip.index, 0, 1)
      : [],
    reachM,
  );
  return firstAllowed(shape, [slideEdge(shape, grip.index, point)], guides);
};

/** With snapping on, both edges at the corner move with it and keep their angles. */
export const dragCorner = (sketch, face, grip, shift, {snap, reachM}) => {
  const {index} = grip;
  const shape = shapeOn(sketch, face, grip.featureId);
  const {corners, edges} = shape;
  const runsStraightAt = i =>
    isStraightOn(before(corners, i), corners[i], after(corners, i));
  const previous = (index + corners.length - 1) % corners.length;
  const keepsAngles =
    snap > 0 &&
    corners.length > 3 &&
    ![previous, index, (index + 1) % corners.length].some(runsStraightAt);
  const {point, guides} = lineUp(
    plus(corners[index], shift),
    apartFrom(shape, index, ...(keepsAngles ? [-1, 0, 1] : [0])),
    reachM,
  );
  const withCornerAt = all =>
    all.map((corner, i) => (i === index ? {...corner, ...point} : corner));
  if (!keepsAngles) {
    return firstAllowed(shape, [{corners: withCornerAt(corners)}], guides);
  }
  const slides = [previous, index].map(i => slideEdge(shape, i, point));
  const follow = (i, edge, neighbour) => ({
    ...corners[i],
    ...meetingOf(point, edge.along, corners[i], neighbour.along),
  });
  const both = withCornerAt(corners).map((corner, i) => {
    if (i === previous) {
      return follow(i, edges[i], before(edges, i));
    }
    return i === (index + 1) % corners.length
      ? follow(i, edges[index], edges[i])
      : corner;
  });
  return firstAllowed(shape, [{corners: both}, ...slides], guides);
};
