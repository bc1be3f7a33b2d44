// A picture of a plan, laid under a drawing to be traced. Its middle is at the drawing's origin.

/**
 * @typedef {object} Picture
 * @property {string} key The id of its photo record.
 * @property {number} aspect Its height over its width.
 * @property {number} widthM A guess, until `knownM` is typed.
 * @property {number} turn In degrees, clockwise.
 * @property {Point[]} ends Up to two ends of a known length, in picture widths from its middle.
 * @property {?number} knownM The real distance between `ends`.
 * @example {key, aspect: 0.7, widthM: 8, turn: 0, ends: [{x: -0.25, y: 0}, {x: 0.25, y: 0}],
 *   knownM: 4}
 */

import * as z from 'zod';

import {SKETCH_LIMITS} from '../limits.js';
import {rectanglePoints} from '../polygons.js';
import {times, toRadians, towards, turnedBy} from '../vectors.js';

const share = z.number().min(-100).max(100);

export const pictureSchema = z.looseObject({
  key: z.string().max(100),
  aspect: z.number().min(0.0001).max(10000),
  widthM: z.number().positive().max(SKETCH_LIMITS.reachM),
  turn: z.number().min(-45).max(45),
  ends: z.array(z.looseObject({x: share, y: share})).max(2),
  knownM: z.number().positive().nullable(),
});

export const pictureOn = face => face.stored.picture ?? null;

/** Whether the face has a picture that cannot be traced until its scale is set. */
export const needsScale = face => pictureOn(face)?.knownM === null;

const onGround = ({widthM, turn}, points) =>
  points.map(point => turnedBy(times(point, widthM), towards(toRadians(turn))));

export const onPicture = ({widthM, turn}, point) =>
  times(turnedBy(point, towards(toRadians(-turn))), 1 / widthM);

export const pictureEndsOf = picture => onGround(picture, picture.ends);

export const pictureCornersOf = picture =>
  onGround(
    picture,
    rectanglePoints(1, picture.aspect, -0.5, -picture.aspect / 2),
  );

/** The ids of the photo records that a sketch is traced from. */
export const pictureKeysOf = sketch =>
  (sketch?.faces ?? []).flatMap(face => face.picture?.key ?? []);
