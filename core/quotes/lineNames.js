// What a line is called in a sentence.
export const nameOf = ({description}) => description.split('\n')[0] || 'A line';

const roomsSharing = ({sharedBy}) =>
  [...new Set(sharedBy?.map(({room}) => room))].join(', ');

/** Names a line with its room, where another room has a line of the same name. */
export const namerAmong = lines => {
  const rooms = new Map();
  lines.forEach(line =>
    rooms.set(
      nameOf(line),
      (rooms.get(nameOf(line)) ?? new Set()).add(line.room),
    ),
  );
  return line => {
    const own = line.room || roomsSharing(line);
    return own && rooms.get(nameOf(line)).size > 1
      ? `${nameOf(line)} (${own})`
      : nameOf(line);
  };
};
