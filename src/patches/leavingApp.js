/** A phone's Back reaches the open sheet before it can leave the app, so there is nothing to ask. */
export const useAskBeforeLeavingApp = () => {};
