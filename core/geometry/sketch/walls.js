// A wall raised from an edge of the floor plan, as seen from inside the room.
// Its width is always that edge's length, so it follows a remeasured floor.
import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {regionOf, regionWithin} from '../clipping.js';
import {arcLengthOf} from '../curves.js';
import {ringFault} from '../measureArea.js';
import {boundsOf, rectanglePoints} from '../polygons.js';
import {stepFrom} from '../vectors.js';
import {wallOptionsOf} from './defaults.js';
import {kindOfFeature, newFeature} from './featureKinds.js';
import {edgesOf} from './outline.js';
import {gapBetween, stretchAlong} from './placing.js';

// A bath or unit this close to a wall hides it, so that part is not tiled.
export const AGAINST_M = 0.05;

export const WALL_SIDES = {top: 1, right: 2, floor: 3, left: 4};

export const wallIdOf = edgeId => `wall-${edgeId}`;

/** The stored floor that has this edge. */
export const floorWithEdge = ({faces}, edgeId) =>
  faces.find(face => face.corners.some(corner => corner.id === edgeId));

/** The stored walls that stand on a stored floor. */
export const wallsRaisedFrom = (sketch, floor) =>
  sketch.walls.filter(wall => floorWithEdge(sketch, wall.edgeId) === floor);

/** How high a wall's drawing is: its tiling, or the whole wall if it has none. */
export const wallHeightOf = (wall, {tilingHeightM}, ceilingM) =>
  wallOptionsOf(wall).isTiled ? (wall.heightM ?? tilingHeightM) : ceilingM;

/** The point on the floor plan that is `x` from the left end of an edge's wall. */
export const planPointAt = ({start, along, lengthM, riseM}, x) =>
  stepFrom(start, along, (x * lengthM) / arcLengthOf(lengthM, riseM));

export const wallOutlineOf = memoizeByRef((edge, heightM) => {
  const points = rectanglePoints(
    arcLengthOf(edge.lengthM, edge.riseM),
    heightM,
  );
  const [left, right] =
    edge.start === edge.from ? [edge.from, edge.to] : [edge.to, edge.from];
  const letters = ['', '', right.letter, left.letter];
  const corners = points.map((point, i) => ({
    ...point,
    id: i + 1,
    letter: letters[i],
  }));
  const sides = Object.entries(WALL_SIDES);
  return {
    corners,
    points,
    edges: edgesOf(corners, i => ({
      id: sides[i][1],
      name: `the ${sides[i][0]}`,
      state: i % 2 ? 'typed' : edge.state,
    })),
    diagonals: [],
    fit: {},
    scale: 1,
    bounds: boundsOf(points),
    fault: ringFault(points),
    // Features are stored from the floor up, so a new height moves none of them.
    toTrue: ({x, y}) => ({x, y: y + heightM}),
    toRough: ({x, y}) => ({x, y: y - heightM}),
  };
});

const bandAlong = ({start, along, inward, lengthM}) => {
  const end = stepFrom(start, along, lengthM);
  return [
    start,
    end,
    stepFrom(end, inward, AGAINST_M),
    stepFrom(start, inward, AGAINST_M),
  ];
};

/** For each of a floor's edges, the `{near, far}` stretches that a feature stands against. */
export const stretchesAgainst = memoizeByRef((feature, edges) =>
  edges.map(edge =>
    edge.riseM || gapBetween(feature.points, edge) >= AGAINST_M
      ? []
      : regionWithin(regionOf([feature.points]), [bandAlong(edge)]).map(ring =>
          stretchAlong(ring, edge),
        ),
  ),
);

/** With no height typed, a stub wall or a tiled pillar goes up to the ceiling. */
export const standingHeightOf = (feature, ceilingM) => {
  const {build, tiledWithWalls} = kindOfFeature(feature);
  const reachesCeiling =
    build === 'wall' && (tiledWithWalls || feature.isTiled);
  return Math.min(feature.heightM || (reachesCeiling ? ceilingM : 0), ceilingM);
};

/** The zone of the walls behind a bath or a tray. */
export const zoneBehind = ({id, kind}) => ({
  zoneId: `zone-${id}`,
  name: kind === 'bath' ? 'Bath walls' : 'Shower walls',
});

/**
 * What the floor's fittings do to the wall on one edge, as features of that wall: a cut-out
 * where one hides it, and a zone up to the ceiling where it is tiled behind one.
 */
export const featuresFromFloor = (floor, edge, heightM, ceilingM) =>
  floor.features.flatMap(feature => {
    const hidesM =
      feature.role === 'cutout' ? standingHeightOf(feature, ceilingM) : 0;
    if (!hidesM && !feature.tilesBehind) {
      return [];
    }
    return stretchesAgainst(feature, floor.edges)[edge.index].flatMap(
      ({near, far}, i) => {
        const standing = (kind, word, depthM, fields) =>
          newFeature(kind, `${word}-${feature.id}-${i}`, {
            isFromFloor: true,
            floorFeatureId: feature.id,
            x: (near + far) / 2,
            y: heightM - depthM / 2,
            widthM: far - near,
            depthM,
            points: rectanglePoints(far - near, depthM, near, heightM - depthM),
            ...fields,
          });
        return [
          hidesM > 0 && standing('box', 'hidden', hidesM, {name: feature.name}),
          feature.tilesBehind &&
            standing('panel', 'behind', ceilingM, {
              ...zoneBehind(feature),
              // Its name goes high up, clear of the bath and of the top of the tiling.
              y: heightM - 0.8 * ceilingM,
            }),
        ].filter(Boolean);
      },
    );
  });
