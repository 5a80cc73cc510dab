/** Returns an integer from `minimum` to `maximum`, both included. */
export type RandomInteger = (minimum: number, maximum: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Creates a Lehmer generator, so that a dataset is the same on every run. */
export function createRandomInteger(seed: number): RandomInteger {
  let state = seed;
  return (minimum, maximum) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((state / MODULUS) * (maximum - minimum + 1));
  };
}
