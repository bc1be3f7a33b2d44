// What the tiler does to a draft's lines, each as the patches to save.
import {lineTotalOf, sumOf} from '../../money/index.js';
import {patchOf, returnOf} from '../../records/linePatches.js';
import {isPooled} from '../../records/pools.js';
import {zoneAt} from '../jobZones.js';
import {isMeasured, isOutdated, isTopUp, topUpIdOf} from './follow.js';

/** Heads the lines of no one room. Beside their sum it must not read as the job's total. */
export const NO_ROOM = 'General';
export const CHANGES_ROOM = 'Agreed changes';

const rankOf = room => ['', CHANGES_ROOM].indexOf(room);

/** The customer buys these, so only the quantity matters. */
export const isUnpriced = ({customerSupplies, unitPrice}) =>
  customerSupplies && unitPrice === 0;

/** Rooms in the order of their first line, then the lines of no room, then agreed changes. */
export const linesByRoom = lines => {
  const rooms = new Map();
  for (const line of lines) {
    const group = rooms.get(line.room) ?? [];
    rooms.set(line.room, group);
    group.push(line);
  }
  return [...rooms]
    .sort(([a], [b]) => rankOf(a) - rankOf(b))
    .map(([room, inRoom]) => ({
      room,
      lines: inRoom,
      subtotal: sumOf(inRoom.filter(line => !line.optional).map(lineTotalOf)),
    }));
};

/**
 * The patch for a line's `changed` fields. A quantity other than the measured one
 * stays through a remeasure, as a typed room does through a new name. A new
 * measure beside a typed quantity counts as seen, and so does a new `listed` price.
 */
export const editedLine = (entry, changed) => {
  const {line, measuredQty, listed} = entry;
  const {qty = line.qty, room = line.room, ...others} = changed;
  const isTyped = qty !== line.qty || isOutdated(entry);
  return patchOf(line, {
    ...others,
    ...(isTyped && (isMeasured(line) ? {typed: {qty, measuredQty}} : {qty})),
    ...(room !== line.room && {room}),
    sourceFields: {
      ...(room !== line.room && {fixedRoom: true}),
      ...(listed && {listPrice: listed.unitPrice}),
    },
  });
};

/**
 * The patches that save a line from its form: a new one's `entry` is `{line: {id}, isNew}`.
 * `listedAs` is the id under which it has just been added to Materials & Rates.
 */
export const savedLine = (lines, entry, changed, listedAs) => {
  const {id, source} = entry.line;
  const {unitPrice} = {...entry.line, ...changed};
  const fields = {
    ...changed,
    ...(listedAs && {sourceId: listedAs}),
    ...(listedAs && !source && {source: {kind: 'list', listPrice: unitPrice}}),
  };
  const listed = listedAs ? {unitPrice} : entry.listed;
  return [
    entry.isNew ? {id, ...fields} : editedLine({...entry, listed}, fields),
    ...lines
      .filter(line => isPooled(line) && changed.replaces?.includes(line.id))
      .map(line => patchOf(line, {replacedBy: id})),
  ];
};

/** Takes the measured quantity, which also clears a change that was being shown. */
export const asMeasured = ({line, measuredQty}) =>
  patchOf(line, {follows: {qty: measuredQty}});

// A move needs nothing of the line but its id, and a room's can touch a thousand.
const placed = ({id}, position) => patchOf({id}, {position});

/** Swaps a line with the one above (-1) or below (1) it in its room; none at either end. */
export const movedLine = (lines, line, step) => {
  const inRoom = lines.filter(
    each => each.room === line.room && !isTopUp(each),
  );
  const other = inRoom[inRoom.findIndex(({id}) => id === line.id) + step];
  if (!other) {
    return [];
  }
  // Two phones can give their lines the same position.
  const nudge = other.position === line.position ? step / 1000 : 0;
  return [placed(line, other.position + nudge), placed(other, line.position)];
};

/** The rooms that can change places. The rest always come last. */
export const movableRoomsOf = rooms =>
  rooms.filter(({room}) => rankOf(room) < 0);

