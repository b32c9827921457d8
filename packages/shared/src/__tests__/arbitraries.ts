// Generators for property tests on coordinates.

import fc from 'fast-check';

export const RUN_OPTIONS = { seed: 1, numRuns: 300 };

/** Uniformly distributed values with six decimals. */
export function buildDecimalArbitrary(min: number, max: number) {
  return fc
    .integer({ min: min * 1e6, max: max * 1e6 })
    .map(value => value / 1e6);
}

export const pointArbitrary = fc.record({
  lat: buildDecimalArbitrary(-80, 80),
  lng: fc.oneof(
    buildDecimalArbitrary(-180, 180),
    fc.constantFrom(-180, -179.999, 0, 179.999, 180)
  ),
});

export const bearingArbitrary = buildDecimalArbitrary(0, 360);
export const distanceArbitrary = fc.integer({ min: 1, max: 50_000 });
