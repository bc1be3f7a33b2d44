// Tabs share one store, so work that rewrites it takes a lock. Browsers offer locks only
// over HTTPS and on localhost.
export const oneTabAtATime = (name, work) =>
  window.isSecureContext ? navigator.locks.request(name, work) : work();
