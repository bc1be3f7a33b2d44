// The text shown with a set-out.
import {formatQuantity} from '~core/money';
import {sliverLimitMm, tilingSummary} from '~core/tiling';
import {countOf} from '~utils/countOf';

export const countsSummary = (counts, tiling) => {
  if (counts.estimated) {
    return `About ${countOf(counts.needed, 'tile')}: too many to set out one by one. For mosaic, give the size of a sheet.`;
  }
  // This text keeps about the same length, so that the buttons below do not move between taps.
  return `${formatQuantity(counts.touched)} to lay, from ${countOf(counts.needed, 'tile')} with offcuts reused. A sliver is a cut under ${Math.round(sliverLimitMm(tiling))} mm.`;
};

export const faceLabel = ({name}, slivers) =>
  slivers > 0 ? `${name}: ${countOf(slivers, 'sliver')}` : name;

export const drawingCaption = (
  {isTooFine, firstJoints: {leftMm, topMm}},
  tiling,
) => {
  const marks = [
    leftMm && `${leftMm} mm from the left`,
    topMm && `${topMm} mm from the top`,
  ].filter(Boolean);
  if (isTooFine) {
    return 'Too fine to draw joints: only the cuts are shown';
  }
  return marks.length > 0
    ? `First joint ${marks.join(', ')}`
    : tilingSummary(tiling);
};
