// How a zone is to be tiled: what a take-off and a saved combination both hold.
import * as z from 'zod';

import {FIGURES, USUAL} from '../takeoff/figures.js';
import {MATERIAL_KINDS} from '../takeoff/products.js';
import {tilingSchema} from '../takeoff/setout/tiling.js';
import {
  choiceField,
  flagField,
  idField,
  optional,
  textField,
  withDefault,
} from './fields.js';

export const MAX_PREPARATION = 20;

const priced = {
  id: idField,
  name: textField(),
  unitPrice: FIGURES.price,
  cost: optional(FIGURES.cost),
};

const sized = (kind, more) => {
  const {units, sizes} = MATERIAL_KINDS[kind];
  return optional(
    z.object({
      ...priced,
      kind: z.literal(kind),
      unit: choiceField(units),
      ...Object.fromEntries(Object.keys(sizes).map(s => [s, FIGURES[s]])),
      ...more,
    }),
  );
};

/** Labour, or a material with no size. `qty` is for one that is not by the m². */
const work = z.object({
  ...priced,
  kind: choiceField(['labour', 'other']),
  unit: choiceField([...MATERIAL_KINDS.other.units, 'day']),
  minimumCharge: optional(FIGURES.minimumCharge),
  qty: withDefault(FIGURES.qty, 1),
});

export const choiceFields = {
  tile: sized('tile'),
  customerSupplies: flagField,
  tiling: optional(tilingSchema),
  wastePercent: withDefault(FIGURES.wastePercent, USUAL.wastePercent),
  adhesive: sized('adhesive'),
  grout: sized('grout'),
  leveller: sized('leveller', {
    depthMm: withDefault(FIGURES.depthMm, USUAL.depthMm),
  }),
  // With no `edgeM`, trim follows the zone's reveals and niches.
  trim: sized('trim', {edgeM: optional(FIGURES.edgeM)}),
  labour: optional(work),
  preparation: withDefault(z.array(work).max(MAX_PREPARATION), []),
};
