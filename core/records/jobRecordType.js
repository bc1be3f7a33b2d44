import {idField, instantField, optional} from './fields.js';
import {recordType} from './recordType.js';

/** A record that belongs to a job, and is listed in the named collection of that job's records. */
export const jobRecordType = ({fields, ...rest}) =>
  recordType({
    ...rest,
    parent: {field: 'jobId', type: 'job'},
    fields: {jobId: idField, createdAt: optional(instantField), ...fields},
  });
