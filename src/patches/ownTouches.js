/** A ref for a view that handles its own touches. A phone passes none of them on, so there is nothing to do. */
export const ownTouches = undefined;
