// 0.1.0's pooled lines. A pooled line is one product for a set of zones. Another phone may
// have pooled or split the line meanwhile, so a patch finds its lines by product and zone,
// and not by id. In any merge order, a zone has one take-off on a draft, and is on one line
// for each product.
//
// `draft` is a Map of lines by id, which these functions mutate.

/** A take-off's id is `<zone id>:<quote id>`. */
export const zoneIdIn = takeOffId => takeOffId.replace(/:[^:]*$/, '');

export const isPooled = line =>
  line.source?.kind === 'takeOff' && 'takeOffIds' in line.source;

const isAmong = takeOffIds => {
  const zones = new Set(takeOffIds.map(zoneIdIn));
  return id => zones.has(zoneIdIn(id));
};

export const servesAny = (line, takeOffIds) =>
  line.source.takeOffIds.some(isAmong(takeOffIds));

export const poolsOf = (lines, key) =>
  lines.filter(line => isPooled(line) && line.source.key === key);

export const isReplacedAmong = (lines, id) =>
  lines.some(({replaces}) => replaces.includes(id));

/**
 * Whether more zones may join a line. They may not if it is an optional extra, or is
 * replaced by one.
 */
export const isOpenAmong = lines => line =>
  !line.optional && !isReplacedAmong(lines, line.id);

export const freeIdLike = (id, isTaken) =>
  isTaken(id) ? freeIdLike(`${id}_`, isTaken) : id;

const linesIn = draft => [...draft.values()];

const takeOffsOn = lines => lines.flatMap(({source}) => source.takeOffIds);

const withSource = (line, fields) => ({
  ...line,
  source: {...line.source, ...fields},
});

const serve = (draft, line, takeOffIds) => {
  draft.set(line.id, withSource(line, {takeOffIds}));
  return line.id;
};

// Drops the typed quantity, which applied only to the zones that it was typed for.
const untyped = line =>
  withSource(line, {fixedQty: false, measuredWhenTyped: null});

// A copy of the line with no zones and an unused id. It avoids an id that an extra
// replaces, unless `wasReplaced` says that this is that line.
const emptied = (draft, line, {wasReplaced} = {}) => ({
  ...withSource(line, {takeOffIds: []}),
  id: freeIdLike(
    line.id,
    id =>
      draft.has(id) || (!wasReplaced && isReplacedAmong(linesIn(draft), id)),
  ),
});

/** The lines that give `seen`'s product to any of these take-offs' zones. */
export const linesServing = (draft, seen, takeOffIds) =>
  poolsOf(linesIn(draft), seen.source.key).filter(line =>
    servesAny(line, takeOffIds),
  );

export const leave = (draft, seen, takeOffIds) => {
  const isLeaving = isAmong(takeOffIds);
  for (const line of linesServing(draft, seen, takeOffIds)) {
    const staying = line.source.takeOffIds.filter(id => !isLeaving(id));
    if (staying.length > 0) {
      serve(draft, line, staying);
    } else {
      draft.delete(line.id);
    }
  }
};

/** Makes this the take-off of its zone, on every line. */
export const handOver = (draft, takeOffId) => {
  const isEarlier = isAmong([takeOffId]);
  for (const line of linesIn(draft).filter(isPooled)) {
    const ids = line.source.takeOffIds;
    if (!ids.includes(takeOffId) && ids.some(isEarlier)) {
      serve(
        draft,
        line,
        ids.map(id => (isEarlier(id) ? takeOffId : id)),
      );
    }
  }
};

const lineToJoin = (draft, {seen, wasReplaced}, takeOffIds) => {
  const lines = linesIn(draft);
  const named = draft.get(seen.id);
  const wasOn = servesAny(seen, takeOffIds);
  if (wasOn && named && !isPooled(named)) {
    // The line was kept as a plain one when its area was deleted, but another phone has
    // priced that area.
    return {...named, source: {...seen.source, takeOffIds: []}};
  }
  // Zones rejoin an optional or replaced line only if their phone saw them on it.
  const fits =
    seen.optional || wasReplaced
      ? line => line === named && line.optional === seen.optional
      : isOpenAmong(lines);
  const fitting = poolsOf(lines, seen.source.key).filter(fits);
  if (fitting.length > 0) {
    return fitting.includes(named) ? named : fitting[0];
  }
  return emptied(draft, wasOn ? seen : untyped(seen), {wasReplaced});
};

/** Gives a patch's product to each of these zones that lacks it. */
export const join = (draft, patch, takeOffIds) => {
  const isServed = isAmong(
    takeOffsOn(linesServing(draft, patch.seen, takeOffIds)),
  );
  const lacking = takeOffIds.filter(id => !isServed(id));
  if (lacking.length === 0) {
    return;
  }
  const current = new Map(
    takeOffsOn(linesIn(draft).filter(isPooled)).map(id => [zoneIdIn(id), id]),
  );
  const line = lineToJoin(draft, patch, lacking);
  serve(draft, line, [
    ...line.source.takeOffIds,
    ...lacking.map(id => current.get(zoneIdIn(id)) ?? id),
  ]);
};

/** Moves the zones that a patch had not `seen` on a line to a copy, which other extras still replace. */
export const splitOffUnseen = (draft, line, {seen, replacedBy}) => {
  const wasSeen = isAmong(seen.source.takeOffIds);
  const {takeOffIds} = line.source;
  if (takeOffIds.every(wasSeen)) {
    return;
  }
  // A typed quantity stays with the zone that has been on the line longest.
  const [kept, moved] = wasSeen(takeOffIds[0])
    ? [line, untyped(line)]
    : [untyped(line), line];
  serve(draft, kept, takeOffIds.filter(wasSeen));
  const copyId = serve(
    draft,
    emptied(draft, moved),
    takeOffIds.filter(id => !wasSeen(id)),
  );
  for (const extra of linesIn(draft)) {
    if (extra.id !== replacedBy && extra.replaces.includes(line.id)) {
      draft.set(extra.id, {...extra, replaces: [...extra.replaces, copyId]});
    }
  }
};
