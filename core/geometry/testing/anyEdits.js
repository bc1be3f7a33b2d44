// Generates random sequences of sketch edits for property tests.
import fc from 'fast-check';

import * as editor from '../editor.js';
import {rectanglePoints} from '../polygons.js';
import {sketchArea} from '../sketch/examples.js';
import {faceOf, facesOf} from '../sketch/faces.js';
import {metres} from './shapes.js';

const pick = (items, n) => items[n % items.length];

const onOutline = edit => (area, face, given) =>
  !face.floorEdge && edit(area.sketch, face, given);

const onFeature = edit => (area, face, given) => {
  const feature = pick(face.stored.features, given.n);
  return feature && edit(area.sketch, face, feature.id, given);
};

const options = ({n}) => ({snap: pick([90, 45, 0], n), reachM: 0.1});
const gripOf = (face, {n}) => ({index: n % face.corners.length});

const typeInto = (measures, {n, lengthM}) => {
  const {range = {}, set} = pick(measures, n);
  return set(editor.clamp(lengthM, range.min ?? 0.01, range.max ?? 50));
};

const EDITS = [
  (area, face, given) => typeInto(editor.outlineMeasures(area, face), given),
  (area, face, {n}) => {
    const measure = pick(editor.outlineMeasures(area, face), n);
    return measure.canClear && measure.set(null);
  },
  onOutline((s, face, given) =>
    editor.dragEdge(s, face, gripOf(face, given), given.shift, options(given)),
  ),
  onOutline((s, face, given) =>
    editor.dragCorner(
      s,
      face,
      gripOf(face, given),
      given.shift,
      options(given),
    ),
  ),
  onOutline((s, face, {n}) => editor.addCorner(s, face, pick(face.edges, n))),
  onOutline((s, face, {n}) =>
    editor.pushNotch(s, face, pick(face.edges, n), {isAlcove: n > 50}),
  ),
  onOutline((s, face, {n}) =>
    editor.removeCorner(s, face, n % face.corners.length),
  ),
  onOutline((s, face, {n, shift}) => {
    const measure = editor.measureBetween(
      s,
      face,
      0,
      1 + (n % (face.corners.length - 1)),
    );
    return typeInto([measure], {n, lengthM: measure.valueM + shift.x / 20});
  }),
  (area, face, given) =>
    !face.floorEdge &&
    typeInto(
      [
        editor.measureAt(
          area,
          face,
          `rise:${pick(face.edges, given.n).id}:out`,
        ),
      ],
      {...given, lengthM: given.lengthM / 10},
    ),
  (area, face, {n}) => {
    const kinds = Object.entries(editor.FEATURE_KINDS).filter(([, kind]) =>
      kind.surfaces.includes(face.surface),
    );
    const [kind, {shape}] = pick(kinds, n);
    return shape === 'drawn'
      ? editor.addDrawnFeature(
          area.sketch,
          face,
          kind,
          rectanglePoints(1, 0.5, 0.5, 0),
        )
      : editor.addFeature(area.sketch, face, kind);
  },
  onFeature((s, face, featureId, given) =>
    editor.dragFeature(s, face, {featureId}, given.shift, options(given)),
  ),
  onFeature((s, face, id, {n}) => editor.turnFeature(s, face, id, n * 15)),
  onFeature(editor.duplicateFeature),
  onFeature(editor.removeFeature),
  onFeature((s, face, id, given) =>
    typeInto(
      editor.featureMeasures(s, face, editor.featureOn(face, id)),
      given,
    ),
  ),
  (area, _, {lengthM}) =>
    editor.raiseWalls(
      area.sketch,
      faceOf(area).edges.map(edge => edge.id),
      lengthM,
    ),
];

const steps = fc.record({
  edit: fc.nat(EDITS.length - 1),
  face: fc.oneof(fc.constant(0), fc.nat(9)),
  n: fc.nat(100),
  lengthM: metres(0.1, 6),
  shift: fc.record({x: metres(-1.5, 1.5), y: metres(-1.5, 1.5)}),
});

const frozen = value => {
  Object.values(value).forEach(
    part => part && typeof part === 'object' && frozen(part),
  );
  return Object.freeze(value);
};

/** Every area that a run of edits passes through, frozen so that none can be altered. */
export const editedAreas = fc
  .tuple(
    fc.constantFrom('rectangle', 'l', 'u', 't', 'bay', 'cutCorner'),
    fc.array(steps, {minLength: 4, maxLength: 20, size: 'max'}),
  )
  .map(([shape, run]) =>
    run.reduce(
      (areas, step) => {
        const area = areas.at(-1);
        const {sketch} =
          EDITS[step.edit](area, pick(facesOf(area), step.face), step) || {};
        return sketch
          ? [...areas, {surface: 'floor', sketch: frozen(sketch)}]
          : areas;
      },
      [sketchArea().outline(shape).named('')],
    ),
  );
