// What the tiler should know about a face, in one sentence.
import {formatLength} from '../formatLength.js';

const NOTICEABLE_M = 0.001;

const OPENINGS = ['door', 'window', 'niche'];

// An opening may rise above the tiling. Past an end, its wall has been split or shortened.
const overhangOn = ({features, points: outline}) => {
  const ends = outline.map(({x}) => x);
  const isPastAnEnd = ({x}) =>
    x < Math.min(...ends) - NOTICEABLE_M ||
    x > Math.max(...ends) + NOTICEABLE_M;
  return features.find(
    ({kind, points}) => OPENINGS.includes(kind) && points.some(isPastAnEnd),
  );
};

/** `{tone, text, edges, key}` or null. `key` is the measure to look at again. */
export const findingOn = (face, lengthUnit) => {
  const {fault, fit, edges} = face;
  if (!edges.length) {
    return null;
  }
  if (fault) {
    return {
      tone: 'error',
      text: fault.problem,
      edges: fault.edges,
      featureId: fault.featureId,
    };
  }
  if (fit.slip) {
    const {id, name, index} = edges[fit.slip.edge];
    return {
      tone: 'warning',
      text: `The lengths miss closing by ${formatLength(fit.gapM, lengthUnit)}. Check ${name}: ${formatLength(fit.slip.lengthM, lengthUnit)} would close them.`,
      edges: [index],
      key: `edge:${id}`,
    };
  }
  const slipped = face.features.find(feature => feature.fit?.slip);
  if (slipped) {
    return {
      tone: 'warning',
      text: `The sides of ${slipped.name} miss closing by ${formatLength(slipped.fit.gapM, lengthUnit)}.`,
      edges: [slipped.fit.slip.edge],
      featureId: slipped.id,
    };
  }
  const overhang = face.surface === 'wall' && overhangOn(face);
  if (overhang) {
    return {
      tone: 'warning',
      text: `${overhang.name} runs past the end of ${face.name}, and only the part on it counts.`,
      edges: [],
    };
  }
  const idle = face.deductions.find(({areaM2}) => areaM2 < 1e-6);
  const isPinned = face.diagonals.length >= edges.length - 3;
  const text = [
    fit.gapM >= NOTICEABLE_M &&
      `Out of square by ${formatLength(fit.gapM, 'mm')}.`,
    fit.bendDegrees >= 0.05 &&
      `Corners bend by up to ${fit.bendDegrees.toFixed(1)}°.`,
    fit.gapM >= NOTICEABLE_M && !isPinned && 'Diagonals pin the true shape.',
    fit.diagonalMissM >= NOTICEABLE_M &&
      `The diagonals disagree by ${formatLength(fit.diagonalMissM, 'mm')}.`,
    idle && `${idle.name} takes nothing off where it stands.`,
  ]
    .filter(Boolean)
    .join(' ');
  return text ? {tone: 'info', text, edges: []} : null;
};
