// Brings a draft's lines into line with one take-off, leaving the tiler's own
// wording, prices and fixed quantities alone.
import {sourcePatch} from '../../records/mergeLines.js';
import {NO_CHOICES} from '../choices.js';
import {isFromTakeOff} from '../jobZones.js';
import {pool} from '../needs.js';
import {needsBehind, needsIn} from './follow.js';
import {pooledLine} from './newLines.js';
import {successorPatches} from './successors.js';
import {lineIdFor} from './takeOffIds.js';

export const withTakeOff = (file, takeOff) => ({
  ...file,
  takeOffs: file.takeOffs.some(({id}) => id === takeOff.id)
    ? file.takeOffs.map(each => (each.id === takeOff.id ? takeOff : each))
    : [...file.takeOffs, takeOff],
});

const handedOver = (lines, fromId, toId) => {
  const renamed = parts => parts.map(part => (part === fromId ? toId : part));
  return lines.map(({source, ...line}) => ({
    ...line,
    source: source && {
      ...source,
      key: renamed(source.key.split('|')).join('|'),
      takeOffIds: renamed(source.takeOffIds),
    },
  }));
};

const repooled = (line, needs, needsBefore, isChosen) => {
  const fresh = pooledLine(needs, pool(needs).qty);
  const before = needsBefore.length > 0 ? pooledLine(needsBefore) : line;
  const {source} = line;
  // A price picked or typed afresh in the take-off was asked for.
  const isRepriced =
    isChosen &&
    fresh.unitPrice !== before.unitPrice &&
    line.unitPrice === source.listPrice &&
    needs.every(({product}) => product.unitPrice === fresh.unitPrice);
  const follows = field =>
    (line[field] === before[field] ? fresh : line)[field];
  return {
    id: line.id,
    ...(!source.fixedQty && {qty: fresh.qty}),
    room: follows('room'),
    description: follows('description'),
    ...(isRepriced && {unitPrice: fresh.unitPrice, cost: fresh.cost}),
    source: sourcePatch(source, isRepriced && {listPrice: fresh.unitPrice}),
  };
};

const patchesFor = ({file, lines, takeOff, replacedId}) => {
  const after = withTakeOff(file, takeOff);
  const wanted = new Set(needsIn(after, takeOff).map(need => need.key));
  const pooled = lines.filter(line => line.source?.kind === 'takeOff');
  const isOurs = line => isFromTakeOff(line, takeOff.id);
  const replaceable = new Set(lines.flatMap(line => line.replaces));
  const isOpen = line => !line.optional && !replaceable.has(line.id);
  const joined = [...wanted].map(
    key =>
      pooled.find(line => line.source.key === key && isOurs(line)) ??
      pooled.find(line => line.source.key === key && isOpen(line)) ?? {key},
  );
  const left = pooled.filter(
    line => isOurs(line) && !wanted.has(line.source.key),
  );
  const [added, givenUp] = [[], []];

  const patches = [...joined, ...left].map(line => {
    const {key, takeOffIds = []} = line.source ?? line;
    const needs = needsBehind(after, {
      key,
      takeOffIds: [...takeOffIds, takeOff.id],
    });
    if (!line.id) {
      const id = lineIdFor(needs[0], [...lines, ...added]);
      added.push({id, kind: needs[0].product.kind});
      return {
        id,
        joins: takeOff.id,
        ifAbsent: pooledLine(needs, pool(needs).qty),
      };
    }
    const needsBefore = needsBehind(file, line.source);
    const isRemoved = needs.length === 0;
    if (!wanted.has(key)) {
      givenUp.push({...line, isRemoved, kind: needsBefore[0]?.product.kind});
    }
    if (isRemoved) {
      return {id: line.id, remove: true};
    }
    return {
      ...repooled(line, needs, needsBefore, wanted.has(key)),
      ...(wanted.has(key)
        ? {
            joins: takeOff.id,
            leaves: replacedId,
            ifAbsent: {...line, source: null},
          }
        : {leaves: replacedId ?? takeOff.id, ifAbsent: null}),
    };
  });
  return [...patches, ...successorPatches(lines, givenUp, added)];
};

/**
 * The patches for `lines` once `takeOff` is saved into `file`, in place of any that it has
 * `replaced`. Another area's needs never pool into an optional extra, or a line that one replaces.
 */
export const takeOffPatches = ({file, lines, takeOff, replaced}) =>
  replaced
    ? patchesFor({
        file: withTakeOff(file, {...replaced, id: takeOff.id}),
        lines: handedOver(lines, replaced.id, takeOff.id),
        takeOff,
        replacedId: replaced.id,
      })
    : patchesFor({file, lines, takeOff});

/** `{patches, undo}` that take a zone's own lines off, and its share of the pooled ones. */
export const droppedTakeOff = (file, lines, takeOff) => ({
  patches: patchesFor({file, lines, takeOff: {...takeOff, ...NO_CHOICES}}),
  undo: lines.filter(line => isFromTakeOff(line, takeOff.id)),
});
