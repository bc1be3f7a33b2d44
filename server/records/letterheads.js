// A queued document brings its own branding and bank details. They are believed only if
// the owner has saved them, now or earlier, so a member cannot change where money goes.
import {businessIn, letterheadOf, letterheadSchema} from '../../core/index.js';
import {insertNew} from '../database/batches.js';
import {digestOf} from '../secrets.js';

// Parsing puts the fields in one order, so that equal letterheads give equal text.
const digestOfLetterhead = letterhead =>
  digestOf(JSON.stringify(letterheadSchema.safeParse(letterhead).data ?? null));

export const rememberLetterheads = (db, businessId, businesses) =>
  insertNew(
    db,
    'letterheads',
    businesses.map(business => ({
      businessId,
      digest: digestOfLetterhead(business),
    })),
  );

export const withSavedLetterhead = async (
  {db, businessId, books},
  document,
) => {
  const wasSaved = await db
    .selectFrom('letterheads')
    .select('digest')
    .where('businessId', '=', businessId)
    .where('digest', '=', digestOfLetterhead(document.business))
    .executeTakeFirst();
  return wasSaved
    ? document
    : {...document, business: letterheadOf(businessIn(books))};
};
