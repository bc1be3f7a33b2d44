// The stored form of a sketch, with its limits. Lengths and coordinates are in metres.

/**
 * @typedef {object} Sketch
 * @property {Drawing[]} faces The first is the floor plan, or the area's first wall.
 * @property {RaisedWall[]} walls
 * @property {number} tilingHeightM The default height of the raised walls.
 * @property {?number} [ceilingM] Null until typed. Optional fields are read through defaults.js.
 * @property {number} [count] How many rooms are alike, such as a builder's plots.
 * @property {Object<string, boolean>} [runs] The Runs, or whole kinds, that were switched.
 * @property {number} [skirtingHeightM]
 * @property {number} nextId The id for the next feature or drawing.
 * @example {faces: [floor], walls: [], tilingHeightM: 2.4, nextId: 1}
 */

/**
 * @typedef {object} Drawing
 * One outline as the tiler drew it. Measured, it becomes a Face.
 * @property {string} id
 * @property {string} name
 * @property {Corner[]} corners
 * @property {{from: number, to: number, lengthM: number}[]} diagonals Between corner ids.
 * @property {Feature[]} features
 * @property {{fromDoorId: number, doorId: number, thicknessM: number, sharesFloor: boolean}}
 *   [doorway] Joins a further floor, by its own door, to a door of an earlier one. Such a
 *   floor's corner ids are used by no other, so an edge's id is enough to place a wall.
 * @property {{steps: number, riseM: number}} [stairs]
 * @example {id: 'main', name: '', corners, diagonals: [{from: 1, to: 3, lengthM: 3.06}],
 *   features: []}
 */

/**
 * @typedef {object} RaisedWall
 * A wall that stands on an edge of the floor plan.
 * @property {number} edgeId
 * @property {?number} heightM Null to use the sketch's `tilingHeightM`.
 * @property {boolean} [isTiled] False for a wall that only carries a door, a window or a zone.
 * @property {string} [name] Typed over the name that it takes from what is on it.
 * @property {Feature[]} features
 * @example {edgeId: 2, heightM: 1.2, features: []}
 */

/**
 * @typedef {object} Corner
 * A roughly drawn point, with what was typed for the edge from it to the next corner.
 * @property {number} id Also the id of that edge.
 * @property {number} x
 * @property {number} y
 * @property {?number} lengthM The edge's typed length.
 * @property {number} riseM How far the edge curves out (or in, if negative). 0 is straight.
 * @example {id: 1, x: 0, y: 0, lengthM: 2.4, riseM: 0}
 */

/**
 * @typedef {object} Feature
 * Something on a floor or wall, such as a bath, door, niche or shower zone.
 * @property {number} id
 * @property {string} kind A key of FEATURE_KINDS, which explains the roles and sizes.
 * @property {'cutout' | 'marker' | 'niche' | 'zone'} role
 * @property {number} x With `y`, its centre on the rough drawing.
 * @property {number} y
 * @property {number} turn In degrees.
 * @property {{edgeId: number, distanceM: number}[]} holds Its fixed distances from up to
 *   two edges.
 * @property {?Corner[]} corners For a drawn shape, relative to its centre.
 * @property {?string} zoneId
 * @property {?boolean} [isTiled] Whether its own faces are tiled, if it was switched.
 * @property {boolean} [tilesBehind] Whether the walls behind it are tiled to the ceiling.
 * @property {boolean} [mayRise] Whether a zone counts above its wall's tiling.
 * @property {boolean} [runsRound] Whether a strip moves with its like on the other walls.
 * @property {Anchor} [kept]
 * @example {id: 1, kind: 'bath', name: 'Bath', role: 'cutout', x: 0.85, y: 0.35, turn: 0,
 *   widthM: 1.7, depthM: 0.7, holds: [{edgeId: 1, distanceM: 0}], ...}
 */

import * as z from 'zod';

import {total} from '../clipping.js';
import {SKETCH_LIMITS} from '../limits.js';
import {FEATURE_KINDS, shapeOfFeature} from './featureKinds.js';
import {pictureSchema} from './picture.js';

const {shortestEdgeM, longestEdgeM, reachM, cornersInAll, diagonalsInAll} =
  SKETCH_LIMITS;

export const SMALLEST_FEATURE_M = 0.04;
export const LONGEST_FEATURE_NAME = 60;
export const THICKEST_WALL_M = 2;
export const MOST_STEPS = 50;
export const HIGHEST_STEP_M = 0.5;
export const HIGHEST_SKIRTING_M = 0.5;
export const MOST_ROOMS_ALIKE = 200;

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
    // The length came with the area's points, and was not typed here.
    isGiven: z.boolean().optional(),
    // It was tapped over a scaled picture.
    isTraced: z.boolean().optional(),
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
    isTiled: z.boolean().nullish(),
    tilesBehind: z.boolean().optional(),
    mayRise: z.boolean().optional(),
    runsRound: z.boolean().optional(),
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
    // The feature's Anchor, set only after its wall was split or joined.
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
  picture: pictureSchema.nullish(),
  features,
  doorway: z
    .looseObject({
      fromDoorId: serial,
      doorId: serial,
      thicknessM: within(shortestEdgeM, THICKEST_WALL_M),
      sharesFloor: z.boolean(),
    })
    .optional(),
  stairs: z
    .looseObject({
      steps: z.int().min(1).max(MOST_STEPS),
      riseM: within(0, HIGHEST_STEP_M),
    })
    .optional(),
});

const wall = z.looseObject({
  edgeId: serial,
  heightM: length.nullable(),
  isTiled: z.boolean().optional(),
  name: name.optional(),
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
    ceilingM: length.nullish(),
    count: z.int().min(1).max(MOST_ROOMS_ALIKE).optional(),
    runs: z.record(z.string().max(100), z.boolean()).optional(),
    skirtingHeightM: within(shortestEdgeM, HIGHEST_SKIRTING_M).optional(),
    nextId: serial,
  })
  .refine(
    ({faces, walls}) =>
      areDistinct(walls.map(each => each.edgeId)) &&
      walls.every(each =>
        faces.some(
          (floor, i) =>
            (i === 0 || floor.doorway) && hasCorner(floor, each.edgeId),
        ),
      ),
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
