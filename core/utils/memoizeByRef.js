const areSame = (a, b) =>
  a.length === b.length && a.every((value, at) => value === b[at]);

/**
 * Caches `work`'s last result for each first argument, an object, for as long as the other
 * arguments are the same. Records and sketches are immutable, so only what changed is
 * worked out again.
 *
 * Where `work.length` is 1 or less there are no other arguments, so that the index which
 * `map` passes does not spoil the cache. Default and rest parameters do not count towards it.
 */
export const memoizeByRef = work => {
  const cache = new WeakMap();
  if (work.length <= 1) {
    return subject => {
      if (!cache.has(subject)) {
        cache.set(subject, work(subject));
      }
      return cache.get(subject);
    };
  }
  return (subject, ...others) => {
    const last = cache.get(subject);
    if (last && areSame(others, last.others)) {
      return last.result;
    }
    const result = work(subject, ...others);
    cache.set(subject, {others, result});
    return result;
  };
};
