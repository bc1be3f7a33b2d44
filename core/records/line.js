import * as z from 'zod';

import {CALCULATORS} from '../tiling/calculators.js';
import {
  choiceField,
  flagField,
  idField,
  MAX_NAME_LENGTH,
  numberField,
  optional,
  priceField,
  signedField,
  textField,
  withDefault,
} from './fields.js';

export const MAX_LINES = 1000;
export const TOO_MANY_LINES = `A document holds up to ${MAX_LINES} lines.`;

const idsField = withDefault(z.array(idField).max(MAX_LINES), []);
const categoryField = choiceField(['labour', 'material', 'other']);

/** What an optional extra replaces: line ids, or in a draft the part ids of any derived line. */
export const replacesField = idsField;

/** Where a line came from, which is how it follows a remeasure. Never printed. */
const sourceSchema = z.looseObject({
  kind: choiceField(['list', 'area', 'takeOff', 'calculator', 'minimum']),
  listPrice: optional(priceField),
  minimumCharge: optional(priceField),
  fixedQty: flagField,
  measuredWhenTyped: optional(signedField),
  fixedRoom: flagField,
  pack: optional(
    z.looseObject({
      unit: textField(30),
      holds: numberField(0.01, 1e6),
      detail: textField(),
    }),
  ),
  areaId: optional(idField),
  zoneId: optional(idField),
  partIds: z.array(idField).max(MAX_LINES).optional(),
  calculator: optional(choiceField(Object.keys(CALCULATORS))),
  figures: optional(z.record(z.string().max(30), z.number())),
});

/**
 * @typedef {object} Line
 * One row of a quote or invoice. `cost` and `source` are never printed.
 * @example {id: 'grey', position: 4, description: 'Grey grout', qty: 2, unit: 'bag',
 *   unitPrice: 14, cost: 11, room: 'Hall', category: 'material', sourceId: 'grey', source:
 *   {kind: 'list'}}
 */

export const lineSchema = z.looseObject({
  id: idField,
  position: withDefault(z.number(), 0),
  description: textField(2000),
  qty: withDefault(signedField, 1),
  unit: textField(30),
  unitPrice: withDefault(signedField, 0),
  room: textField(),
  // A material that is pooled over several rooms: how much of it each area takes.
  sharedBy: optional(
    z
      .array(z.looseObject({room: textField(), share: numberField(0, 1)}))
      .max(MAX_LINES),
  ),
  category: withDefault(categoryField, 'other'),
  cost: optional(priceField),
  sourceId: optional(idField),
  source: optional(sourceSchema),
  customerSupplies: flagField,
  optional: flagField,
  replaces: replacesField,
});

/**
 * What the tiler typed over the derived line with this id. A null field keeps the derived value.
 *
 * @typedef {object} Override
 * @example {id: 'porcelain', quantity: {qty: 14, measured: 13, partIds:
 *   ['hall.main:tile']}, price: {unitPrice: 33, cost: 27, listPrice: 32.4,
 *   customerSupplies: false}, room: null}
 */
export const overrideSchema = z.looseObject({
  id: idField,
  // `measured` and `partIds` are as they were when it was typed. A null `qty` uses the
  // measured quantity.
  quantity: optional(
    z.looseObject({
      qty: optional(signedField),
      measured: optional(signedField),
      partIds: idsField,
    }),
  ),
  // `listPrice` and `customerSupplies` are as they were when it was typed.
  price: optional(
    z.looseObject({
      unitPrice: signedField,
      cost: optional(priceField),
      listPrice: optional(priceField),
      customerSupplies: flagField,
    }),
  ),
  wording: optional(
    z.looseObject({text: textField(2000), customerSupplies: flagField}),
  ),
  room: optional(z.string().trim().max(MAX_NAME_LENGTH)),
  category: optional(categoryField),
  movedTo: optional(z.number()),
  // Replaces the rate's minimum charge. 0 waives it.
  minimumCharge: optional(priceField),
  // For a line that was added by hand and follows an area: its quantity when last seen.
  seenQty: optional(signedField),
});

export const discountSchema = z
  .looseObject({kind: choiceField(['amount', 'percent']), value: priceField})
  .refine(
    ({kind, value}) => kind === 'amount' || value <= 100,
    'A discount cannot be more than 100 %.',
  );
