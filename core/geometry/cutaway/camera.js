// An axonometric view: parallel lines stay parallel, and upright ones stay upright.
import {toRadians} from '../vectors.js';

export const VIEWPOINTS = 4;

// Not 45°, at which a square room's far corner would hide behind its near one.
const FIRST_BEARING_DEGREES = 38;
const ELEVATION = toRadians(32);

/** How much floor a thing hides behind it, for each metre of its height. */
export const SHADOW_PER_M = 1 / Math.tan(ELEVATION);

/**
 * `viewpoint` 0 looks from the bottom right of the plan, and each one after it is a
 * quarter turn anticlockwise. `toward` is the direction on the plan that points at the viewer.
 */
export const cameraAt = viewpoint => {
  const bearing = toRadians(FIRST_BEARING_DEGREES + 90 * viewpoint);
  const [sin, cos] = [Math.sin(bearing), Math.cos(bearing)];
  const [squash, rise] = [Math.sin(ELEVATION), Math.cos(ELEVATION)];
  return {
    toward: {x: sin, y: cos},
    right: {x: cos, y: -sin},
    /** A point in the room as a point on the page, still in metres. */
    project: ({x, y, z = 0}) => ({
      x: x * cos - y * sin,
      y: (x * sin + y * cos) * squash - z * rise,
    }),
  };
};
