// Only this folder knows about old formats. The server and each device run the same steps
// on their own copies, so a step must give the same result on both, and must skip a record
// that is already migrated.
export {isOldDocument, lacksWhatItBills} from './format2/billing.js';
export {recordsToFormat2, storeToFormat2} from './format2/index.js';
export {isOldPricing} from './format2/drafts.js';
