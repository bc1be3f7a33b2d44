// Listing and wording the fields that two phones both changed.
export {clashesInJob, isOffered} from './whereShown.js';
export {describeClash} from './wording.js';
