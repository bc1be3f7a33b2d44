// A cursor is `<epoch>.<position>`. Between the pages of one pull it has a third part:
// the position at which the phone last held everything.
export const readCursor = text => {
  const [epoch, position, wholeAt = position] = text.split('.');
  return {epoch, position: Number(position), wholeAt: Number(wholeAt)};
};

export const writeCursor = ({epoch, position, wholeAt}) =>
  [epoch, position, ...(wholeAt === position ? [] : [wholeAt])].join('.');
