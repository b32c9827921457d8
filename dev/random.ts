// Seeded pseudo-random numbers for generated data, tests and benchmarks.

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Returns a number in the range [min, max); the default is [0, 1). */
  nextFloat(min?: number, max?: number): number;
  /** Returns an integer in the range [0, count). */
  nextIndex(count: number): number;
  /** Returns a sample of the standard normal distribution. */
  nextGaussian(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const nextFloat = (min = 0, max = 1) =>
    min + uniformFloat64(generator) * (max - min);
  const nextIndex = (count: number) => Math.floor(nextFloat(0, count));
  return {
    nextFloat,
    nextIndex,
    // Box-Muller transform.
    nextGaussian: () =>
      Math.sqrt(-2 * Math.log(1 - nextFloat())) *
      Math.cos(nextFloat(0, 2 * Math.PI)),
    pickItem: items => items[nextIndex(items.length)],
  };
}
