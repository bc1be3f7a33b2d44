// Matching what people type to names, numbers and addresses.
export {matcherFor, searchKeyOf} from './matching.js';
