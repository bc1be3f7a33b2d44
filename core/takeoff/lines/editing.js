// What the tiler does to a draft's lines, each as the patches to save.
import {lineTotalOf, sumOf} from '../../money/index.js';
import {sourcePatch} from '../../records/mergeLines.js';
import {zoneAt} from '../jobZones.js';
import {isMeasured, isTopUp, topUpIdOf} from './follow.js';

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
 * The patch for a line's `changed` fields. A quantity other than the measured
 * one stays through a remeasure, as a typed room does through a new name, and
 * a new `listed` price counts as seen.
 */
export const editedLine = ({line, measuredQty, listed}, changed) => {
  const {qty = line.qty, room = line.room} = changed;
  return {
    id: line.id,
    ...changed,
    ...(line.source && {
      source: sourcePatch(line.source, {
        fixedQty:
          isMeasured(line) &&
          (qty !== line.qty || line.source.fixedQty) &&
          qty !== measuredQty,
        fixedRoom: room !== line.room || Boolean(line.source.fixedRoom),
        listPrice: listed?.unitPrice ?? line.source.listPrice,
      }),
    }),
    ifAbsent: line,
  };
};

/** Takes the measured quantity, which also clears a change that was being shown. */
export const asMeasured = ({line, measuredQty}) => ({
  id: line.id,
  qty: measuredQty,
  source: sourcePatch(line.source, {fixedQty: false}),
  ifAbsent: null,
});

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
  return [
    {id: line.id, position: other.position + nudge, ifAbsent: null},
    {id: other.id, position: line.position, ifAbsent: null},
  ];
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
    .flatMap(({id, position}, at) =>
      position === at + 1 ? [] : {id, position: at + 1, ifAbsent: null},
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
export const untiedLine = line => ({
  id: line.id,
  source: unmeasured(line),
  ifAbsent: line,
});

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

/**
 * `{patches, undo}`. An extra that replaced one of the lines lets go of it. Where their
 * zone has gone the pooled lines let go of that, so that it comes back unpriced.
 */
export const removedLines = (file, lines, ids) => {
  const removed = lines.filter(({id}) => ids.includes(id));
  const hasZone = takeOffId =>
    file.takeOffs.some(each => each.id === takeOffId && zoneAt(file, each));
  const gone = new Set([
    ...ids,
    ...removed
      .flatMap(({source}) => source?.takeOffIds ?? [])
      .filter(id => !hasZone(id)),
  ]);
  const stays = id => !gone.has(id);
  const tied = lines.filter(
    ({id, replaces, source}) =>
      stays(id) && ![...replaces, ...(source?.takeOffIds ?? [])].every(stays),
  );
  return {
    patches: [
      ...ids.map(id => ({id, remove: true})),
      ...tied.map(({id, replaces, source}) => ({
        id,
        ifAbsent: null,
        replaces: replaces.filter(stays),
        source: source && {
          ...source,
          takeOffIds: source.takeOffIds.filter(stays),
        },
      })),
    ],
    undo: [...removed, ...tied],
  };
};

/** `{patches, undo}` that drop the minimum charge behind a top-up line. */
export const waivedMinimum = (lines, topUp) => {
  const rated = lines.filter(
    line => line.sourceId === topUp.sourceId && line.source && !isTopUp(line),
  );
  return {
    patches: rated.map(({id, source}) => ({
      id,
      source: sourcePatch(source, {minimumCharge: null}),
      ifAbsent: null,
    })),
    undo: rated.map(({id, source}) => ({id, source})),
  };
};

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
