// The fields that say how a zone is tiled. Both a quote and a saved combination use them.
import * as z from 'zod';

import {FIGURES, USUAL} from '../tiling/figures.js';
import {MATERIAL_KINDS} from '../tiling/products.js';
import {tilingSchema} from '../tiling/setout/tiling.js';
import {ZONE_MEASURES} from '../tiling/zoneMeasures.js';
import {
  choiceField,
  flagField,
  idField,
  optional,
  textField,
  withDefault,
} from './fields.js';
import {replacesField} from './line.js';

export const MAX_PREPARATION = 20;

/**
 * A copy of a material or rate, made when it was chosen. Its price is fixed at that time.
 * Its sizes and minimum charge are read from the current price list. The copies here are
 * used only to show what has changed, or for a tile that is not in the list. On a quote,
 * `lineId` is the line that it is on.
 *
 * @typedef {object} ChosenProduct
 * @example {id: 'grey', kind: 'grout', name: 'Grey grout', unit: 'bag', unitPrice: 14,
 *   cost: 11, bagKg: 5, density: 1.6, lineId: 'grey'}
 */
const chosen = {
  id: idField,
  name: textField(),
  unitPrice: FIGURES.price,
  cost: optional(FIGURES.cost),
  lineId: idField.optional(),
};

const sized = (kind, more) => {
  const {units, sizes} = MATERIAL_KINDS[kind];
  return optional(
    z.looseObject({
      ...chosen,
      kind: z.literal(kind),
      unit: choiceField(units),
      ...Object.fromEntries(Object.keys(sizes).map(s => [s, FIGURES[s]])),
      ...more,
    }),
  );
};

/**
 * Labour, or a material with no size. If it is not priced by the m², it has a `qty` for
 * each room, unless it `follows` one of ZONE_MEASURES. `coversM` is then the length that
 * one item covers.
 */
const work = z.looseObject({
  ...chosen,
  kind: choiceField(['labour', 'other']),
  unit: choiceField([...MATERIAL_KINDS.other.units, 'day']),
  minimumCharge: optional(FIGURES.minimumCharge),
  qty: withDefault(FIGURES.qty, 1),
  follows: choiceField(Object.keys(ZONE_MEASURES)).nullish(),
  coversM: FIGURES.coversM.nullish(),
});

export const choiceFields = {
  tile: sized('tile'),
  customerSupplies: flagField,
  // The tile's size comes from `tile`, so it is optional here.
  tiling: optional(
    tilingSchema.partial({tileWidthMm: true, tileHeightMm: true}),
  ),
  wastePercent: withDefault(FIGURES.wastePercent, USUAL.wastePercent),
  // A typed waste is kept when the pattern changes, even if it equals a pattern's default.
  isWasteTyped: flagField,
  adhesive: sized('adhesive', {typedKgPerM2: optional(FIGURES.kgPerM2)}),
  grout: sized('grout'),
  leveller: sized('leveller', {
    depthMm: withDefault(FIGURES.depthMm, USUAL.depthMm),
  }),
  // With no `edgeM`, trim follows the zone's exposed edges.
  trim: sized('trim', {
    edgeM: optional(FIGURES.edgeM),
    // The zone's perimeter and its exposed edges, in metres, when `edgeM` was typed.
    typedAgainst: optional(z.array(z.number()).max(2)),
  }),
  labour: optional(work),
  preparation: withDefault(z.array(work).max(MAX_PREPARATION), []),
};

// A removed zone or part keeps its choices. Every edit writes `isRemoved: false` again, so
// that a removal which had not seen the edit is detected (choiceClashes.js).
const removable = {isRemoved: flagField};

const isChoice = ([name, value]) =>
  Object.hasOwn(choiceFields, name) &&
  choiceFields[name].safeParse(value).success;

const measure = z.number().min(0);

/** A zone's other measurements that its quantities depend on. */
export const seenMeasureFields = {
  count: withDefault(z.int().min(1), 1),
  siliconeM: withDefault(measure, 0),
  skirtingM: withDefault(measure, 0),
  skirtingHeightM: withDefault(measure.positive(), 0.1),
  thresholdM: withDefault(measure, 0),
  movementM: withDefault(measure, 0),
  trimCutsM: withDefault(z.array(measure).max(10000), []),
  steps: withDefault(measure, 0),
  stepSize: optional(
    z.looseObject({
      widthM: measure.positive(),
      goingM: measure.positive(),
      riseM: measure,
    }),
  ),
};

/**
 * One zone's choices on a quote.
 *
 * @typedef {object} ZoneChoices
 * @example {id: 'hall.main', areaId: 'hall', zoneId: 'main', tile: ChosenProduct,
 *   tiling: {pattern: 'diagonal', jointMm: 3, setOut: null}, wastePercent: 15,
 *   labour: ChosenProduct, preparation: [], spareBoxes: 1, isRemoved: false,
 *   lastSeen: {areaM2: 12, trimM: 0, room: 'Hall', placeInRoom: '', isGone: false}}
 */
export const zoneChoicesSchema = z.looseObject({
  id: idField,
  areaId: idField,
  zoneId: withDefault(idField, 'main'),
  ...choiceFields,
  spareBoxes: withDefault(FIGURES.spareBoxes, 0),
  // The position of each slot's line when it was added, such as `{tile: 2, grout: 4}`.
  positions: withDefault(z.record(z.string(), z.number()), {}),
  ...removable,
  // The zone's measurements when the tiler last saw them. They are used to show what a
  // remeasure changed, and to keep charging for it if the area is deleted.
  lastSeen: optional(
    z.looseObject({
      areaM2: z.number().min(0),
      trimM: z.number().min(0),
      ...seenMeasureFields,
      room: textField(),
      placeInRoom: textField(500),
      isGone: flagField,
    }),
  ),
});

/**
 * Whether one product in one zone is optional or removed. This is stored by zone and not by
 * line, so that it does not apply to a room that another phone adds to the same line.
 *
 * @typedef {object} PartSettings
 * @example {id: 'hall.main:tile', optional: true, replaces: [], isRemoved: false,
 *   typedFor: {tile: ChosenProduct, customerSupplies: false}}
 */
export const partSchema = z.looseObject({
  id: idField,
  optional: flagField,
  replaces: replacesField,
  // The choices that its line had when a quantity, price or wording was last typed on it.
  typedFor: optional(
    z
      .record(z.string(), z.unknown())
      .refine(
        given => Object.entries(given).every(isChoice),
        "Give some of a zone's choices.",
      ),
  ),
  ...removable,
});
