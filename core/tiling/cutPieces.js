// What is cut piece by piece, and not spread over an area: trim, skirting and steps.
import {packsFor} from './formulas.js';

const inMm = metres => Math.round(metres * 1000);

// A cut edge is hidden at the floor, so a tile gives two strips at most, one from each factory edge.
const FACTORY_EDGES = 2;
const STEP_SPARE_PERCENT = 5;

/** The lengths that these cuts take. One shorter than a length is never joined. */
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

// How many tiles, or what share of one, a strip takes from edge to edge.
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
