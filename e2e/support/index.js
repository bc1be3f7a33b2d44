export {seriousFindings} from './accessibility.js';
export {eventually} from './eventually.js';
export {journey, journeysWith} from './journey.js';
