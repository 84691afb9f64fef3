import type { RandomInt } from '../../domain/badgeCode';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park–Miller generator. `seed` is a non-negative integer. */
export function createSeededRandomInt(seed: number): RandomInt {
  let state = (seed % (MODULUS - 1)) + 1;
  return (maxExclusive) => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % maxExclusive;
  };
}
