// The error, warning or note to show the tiler about a face.
import {isSquare, pitchOf} from '../fitting/slants.js';
import {formatLength} from '../formatLength.js';
import {boundsOf} from '../polygons.js';
import {headingOf, toDegrees} from '../vectors.js';
import {reachOf} from './faces.js';
import {unlikelySizeOn} from './unlikelySizes.js';

const NOTICEABLE_M = 0.001;

// A bath's corner can poke this far through an out-of-square wall without a warning.
const OVERHANG_TOLERANCE_M = 0.05;

const OPENINGS = ['door', 'window', 'niche', 'box'];
const FITTINGS = [
  'bath',
  'tray',
  'quadrant',
  'island',
  'units',
  'pillar',
  'boxing',
  'bench',
  'ledge',
  'stub',
  'halfWall',
  'column',
];
const ZONES = ['strip', 'enclosure', 'panel'];

// Finds a feature that sticks out of the face. A door or window may rise above the tiling,
// so only its sides are checked.
const overhangOn = face =>
  face.features.find(feature => {
    const {kind, points, isFromFloor} = feature;
    const {left, right, top, bottom} = boundsOf(reachOf(face, feature));
    const isBoundAllRound =
      FITTINGS.includes(kind) ||
      ZONES.includes(kind) ||
      (kind === 'box' && face.surface === 'floor');
    const isPast = ({x, y}) =>
      Math.max(left - x, x - right) > OVERHANG_TOLERANCE_M ||
      (isBoundAllRound && Math.max(top - y, y - bottom) > OVERHANG_TOLERANCE_M);
    return (
      !isFromFloor &&
      (isBoundAllRound || OPENINGS.includes(kind)) &&
      points.some(isPast)
    );
  });

const overhangInWords = (feature, face) => {
  const {name, role, points, mayRise} = feature;
  const isWall = face.surface === 'wall';
  const isAbove =
    boundsOf(points).top <
    boundsOf(reachOf(face, feature)).top - OVERHANG_TOLERANCE_M;
  if (!isAbove || role !== 'zone' || !face.floorEdge) {
    return `${name} runs past the end of ${isWall ? face.name : 'the room'}, and only the part within counts.`;
  }
  return mayRise
    ? `${name} rises above the ceiling on ${face.name}, and only the part below counts. The ceiling’s height is under Walls.`
    : `${name} rises above the tiling on ${face.name}, and only the part within counts. Type its height again to count it all.`;
};

// A typo can go unnoticed by changing a slant's angle, so report the fitted angles.
const pitchesOn = ({fit: {swung = []}, edges}) => {
  const pitches = swung.flatMap(at => {
    const {name, from, to} = edges[at];
    const pitch = pitchOf(headingOf(from, to));
    return isSquare(pitch) ? [] : `${name} at ${Math.round(toDegrees(pitch))}°`;
  });
  return (
    [1, 2].includes(pitches.length) &&
    `The lengths put ${pitches.join(' and ')}.`
  );
};

// Two different heights on a wall are either a typo or a sloping top. Only the top's length
// can tell which.
const slopeHintOn = ({surface, edges, fit}) => {
  const top = edges.find(({inward}) => inward.y > 0.5);
  return surface === 'wall' &&
    edges.length === 4 &&
    top &&
    top.state !== 'typed' &&
    (top.index + fit.slip.edge) % 2
    ? ` If ${top.name} slopes, type its length too.`
    : '';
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
      key: fit.slip ? `edge:${edges[fit.slip.edge].id}` : undefined,
    };
  }
  if (fit.slip) {
    const {id, name, index} = edges[fit.slip.edge];
    return {
      tone: 'warning',
      text: `The lengths miss closing by ${formatLength(fit.missM, lengthUnit)}. Check ${name}: ${formatLength(fit.slip.lengthM, lengthUnit)} would close them.${slopeHintOn(face)}`,
      edges: [index],
      key: `edge:${id}`,
    };
  }
  // A wall drawn square may really slope, as under stairs. On a floor, a typo is more likely.
  if (fit.isSlopeGuessed && face.surface !== 'wall') {
    return {
      tone: 'warning',
      text: `${pitchesOn(face) || 'These lengths make no rectangle.'} If the room is square, one of them is mistyped.`,
      edges: fit.swung,
    };
  }
  const slipped = face.features.find(feature => feature.fit?.slip);
  if (slipped) {
    return {
      tone: 'warning',
      text: `The sides of ${slipped.name} miss closing by ${formatLength(slipped.fit.missM, lengthUnit)}.`,
      edges: [slipped.fit.slip.edge],
      featureId: slipped.id,
    };
  }
  const unlikely = unlikelySizeOn(face, lengthUnit);
  if (unlikely) {
    return unlikely;
  }
  const overhang = overhangOn(face);
  if (overhang) {
    return {
      tone: 'warning',
      text: overhangInWords(overhang, face),
      edges: [],
    };
  }
  const idle =
    face.isTiled && face.deductions.find(({areaM2}) => areaM2 < 1e-6);
  const isPinned = face.diagonals.length >= edges.length - 3;
  const text = [
    pitchesOn(face),
    fit.missM >= NOTICEABLE_M &&
      `Out of square by ${formatLength(fit.missM, 'mm')}.`,
    fit.bendDegrees >= 0.05 &&
      `Corners bend by up to ${fit.bendDegrees.toFixed(1)}°.`,
    fit.missM >= NOTICEABLE_M && !isPinned && 'Diagonals pin the true shape.',
    fit.diagonalMissM >= NOTICEABLE_M &&
      `The diagonals disagree by ${formatLength(fit.diagonalMissM, 'mm')}.`,
    idle && `${idle.name} takes nothing off where it stands.`,
  ]
    .filter(Boolean)
    .join(' ');
  return text ? {tone: 'info', text, edges: []} : null;
};
