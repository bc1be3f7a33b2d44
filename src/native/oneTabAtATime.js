// A phone runs one copy of the app, so there is no one to wait for.
export const oneTabAtATime = (name, work) => work();
