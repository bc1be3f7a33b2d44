import dayjs from 'dayjs';

export const instantNow = () => dayjs().toISOString();

/** An instant so many minutes or days from now; a negative amount looks back. */
export const instantIn = (amount, unit) =>
  dayjs().add(amount, unit).toISOString();
