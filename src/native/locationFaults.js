// What a phone and a browser say when they cannot give a position.
export const FIX_MS = 15000;

export const NO_FIX =
  'Your location could not be found. Type the address instead.';

export const locationDenied = () =>
  Object.assign(
    new Error('Location is turned off for this app. Type the address instead.'),
    {denied: true},
  );
