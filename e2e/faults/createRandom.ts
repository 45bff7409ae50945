export type Random = ReturnType<typeof createRandom>;

/** A seeded Lehmer generator, so that a failing run can be repeated. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  /** Returns an integer from 0 to `limit - 1`. */
  function getInteger(limit: number): number {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * limit);
  }

  return {
    getInteger,
    /** Returns undefined if `items` is empty. */
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)],
  };
}
