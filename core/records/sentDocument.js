/** A sent record keeps its lines beside the rest of its frozen document. */
export const sentDocumentOf = ({frozen, lines}) => ({...frozen, lines});
