// Sizes that are allowed, but are more likely a misplaced point than a real room.
import {total} from '../clipping.js';
import {formatLength} from '../formatLength.js';
import {roundArea} from '../measureArea.js';
import {boundsOf} from '../polygons.js';

const HIGHEST_WALL_M = 6;
const HIGHEST_FITTING_M = 3.5;
const DEEPEST_REVEAL_M = 0.6;

// The longest side that each kind usually has.
const LONGEST_M = {
  bath: 2.5,
  tray: 2.5,
  quadrant: 1.5,
  island: 6,
  pillar: 2,
  door: 6,
  window: 6,
  niche: 3.5,
  socket: 0.6,
};

const limitsOf = ({kind}, {surface}) => [
  ['widthM', 'wide', LONGEST_M[kind]],
  surface === 'wall'
    ? ['depthM', 'high', Math.min(LONGEST_M[kind] ?? Infinity, HIGHEST_WALL_M)]
    : ['depthM', 'across', LONGEST_M[kind]],
  ['heightM', 'high', HIGHEST_FITTING_M],
  ['returnM', 'deep', DEEPEST_REVEAL_M],
];

const warning = (text, key) => ({tone: 'warning', text, edges: [], key});

const sizeWarning = (name, lengthM, word, key, lengthUnit) =>
  warning(
    `${name} is ${formatLength(lengthM, lengthUnit)} ${word}. Is that right?`,
    key,
  );

/** A finding for the first size on this face that looks mistyped, or null. */
export const unlikelySizeOn = (face, lengthUnit) => {
  const {height} = face.bounds;
  // Until all its edges are known, a drawn wall's height is only a guess.
  const isMeasured =
    face.floorEdge || face.edges.every(edge => edge.state !== 'drawn');
  if (face.surface === 'wall' && isMeasured && height > HIGHEST_WALL_M) {
    const key = face.floorEdge ? 'height' : undefined;
    return sizeWarning(face.name, height, 'high', key, lengthUnit);
  }
  const ceilingM = face.floorEdge ? boundsOf(face.wholeWall).height : 0;
  if (ceilingM > HIGHEST_WALL_M) {
    return sizeWarning('The ceiling', ceilingM, 'high', undefined, lengthUnit);
  }
  for (const feature of face.stored.features) {
    for (const [field, word, mostM] of limitsOf(feature, face)) {
      if (feature[field] > mostM) {
        const key = `${feature.id}:${field}`;
        return sizeWarning(feature.name, feature[field], word, key, lengthUnit);
      }
    }
  }
  const leftM2 = face.grossM2 - total(face.deductions.map(cut => cut.areaM2));
  const isCutOut = face.stored.features.some(({role}) => role === 'cutout');
  return face.isTiled && isCutOut && roundArea(leftM2) <= 0
    ? warning(`The cut-outs leave nothing of ${face.name} to tile.`)
    : null;
};
