// The forms that describe a room.
import * as z from 'zod';
import {lengthFigure, parseLength} from '~core/geometry';
import {
  HIGHEST_SKIRTING_M,
  HIGHEST_STEP_M,
  LONGEST_FEATURE_NAME,
  MOST_ROOMS_ALIKE,
  MOST_STEPS,
  SMALLEST_FEATURE_M,
  THICKEST_WALL_M,
} from '~core/geometry/editor';

const lengthField = (label, lengthUnit, {range, ...more} = {}) => ({
  label,
  kind: 'amount',
  // The keypad with letters and signs, for "2350mm" or a sum.
  signed: true,
  suffix: lengthUnit,
  parse: text => parseLength(text, lengthUnit, range),
  format: lengthM => lengthFigure(lengthM, lengthUnit),
  ...more,
});

const wholeField = (label, most, more) => {
  const error = `Enter a whole number from 1 to ${most}.`;
  return {
    label,
    kind: 'whole',
    schema: z.int({error}).min(1, error).max(most, error),
    ...more,
  };
};

const name = z
  .string()
  .trim()
  .max(
    LONGEST_FEATURE_NAME,
    `Keep this to ${LONGEST_FEATURE_NAME} characters.`,
  );

const roomName = {
  label: 'Room name',
  kind: 'name',
  schema: name.min(1, 'Give it a name.'),
};

export const wallHeightFields = lengthUnit => ({
  heightM: lengthField('Tiling height', lengthUnit, {
    optional: true,
    hint: 'Left empty, it goes to the ceiling. Each wall can have its own afterwards.',
  }),
  ceilingM: lengthField('Ceiling height', lengthUnit),
});

const doorwayFields = lengthUnit => ({
  thicknessM: lengthField('Thickness of the wall', lengthUnit, {
    range: {max: THICKEST_WALL_M},
  }),
  sharesFloor: {
    label: 'The floor runs through',
    kind: 'switch',
    hint: 'Off, this room has its own tile, and a threshold.',
  },
});

export const nextRoomFields = (lengthUnit, edgeName) => ({
  name: roomName,
  alongM: lengthField(`Length along ${edgeName}`, lengthUnit),
  awayM: lengthField(`Length away from ${edgeName}`, lengthUnit),
  doorM: lengthField('Doorway width', lengthUnit, {
    range: {min: SMALLEST_FEATURE_M},
  }),
  ...doorwayFields(lengthUnit),
});

export const drawingFields = (lengthUnit, {surface, stored}) => ({
  name:
    surface === 'wall'
      ? {
          label: 'Wall name',
          hint: 'Left empty, it is named for you.',
          schema: name,
        }
      : roomName,
  ...(stored.doorway && doorwayFields(lengthUnit)),
});

const DEEPEST_GOING_M = 1;

export const stairsFields = lengthUnit => ({
  steps: wholeField('Steps', MOST_STEPS),
  widthM: lengthField('Width', lengthUnit),
  goingM: lengthField('Going', lengthUnit, {
    range: {max: DEEPEST_GOING_M},
    hint: 'One tread, from front to back.',
  }),
  riseM: lengthField('Rise', lengthUnit, {
    range: {min: 0, max: HIGHEST_STEP_M},
    hint: 'One riser’s height, or 0 if they are not tiled.',
  }),
});

export const countFields = {
  count: wholeField('How many', MOST_ROOMS_ALIKE, {
    hint: 'Such as one bathroom in each of 6 plots. Every area and length is multiplied.',
  }),
};

export const skirtingFields = lengthUnit => ({
  skirtingHeightM: lengthField('Skirting height', lengthUnit, {
    range: {max: HIGHEST_SKIRTING_M},
  }),
});
