/** Returns a number in [0, 1). */
export type RandomGenerator = () => number;

/** A seeded linear congruential generator, so that a seed always gives the same games. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = Math.imul(seed, 2654435761) >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function createRandomUuid(getRandom: RandomGenerator): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(getRandom() * 16).toString(16),
  );
}
