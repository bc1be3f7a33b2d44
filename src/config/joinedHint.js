/** Shown under a text that holds two phones' words. */
export const JOINED_HINT =
  'Two phones wrote here at once, so both texts are kept. Read it through.';
