export * from './applyChange.js';
export * from './books.js';
export * from './checkFields.js';
export {isSent} from './draftType.js';
export * from './fields.js';
export * from './line.js';
export * from './mergeLines.js';
export {contentsOfJob, contextOf, parentOf} from './relations.js';
export {RECORD_TYPES} from './types/index.js';
