import {idField, instantField, optional} from './fields.js';
import {recordType} from './recordType.js';

/** A record that is kept in its job's file, on the named shelf. */
export const jobRecordType = ({fields, ...rest}) =>
  recordType({
    ...rest,
    parent: {field: 'jobId', type: 'job'},
    fields: {jobId: idField, createdAt: optional(instantField), ...fields},
  });
