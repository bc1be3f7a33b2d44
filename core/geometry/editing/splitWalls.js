// A tiled wall whose edge is split: each piece is tiled as it was, and what is on it stays where it stood.
import {TOUCHING_M} from '../limits.js';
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
    const {x} = featureOn(face, feature.id);
    const lostSides = [
      piece.near > TOUCHING_M && WALL_SIDES.left,
      piece.far < edge.lengthM - TOUCHING_M && WALL_SIDES.right,
    ];
    const holds = feature.holds.filter(
      ({edgeId}) => !lostSides.includes(edgeId),
    );
    return pieceAt(x) === piece ? {...feature, x: x - piece.near, holds} : [];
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
