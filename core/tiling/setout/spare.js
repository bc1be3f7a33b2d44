// Whether an order leaves enough spare tiles for breakages, after those that the set-out needs.
const LEAST_SPARE_PERCENT = 5;

const shortfallIn = (spare, ordered) => {
  if (spare < 0) {
    return `${-spare} more than the ${ordered} ordered`;
  }
  return spare === 0
    ? `so an order of ${ordered} leaves nothing for a breakage`
    : `so an order of ${ordered} leaves only ${spare} for breakages`;
};

/** `safeOrder` is the least order, in whole boxes, with 5 % of it spare. */
export const checkSpare = ({needed, ordered, tilesPerBox = 1}) => {
  const spare = ordered - needed;
  const least = Math.ceil((needed * 100) / (100 - LEAST_SPARE_PERCENT));
  const isShort = ordered < least;
  const safeOrder = isShort
    ? Math.ceil(least / tilesPerBox) * tilesPerBox
    : ordered;
  const tiles = needed === 1 ? '1 tile' : `${needed} tiles`;
  return {
    spare,
    isShort,
    safeOrder,
    extraBoxes: Math.ceil((safeOrder - ordered) / tilesPerBox),
    message: isShort
      ? `This set-out takes ${tiles}, ${shortfallIn(spare, ordered)}.`
      : null,
  };
};
