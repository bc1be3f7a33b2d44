// After a quick drag Chromium starts a fling, even where nothing can scroll, and
// spends the next tap on stopping it. A move that is taken starts none.
const take = event => event.preventDefault();

export const stopFlings = element =>
  element?.addEventListener('touchmove', take, {passive: false});
