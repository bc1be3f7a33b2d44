// A document sent offline carries its own branding and bank details. They are accepted only if
// the owner has saved them, now or earlier, so a member cannot change where money goes.
import {z} from 'zod';
import {
  businessIn,
  letterheadOf,
  letterheadSchema,
  RECORD_TYPES,
} from '../../core/records/index.js';
import {insertNew} from '../database/batches.js';
import {digestOf} from '../secrets.js';

const printedSchema = letterheadSchema.transform(letterheadOf);

// The wording that a quote copies from the business, apart from its letterhead.
const wordingSchema = z
  .object(RECORD_TYPES.business.fields)
  .pick({intro: true, terms: true});

// Parsing puts the fields in one order, so that equal parts give equal text.
const digestBy = (schema, source) =>
  digestOf(JSON.stringify(schema.safeParse(source).data ?? null));

/** Takes business records, or as much of one as a document holds. */
export const saveLetterheads = (db, businessId, businesses) =>
  insertNew(
    db,
    'letterheads',
    businesses.flatMap(business =>
      [printedSchema, wordingSchema].map(schema => ({
        businessId,
        digest: digestBy(schema, business),
      })),
    ),
  );

export const withSavedLetterhead = async (
  {db, businessId, recordIndex},
  document,
) => {
  const wasSaved = (schema, source) =>
    db
      .selectFrom('letterheads')
      .select('digest')
      .where('businessId', '=', businessId)
      .where('digest', '=', digestBy(schema, source))
      .executeTakeFirst();
  const current = businessIn(recordIndex);
  return {
    ...document,
    ...(!(await wasSaved(printedSchema, document.business)) && {
      business: letterheadOf(current),
    }),
    ...(!(await wasSaved(wordingSchema, document)) &&
      wordingSchema.parse(current)),
  };
};
