import {sentFamilyOf} from '../quotes/revisions.js';
import {businessIn, jobRecordsIn, recordsIn} from '../records/recordIndex.js';
import {business as businessType, COUNTERS} from '../records/types/business.js';
import {RECORD_TYPES} from '../records/types/index.js';

// A claimed number this far past the counter is treated as an error. No offline
// phone sends that many.
const FURTHEST_CLAIM = 10000;

const formatNumber = (series, count) =>
  `${series}-${String(count).padStart(4, '0')}`;

const freeClaim = (recordIndex, type, series, claimed) => {
  const count = Number(claimed?.slice(series.length + 1));
  const isFree =
    Number.isInteger(count) &&
    count > 0 &&
    count <= businessIn(recordIndex)[COUNTERS[series]] + FURTHEST_CLAIM &&
    claimed === formatNumber(series, count) &&
    !recordsIn(recordIndex, type).some(({number}) => number === claimed);
  return isFree ? count : null;
};

/**
 * The number for `draft`, and the business with its counter advanced. A revision is
 * numbered after the original (Q-0004-2), and does not use the counter.
 */
export const takeNumber = (recordIndex, {type, draft, series, claimed}) => {
  const documents = jobRecordsIn(recordIndex, draft.jobId)[
    RECORD_TYPES[type].collection
  ];
  const family = sentFamilyOf(documents, draft);
  if (family.length > 0) {
    return {number: `${family[0].number}-${family.length + 1}`};
  }
  const business = businessIn(recordIndex);
  const count =
    freeClaim(recordIndex, type, series, claimed) ?? business[COUNTERS[series]];
  const highestIssued = {
    ...business.highestIssued,
    [series]: Math.max(business.highestIssued?.[series] ?? 0, count),
  };
  return {
    number: formatNumber(series, count),
    business: businessType.normalise({...business, highestIssued}),
  };
};

/**
 * `{field, message}` if `changed` sets a counter to a number that has already been
 * issued, or null.
 */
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
