// Brings a draft's lines into line with one take-off, leaving the tiler's own
// wording, prices and fixed quantities alone.
import {NO_CHOICES} from '../choices.js';
import {isFromTakeOff, takeOffAt, zoneAt} from '../jobZones.js';
import {pool} from '../needs.js';
import {needsBehind, needsIn} from './follow.js';
import {pooledLine} from './newLines.js';

export const withTakeOff = (file, takeOff) => ({
  ...file,
  takeOffs: file.takeOffs.some(({id}) => id === takeOff.id)
    ? file.takeOffs.map(each => (each.id === takeOff.id ? takeOff : each))
    : [...file.takeOffs, takeOff],
});

/**
 * `{id, file, lines}` for changing a zone's take-off on a draft. One that another quote
 * is built on is copied first, so that a revision never moves the quote that it revises.
 */
export const takeOffToChange = ({file, quote, place, newId}) => {
  const {lines} = quote;
  const old = takeOffAt(file, lines, place);
  const isShared = file.quotes.some(
    other =>
      other.id !== quote.id &&
      other.lines.some(line => isFromTakeOff(line, old?.id)),
  );
  if (!isShared) {
    return {id: old?.id ?? newId(), file, lines};
  }
  const id = newId();
  const renamed = parts => parts.map(part => (part === old.id ? id : part));
  const onCopy = ({source, ...line}) => ({
    ...line,
    source: source && {
      ...source,
      key: renamed(source.key.split('|')).join('|'),
      takeOffIds: renamed(source.takeOffIds),
    },
  });
  return {id, file: withTakeOff(file, {...old, id}), lines: lines.map(onCopy)};
};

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
  const isOurs = line => isFromTakeOff(line, takeOff.id);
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

/** `{patches, undo}` that take a zone's own lines off, and its share of the pooled ones. */
export const droppedTakeOff = (file, lines, takeOff) => ({
  patches: takeOffPatches({file, lines, takeOff: {...takeOff, ...NO_CHOICES}}),
  undo: lines.filter(line => isFromTakeOff(line, takeOff.id)),
});

/** `[{zone, missing}]`: each zone that is priced, with the products chosen for it that no line has. */
export const partPricedZonesOf = (file, lines) => {
  const keysByTakeOff = new Map();
  for (const {source} of lines) {
    source?.takeOffIds.forEach(id =>
      keysByTakeOff.set(id, [...(keysByTakeOff.get(id) ?? []), source.key]),
    );
  }
  return file.takeOffs
    .filter(({id}) => keysByTakeOff.has(id))
    .map(takeOff => ({
      zone: zoneAt(file, takeOff),
      missing: needsIn(file, takeOff)
        .filter(({key}) => !keysByTakeOff.get(takeOff.id).includes(key))
        .map(need => need.product),
    }))
    .filter(({missing}) => missing.length > 0);
};
