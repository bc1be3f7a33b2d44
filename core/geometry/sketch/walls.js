// A wall raised from an edge of the floor plan, as seen from inside the room.
// Its width is always that edge's length, so it follows a remeasured floor.
import {regionOf, regionWithin} from '../clipping.js';
import {arcLengthOf} from '../curves.js';
import {ringFault} from '../measureArea.js';
import {boundsOf, rectanglePoints} from '../polygons.js';
import {remember} from '../remember.js';
import {stepFrom} from '../vectors.js';
import {newFeature} from './featureKinds.js';
import {edgesOf} from './outline.js';
import {gapBetween, stretchAlong} from './placing.js';

// A bath or unit this close to a wall hides it, so that part is not tiled.
const AGAINST_M = 0.05;

export const WALL_SIDES = {top: 1, right: 2, floor: 3, left: 4};

export const wallIdOf = edgeId => `wall-${edgeId}`;

export const wallOutlineOf = remember((edge, heightM) => {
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

const stretchesAgainst = (feature, edge) => {
  const {start, along, inward, lengthM} = edge;
  const end = stepFrom(start, along, lengthM);
  const band = [
    start,
    end,
    stepFrom(end, inward, AGAINST_M),
    stepFrom(start, inward, AGAINST_M),
  ];
  return regionWithin(regionOf([feature.points]), [band]).map(ring =>
    stretchAlong(ring, edge),
  );
};

/** The parts of a wall that the floor's baths and units hide, as cut-outs. */
export const hiddenPartsOf = (floor, edge, heightM) =>
  floor.features
    .filter(
      feature =>
        feature.role === 'cutout' &&
        feature.heightM > 0 &&
        !edge.riseM &&
        gapBetween(feature.points, edge) < AGAINST_M,
    )
    .flatMap(feature =>
      stretchesAgainst(feature, edge).map(({near, far}, i) => {
        const [widthM, depthM] = [far - near, feature.heightM];
        return newFeature('box', `hidden-${feature.id}-${i}`, {
          name: feature.name,
          isFromFloor: true,
          x: (near + far) / 2,
          y: heightM - depthM / 2,
          widthM,
          depthM,
          points: rectanglePoints(widthM, depthM, near, heightM - depthM),
        });
      }),
    );
