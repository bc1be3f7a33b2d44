// A patch says what was done to a line, and never how the line ended up, since
// another phone may have changed the rest of it meanwhile.
import * as z from 'zod';

import {idField, signedField, withDefault} from './fields.js';
import {lineSchema, MAX_LINES} from './line.js';
import {isReplacedAmong} from './pools.js';

export const TOO_MANY_LINES = `A document holds up to ${MAX_LINES} lines.`;

const takeOffIds = z.array(idField).max(MAX_LINES);

/** What a patch may say beside a line's own fields. */
export const DEEDS = {
  // The line as the phone had it. Without this the patch is a plain list of fields.
  seen: lineSchema,
  // Fields of its source. Giving `source` would replace them all.
  sourceFields: z.looseObject({}),
  // Values that were worked out, and so give way to any that someone has typed.
  follows: z.looseObject({}),
  // A quantity typed over a measured one.
  typed: z.object({qty: signedField, measuredQty: signedField.nullable()}),
  // The take-off that is priced with it.
  joins: idField,
  // The take-offs that it loses. It goes with the last of them.
  leaves: takeOffIds,
  // Undoes a removal, for these take-offs if it is pooled.
  returns: takeOffIds,
  // With `joins` or `returns`: the phone knew that an extra replaces it.
  wasReplaced: z.boolean(),
  // The optional extra that takes its place.
  replacedBy: idField,
};

const patchSchema = z.object(DEEDS).partial().extend({id: idField}).loose();

/** Each is part or all of a line, a `patchOf` one, or `{id, remove: true}`. */
export const linePatchesField = withDefault(
  z
    .array(patchSchema, {error: 'Give a list of lines.'})
    .max(2 * MAX_LINES, TOO_MANY_LINES),
  [],
);

/** `changes` are a line's own fields, or the deeds above. */
export const patchOf = (line, changes) => ({
  ...changes,
  id: line.id,
  seen: line,
});

/** Puts one of `lines` back as it was, for all of its take-offs or only some. */
export const returnOf = (lines, line, takeOffs = line.source?.takeOffIds) =>
  patchOf(line, {
    returns: takeOffs ?? [],
    wasReplaced: isReplacedAmong(lines, line.id),
  });

const INCIDENTAL = [
  'id',
  'seen',
  'position',
  'sourceFields',
  'follows',
  'leaves',
];

/** Work outlives a removal that it raced with. Keeping a line tidy is not work. */
export const bringsLineBack = patch =>
  Object.keys(patch).some(name => !INCIDENTAL.includes(name));
