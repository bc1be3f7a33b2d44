// Errors that nothing caught: in a timer, a handler or a promise.

/** Gives a function that stops listening. */
export const onUncaught = listener => {
  const {ErrorUtils, HermesInternal} = global;
  const standard = ErrorUtils.getGlobalHandler();
  // Pass it on as non-fatal, so that a release build does not close and a debug
  // build still shows it.
  ErrorUtils.setGlobalHandler(error => {
    listener(error);
    standard(error, false);
  });
  // React Native tracks these only in a debug build.
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => ErrorUtils.reportError(error),
    onHandled: () => {},
  });
  return () => ErrorUtils.setGlobalHandler(standard);
};
