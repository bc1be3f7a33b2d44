// The small forms of the Area Sketch.
import * as z from 'zod';
import {LONGEST_FEATURE_NAME} from '~core/geometry/editor';
import {RECORD_TYPES} from '~core/records';

export const ROOM_NAMES = [
  'Bathroom',
  'Kitchen',
  'En suite',
  'Hall',
  'Cloakroom',
  'Utility',
  'Splashback',
].map(name => ({value: name, label: name}));

/** The fields for a blank area with one of the usual names. A splashback is a wall. */
export const blankAreaNamed = name => ({
  name,
  ...(name === 'Splashback' && {surface: 'wall'}),
});

export const areaNameFields = {
  name: {label: 'Area name', schema: RECORD_TYPES.area.fields.name},
  room: {
    label: 'Room (optional)',
    hint: 'Areas in the same room are grouped on the quote.',
    schema: RECORD_TYPES.area.fields.room,
  },
};

export const featureFields = {
  name: {
    label: 'Name',
    schema: z
      .string()
      .trim()
      .min(1, 'Give it a name.')
      .max(
        LONGEST_FEATURE_NAME,
        `Keep this to ${LONGEST_FEATURE_NAME} characters.`,
      ),
  },
  turn: {
    label: 'Angle',
    kind: 'amount',
    suffix: '°',
    signed: true,
    schema: z
      .number()
      .refine(
        turn => Math.abs(turn) <= 360,
        'Enter an angle from -360 to 360.',
      ),
  },
  isDeducted: {
    label: 'Deduct from the area',
    kind: 'switch',
    hint: 'Off, it is only drawn, as a socket is.',
  },
  hasSill: {
    label: 'Tile the sill',
    kind: 'switch',
    hint: 'Off, the reveal has three sides.',
  },
};
