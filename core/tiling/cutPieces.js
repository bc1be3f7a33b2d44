// What is cut piece by piece, and not spread over an area: trim, skirting and steps.
import {packsFor} from './formulas.js';

const inMm = metres => Math.round(metres * 1000);

// A skirting strip needs a factory edge on top, so a tile gives at most two strips.
const FACTORY_EDGES = 2;
const STEP_SPARE_PERCENT = 5;

/**
 * How many lengths of trim these cuts need. A cut shorter than one length is never made
 * from two pieces.
 */
export const lengthsForCuts = (cutsM, lengthM) => {
  const wholeMm = inMm(lengthM);
  const offcuts = [];
  let whole = 0;
  const ends = cutsM.map(inMm).map(mm => {
    whole += Math.floor(mm / wholeMm);
    return mm % wholeMm;
  });
  for (const mm of ends.filter(Boolean).sort((a, b) => b - a)) {
    const at = offcuts.findIndex(left => left >= mm);
    if (at < 0) {
      offcuts.push(wholeMm - mm);
    } else {
      offcuts[at] -= mm;
    }
  }
  return whole + offcuts.length;
};

const sidesOf = ({tileWidthMm, tileHeightMm}) => [
  Math.max(tileWidthMm, tileHeightMm),
  Math.min(tileWidthMm, tileHeightMm),
];

// How many tiles, or what fraction of one, a strip of this height uses.
const shareAcross = (stripMm, shortMm) =>
  stripMm > shortMm
    ? Math.ceil(stripMm / shortMm)
    : 1 / Math.min(FACTORY_EDGES, Math.floor(shortMm / stripMm));

export const tilesForSkirting = ({skirtingM, skirtingHeightM}, tile) => {
  const [longMm, shortMm] = sidesOf(tile);
  return Math.ceil(
    packsFor(inMm(skirtingM), longMm) *
      shareAcross(inMm(skirtingHeightM), shortMm),
  );
};

/** Each tread and riser in as few pieces as the tile allows, with a spare. */
export const tilesForSteps = ({steps, stepSize}, tile) => {
  const [longMm, shortMm] = sidesOf(tile);
  const [widthMm, goingMm, riseMm] = [
    stepSize.widthM,
    stepSize.goingM,
    stepSize.riseM,
  ].map(inMm);
  const along =
    widthMm > longMm
      ? Math.ceil(widthMm / longMm)
      : 1 / Math.floor(longMm / widthMm);
  const apart =
    shareAcross(goingMm, shortMm) + (riseMm && shareAcross(riseMm, shortMm));
  const across = goingMm + riseMm <= shortMm ? Math.min(1, apart) : apart;
  const laid = Math.ceil(steps * along * across - 1e-9);
  return Math.ceil((laid * 100) / (100 - STEP_SPARE_PERCENT));
};
