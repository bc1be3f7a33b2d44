// A phone renders each update as soon as its JavaScript has run, so this does nothing.
export const inThisFrame = onMove => onMove;
