/** A draft's lines as they stand. */
export const draftLinesOf = (books, draft) => draft.lines;
