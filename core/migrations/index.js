// Only this folder knows old formats. The server and the device run the same steps, each on its
// own copy, so a step must give both the same result and pass over a record that is already new.
export {isOldDocument, lacksWhatItBills} from './format2/billing.js';
export {recordsToFormat2, storeToFormat2} from './format2/index.js';
export {isOldPricing} from './format2/drafts.js';
