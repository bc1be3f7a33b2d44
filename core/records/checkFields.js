import {checkGiven} from './checkGiven.js';
import {RECORD_TYPES} from './types/index.js';

/** A change's fields as they are to be stored, or `{problem}` naming one. */
export const checkFields = (type, given, {isNew}) =>
  checkGiven(RECORD_TYPES[type], given, {isNew});