/** Swaps a room, lines and all, with the one above (-1) or below (1) it; none at either end. */
export const movedRoom = (lines, room, step) => {
  const rooms = linesByRoom(lines.filter(line => !isTopUp(line)));
  const movable = movableRoomsOf(rooms);
  const from = movable.findIndex(each => each.room === room);
  const to = from + step;
  if (!movable[from] || !movable[to]) {
    return [];
  }
  [rooms[from], rooms[to]] = [rooms[to], rooms[from]];
  // Rooms' lines are mingled in the order that they were added, so all are numbered again.
  return rooms
    .flatMap(each => each.lines)
    .flatMap((line, at) =>
      line.position === at + 1 ? [] : placed(line, at + 1),
    );
};

const unmeasured = ({source}) =>
  source && {
    kind: 'list',
    listPrice: source.listPrice,
    minimumCharge: source.minimumCharge,
    pack: source.pack,
  };

/** Keeps a line whose area has gone, as one that follows no area. */
export const untiedLine = line => patchOf(line, {source: unmeasured(line)});

/** The copy sits under its original, and keeps the quantity that it was copied at. */
export const duplicatedLine = (lines, line, id) => {
  const next = lines.find(({position}) => position > line.position);
  return {
    ...line,
    id,
    position: next ? (line.position + next.position) / 2 : line.position + 1,
    source: unmeasured(line),
  };
};

// Each of these is `[patch, undo]`.
const removal = (lines, line) => [
  isPooled(line) && line.source.takeOffIds.length > 0
    ? patchOf(line, {leaves: line.source.takeOffIds})
    : {id: line.id, remove: true},
  returnOf(lines, line),
];

const lettingGoOfLines = (line, ids) => {
  const replaces = line.replaces.filter(id => !ids.includes(id));
  return (
    replaces.length < line.replaces.length && [
      patchOf(line, {follows: {replaces}}),
      patchOf({...line, replaces}, {follows: {replaces: line.replaces}}),
    ]
  );
};

// A line that has no other zone stays, adrift, until it is removed or kept itself.
const lettingGoOfZones = (lines, line, gone) => {
  const all = line.source?.takeOffIds ?? [];
  const leaves = all.filter(id => gone.includes(id));
  return (
    leaves.length > 0 &&
    leaves.length < all.length && [
      patchOf(line, {leaves}),
      returnOf(lines, line, leaves),
    ]
  );
};

const withUndo = pairs => ({
  patches: pairs.map(([patch]) => patch),
  undo: pairs.map(([, undo]) => undo),
});

/**
 * `{patches, undo}`. An extra that replaced one of the lines lets go of it. Where their
 * zone has gone the pooled lines let go of that, so that it comes back unpriced.
 */
export const removedLines = (file, lines, ids) => {
  const removed = lines.filter(({id}) => ids.includes(id));
  const hasZone = takeOffId =>
    file.takeOffs.some(each => each.id === takeOffId && zoneAt(file, each));
  const gone = removed
    .flatMap(({source}) => source?.takeOffIds ?? [])
    .filter(id => !hasZone(id));
  return withUndo([
    ...removed.map(line => removal(lines, line)),
    ...lines
      .filter(({id}) => !ids.includes(id))
      .flatMap(line => [
        lettingGoOfLines(line, ids),
        lettingGoOfZones(lines, line, gone),
      ])
      .filter(Boolean),
  ]);
};

/** `{patches, undo}` that drop the minimum charge behind a top-up line. */
export const waivedMinimum = (lines, topUp) =>
  withUndo(
    lines
      .filter(
        line =>
          line.sourceId === topUp.sourceId && line.source && !isTopUp(line),
      )
      .map(line =>
        [null, line.source.minimumCharge].map(minimumCharge =>
          patchOf(line, {sourceFields: {minimumCharge}}),
        ),
      ),
  );

/** Lines for another job: new ids, and no tie to this job's areas. */
export const linesForAnotherJob = (lines, newId) => {
  const kept = lines.filter(line => !isTopUp(line));
  const ids = new Map(kept.map(line => [line.id, newId()]));
  kept.forEach(({id}) => ids.set(topUpIdOf(id), topUpIdOf(ids.get(id))));
  return kept.map(line => ({
    ...line,
    id: ids.get(line.id),
    replaces: line.replaces.filter(id => ids.has(id)).map(id => ids.get(id)),
    source: unmeasured(line),
  }));
};
