import {idField, optional} from './fields.js';
import {jobRecordType} from './jobRecordType.js';
import {discountSchema} from './line.js';
import {linePatchesField} from './linePatches.js';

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
export const draftType = (type, {fields, ignored = [], refs, ...rest}) =>
  jobRecordType({
    ...rest,
    isDraft: true,
    ignored: [...SET_BY_SENDING, ...ignored],
    refs: {revisionOf: type, ...refs},
    fields: {
      revisionOf: optional(idField),
      lines: linePatchesField,
      discount: optional(discountSchema),
      ...fields,
    },
  });
