import * as z from 'zod';

import {
  choiceField,
  flagField,
  idField,
  optional,
  textField,
  withDefault,
} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';
import {MAX_LINES} from '../line.js';

/** The box that a signature's strokes are measured in. */
export const SIGNATURE_BOX = {width: 600, height: 300};
export const MAX_SIGNATURE_LENGTH = 40000;

// An SVG path limited to integer moves and lines, so it is safe to embed anywhere.
const signatureField = z
  .string({error: 'Give the signature as a path.'})
  .max(MAX_SIGNATURE_LENGTH, 'That signature is too long.')
  .regex(/^M[\d ML]+$/, 'Give the signature as a path.');

/** The answer to a sent quote. A later one corrects an earlier one. */
export const decision = jobRecordType({
  collection: 'decisions',
  isEvent: true,
  isServerSigned: ({via}) => via === 'link',
  ignored: ['seal'],
  refs: {quoteId: 'quote'},
  fields: {
    quoteId: idField,
    outcome: choiceField(['accepted', 'declined', 'withdrawn']),
    by: textField(),
    via: withDefault(choiceField(['hand', 'link', 'signature']), 'hand'),
    // The id of the decision that this one replaces, as its phone saw it.
    corrects: optional(idField),
    extraIds: withDefault(z.array(idField).max(MAX_LINES), []),
    // The customer's request for work to begin while they can still cancel.
    asksEarlyStart: flagField,
    reason: textField(1000),
    signature: optional(signatureField),
  },
});
