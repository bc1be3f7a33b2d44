// A year typed as "26" comes from a browser's date field as 0026.
export const isLongAgo = day => day < '2000-01-01';

/** Why `day` cannot be when something was paid or agreed, or false. */
export const pastDayProblem = (day, today) =>
  (day > today && 'That day has not come yet.') ||
  (isLongAgo(day) && 'Check the year.');
