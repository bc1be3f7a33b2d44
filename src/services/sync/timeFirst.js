/**
 * A random UUID as a version 7, which starts with the time. Records made
 * together then lie together in every index, so a push rewrites few pages. The
 * time in an id orders nothing, and a wrong clock costs only that speed.
 */
export const timeFirst = uuid => {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${uuid.slice(15)}`;
};
