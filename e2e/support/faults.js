// What no page of the product may do: throw, log an error, or call a host other than its server.

// Chromium logs every refused or offline request, which the app is meant to cope with.
const FAILED_REQUEST = /^Failed to load resource/;

export const watchForFaults = (context, serverUrl) => {
  const faults = [];
  context.on('weberror', fault =>
    faults.push(fault.error().stack || fault.error().message),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) {
      faults.push(message.text());
    }
  });
  context.on('request', request => {
    const {protocol, origin} = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) {
      faults.push(`A request went to ${origin}.`);
    }
  });
  return faults;
};
