import { getBoundsAround, movePoint } from '@highbeam/shared';
import { TEST_POSITION } from '../../../../test/fixtures';
import { updateMarkerWindow } from '../markerWindow';

const VISIBLE_RADIUS_PT = 300;

function buildViewport(northOffsetM, zoom = 16) {
  const center = movePoint(TEST_POSITION, 0, northOffsetM);
  return { center, zoom, headingDeg: 0, bounds: getBoundsAround(center, 500) };
}

const initialWindow = updateMarkerWindow(
  null,
  buildViewport(0),
  VISIBLE_RADIUS_PT
);

test('a small move keeps the same window object', () => {
  expect(
    updateMarkerWindow(initialWindow, buildViewport(100), VISIBLE_RADIUS_PT)
  ).toBe(initialWindow);
});

test('a move past the margin recentres the window', () => {
  const viewport = buildViewport(400);
  expect(
    updateMarkerWindow(initialWindow, viewport, VISIBLE_RADIUS_PT).center
  ).toEqual(viewport.center);
});

test('a new zoom level replaces the window', () => {
  expect(
    updateMarkerWindow(initialWindow, buildViewport(0, 17), VISIBLE_RADIUS_PT)
      .zoom
  ).toBe(17);
});
