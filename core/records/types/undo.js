import {idField} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

/** Takes back one event of the same job, which stays on record. */
export const undo = jobRecordType({
  collection: 'undos',
  isEvent: true,
  fields: {factId: idField},
});
