// A signature is an SVG path in whole units of SIGNATURE_BOX: "M10 20L11 24L…".
import {
  MAX_SIGNATURE_LENGTH,
  SIGNATURE_BOX,
} from '../records/types/decision.js';

export {SIGNATURE_BOX};

const LEAST_POINTS = 5;

const within = (value, most) => Math.min(most, Math.max(0, Math.round(value)));

/** A stroke starts as a dot, so that a tap shows. A full path takes no more. */
export const extendedSignature = (path, {x, y}, isNewStroke) => {
  const point = `${within(x, SIGNATURE_BOX.width)} ${within(y, SIGNATURE_BOX.height)}`;
  const added = isNewStroke ? `M${point}L${point}` : `L${point}`;
  return path.endsWith(added) ||
    path.length + added.length > MAX_SIGNATURE_LENGTH
    ? path
    : path + added;
};

/** A stray touch on the pad is not a signature. */
export const isSignature = path => path.split('L').length > LEAST_POINTS;
