// Only the server may record what a customer did on their page. It signs each such record, in
// the `seal` field, so that it can tell a real one when a phone offers it back after a restore.
import {RECORD_TYPES, recordIn, updateOf} from '../../core/records/index.js';
import {isValidSignature, signatureOf} from '../signatures.js';

const signedText = (businessId, {type, id, fields: {seal, ...fields}}) =>
  JSON.stringify([
    businessId,
    type,
    id,
    Object.keys(fields)
      .sort()
      .map(name => [name, fields[name]]),
  ]);

export const commitSigned = async ({signingKey}, writer, edit) => {
  await writer.commit([edit]);
  const record = recordIn(writer.recordIndex, edit.type, edit.recordId);
  const text = signedText(writer.businessId, updateOf(edit.type, record));
  writer.stage([
    updateOf(edit.type, {...record, seal: signatureOf(signingKey, text)}),
  ]);
};

/**
 * Whether an offered `{type, id, fields}` has a valid signature, and so is exactly as the server
 * wrote it.
 */
export const isSignedByServer = async ({db, businessId}, offer) =>
  Boolean(RECORD_TYPES[offer.type].isServerSigned && offer.fields.seal) &&
  isValidSignature(db, offer.fields.seal, signedText(businessId, offer));
