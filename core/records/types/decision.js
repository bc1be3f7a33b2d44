import {choiceField, idField, textField} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

export const decision = jobRecordType({
  shelf: 'decisions',
  isFact: true,
  refs: {quoteId: 'quote'},
  fields: {
    quoteId: idField,
    outcome: choiceField(['accepted', 'declined']),
    by: textField(),
  },
});
