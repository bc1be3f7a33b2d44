// What a customer does on their page is the server's word alone. It seals each such record,
// so that it knows its own when a phone offers them back after a restore.
import {RECORD_TYPES, recordIn, updateOf} from '../../core/index.js';
import {isSealOf, sealOf} from '../signatures.js';

const sealedPart = (businessId, {type, id, fields: {seal, ...fields}}) =>
  JSON.stringify([
    businessId,
    type,
    id,
    Object.keys(fields)
      .sort()
      .map(name => [name, fields[name]]),
  ]);

export const commitWitnessed = async ({signingKey}, writer, edit) => {
  await writer.commit([edit]);
  const record = recordIn(writer.books, edit.type, edit.recordId);
  const text = sealedPart(writer.businessId, updateOf(edit.type, record));
  writer.take([
    updateOf(edit.type, {...record, seal: sealOf(signingKey, text)}),
  ]);
};

/** Whether an offered `{type, id, fields}` is one of those, exactly as the server wrote it. */
export const wasWitnessed = async ({db, businessId}, offer) =>
  Boolean(RECORD_TYPES[offer.type].isWitnessed && offer.fields.seal) &&
  isSealOf(db, offer.fields.seal, sealedPart(businessId, offer));
