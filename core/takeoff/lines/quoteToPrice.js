import {jobFileIn, recordIn} from '../../records/books.js';
import {isSent} from '../../records/draftType.js';
import {
  draftQuoteOf,
  newQuoteFields,
  quoteToReviseOf,
} from '../../workflow/quotes/drafts.js';
import {revisionEdit} from '../../workflow/revisions.js';

/**
 * The quote that new lines go on: the draft asked for or the job's own, else a
 * revision of the sent one, else a first. `opening` holds the edit that starts it.
 */
export const quoteToPriceIn = (
  books,
  {jobId, quoteId, lengthUnit},
  newQuoteId,
) => {
  const file = jobFileIn(books, jobId);
  const asked = recordIn(books, 'quote', quoteId);
  const draft = asked && !isSent(asked) ? asked : draftQuoteOf(file);
  if (draft) {
    return {...draft, opening: [], revises: null};
  }
  const sent = quoteToReviseOf(file);
  const edit = sent
    ? revisionEdit('quote', sent, newQuoteId)
    : {
        type: 'quote',
        recordId: newQuoteId,
        fields: newQuoteFields(books, jobId, lengthUnit),
      };
  return {
    lines: [],
    ...edit.fields,
    id: newQuoteId,
    opening: [edit],
    revises: sent?.number ?? null,
  };
};

/** The edits that open `quote` if need be, and put `patches` on it. */
export const editsAddingTo = (quote, patches) => [
  ...quote.opening,
  {type: 'quote', recordId: quote.id, fields: {lines: patches}},
];
