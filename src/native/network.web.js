// Whether the browser has a connection.
export const onConnectionChange = listener => {
  const stop = new AbortController();
  const report = () => stop.signal.aborted || listener(navigator.onLine);
  window.addEventListener('online', report, {signal: stop.signal});
  window.addEventListener('offline', report, {signal: stop.signal});
  queueMicrotask(report);
  return () => stop.abort();
};
