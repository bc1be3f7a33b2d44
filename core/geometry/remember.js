/**
 * Remembers a function's last result for each first argument, for as long as
 * the other arguments are the same. Sketches are immutable, so a drag works out
 * again only the part that it changed.
 */
export const remember = work => {
  const results = new WeakMap();
  return (subject, ...rest) => {
    const last = results.get(subject);
    if (last && rest.every((value, i) => value === last.rest[i])) {
      return last.result;
    }
    const result = work(subject, ...rest);
    results.set(subject, {rest, result});
    return result;
  };
};
