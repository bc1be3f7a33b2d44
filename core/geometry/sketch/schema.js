// The stored form of a sketch, with its limits.
import * as z from 'zod';

import {total} from '../clipping.js';
import {SKETCH_LIMITS} from '../limits.js';
import {FEATURE_KINDS, shapeOfFeature} from './featureKinds.js';

const {shortestEdgeM, longestEdgeM, reachM, cornersInAll, diagonalsInAll} =
  SKETCH_LIMITS;

export const SMALLEST_FEATURE_M = 0.04;
export const LONGEST_FEATURE_NAME = 60;

const within = (least, most) => z.number().min(least).max(most);
const upTo = (schema, most, what) =>
  z.array(schema).max(most, `A sketch holds up to ${most} ${what}.`);

const place = within(-reachM, reachM);
const length = within(shortestEdgeM - 1e-6, longestEdgeM + 1e-6);
const size = within(SMALLEST_FEATURE_M, longestEdgeM);
const serial = z.int().min(1).max(1e9);
const key = z.string().regex(/^(main|face-\d{1,10})$/);
const name = z.string().max(LONGEST_FEATURE_NAME);

export const pointSchema = z.looseObject({x: place, y: place});

const areDistinct = values => new Set(values).size === values.length;
const haveOwnIds = items => areDistinct(items.map(item => item.id));

const corners = upTo(
  pointSchema.extend({
    id: serial,
    lengthM: length.nullable(),
    riseM: within(-longestEdgeM, longestEdgeM),
  }),
  SKETCH_LIMITS.corners,
  'corners to a shape',
).refine(haveOwnIds, 'Each corner needs its own id.');

const feature = pointSchema
  .extend({
    id: serial,
    kind: z.enum(Object.keys(FEATURE_KINDS)),
    name,
    role: z.enum(['cutout', 'marker', 'niche', 'zone']),
    turn: within(-720, 720),
    widthM: size,
    depthM: size,
    heightM: within(0, longestEdgeM),
    returnM: within(0, longestEdgeM),
    hasSill: z.boolean(),
    zoneId: z
      .string()
      .regex(/^zone-\d{1,10}$/)
      .nullable(),
    corners: corners.nullable(),
    holds: z
      .array(
        z.looseObject({edgeId: serial, distanceM: within(0, longestEdgeM)}),
      )
      .max(2),
    // Only on a wall that was reshaped round it; see editing/keptPlaces.js.
    kept: pointSchema
      .extend({
        from: serial,
        to: serial,
        cornerId: serial,
        facing: within(-4, 4),
        isHeld: z.boolean(),
      })
      .optional(),
  })
  .refine(
    each => shapeOfFeature(each) !== 'drawn' || each.corners?.length >= 3,
    'A drawn shape needs at least 3 corners.',
  )
  .refine(
    each => (each.role === 'zone') === (each.zoneId !== null),
    'A zone, and only a zone, has a zoneId.',
  );

const features = upTo(
  feature,
  SKETCH_LIMITS.cutouts,
  'cut-outs to a drawing',
).refine(haveOwnIds, 'Each cut-out needs its own id.');

const face = z.looseObject({
  id: key,
  name,
  corners,
  diagonals: upTo(
    z.looseObject({from: serial, to: serial, lengthM: length}),
    SKETCH_LIMITS.diagonals,
    'diagonals to a drawing',
  ),
  features,
});

const wall = z.looseObject({
  edgeId: serial,
  heightM: length.nullable(),
  features,
});

const hasCorner = ({corners: all}, id) => all.some(corner => corner.id === id);

const cornerCountOf = holder =>
  (holder.corners?.length ?? 0) +
  total((holder.features ?? []).map(cornerCountOf));

export const sketchSchema = z
  .looseObject({
    faces: upTo(face, SKETCH_LIMITS.drawings, 'drawings')
      .min(1)
      .refine(haveOwnIds, 'Each drawing needs its own id.'),
    walls: upTo(wall, SKETCH_LIMITS.corners, 'walls'),
    tilingHeightM: length,
    nextId: serial,
  })
  .refine(
    ({faces, walls}) =>
      areDistinct(walls.map(each => each.edgeId)) &&
      walls.every(each => faces[0] && hasCorner(faces[0], each.edgeId)),
    'Each wall must stand on its own edge of the floor.',
  )
  .refine(
    ({faces}) =>
      faces.every(each =>
        each.diagonals.every(
          ({from, to}) => hasCorner(each, from) && hasCorner(each, to),
        ),
      ),
    'A diagonal must join two corners.',
  )
  .refine(
    ({faces, walls}) =>
      total([...faces, ...walls].map(cornerCountOf)) <= cornersInAll &&
      total(faces.map(each => each.diagonals.length)) <= diagonalsInAll,
    `An area holds up to ${cornersInAll} corners and ${diagonalsInAll} diagonals in all. Split it in two.`,
  );
