// A material pooled over several rooms is bought once, so it is one line. Where the
// customer sees only each room's price, that price must hold the room's part of it.
import {lineTotalOf, roundedToSum, sumOf} from '../money/index.js';

// Tiles that the customer buys have no price to share, and are counted once.
export const isShared = ({room, sharedBy, customerSupplies}) =>
  !room && !customerSupplies && Boolean(sharedBy?.some(({share}) => share > 0));

const partsOf = (line, rooms) => {
  const shares = new Map();
  for (const {room, share} of line.sharedBy) {
    // A room that was renamed or dropped must not come back for its grout alone.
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

/** `lines` with each shared one split between its rooms, to the penny, after their own. */
export const sharedOut = lines => {
  const own = lines.filter(line => !isShared(line));
  const rooms = new Set(own.map(({room}) => room));
  return [
    ...own,
    ...lines.filter(isShared).flatMap(line => partsOf(line, rooms)),
  ];
};
