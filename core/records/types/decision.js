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

// An SVG path of whole-number moves and lines, and so safe to draw anywhere.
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
    // The decision that stood on the phone where this one was made.
    corrects: optional(idField),
    extraIds: withDefault(z.array(idField).max(MAX_LINES), []),
    // The customer's request for work to begin while they can still cancel.
    asksEarlyStart: flagField,
    reason: textField(1000),
    signature: optional(signatureField),
  },
});
