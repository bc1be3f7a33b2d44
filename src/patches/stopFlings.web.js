// After a quick drag Chromium starts a fling, even where nothing can scroll, and
// spends the next tap on stopping it. A move that is taken starts none.
const take = event => {
  event.preventDefault();
  // Gestures read pointer events, so nothing above needs this one.
  event.stopPropagation();
};

export const stopFlings = element =>
  element?.addEventListener('touchmove', take, {passive: false});
