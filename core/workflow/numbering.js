import {businessIn, jobFileIn, recordsIn} from '../records/books.js';
import {business as businessType, COUNTERS} from '../records/types/business.js';
import {RECORD_TYPES} from '../records/types/index.js';
import {sentFamilyOf} from './revisions.js';

// A claim this far past the counter is a fault, not a phone that is ahead.
const FURTHEST_CLAIM = 10000;

const formatNumber = (series, count) =>
  `${series}-${String(count).padStart(4, '0')}`;

const freeClaim = (books, type, series, claimed) => {
  const count = Number(claimed?.slice(series.length + 1));
  const isFree =
    Number.isInteger(count) &&
    count > 0 &&
    count <= businessIn(books)[COUNTERS[series]] + FURTHEST_CLAIM &&
    claimed === formatNumber(series, count) &&
    !recordsIn(books, type).some(({number}) => number === claimed);
  return isFree ? count : null;
};

/**
 * The number that `draft` gets now, and the business with its counter moved on.
 * A revision follows its family (Q-0004-2) and takes nothing from the counter.
 */
export const takeNumber = (books, {type, draft, series, claimed}) => {
  const documents = jobFileIn(books, draft.jobId)[RECORD_TYPES[type].shelf];
  const family = sentFamilyOf(documents, draft);
  if (family.length > 0) {
    return {number: `${family[0].number}-${family.length + 1}`};
  }
  const business = businessIn(books);
  const count =
    freeClaim(books, type, series, claimed) ?? business[COUNTERS[series]];
  const highestIssued = {
    ...business.highestIssued,
    [series]: Math.max(business.highestIssued?.[series] ?? 0, count),
  };
  return {
    number: formatNumber(series, count),
    business: businessType.settle({...business, highestIssued}),
  };
};

/** `{field, message}` where `changed` would set a counter back over a number that has gone out, or null. */
export const counterProblemOn = ({highestIssued = {}}, changed) => {
  const [series, highest] =
    Object.entries(highestIssued).find(
      ([each, count]) => changed[COUNTERS[each]] <= count,
    ) ?? [];
  return series
    ? {
        field: COUNTERS[series],
        message: `${formatNumber(series, highest)} has been sent, so start from ${highest + 1} or more.`,
      }
    : null;
};
