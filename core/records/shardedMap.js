// An immutable map in shards. A write copies one shard and shares the rest,
// so a save costs about the same with 50,000 records as with 500.
const SHARDS = 256;
const NOTHING = new Map();

export const EMPTY_MAP = Object.freeze(new Array(SHARDS).fill(NOTHING));

// Ids differ most at their ends, whether they are random or counted.
const shardOf = key => {
  let hash = 0;
  for (let at = Math.max(0, key.length - 4); at < key.length; at++) {
    hash = hash * 31 + key.charCodeAt(at);
  }
  return hash % SHARDS;
};

export const valueAt = (map, key) => map[shardOf(key)].get(key);

export const valuesOf = map => {
  const values = [];
  map.forEach(shard => shard.forEach(value => values.push(value)));
  return values;
};

/** A private copy to write a batch into; `map` is the result. */
export const openForWriting = original => {
  const map = [...original];
  const shardFor = key => {
    const at = shardOf(key);
    if (map[at] === original[at]) {
      map[at] = new Map(original[at]);
    }
    return map[at];
  };
  return {
    map,
    set: (key, value) => shardFor(key).set(key, value),
    delete: key => valueAt(map, key) && shardFor(key).delete(key),
  };
};
