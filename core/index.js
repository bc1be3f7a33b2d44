// Every rule of the product, as pure functions that the app and the server share.
export * from './calendar/index.js';
export * from './documents/index.js';
export * from './geometry/index.js';
export * from './money/index.js';
export * from './records/index.js';
export * from './pricing/index.js';
export * from './workflow/index.js';
export * from './tiling/index.js';
export * from './migrations/index.js';
export * from './utils/textDirection.js';
