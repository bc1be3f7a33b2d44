// Finished areas for the sample business and for tests, made by the same edits
// that a tiler's taps make.
import {addDrawing, raiseWalls} from '../editing/drawings.js';
import {addFeature} from '../editing/features.js';
import {measureAt} from '../editing/measures.js';
import {startOutline} from '../editing/reshaping.js';
import {
  addOnWall,
  joinRoom,
  setStairs,
  switchRuns,
  tileFitting,
} from '../editing/room.js';
import {STARTING_SHAPES} from '../editing/startingShapes.js';
import {blankSketch} from './blank.js';
import {areaFieldsOf, faceOf} from './faces.js';

/** Builds an area step by step. Each step throws where the edit is refused. */
export const sketchArea = (surface = 'floor') => {
  const area = {surface, sketch: blankSketch()};
  let faceId;
  let featureId;
  const typeAll = measures =>
    Object.entries(measures).reduce(
      (built, [key, metres]) => built.type(`${featureId}:${key}`, metres),
      steps,
    );
  const steps = {
    edit: makeEdit => {
      const result = makeEdit(area.sketch, faceOf(area, faceId));
      if (result.problem) {
        throw new Error(result.problem);
      }
      area.sketch = result.sketch;
      faceId = result.faceId ?? faceId;
      featureId = result.featureId ?? featureId;
      return steps;
    },
    on: id => steps.edit(sketch => ({sketch, faceId: id})),
    type: (key, metres) =>
      steps
        .edit((_, face) => measureAt(area, face, key).set(metres))
        .edit((sketch, {fit}) => ({sketch, problem: fit.problem})),
    /** A starting shape's name or some points, then lengths from the first edge on. */
    outline: (shape, lengths = []) => {
      const points = STARTING_SHAPES[shape]?.points ?? shape;
      steps.edit((sketch, face) => startOutline(sketch, face, points));
      lengths.forEach(
        (metres, i) => metres && steps.type(`edge:${i + 1}`, metres),
      );
      return steps;
    },
    add: (kind, measures = {}) => {
      steps.edit((sketch, face) => addFeature(sketch, face, kind));
      return typeAll(measures);
    },
    walls: (edgeIds, heightM) =>
      steps.edit(sketch => raiseWalls(sketch, edgeIds, heightM)),
    ceiling: ceilingM =>
      steps.edit(sketch => ({sketch: {...sketch, ceilingM}})),
    /** Sets any of `isTiled` and `tilesBehind` on the last thing added. */
    tile: switches =>
      steps.edit((sketch, face) =>
        tileFitting(sketch, face, featureId, switches),
      ),
    /** Puts something on a wall of the floor in view, and takes its measures there. */
    onWall: (edgeId, kind, measures = {}) => {
      const floorId = faceOf(area, faceId).id;
      steps.edit((sketch, face) =>
        addOnWall(
          sketch,
          face,
          kind,
          face.edges.find(edge => edge.id === edgeId),
        ),
      );
      return typeAll(measures).on(floorId);
    },
    /** Joins a room to the floor in view, through its edge at `index`, and moves on to it. */
    join: (index, room) =>
      steps.edit((sketch, face) =>
        joinRoom(sketch, face, face.edges[index], null, room),
      ),
    stairs: flight =>
      steps.edit((sketch, face) => setStairs(sketch, face, flight)),
    lengths: (key, isOn) => steps.edit(sketch => switchRuns(sketch, key, isOn)),
    count: count => steps.edit(sketch => ({sketch: {...sketch, count}})),
    named: name => ({name, room: name, ...areaFieldsOf(area)}),
  };
  return steps;
};

const bathroom = () =>
  sketchArea()
    .outline('rectangle', [2.4, 1.9, 2.4, 1.9])
    .add('bath')
    .walls([1, 2, 3, 4], 2.35)
    .ceiling(2.35)
    .on('wall-1')
    .add('niche', {'gap:4': 0.55, 'gap:3': 0.9})
    .on('wall-2')
    .add('window', {returnM: 0.15, 'gap:3': 1})
    .on('wall-3')
    .add('door', {widthM: 0.76, depthM: 2, 'gap:4': 0.2})
    .named('Bathroom');

const kitchen = () =>
  sketchArea()
    .outline('l', [5.2, 3.001, 2.26, 1.56, 3.001, 4.52])
    .type('diagonal:2:4', 3.753)
    .type('diagonal:1:4', 4.271)
    .type('diagonal:4:6', 3.345)
    .add('island', {'gap:1': 1.1, 'gap:6': 1.5})
    .named('Kitchen');

const splashback = () =>
  sketchArea('wall')
    .outline('splashback', [1.05, 0.3, 0.9, 0.3, 1.05, 0.45, 3, 0.45])
    .add('socket', {'gap:8': 0.3, 'gap:7': 0.18})
    .add('socket', {'gap:6': 0.3, 'gap:7': 0.18})
    .edit(addDrawing)
    .outline('rectangle', [1.2, 0.45, 1.2, 0.45])
    .add('socket', {'gap:4': 0.2, 'gap:3': 0.18})
    .add('socket', {'gap:2': 0.2, 'gap:3': 0.18})
    .named('Splashback');

/** The fields of three area records; each needs only a `jobId`. */
export const exampleAreas = () => ({
  bathroom: bathroom(),
  kitchen: kitchen(),
  splashback: splashback(),
});
