export * from './calculators.js';
export * from './figures.js';
export * from './products.js';
export * from './quantities.js';
export * from './setout/index.js';
