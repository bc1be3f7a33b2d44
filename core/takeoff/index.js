export * from './figures.js';
export * from './quantities.js';
