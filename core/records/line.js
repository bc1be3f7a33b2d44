import * as z from 'zod';

import {
  choiceField,
  flagField,
  idField,
  optional,
  priceField,
  signedField,
  textField,
  withDefault,
} from './fields.js';

export const MAX_LINES = 1000;

export const lineSchema = z.object({
  id: idField,
  position: withDefault(z.number(), 0),
  description: textField(2000),
  qty: withDefault(signedField, 1),
  unit: textField(30),
  unitPrice: withDefault(signedField, 0),
  room: textField(),
  category: withDefault(choiceField(['labour', 'material', 'other']), 'other'),
  cost: optional(priceField),
  sourceId: optional(idField),
  optional: flagField,
  replaces: withDefault(z.array(idField).max(MAX_LINES), []),
});

export const discountSchema = z
  .object({kind: choiceField(['amount', 'percent']), value: priceField})
  .refine(
    ({kind, value}) => kind === 'amount' || value <= 100,
    'A discount cannot be more than 100 %.',
  );
