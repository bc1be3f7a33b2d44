// A phone reports a row's size to its current handler, so FlashList's own cell is used.
export const ListCell = undefined;
