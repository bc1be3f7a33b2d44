import {useSyncExternalStore} from 'react';
import {dayAt} from '~core/calendar';
import {businessIn} from '~core/records';
import {useRecordIndex} from './useRecordIndex';

const MINUTE_MS = 60000;

const zoneIn = recordIndex => businessIn(recordIndex)?.timeZone ?? 'UTC';

// Cached for a minute, because every row of a list asks and Intl is slow. The day can only
// change on a whole minute.
let known = {};
const todayAt = timeZone => {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (known.minute !== minute || known.timeZone !== timeZone) {
    known = {minute, timeZone, day: dayAt(Date.now(), timeZone)};
  }
  return known.day;
};

const everyMinute = listener => {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
};

export const todayIn = recordIndex => todayAt(zoneIn(recordIndex));

/** The business's calendar day. A screen left open follows it past midnight. */
export const useToday = () => {
  const timeZone = useRecordIndex(zoneIn);
  return useSyncExternalStore(everyMinute, () => todayAt(timeZone));
};
