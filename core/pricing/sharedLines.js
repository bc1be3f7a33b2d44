// A material pooled over several rooms is bought once, so it is one line. If the customer sees
// only a price for each room, the line is split so that each room's price includes its share.
import {lineTotalOf, roundedToSum, sumOf} from '../money/index.js';

// Tiles that the customer buys have no price to share, and are counted once.
export const isShared = ({room, sharedBy, customerSupplies}) =>
  !room && !customerSupplies && Boolean(sharedBy?.some(({share}) => share > 0));

const partsOf = (line, rooms) => {
  const shares = new Map();
  for (const {room, share} of line.sharedBy) {
    // A share for a room that has no other lines (it was renamed or removed) goes under "General".
    const to = rooms.has(room) ? room : '';
    shares.set(to, (shares.get(to) ?? 0) + share);
  }
  const all = sumOf([...shares.values()]);
  const total = lineTotalOf(line);
  const prices = roundedToSum(
    [...shares.values()].map(share => total * (share / all)),
    total,
  );
  return [...shares.keys()].map((room, at) => ({
    ...line,
    room,
    qty: 1,
    unitPrice: prices[at],
  }));
};

/**
 * `lines` with each shared line split between its rooms, to the penny. The split lines come last.
 */
export const sharedOut = lines => {
  const own = lines.filter(line => !isShared(line));
  const rooms = new Set(own.map(({room}) => room));
  return [
    ...own,
    ...lines.filter(isShared).flatMap(line => partsOf(line, rooms)),
  ];
};
