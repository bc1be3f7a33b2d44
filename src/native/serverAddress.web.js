// The browser build talks to the server that served it.
export const defaultServerUrl = window.location.origin;
