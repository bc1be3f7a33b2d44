/**
 * @typedef {string} Day
 * A calendar day as 'YYYY-MM-DD'. It is never an instant, so a time zone cannot shift it.
 * Days can be compared as strings.
 * @example '2026-11-03'
 */

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const DAY = 'YYYY-MM-DD';

/** A day before every real one, so that nothing counts as expired or overdue on it. */
export const EARLIEST_DAY = '0000-01-01';

const zoneFormats = new Map();

const formatIn = timeZone => {
  if (!zoneFormats.has(timeZone)) {
    zoneFormats.set(
      timeZone,
      new Intl.DateTimeFormat('en-GB', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
      }),
    );
  }
  return zoneFormats.get(timeZone);
};

export const isTimeZone = name => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-GB', {timeZone: name}));
  } catch {
    return false;
  }
};

/** The day that an instant (ISO text, Date or milliseconds) falls on in a zone. */
export const dayAt = (instant, timeZone) => {
  const parts = formatIn(timeZone).formatToParts(new Date(instant));
  const part = name => parts.find(({type}) => type === name).value;
  return `${part('year')}-${part('month')}-${part('day')}`;
};

export const addDays = (day, days) =>
  dayjs.utc(day).add(days, 'day').format(DAY);

export const yearAfter = day => dayjs.utc(day).add(1, 'year').format(DAY);

export const daysBetween = (from, to) =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** "3 Nov 2026" */
export const formatDay = day => dayjs.utc(day).format('D MMM YYYY');

/** "3 November 2026" */
export const formatLongDay = day => dayjs.utc(day).format('D MMMM YYYY');
