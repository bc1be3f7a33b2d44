import * as z from 'zod';

import {CALCULATORS} from '../takeoff/calculators.js';
import {
  choiceField,
  flagField,
  idField,
  numberField,
  optional,
  priceField,
  signedField,
  textField,
  withDefault,
} from './fields.js';

export const MAX_LINES = 1000;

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
  key: textField(500),
  takeOffIds: withDefault(z.array(idField).max(MAX_LINES), []),
  calculator: optional(choiceField(Object.keys(CALCULATORS))),
  figures: optional(z.record(z.string().max(30), z.number())),
});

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
  category: withDefault(choiceField(['labour', 'material', 'other']), 'other'),
  cost: optional(priceField),
  sourceId: optional(idField),
  source: optional(sourceSchema),
  customerSupplies: flagField,
  optional: flagField,
  replaces: withDefault(z.array(idField).max(MAX_LINES), []),
});

export const discountSchema = z
  .looseObject({kind: choiceField(['amount', 'percent']), value: priceField})
  .refine(
    ({kind, value}) => kind === 'amount' || value <= 100,
    'A discount cannot be more than 100 %.',
  );
