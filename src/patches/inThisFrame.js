// A phone draws each update as soon as its JavaScript has run, and has no frame to wait for.
export const inThisFrame = onMove => onMove;
