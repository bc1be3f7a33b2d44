/**
 * @typedef {object} Tiling
 * What is laid on a zone: the tile's size, the joint, the pattern, and the set-out (where
 * the pattern starts).
 * @example {tileWidthMm: 600, tileHeightMm: 300, jointMm: 3, pattern: 'brick_half', setOut:
 *   {start: 'centre', turned: false, downMm: 0, acrossMm: {main: 40}}}
 */

import {z} from 'zod';
import {clamp} from '../../geometry/vectors.js';

export const TILE_PATTERNS = [
  {value: 'straight', label: 'Straight'},
  {value: 'brick_half', label: 'Half brick'},
  {value: 'brick_third', label: 'Third brick'},
  {value: 'diagonal', label: 'Diagonal'},
  {value: 'herringbone', label: 'Herringbone'},
];

export const SET_OUT_STARTS = [
  {value: 'top_left', label: 'Top left'},
  {value: 'top_right', label: 'Top right'},
  {value: 'centre', label: 'Centre'},
  {value: 'bottom_left', label: 'Bottom left'},
  {value: 'bottom_right', label: 'Bottom right'},
];

const oneOf = (choices, error) =>
  z.enum(
    choices.map(choice => choice.value),
    {error},
  );

const millimetres = (name, least, most) => {
  const error = `${name} must be between ${least} and ${most} mm.`;
  return z.number({error}).min(least, {error}).max(most, {error});
};

const FURTHEST_MM = 100000;
const shiftMm = millimetres('A set-out’s move', -FURTHEST_MM, FURTHEST_MM);
const wholeShift = mm => clamp(Math.round(mm), -FURTHEST_MM, FURTHEST_MM) + 0;

// Each face slides sideways alone, but all share `downMm`, so that courses run level round a room.
const setOutSchema = z.looseObject({
  start: oneOf(SET_OUT_STARTS, 'Start from a corner or the centre.').default(
    'top_left',
  ),
  turned: z.boolean().default(false),
  downMm: shiftMm.default(0),
  acrossMm: z.record(z.string().max(100), shiftMm).default({}),
});

const NAME_A_PATTERN = 'Choose a pattern from the list.';

export const tilingSchema = z.looseObject({
  tileWidthMm: millimetres('Tile width', 1, 5000),
  tileHeightMm: millimetres('Tile height', 1, 5000),
  jointMm: millimetres('The joint', 0, 50).default(0),
  // A later release may know more patterns than this one.
  pattern: z
    .string({error: NAME_A_PATTERN})
    .regex(/^\w{1,40}$/, NAME_A_PATTERN)
    .default('straight'),
  setOut: setOutSchema.nullable().default(null),
});

const knownPatternOf = ({pattern}) =>
  TILE_PATTERNS.find(({value}) => value === (pattern ?? 'straight'));

/** A pattern that this release does not know is counted by its area, and is not drawn. */
export const hasSetOut = tiling => Boolean(knownPatternOf(tiling));

/** Such as "600 × 300 mm, half brick". */
export const tilingSummary = tiling => {
  const {tileWidthMm, tileHeightMm, pattern} = tiling;
  const name = knownPatternOf(tiling)?.label ?? pattern.replace(/_/g, ' ');
  return `${tileWidthMm} × ${tileHeightMm} mm, ${name.toLowerCase()}`;
};

const FIRST_SET_OUT = setOutSchema.parse({});

export const setOutOf = tiling => ({...FIRST_SET_OUT, ...tiling.setOut});

export const faceIdOf = face => face.id ?? 'main';

/** The tiling with some of its set-out replaced. A new start or turn forgets earlier moves. */
export const restartSetOut = (tiling, choices) => ({
  ...tiling,
  setOut: {...setOutOf(tiling), downMm: 0, acrossMm: {}, ...choices},
});

/** The tiling slid by whole millimetres: across on this face, and down on every face but a reveal. */
export const moveSetOut = (tiling, face, {acrossMm = 0, downMm = 0}) => {
  const setOut = setOutOf(tiling);
  const id = faceIdOf(face);
  return {
    ...tiling,
    setOut: {
      ...setOut,
      downMm: wholeShift(setOut.downMm + (face.isReturn ? 0 : downMm)),
      acrossMm: {
        ...setOut.acrossMm,
        [id]: wholeShift((setOut.acrossMm[id] ?? 0) + acrossMm),
      },
    },
  };
};
