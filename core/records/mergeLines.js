// A change to a draft carries only the lines that it touched, so two phones
// that edit different lines both keep their work.
import * as z from 'zod';

import {firstProblem, idField, withDefault} from './fields.js';
import {lineSchema, MAX_LINES} from './line.js';

const TOO_MANY = `A document holds up to ${MAX_LINES} lines.`;

const patchSchema = z.looseObject({
  id: idField,
  // One take-off that a pooled line gains or loses. The whole list would undo another phone's.
  joins: idField.optional(),
  leaves: idField.optional(),
  // What to start from where the line is not there; null drops the patch.
  ifAbsent: z.looseObject({}).nullish(),
});

/** Each is part or all of a line, or `{id, remove: true}`. */
export const linePatchesField = withDefault(
  z
    .array(patchSchema, {error: 'Give a list of lines.'})
    .max(2 * MAX_LINES, TOO_MANY),
  [],
);

const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

const sourceAfter = (before, {source = before?.source, joins, leaves}) => {
  if (source?.kind !== 'takeOff') {
    return source;
  }
  const ids = [
    source.takeOffIds ?? before?.source?.takeOffIds ?? [],
    joins ?? [],
  ].flat();
  return {...source, takeOffIds: [...new Set(ids)].filter(id => id !== leaves)};
};

export const mergeLines = (lines, patches) => {
  const merged = new Map(lines.map(line => [line.id, line]));
  let last = lines.at(-1)?.position ?? 0;
  for (const [at, patch] of patches.entries()) {
    if (patch.remove === true) {
      merged.delete(patch.id);
      continue;
    }
    const before = merged.get(patch.id) ?? patch.ifAbsent;
    if (before === null) {
      continue;
    }
    const line = lineSchema.safeParse({
      position: last + 1,
      ...before,
      ...patch,
      source: sourceAfter(before, patch),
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

/** A line's source with some `changed` fields, for a patch that leaves its take-offs as they are. */
export const sourcePatch = ({takeOffIds, ...source}, changed) => ({
  ...source,
  ...changed,
});
