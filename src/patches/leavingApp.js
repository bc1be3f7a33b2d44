/** On a phone, Back closes the open sheet before it can leave the app, so this does nothing. */
export const useAskBeforeLeavingApp = () => {};
