import {idField, optional} from './fields.js';
import {jobRecordType} from './jobRecordType.js';
import {discountSchema, lineSchema, overrideSchema} from './line.js';

/** What `applySend` writes, and what is derived from it. */
const SET_BY_SENDING = [
  'number',
  'formerNumber',
  'sendId',
  'sentOrder',
  'sentAt',
  'link',
  'linkIsPublic',
  'frozen',
  'issuedAt',
  'subtotal',
  'vat',
  'total',
  'status',
];

export const isSent = record => Boolean(record.number);

/** A quote or an invoice: a draft of lines, locked once it is sent. */
export const draftType = (type, {fields, lists, ignored = [], refs, ...rest}) =>
  jobRecordType({
    ...rest,
    isDraft: true,
    ignored: [...SET_BY_SENDING, ...ignored],
    refs: {revisionOf: type, ...refs},
    lists: {lines: lineSchema, overrides: overrideSchema, ...lists},
    fields: {
      revisionOf: optional(idField),
      discount: optional(discountSchema),
      ...fields,
    },
  });
