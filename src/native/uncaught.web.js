// Errors that nothing caught: in a timer, a handler or a promise.

/** Gives a function that stops listening. */
export const onUncaught = listener => {
  const stop = new AbortController();
  const {signal} = stop;
  // One with no error is another origin's script, or ResizeObserver's harmless notice.
  window.addEventListener('error', ({error}) => error && listener(error), {
    signal,
  });
  window.addEventListener(
    'unhandledrejection',
    ({reason}) => listener(reason),
    {signal},
  );
  return () => stop.abort();
};
