/** Calls `take(left, top)` with where a view lies inside one of its ancestors. */
export const placeWithin = (view, ancestor, take) =>
  view.measureLayout(ancestor, take);
