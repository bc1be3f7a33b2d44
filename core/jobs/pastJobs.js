// A past job is one that nothing on Home depends on, so the app can open first and
// load it afterwards.
import {invoicesToCheckOn, takingsOf} from '../billing/index.js';
import {addDays, EARLIEST_DAY} from '../calendar/index.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {isOngoing} from './jobList.js';

// Longer than any month, since Home shows what came in this month.
const QUIET_DAYS = 45;

/**
 * The day of the last activity on a paid or lost job with nothing owed or to check.
 * Otherwise null.
 */
export const settledOn = memoizeByRef(jobRecords => {
  const {owed, credit} = takingsOf([jobRecords], EARLIEST_DAY);
  const loose =
    owed.count + credit.count + invoicesToCheckOn(jobRecords).length;
  if (isOngoing(jobRecords) || loose > 0) {
    return null;
  }
  return Object.values(jobRecords)
    .flat()
    .map(record => record.paidOn ?? record.issuedAt ?? record.createdAt ?? '')
    .reduce((last, day) => (day > last ? day : last))
    .slice(0, 10);
});

export const liveJobIdsAmong = (recordsByJob, today) => {
  const quietSince = addDays(today, -QUIET_DAYS);
  return recordsByJob
    .filter(
      jobRecords =>
        settledOn(jobRecords) === null || settledOn(jobRecords) >= quietSince,
    )
    .map(({job}) => job.id);
};
