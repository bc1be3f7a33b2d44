export * from './quoteStatus.js';
