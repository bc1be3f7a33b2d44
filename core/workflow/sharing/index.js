export * from './activities.js';
export * from './allInTotal.js';
export * from './messages.js';
export * from './quoteWarnings.js';
export * from './sentDocument.js';
export * from './timeline.js';
