/** A ref for a view that handles its own touches. Only a browser needs one. */
export const ownTouches = undefined;
