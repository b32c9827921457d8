import { movePoint } from '@highbeam/shared';
import fc from 'fast-check';
import { TEST_POSITION } from '../../../../test/fixtures';
import { clusterTargets, MAX_MARKER_COUNT } from '../clusterTargets';

function buildTarget(id, overrides = {}) {
  return {
    id,
    kind: 'camera',
    type: 'fixed',
    status: 'active',
    directionDeg: null,
    ...TEST_POSITION,
    ...overrides,
  };
}

/** Spreads one-way cameras evenly over a disc, on a golden-angle spiral. */
function buildDenseTargets(count, radiusM) {
  return Array.from({ length: count }, (_, index) =>
    buildTarget(String(index), {
      ...movePoint(
        TEST_POSITION,
        index * 137.5,
        radiusM * Math.sqrt(index / count)
      ),
      directionDeg: 0,
    })
  );
}

function countRepresentedTargets(markers) {
  return markers
    .filter(marker => marker.accessibilityLabel)
    .reduce(
      (total, marker) => total + (parseInt(marker.accessibilityLabel, 10) || 1),
      0
    );
}

test.each([8, 12, 15, 18])(
  '5,000 cameras at zoom %i stay within the marker limit',
  zoom => {
    const { markers } = clusterTargets(buildDenseTargets(5000, 20_000), zoom);
    expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  }
);

test('every target is in exactly one pin or cluster', () => {
  fc.assert(
    fc.property(
      fc.nat(400),
      fc.integer({ min: 10, max: 500_000 }),
      fc.nat(20),
      (count, radiusM, zoom) => {
        const { markers } = clusterTargets(
          buildDenseTargets(count, radiusM),
          zoom
        );
        expect(countRepresentedTargets(markers)).toBe(count);
      }
    ),
    { seed: 1, numRuns: 60 }
  );
});

test('two cameras 60 m apart are separate pins at street zoom', () => {
  const targets = [
    buildTarget('a'),
    buildTarget('b', movePoint(TEST_POSITION, 0, 60)),
  ];
  expect(
    clusterTargets(targets, 16)
      .markers.map(marker => marker.id)
      .sort()
  ).toEqual(['a', 'b']);
});

test('a cluster of 30 shows the largest size that does not exceed its count', () => {
  const { markers } = clusterTargets(buildDenseTargets(30, 100), 8);
  expect(markers).toMatchObject([
    { image: 'cluster_25', accessibilityLabel: '30 reports, zoom in' },
  ]);
});

test('a pending camera is faded', () => {
  const [marker] = clusterTargets(
    [buildTarget('a', { status: 'pending' })],
    16
  ).markers;
  expect(marker.opacity).toBeLessThan(1);
});

test('a one-way camera has an arrow in its direction', () => {
  const { markers } = clusterTargets(
    [buildTarget('a', { directionDeg: 270 })],
    16
  );
  expect(markers).toContainEqual(
    expect.objectContaining({ image: 'direction', rotationDeg: 270 })
  );
});
