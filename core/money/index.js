export * from './format.js';
export * from './parseAmount.js';
export * from './pennies.js';
export * from './priceLines.js';
