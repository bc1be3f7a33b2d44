// A tiled wall whose edge is split: each piece is tiled as it was, and what is on it stays where it stood.
import {TOUCHING_M} from '../limits.js';
import {boundsOf} from '../polygons.js';
import {faceOf} from '../sketch/faces.js';
import {shapeOfFeature} from '../sketch/featureKinds.js';
import {stretchAlong} from '../sketch/placing.js';
import {WALL_SIDES, wallIdOf} from '../sketch/walls.js';
import {leastBy} from '../vectors.js';
import {featureOn} from './changes.js';

/** The walls once `edge` has gained the corners `added`. */
export const splitWalls = (sketch, edge, added) => {
  const whole = sketch.walls.find(wall => wall.edgeId === edge.id);
  if (!whole) {
    return sketch.walls;
  }
  const face = faceOf({sketch}, wallIdOf(edge.id));
  const ends = [edge.from, ...added, edge.to];
  const pieces = ends.slice(0, -1).map((from, at) => ({
    edgeId: from.id,
    ...stretchAlong([from, ends[at + 1]], edge),
  }));
  const facing = pieces.filter(({near, far}) => far - near > TOUCHING_M);
  const pieceAt = x =>
    leastBy(facing, ({near, far}) => Math.max(near - x, x - far));

  const partOn = piece => feature => {
    if (shapeOfFeature(feature) === 'strip') {
      return feature;
    }
    const {x, points} = featureOn(face, feature.id);
    const losesLeft = piece.near > TOUCHING_M;
    const losesRight = piece.far < edge.lengthM - TOUCHING_M;
    const lostSides = [losesLeft && WALL_SIDES.left, WALL_SIDES.right];
    const holds = feature.holds.filter(
      ({edgeId}) => !lostSides.includes(edgeId),
    );
    // The new corners are only rough, so it keeps its distance from the end that is true.
    if (!losesRight) {
      const distanceM = Math.max(edge.lengthM - boundsOf(points).right, 0);
      holds.push({edgeId: WALL_SIDES.right, distanceM});
    }
    return pieceAt(x) === piece
      ? {...feature, x: x - piece.near, holds: holds.slice(-2)}
      : [];
  };
  return [
    ...sketch.walls.filter(wall => wall !== whole),
    ...pieces.map(piece => ({
      ...whole,
      edgeId: piece.edgeId,
      features: whole.features.flatMap(partOn(piece)),
    })),
  ];
};
