// An immutable map, split into shards that each hold a few small Maps (leaves). A write copies
// one leaf and shares the rest, so a save takes about as long with 50,000 records as with 500.
const SHARDS = 256;
const LEAVES = 4;
const NOTHING = new Map();
const EMPTY_SHARD = new Array(LEAVES).fill(NOTHING);

export const EMPTY_MAP = Object.freeze(new Array(SHARDS).fill(EMPTY_SHARD));

// Hashes only the last four characters, which vary most in both random and sequential ids.
const placeOf = key => {
  let hash = 0;
  for (let at = Math.max(0, key.length - 4); at < key.length; at++) {
    hash = hash * 31 + key.charCodeAt(at);
  }
  return hash % (SHARDS * LEAVES);
};

const shardAt = place => place % SHARDS;
const leafAt = place => Math.floor(place / SHARDS);

export const valueAt = (map, key) => {
  const place = placeOf(key);
  return map[shardAt(place)][leafAt(place)].get(key);
};

/** All the values in a map, or in a list of its shards. */
export const valuesOf = shards => {
  const values = [];
  const take = value => values.push(value);
  shards.forEach(shard => shard.forEach(leaf => leaf.forEach(take)));
  return values;
};

/**
 * A copy-on-write editor for a batch of writes. `map` is the result, and `original` is unchanged.
 */
export const openForWriting = original => {
  const map = [...original];
  const leafFor = key => {
    const place = placeOf(key);
    const [shard, leaf] = [shardAt(place), leafAt(place)];
    if (map[shard] === original[shard]) {
      map[shard] = [...original[shard]];
    }
    if (map[shard][leaf] === original[shard][leaf]) {
      map[shard][leaf] = new Map(original[shard][leaf]);
    }
    return map[shard][leaf];
  };
  return {
    map,
    set: (key, value) => leafFor(key).set(key, value),
    delete: key => valueAt(map, key) && leafFor(key).delete(key),
  };
};
