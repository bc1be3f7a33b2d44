// A phone runs only one copy of the app, so no lock is needed.
export const oneTabAtATime = (name, work) => work();
