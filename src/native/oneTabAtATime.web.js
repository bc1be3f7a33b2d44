// Tabs share one store, so they take turns at work that rewrites it. Browsers
// offer locks only over HTTPS and on localhost.
export const oneTabAtATime = (name, work) =>
  window.isSecureContext ? navigator.locks.request(name, work) : work();
