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

// An edit with no fields changes nothing, but brings back what another phone has deleted.
const areaKept = recordId => ({type: 'area', recordId, fields: {}});

/** The edits that put `patches` on a draft, and keep the areas that its new lines are measured from. */
export const lineEdits = (type, recordId, patches) => [
  ...[...new Set(patches.map(({source}) => source?.areaId))]
    .filter(Boolean)
    .map(areaKept),
  {type, recordId, fields: {lines: patches}},
];

/** The same for `quote`, which they open if need be. */
export const editsAddingTo = (quote, patches) => [
  ...quote.opening,
  ...lineEdits('quote', quote.id, patches),
];

/** The edits that save what `priceTakeOff` gave. */
export const pricingEdits = (quote, {takeOff: {id, ...fields}, patches}) => [
  areaKept(fields.areaId),
  {type: 'takeOff', recordId: id, fields},
  ...editsAddingTo(quote, patches),
];
