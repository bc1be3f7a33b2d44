// The sizes of a feature, and its distances from the edges that it faces.
import {ceilingOf} from '../sketch/defaults.js';
import {kindOfFeature, shapeOfFeature} from '../sketch/featureKinds.js';
import {gapsOf} from '../sketch/gaps.js';
import {SMALLEST_FEATURE_M} from '../sketch/schema.js';
import {standingHeightOf} from '../sketch/walls.js';
import {changedById} from './changes.js';
import {changeFeature} from './features.js';
import {resizeFeature} from './resizing.js';
import {areAtAnAngle} from './snapping.js';

const DEEPEST_RETURN_M = 1.5;
const PLAIN_KINDS = ['box', 'drawn'];

const DEPTH_WORDS = {box: 'depth', wall: 'thickness'};

const sizeWords = (feature, surface) =>
  ({round: {widthM: 'diameter'}, strip: {depthM: 'height'}, drawn: {}})[
    shapeOfFeature(feature)
  ] ??
  (surface === 'wall'
    ? {widthM: 'width', depthM: 'height'}
    : {
        widthM: 'length',
        depthM:
          DEPTH_WORDS[
            kindOfFeature(feature).goesOnWall && kindOfFeature(feature).build
          ] ?? 'width',
      });

const fieldMeasure = (sketch, face, feature, field, words, range) => ({
  key: `${feature.id}:${field}`,
  label: `${feature.name} ${words}`,
  valueM: feature[field],
  state: 'typed',
  range,
  set: value => resizeFeature(sketch, face, feature.id, {[field]: value}),
});

const sideMeasure = (sketch, face, feature, edge) => ({
  key: `${feature.id}:edge:${edge.id}`,
  label: `${feature.name} side ${edge.index + 1}`,
  valueM: edge.lengthM,
  state: edge.state,
  canClear: edge.state === 'typed',
  set: lengthM =>
    resizeFeature(sketch, face, feature.id, {
      corners: changedById(feature.corners, edge.id, {lengthM}),
    }),
});

// A distance replaces any from the opposite side and keeps one at an angle to it. For
// example, "from the left wall" replaces "from the right" and keeps "from the top".
const gapMeasure = (sketch, face, feature, {edge, gapM, isHeld, from, to}) => ({
  key: `${feature.id}:gap:${edge.id}`,
  label: `${feature.name} from ${edge.name}`,
  line: [edge.from, edge.to],
  span: [from, to],
  valueM: Math.max(gapM, 0),
  state: isHeld ? 'typed' : 'drawn',
  range: {min: 0},
  canClear: isHeld,
  set: distanceM => {
    const across = feature.holds.filter(({edgeId}) => {
      const other = face.edges.find(each => each.id === edgeId);
      return other && areAtAnAngle(edge, other);
    });
    const added = distanceM === null ? [] : [{edgeId: edge.id, distanceM}];
    const holds = [...across.slice(-1), ...added];
    return changeFeature(sketch, face, feature.id, {holds});
  },
});

const heightWords = (sketch, feature) => {
  const valueM =
    feature.heightM || standingHeightOf(feature, ceilingOf(sketch));
  if (valueM > feature.heightM) {
    return {valueM, hint: 'to the ceiling'};
  }
  return {
    hint: kindOfFeature(feature).tiledWithWalls
      ? null
      : 'it hides the wall to here',
  };
};

export const hasReturn = (face, {kind, role}) =>
  face.surface === 'wall' &&
  (role === 'niche' ||
    (role === 'cutout' && kindOfFeature({kind}).opens === true));

export const featureMeasures = (sketch, face, feature) => {
  const field = (...rest) => fieldMeasure(sketch, face, feature, ...rest);
  const depthWords = feature.role === 'niche' ? 'depth' : 'reveal depth';
  const mayHideWall = face.surface === 'floor' && feature.role === 'cutout';
  const sizes = [
    ...Object.entries(sizeWords(feature, face.surface)).map(([name, words]) =>
      field(name, words, {min: SMALLEST_FEATURE_M}),
    ),
    ...(feature.edges ?? []).map(edge =>
      sideMeasure(sketch, face, feature, edge),
    ),
  ];
  const depths = [
    ...(hasReturn(face, feature)
      ? [field('returnM', depthWords, {min: 0, max: DEEPEST_RETURN_M})]
      : []),
    ...(mayHideWall
      ? [
          {
            ...field('heightM', 'height', {min: 0}),
            ...heightWords(sketch, feature),
          },
        ]
      : []),
  ];
  const gaps = gapsOf(face, feature).map(gap =>
    gapMeasure(sketch, face, feature, gap),
  );
  // Nobody expects a plain shape to ask for a third size, so its place comes first.
  return PLAIN_KINDS.includes(feature.kind)
    ? [...sizes, ...gaps, ...depths]
    : [...sizes, ...depths, ...gaps];
};
