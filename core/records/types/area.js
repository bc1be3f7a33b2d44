import * as z from 'zod';

import {loserKeptAsCopy} from '../clashes.js';
import {choiceField, textField, withDefault} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

const outline = z.array(z.object({x: z.number(), y: z.number()}));

export const area = jobRecordType({
  shelf: 'areas',
  ignored: ['areaM2'],
  guard: loserKeptAsCopy(['points', 'cutouts', 'sketch']),
  fields: {
    name: textField(),
    room: textField(),
    surface: withDefault(choiceField(['floor', 'wall']), 'floor'),
    points: withDefault(outline, []),
    cutouts: withDefault(z.array(outline), []),
  },
});
