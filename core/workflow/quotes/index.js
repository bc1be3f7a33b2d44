export {
  MAX_SIGNATURE_LENGTH,
  SIGNATURE_BOX,
} from '../../records/types/decision.js';
export * from './acceptance.js';
export * from './changes.js';
export * from './deposit.js';
export * from './drafts.js';
export * from './extras.js';
export * from './followUp.js';
export * from './quoteStatus.js';
export * from './timeline.js';
