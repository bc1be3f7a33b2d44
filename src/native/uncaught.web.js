// Errors that nothing caught: in a timer, a handler or a promise.

/** Gives a function that stops listening. */
export const onUncaught = listener => {
  const stop = new AbortController();
  const {signal} = stop;
  // An event with no `error` comes from another origin's script, or is ResizeObserver's
  // harmless warning.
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
