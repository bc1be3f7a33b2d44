// Adds and removes a sketch's drawings: walls raised from its floor plan, and walls drawn
// on their own.
import {SKETCH_LIMITS} from '../limits.js';
import {blankFace} from '../sketch/blank.js';

/**
 * Sets which edges of the floor have tiled walls. A wall that was already tiled keeps its
 * features.
 */
export const raiseWalls = (sketch, edgeIds, tilingHeightM) => ({
  sketch: {
    ...sketch,
    tilingHeightM,
    walls: edgeIds.map(
      edgeId =>
        sketch.walls.find(wall => wall.edgeId === edgeId) ?? {
          edgeId,
          heightM: null,
          features: [],
        },
    ),
  },
});

export const addDrawing = sketch => {
  if (sketch.faces.length >= SKETCH_LIMITS.drawings) {
    return {problem: `An area holds up to ${SKETCH_LIMITS.drawings} drawings.`};
  }
  const face = blankFace(`face-${sketch.nextId}`);
  return {
    sketch: {
      ...sketch,
      faces: [...sketch.faces, face],
      nextId: sketch.nextId + 1,
    },
    faceId: face.id,
  };
};

/** Must not be called for a sketch's only drawing, or for a floor that has walls. */
export const removeDrawing = (sketch, {stored}) => {
  const faces = sketch.faces.filter(face => face !== stored);
  const walls = sketch.walls.filter(wall => wall !== stored);
  return {sketch: {...sketch, faces, walls}, faceId: faces[0].id};
};
