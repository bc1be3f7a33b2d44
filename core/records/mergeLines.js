// A change to a draft carries only the lines that it touched, so two phones
// that edit different lines both keep their work.
import * as z from 'zod';

import {firstProblem, idField, withDefault} from './fields.js';
import {lineSchema, MAX_LINES} from './line.js';

const TOO_MANY = `A document holds up to ${MAX_LINES} lines.`;

/** Each is part or all of a line, or `{id, remove: true}`. */
export const linePatchesField = withDefault(
  z
    .array(z.looseObject({id: idField}), {error: 'Give a list of lines.'})
    .max(2 * MAX_LINES, TOO_MANY),
  [],
);

const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

export const mergeLines = (lines, patches) => {
  const merged = new Map(lines.map(line => [line.id, line]));
  let last = lines.at(-1)?.position ?? 0;
  for (const [at, patch] of patches.entries()) {
    if (patch.remove === true) {
      merged.delete(patch.id);
      continue;
    }
    const line = lineSchema.safeParse({
      position: last + 1,
      ...merged.get(patch.id),
      ...patch,
    });
    if (!line.success) {
      return {problem: firstProblem(line.error, 'lines', at)};
    }
    merged.set(patch.id, line.data);
    last = Math.max(last, line.data.position);
  }
  return merged.size > MAX_LINES
    ? {problem: `lines: ${TOO_MANY}`}
    : {lines: [...merged.values()].sort(byPosition)};
};
