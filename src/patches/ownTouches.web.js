// After a quick drag Chromium starts a fling, even where nothing can scroll, and
// the next tap only stops it. Cancelling the move prevents the fling.
const preventFling = event => {
  event.preventDefault();
  // The gestures use pointer events, so no ancestor needs this touch event.
  event.stopPropagation();
};

// A browser follows a tap with a click at the same spot. By then the gesture has
// been handled, so the click would press whatever it opened, such as a key.
const preventClick = event => event.cancelable && event.preventDefault();

export const ownTouches = element => {
  element?.addEventListener('touchmove', preventFling, {passive: false});
  element?.addEventListener('touchend', preventClick, {passive: false});
};
