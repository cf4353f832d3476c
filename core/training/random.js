const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Park-Miller generator of numbers in (0, 1). `seed` is a positive integer. */
export function createRandomGenerator(seed) {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a copy of `items` in an order drawn from `generateRandom`. */
export function shuffleItems(items, generateRandom) {
  return items
    .map((item) => ({ item, sortKey: generateRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
