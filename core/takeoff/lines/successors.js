// When a zone's tile, say, gives way to another, the new line takes the old one's part in any extra.
import {patchOf} from '../../records/linePatches.js';

const soleOf = (some, kind) => {
  const [one, other] = some.filter(each => each.kind === kind);
  return other ? null : one;
};

/** `left` are the lines that the zone has left, as `{line, kind, isRemoved}`; `added` are its new ones. */
export const successorPatches = (lines, left, added) => {
  const pairs = added
    .map(({kind}) => [soleOf(left, kind), soleOf(added, kind)])
    .filter(pair => pair.every(Boolean));
  const idsFor = new Map(
    pairs.map(([{line: old, isRemoved}, {line}]) => [
      old.id,
      isRemoved ? [line.id] : [old.id, line.id],
    ]),
  );
  const handedOn = extra => [
    patchOf(extra, {
      follows: {replaces: extra.replaces.flatMap(id => idsFor.get(id) ?? id)},
    }),
    ...pairs
      .filter(([old]) => extra.replaces.includes(old.line.id))
      .map(([, {line}]) => patchOf(line, {replacedBy: extra.id})),
  ];
  return [
    ...pairs
      .filter(([old]) => old.line.optional)
      .map(([old, {line}]) =>
        patchOf(line, {optional: true, replaces: old.line.replaces}),
      ),
    ...lines
      .filter(({replaces}) => replaces.some(id => idsFor.has(id)))
      .flatMap(handedOn),
  ];
};
