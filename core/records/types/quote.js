import * as z from 'zod';

import {withChoiceClashes} from '../choiceClashes.js';
import {partSchema, zoneChoicesSchema} from '../choiceFields.js';
import {draftType} from '../draftType.js';
import {
  choiceField,
  idField,
  longTextField,
  optional,
  percentField,
  withDefault,
} from '../fields.js';

export const quote = draftType('quote', {
  collection: 'quotes',
  texts: ['scope', 'exclusions'],
  ignored: ['validUntil'],
  lists: {choices: zoneChoicesSchema, parts: partSchema},
  marks: ['isRemoved', 'typedFor'],
  moreClashes: withChoiceClashes,
  fields: {
    scope: longTextField,
    exclusions: longTextField,
    detail: withDefault(choiceField(['lines', 'rooms', 'total']), 'lines'),
    depositPercent: withDefault(percentField, 0),
    // If null, the notice is included for a homeowner's quote in pounds.
    cancellationNotice: optional(z.boolean({error: 'Give true or false.'})),
    // By area id: the tiler's overrides of which plans are printed.
    showsPlan: withDefault(z.record(idField, z.boolean()), {}),
    lengthUnit: withDefault(choiceField(['m', 'mm']), 'm'),
  },
});
