/** A ref for a view that is dragged on. A phone starts no fling there, so it has nothing to do. */
export const stopFlings = undefined;
