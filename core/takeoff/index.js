export * from './figures.js';
export * from './quantities.js';
export * from './calculators.js';
export * from './choices.js';
export * from './products.js';
export * from './shoppingList.js';
export * from './starterList.js';
