// Spares Jest the bookkeeping that no test reads. It would take a third of the time.
const React = require('react');
const ReactNative = require('react-native');

// React takes a stack trace for each element that it makes, until it has counted 10,000 in a second.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  {get: () => Infinity, set: () => {}},
);

// React Native's preset makes this a mock, which keeps every call.
performance.now = Date.now;

// Each export is a getter that calls `require`, and Jest resolves the path anew each time.
Object.entries(Object.getOwnPropertyDescriptors(ReactNative))
  .filter(([, {get, configurable}]) => get && configurable)
  .forEach(([name, {get}]) => {
    let value;
    Object.defineProperty(ReactNative, name, {get: () => (value ??= get())});
  });
