import fc from 'fast-check';

/** Seeded chance. */
export const createRandom = seed => {
  const rolls = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: 2000});
  let thrown = 0;
  const below = count => rolls[thrown++ % rolls.length] % count;
  return {
    below,
    chance: rate => below(1000) < rate * 1000,
    pick: items => items[below(items.length || 1)],
  };
};
