// How the canvas and the loupe draw over a picture that is being traced.
import {needsScale, pictureEndsOf, pictureOn} from '~core/geometry/editor';

/** The picture must show through the room. */
export const fillOpacityOn = face => (pictureOn(face) ? 0.4 : undefined);

/** The points tapped so far: the ends of the known length, or the corners of a shape. */
export const markedPointsOf = (draft, face) =>
  needsScale(face)
    ? pictureEndsOf(pictureOn(face))
    : (draft.trail?.points ?? []);
