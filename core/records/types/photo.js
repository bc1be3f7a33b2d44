import {
  choiceField,
  idField,
  instantField,
  optional,
  withDefault,
} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

export const photo = jobRecordType({
  shelf: 'photos',
  ignored: ['uploadState'],
  fields: {
    storageKey: idField,
    kind: withDefault(choiceField(['before', 'after', 'progress']), 'progress'),
    takenAt: optional(instantField),
  },
});
