// A cursor is a phone's place in the server's changes: `<epoch>.<position>`. The epoch
// changes when the server is restored. Between the pages of one pull there is a third part,
// the last position at which the phone had everything.
export const readCursor = text => {
  const [epoch, position, wholeAt = position] = text.split('.');
  return {epoch, position: Number(position), wholeAt: Number(wholeAt)};
};

export const writeCursor = ({epoch, position, wholeAt}) =>
  [epoch, position, ...(wholeAt === position ? [] : [wholeAt])].join('.');
