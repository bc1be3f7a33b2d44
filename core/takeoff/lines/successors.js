// When a zone's tile, say, gives way to another, the new line takes the old one's part in any extra.

const soleOf = (some, kind) => {
  const [one, other] = some.filter(each => each.kind === kind);
  return other ? null : one;
};

/** `left` are the lines that the zone has left, each with its `kind` and `isRemoved`; `added` are its new ones. */
export const successorPatches = (lines, left, added) => {
  const pairs = added
    .map(({kind}) => [soleOf(left, kind), soleOf(added, kind)])
    .filter(pair => pair.every(Boolean));
  const idsFor = new Map(
    pairs.map(([old, {id}]) => [old.id, old.isRemoved ? [id] : [old.id, id]]),
  );
  return [
    ...pairs
      .filter(([old]) => old.optional)
      .map(([{replaces}, {id}]) => ({id, optional: true, replaces})),
    ...lines
      .filter(({replaces}) => replaces.some(id => idsFor.has(id)))
      .map(({id, replaces}) => ({
        id,
        replaces: replaces.flatMap(other => idsFor.get(other) ?? other),
        ifAbsent: null,
      })),
  ];
};
