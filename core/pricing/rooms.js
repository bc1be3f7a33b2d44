// Lines by room, and moving them.
import {formatCount, formatMoney, lineTotalOf, sumOf} from '../money/index.js';
import {combined} from './draftChanges.js';
import {isTopUp} from './minimumCharges.js';

/**
 * The heading for lines that belong to no single room. It is printed beside their subtotal,
 * so it must not sound like the whole job.
 */
export const NO_ROOM = 'General';
export const VARIATIONS_ROOM = 'Agreed changes';

const rankOf = room => ['', VARIATIONS_ROOM].indexOf(room);

/** The customer buys these, so only the quantity matters. */
export const isUnpriced = ({customerSupplies, unitPrice}) =>
  customerSupplies && unitPrice === 0;

/** Such as "14 boxes × £33.00". */
export const lineSumOf = (line, currency) =>
  isUnpriced(line)
    ? `${formatCount(line.qty, line.unit)} to buy`
    : `${formatCount(line.qty, line.unit)} × ${formatMoney(line.unitPrice, currency)}`;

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

const placed = moves =>
  combined(
    ...moves.map(([{id, source}, position]) =>
      source?.kind === 'takeOff' && source.partIds
        ? {overrides: [{id, movedTo: position}]}
        : {lines: [{id, position}]},
    ),
  );

/** Swaps a line with the one above (-1) or below (1) it in its room; none at either end. */
export const movedLine = (lines, line, step) => {
  const inRoom = lines.filter(
    each => each.room === line.room && !isTopUp(each),
  );
  const other = inRoom[inRoom.findIndex(({id}) => id === line.id) + step];
  if (!other) {
    return {};
  }
  // Two phones can give their lines the same position.
  const nudge = other.position === line.position ? step / 1000 : 0;
  return placed([
    [line, other.position + nudge],
    [other, line.position],
  ]);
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
    return {};
  }
  [rooms[from], rooms[to]] = [rooms[to], rooms[from]];
  // Different rooms' positions are interleaved, so every line is renumbered.
  return placed(
    rooms
      .flatMap(each => each.lines)
      .map((line, at) => [line, at + 1])
      .filter(([line, position]) => line.position !== position),
  );
};
