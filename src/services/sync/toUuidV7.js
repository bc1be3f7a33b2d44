/**
 * Turns a random UUID into a version 7 one, which starts with the time. Records made
 * together then sit together in the database's indexes, which makes a push faster. Nothing
 * is ordered by id, so a wrong clock does no harm.
 */
export const toUuidV7 = uuid => {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${uuid.slice(15)}`;
};
