import {idField} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

/** Takes back one fact of the same job, which stays on record. */
export const undo = jobRecordType({
  shelf: 'undos',
  isFact: true,
  fields: {factId: idField},
});
