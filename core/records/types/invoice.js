import {draftType} from '../draftType.js';
import {choiceField, idField, optional, withDefault} from '../fields.js';

export const invoice = draftType('invoice', {
  shelf: 'invoices',
  ignored: ['dueAt', 'paidAmount'],
  refs: {quoteId: 'quote'},
  fields: {
    quoteId: optional(idField),
    kind: withDefault(choiceField(['deposit', 'stage', 'final']), 'final'),
  },
});
