interface RandomGenerator {
  sampleUniform(min: number, max: number): number;
  sampleNormal(mean: number, standardDeviation: number): number;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A repeatable Lehmer generator. seed is a positive integer. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = (seed * MULTIPLIER) % MODULUS;

  function sampleUniform(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  }

  /** Uses the Box–Muller transform. */
  function sampleNormal(mean: number, standardDeviation: number): number {
    const magnitude = Math.sqrt(-2 * Math.log(sampleUniform(0, 1)));
    return mean + standardDeviation * magnitude * Math.cos(sampleUniform(0, 2 * Math.PI));
  }

  return { sampleUniform, sampleNormal };
}
