// Adds and removes a sketch's drawings: walls raised from its floor plan, and walls drawn
// on their own.
import {SKETCH_LIMITS} from '../limits.js';
import {blankFace} from '../sketch/blank.js';
import {tiledWallsOf, wallOptionsOf} from '../sketch/defaults.js';
import {isOpening} from '../sketch/openings.js';
import {floorWithEdge} from '../sketch/walls.js';

export const untiledWall = edgeId => ({
  edgeId,
  heightM: null,
  isTiled: false,
  features: [],
});

/**
 * Sets which edges have tiled walls. A wall that stays tiled keeps its features, and one
 * that does not keeps its doors and windows.
 */
export const raiseWalls = (sketch, edgeIds, tilingHeightM) => {
  const wallOn = edgeId => {
    const {isTiled, ...wall} =
      sketch.walls.find(each => each.edgeId === edgeId) ?? untiledWall(edgeId);
    return wall;
  };
  const bared = sketch.walls
    .filter(wall => !edgeIds.includes(wall.edgeId))
    .map(wall =>
      wallOptionsOf(wall).isTiled
        ? {
            ...wall,
            ...untiledWall(wall.edgeId),
            features: wall.features.filter(isOpening),
          }
        : wall,
    );
  return {
    sketch: {
      ...sketch,
      tilingHeightM,
      walls: [...edgeIds.map(wallOn), ...bared],
    },
  };
};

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

/**
 * Removes a drawing and the walls on it. A raised wall only loses its tiling. Must not be
 * called for a sketch's only drawing, or for the first of its joined rooms.
 */
export const removeDrawing = (sketch, {stored, floorId}) => {
  if (floorId) {
    const others = tiledWallsOf(sketch).filter(wall => wall !== stored);
    return {
      ...raiseWalls(
        sketch,
        others.map(wall => wall.edgeId),
        sketch.tilingHeightM,
      ),
      faceId: floorId,
    };
  }
  const faces = sketch.faces.filter(face => face !== stored);
  const walls = sketch.walls
    .filter(wall => floorWithEdge(sketch, wall.edgeId) !== stored)
    .map(wall => ({
      ...wall,
      features: wall.features.filter(
        ({id}) => id !== stored.doorway?.fromDoorId,
      ),
    }));
  return {sketch: {...sketch, faces, walls}, faceId: faces[0].id};
};
