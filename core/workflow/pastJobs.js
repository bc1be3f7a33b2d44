// A past job is one that nothing on Home depends on, so the app can open first
// and fetch it from the device's store afterwards.
import {addDays, EARLIEST_DAY} from '../calendar/index.js';
import {perFile} from '../records/books.js';
import {invoicesToCheckOn, takingsOf} from './invoices/index.js';
import {isOngoing} from './jobList.js';

// Longer than any month, since Home shows what came in this month.
const QUIET_DAYS = 45;

/** The last day that anything happened on a settled job; null while it is live. */
export const settledOn = perFile(file => {
  const {owed, credit} = takingsOf([file], EARLIEST_DAY);
  const loose = owed.count + credit.count + invoicesToCheckOn(file).length;
  if (isOngoing(file) || loose > 0) {
    return null;
  }
  return Object.values(file)
    .flat()
    .map(record => record.paidOn ?? record.issuedAt ?? record.createdAt ?? '')
    .reduce((last, day) => (day > last ? day : last))
    .slice(0, 10);
});

export const liveJobIdsAmong = (files, today) => {
  const quietSince = addDays(today, -QUIET_DAYS);
  return files
    .filter(file => settledOn(file) === null || settledOn(file) >= quietSince)
    .map(({job}) => job.id);
};
