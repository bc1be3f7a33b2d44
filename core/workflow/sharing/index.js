export * from './activities.js';
export * from './messages.js';
export * from './sentDocument.js';
export * from './timeline.js';
