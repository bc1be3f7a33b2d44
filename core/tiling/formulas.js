// The trade's formulas, for figures that are already validated. Each divides only once, at
// the end, so that rounding error never turns an exact fit into one more tile or bag.
import Big from 'big.js';

const dividingTo = (places, rounding) =>
  Object.assign(Big(), {DP: places, RM: rounding});
const RoundedUp = dividingTo(0, Big.roundUp);
// Weights are added up before being rounded up to bags. Rounding each one down ensures that
// the sum is never too high.
const RoundedDown = dividingTo(20, Big.roundDown);

const withExtra = (amount, percent) =>
  Big(amount).times(Big(percent).plus(100)).times('0.01');

/** Added to adhesive and grout for what stays in the bucket. */
export const MIXING_EXTRA_PERCENT = 10;

/** How many whole packs of `size` hold `amount`. */
export const packsFor = (amount, size) =>
  RoundedUp(amount).div(size).toNumber() + 0;

export const tilesFor = ({
  areaM2,
  tileWidthMm,
  tileHeightMm,
  jointMm,
  wastePercent,
}) =>
  packsFor(
    withExtra(areaM2, wastePercent).times(1e6),
    Big(tileWidthMm).plus(jointMm).times(Big(tileHeightMm).plus(jointMm)),
  );

/** The face area in one box, which is what a merchant bills by the m². */
export const boxM2For = ({tileWidthMm, tileHeightMm, tilesPerBox}) =>
  Big(tileWidthMm)
    .times(tileHeightMm)
    .times(tilesPerBox)
    .times('1e-6')
    .round(6)
    .toNumber();

export const groutKgOver = (
  areaM2,
  {tileWidthMm, tileHeightMm, tileThicknessMm, jointMm, density},
) =>
  RoundedDown(areaM2)
    .times(Big(tileWidthMm).plus(tileHeightMm))
    .times(tileThicknessMm)
    .times(jointMm)
    .times(density)
    .div(Big(tileWidthMm).times(tileHeightMm));

export const groutKgFor = figures =>
  groutKgOver(withExtra(figures.areaM2, MIXING_EXTRA_PERCENT), figures);

export const adhesiveKgFor = ({areaM2, kgPerM2}) =>
  withExtra(areaM2, MIXING_EXTRA_PERCENT).times(kgPerM2);

export const levellerKgFor = ({areaM2, depthMm, kgPerM2PerMm}) =>
  Big(areaM2).times(depthMm).times(kgPerM2PerMm);
