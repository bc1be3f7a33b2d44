// Putting a picture under a drawing, and scaling it from one known length.
import {onPicture, pictureOn} from '../sketch/picture.js';
import {distance, headingOf, offStep, toDegrees} from '../vectors.js';
import {withFace} from './changes.js';

const UNSCALED = {widthM: 10, turn: 0, ends: [], knownM: null};
// Over a shorter share of the picture, a pixel's error would put the whole room out.
const SHORTEST_SHARE = 0.02;
// A known length this near to level or upright is a square wall in a crooked photo.
const LEVELS_WITHIN_DEGREES = 12;

export const SCALE_KEY = 'scale';

const withPicture = (sketch, face, fields) => ({
  sketch: withFace(sketch, face, {picture: {...pictureOn(face), ...fields}}),
});

/** `width` and `height` are in pixels. */
export const addPicture = (sketch, face, {key, width, height}) =>
  withPicture(sketch, face, {key, aspect: height / width, ...UNSCALED});

export const removePicture = (sketch, face) => ({
  sketch: withFace(sketch, face, {picture: null}),
});

export const clearScale = (sketch, face) => withPicture(sketch, face, UNSCALED);

/** Marks one end of the known length. A third mark starts again. */
export const markEnd = (sketch, face, point) => {
  const picture = pictureOn(face);
  const end = onPicture(picture, point);
  if (Math.abs(end.x) > 0.5 || Math.abs(end.y) > picture.aspect / 2) {
    return {problem: 'Tap on the picture.'};
  }
  const [first] = picture.ends.length === 1 ? picture.ends : [];
  return first && distance(first, end) < SHORTEST_SHARE
    ? {problem: 'That is too short to scale from. Use a long wall.'}
    : withPicture(sketch, face, {ends: first ? [first, end] : [end]});
};

/** The known length as a Measure, in a list that is empty until both its ends are marked. */
export const scaleMeasures = (sketch, face) => {
  const {ends = [], widthM} = pictureOn(face) ?? {};
  if (ends.length < 2) {
    return [];
  }
  const tilt = offStep(toDegrees(headingOf(...ends)), 90);
  const turn = Math.abs(tilt) < LEVELS_WITHIN_DEGREES ? 0 - tilt : 0;
  return [
    {
      key: SCALE_KEY,
      label: 'Known length',
      valueM: distance(...ends) * widthM,
      state: 'drawn',
      set: knownM =>
        withPicture(sketch, face, {
          knownM,
          turn,
          widthM: knownM / distance(...ends),
        }),
    },
  ];
};

// A tap on a picture is no better than this, and round figures are easier to check.
const toCentimetre = metres => Math.round(metres * 100) / 100;

/** Corners tapped over a scaled picture. Their edges are measurements, not guesses. */
export const asTraced = points => {
  const [first] = points;
  return points.map(({x, y}) => ({
    x: first.x + toCentimetre(x - first.x),
    y: first.y + toCentimetre(y - first.y),
    isTraced: true,
  }));
};
