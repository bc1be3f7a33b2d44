// Brings a draft's lines into line with one take-off, leaving the tiler's own
// wording, prices and fixed quantities alone.
import {pool} from '../needs.js';
import {needsBehind, needsIn} from './follow.js';
import {pooledLine} from './newLines.js';

export const withTakeOff = (file, takeOff) => ({
  ...file,
  takeOffs: file.takeOffs.some(({id}) => id === takeOff.id)
    ? file.takeOffs.map(each => (each.id === takeOff.id ? takeOff : each))
    : [...file.takeOffs, takeOff],
});

const repooled = (line, needs, needsBefore) => {
  const fresh = pooledLine(needs, pool(needs).qty);
  const before = needsBefore.length > 0 ? pooledLine(needsBefore) : line;
  const {source} = line;
  // A price picked or typed afresh in the take-off was asked for.
  const isRepriced =
    fresh.unitPrice !== before.unitPrice &&
    line.unitPrice === source.listPrice &&
    needs.every(({product}) => product.unitPrice === fresh.unitPrice);
  const follows = field =>
    (line[field] === before[field] ? fresh : line)[field];
  return {
    id: line.id,
    qty: source.fixedQty ? line.qty : fresh.qty,
    room: follows('room'),
    description: follows('description'),
    ...(isRepriced && {unitPrice: fresh.unitPrice, cost: fresh.cost}),
    source: {
      ...source,
      takeOffIds: fresh.source.takeOffIds,
      ...(isRepriced && {listPrice: fresh.unitPrice}),
    },
  };
};

/**
 * The patches for `lines` once `takeOff` is saved into `file`. An optional extra
 * is priced apart, so another area's needs never pool into it.
 */
export const takeOffPatches = ({file, lines, takeOff, newId}) => {
  const after = withTakeOff(file, takeOff);
  const wanted = new Set(needsIn(after, takeOff).map(need => need.key));
  const pooled = lines.filter(line => line.source?.kind === 'takeOff');
  const isOurs = line => line.source.takeOffIds.includes(takeOff.id);
  const joined = [...wanted].map(
    key =>
      pooled.find(line => line.source.key === key && isOurs(line)) ??
      pooled.find(line => line.source.key === key && !line.optional) ?? {key},
  );
  const left = pooled.filter(
    line => isOurs(line) && !wanted.has(line.source.key),
  );

  return [...joined, ...left].map(line => {
    const {key, takeOffIds = []} = line.source ?? line;
    const needs = needsBehind(after, {
      key,
      takeOffIds: [...takeOffIds, takeOff.id],
    });
    if (!line.id) {
      return {id: newId(), ...pooledLine(needs, pool(needs).qty)};
    }
    return needs.length > 0
      ? repooled(line, needs, needsBehind(file, line.source))
      : {id: line.id, remove: true};
  });
};
