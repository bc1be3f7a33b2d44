// Where a feature is put when it is first added, and how it snaps to edges when dragged.
import {deductionsOf} from '../clipping.js';
import {before, centreOf} from '../polygons.js';
import {kindOfFeature, shapeOfFeature} from '../sketch/featureKinds.js';
import {
  degreesOf,
  gapBetween,
  placeFeature,
  stretchAlong,
} from '../sketch/placing.js';
import {between, cross, leastBy, plus, stepFrom} from '../vectors.js';

const against = edge => ({edgeId: edge.id, distanceM: 0});

export const areAtAnAngle = (a, b) => Math.abs(cross(a.along, b.along)) > 0.3;

// How far to slide a feature along its wall so that one end lines up with a nearby corner.
const slideToCorner = (points, edge, reachM) => {
  const {near, far} = stretchAlong(points, edge);
  const slides = [0, edge.lengthM].flatMap(end => [end - near, end - far]);
  return leastBy(slides, Math.abs, reachM) ?? 0;
};

/** The `x`, `y` and `holds` to store for a feature dropped with its centre at `at`. */
export const snapFeature = (face, feature, at, reachM) => {
  const loose = {...feature, ...face.toRough(at), holds: []};
  const {points} = placeFeature(loose, face.outline);
  const isStrip = shapeOfFeature(feature) === 'strip';
  const gapTo = edge => Math.abs(gapBetween(points, edge));
  const near = face.edges.filter(edge => {
    if (
      edge.riseM ||
      gapTo(edge) > reachM ||
      (isStrip && edge.inward.x ** 2 > 0.5)
    ) {
      return false;
    }
    const stretch = stretchAlong(points, edge);
    return stretch.far > 0 && stretch.near < edge.lengthM;
  });
  const first = leastBy(near, gapTo);
  const second =
    first &&
    leastBy(
      near.filter(edge => areAtAnAngle(edge, first)),
      gapTo,
    );
  const rest =
    first && !second
      ? stepFrom(at, first.along, slideToCorner(points, first, reachM))
      : at;
  return {
    ...face.toRough(rest),
    holds: [first, second].filter(Boolean).map(against),
  };
};

const USUAL_SILL_M = 0.9;
const SPOTS_TRIED = 24;

const cornerSpots = face =>
  face.edges.slice(0, SPOTS_TRIED).flatMap((edge, i) => {
    const {edges} = face;
    const behind =
      edge.start === edge.from
        ? before(edges, i)
        : edges[(i + 1) % edges.length];
    const isInside = cross(behind.along, edge.along) > 0.3;
    return isInside && !edge.riseM && !behind.riseM
      ? {
          at: edge.start,
          turn: face.surface === 'wall' ? 0 : degreesOf(edge),
          holds: [against(edge), against(behind)],
        }
      : [];
  });

const middleSpots = ({bounds}) =>
  [0, -0.2, 0.2].flatMap(down =>
    [0, -0.25, 0.25, -0.38, 0.38].map(across => ({
      at: plus(centreOf(bounds), {
        x: across * bounds.width,
        y: down * bounds.height,
      }),
      turn: 0,
      holds: [],
    })),
  );

const floorSpots = face =>
  face.edges
    .filter(edge => edge.inward.y < -0.9)
    .slice(0, 4)
    .flatMap(edge =>
      [0.5, 0.25, 0.75].map(share => ({
        at: between(edge.from, edge.to, share),
        turn: 0,
        holds: [against(edge)],
      })),
    );

// A window goes at the usual sill height, even on a half-tiled wall where most of it is
// then above the tiling.
const sillSpots = (face, {depthM}) =>
  middleSpots(face).map(spot => ({
    ...spot,
    at: {...spot.at, y: face.bounds.bottom - USUAL_SILL_M - depthM / 2},
  }));

// On a wall, try the bottom corners first, because a shower starts at the floor.
const standingCornerSpots = face =>
  face.surface === 'wall'
    ? cornerSpots(face).sort((a, b) => b.at.y - a.at.y || a.at.x - b.at.x)
    : cornerSpots(face);

const orMiddle = spotsOn => face => [...spotsOn(face), ...middleSpots(face)];

const SPOTS = {
  corner: orMiddle(standingCornerSpots),
  floor: orMiddle(floorSpots),
  middle: middleSpots,
  // A wall drawn on its own may start at a worktop, so a sill's height on it is unknown.
  sill: (face, feature) =>
    face.floorEdge ? sillSpots(face, feature) : middleSpots(face),
};

/**
 * Places a new feature at whichever usual spot leaves most of it inside the outline and
 * clear of other features. Ties go to the earlier spot.
 */
export const placeAtUsualSpot = (face, feature) => {
  const others = face.features
    .filter(other => (other.role === 'zone') === (feature.role === 'zone'))
    .map(other => other.points);
  const spots = SPOTS[kindOfFeature(feature).stands](face, feature).map(
    ({at, turn, holds}) => ({
      ...feature,
      ...face.toRough(at),
      turn: holds.length ? turn : feature.turn,
      holds,
    }),
  );
  return leastBy(spots, (spot, i) => {
    const {points} = placeFeature(spot, face.outline);
    const covered = deductionsOf(face.points, [...others, points]);
    return i * 1e-4 - covered[others.length];
  });
};
