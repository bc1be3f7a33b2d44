import {draftEdits} from '../pricing/draftChanges.js';
import {isSent} from '../records/draftType.js';
import {jobRecordsIn, recordIn} from '../records/recordIndex.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {draftQuoteOf, newQuoteFields, quoteToReviseOf} from './drafts.js';
import {revisionEdit} from './revisions.js';

/**
 * The quote that new lines go on: the draft asked for or the job's own, else a
 * revision of the sent one, else a first. `opening` holds the edit that starts it.
 */
export const quoteToPriceIn = (
  recordIndex,
  {jobId, quoteId, lengthUnit},
  newQuoteId,
) => {
  const jobRecords = jobRecordsIn(recordIndex, jobId);
  const asked = recordIn(recordIndex, 'quote', quoteId);
  const draft = asked && !isSent(asked) ? asked : draftQuoteOf(jobRecords);
  if (draft) {
    return {...draft, opening: [], revises: null};
  }
  const sent = quoteToReviseOf(jobRecords);
  const edit = sent
    ? revisionEdit('quote', sent, newQuoteId)
    : {
        type: 'quote',
        recordId: newQuoteId,
        fields: newQuoteFields(recordIndex, jobId, lengthUnit),
      };
  return {
    ...RECORD_TYPES.quote.defaults,
    ...edit.fields,
    id: newQuoteId,
    opening: [edit],
    revises: sent?.number ?? null,
  };
};

/** The edits that save `changes` to that quote, and open it if need be. */
export const quoteEdits = (quote, changes, base) => [
  ...quote.opening,
  ...draftEdits('quote', quote.id, changes, quote.opening.length === 0 && base),
];
