// 0.1.0's rule for merging a change into a draft's lines, kept to replay what it queued. Its
// patches said what was done to a pooled line (`joins`, `leaves`…), beside the line as `seen`.
import isEqual from 'fast-deep-equal';

import {lineSchema} from '../../../records/line.js';
import {
  handOver,
  isPooled,
  join,
  leave,
  linesServing,
  splitOffUnseen,
} from './pools.js';

export const VERBS = [
  'seen',
  'sourceFields',
  'follows',
  'typed',
  'joins',
  'leaves',
  'returns',
  'wasReplaced',
  'replacedBy',
];

const INCIDENTAL = [
  'id',
  'seen',
  'position',
  'sourceFields',
  'follows',
  'leaves',
];

const bringsLineBack = patch =>
  Object.keys(patch).some(name => !INCIDENTAL.includes(name));

const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

const poolsPatchedBy = (draft, patch) => {
  const {seen, joins, leaves, returns} = patch;
  const zones = joins ? [joins] : (returns ?? seen.source.takeOffIds);
  const serving = () => linesServing(draft, seen, zones);
  if (leaves) {
    leave(draft, seen, leaves);
  }
  if (joins) {
    handOver(draft, joins);
  }
  if (joins || returns || (serving().length === 0 && bringsLineBack(patch))) {
    join(draft, patch, zones);
  }
  // These patches apply only to the zones that their phone saw, so split off any others.
  if (patch.optional || patch.replacedBy || 'source' in patch) {
    serving().forEach(line => splitOffUnseen(draft, line, patch));
  }
  return serving();
};

/** The lines that a patch is for, once any pools have changed as it says. */
const linesPatchedBy = (draft, patch) => {
  const {id, seen} = patch;
  const named = draft.get(id);
  if (!seen) {
    return [named ?? {id}];
  }
  const isTied = line => line.source?.takeOffIds?.length > 0;
  if (isPooled(seen) && (patch.joins || [seen, named ?? seen].every(isTied))) {
    return poolsPatchedBy(draft, patch);
  }
  return named ? [named] : bringsLineBack(patch) ? [{...seen, id}] : [];
};

const TYPED_MARKS = {qty: 'fixedQty', room: 'fixedRoom'};

const followedBy = (line, {seen = line, follows = {}}) =>
  Object.fromEntries(
    Object.entries(follows).filter(([name]) =>
      Object.hasOwn(TYPED_MARKS, name)
        ? !line.source?.[TYPED_MARKS[name]]
        : isEqual(line[name], seen[name]),
    ),
  );

const sourceTyped = ({qty, measuredQty}) => ({
  fixedQty: qty !== measuredQty,
  measuredWhenTyped: qty === measuredQty ? null : measuredQty,
});

const patched = (line, patch, typed) => ({
  ...line,
  ...followedBy(line, patch),
  ...(typed && {qty: typed.qty}),
  source: line.source && {
    ...line.source,
    ...patch.sourceFields,
    ...(typed && sourceTyped(typed)),
  },
  ...Object.fromEntries(
    Object.entries(patch).filter(([name]) => !VERBS.includes(name)),
  ),
  id: line.id,
});

const pointExtraAt = (draft, lines, {id, replacedBy}) => {
  const extra = draft.get(replacedBy);
  if (extra) {
    const ids = lines.map(line => line.id);
    const replaces = extra.replaces.flatMap(each => (each === id ? ids : each));
    draft.set(extra.id, {...extra, replaces: [...new Set(replaces)]});
  }
};

export const mergeLines = (lines, patches) => {
  const draft = new Map(lines.map(line => [line.id, line]));
  let last = lines.at(-1)?.position ?? 0;
  for (const patch of patches) {
    if (patch.remove === true) {
      draft.delete(patch.id);
      continue;
    }
    const found = linesPatchedBy(draft, patch);
    for (const before of found) {
      // A typed quantity is charged once, even if its line has since been split.
      const typed = before === found[0] && patch.typed;
      const line = lineSchema.parse({
        position: last + 1,
        ...patched(before, patch, typed),
      });
      const {lineTotal, ...stored} = line;
      draft.set(before.id, stored);
    }
    pointExtraAt(draft, found, patch);
    last = Math.max(last, ...found.map(({id}) => draft.get(id).position));
  }
  return [...draft.values()].sort(byPosition);
};
