import {
  buildCameraTarget,
  buildEventTarget,
  buildHairpins,
  buildLine,
  getPoint,
} from '../../drive/engine/__tests__/scenario';
import { listRouteCameras } from '../routeCameras';
import { buildRouteGeometry } from '../routeGeometry';

const straightLine = buildLine([0, 0], [0, 2000]);

/** Returns each pass as its distance from the start and whether it is checked. */
function listPasses(line, ...targets) {
  return listRouteCameras(buildRouteGeometry(line), targets).map(pass => [
    Math.round(pass.distanceFromStartM),
    pass.checksRouteDirection,
  ]);
}

describe('listRouteCameras', () => {
  it('lists cameras in driving order', () => {
    const cameras = [1500, 200, 900].map(northM =>
      buildCameraTarget(getPoint(10, northM))
    );
    expect(listPasses(straightLine, ...cameras)).toEqual([
      [200, true],
      [900, true],
      [1500, true],
    ]);
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('lists a camera %i m from the line %i times', (eastM, passCount) => {
    expect(
      listPasses(straightLine, buildCameraTarget(getPoint(eastM, 500)))
    ).toHaveLength(passCount);
  });

  it('leaves events out', () => {
    expect(
      listPasses(straightLine, buildEventTarget(getPoint(0, 500)))
    ).toEqual([]);
  });

  it('marks a camera that faces the other way', () => {
    const camera = buildCameraTarget(getPoint(0, 500), { directionDeg: 180 });
    expect(listPasses(straightLine, camera)).toEqual([[500, false]]);
  });

  it('lists a camera once beside many short segments', () => {
    const line = Array.from({ length: 100 }, (_, index) =>
      getPoint(0, index * 5)
    );
    expect(listPasses(line, buildCameraTarget(getPoint(8, 252)))).toEqual([
      [252, true],
    ]);
  });

  it('lists both passes of a road driven out and back', () => {
    const camera = buildCameraTarget(getPoint(5, 300), { directionDeg: 180 });
    expect(listPasses(buildLine([0, 0], [0, 1000], [0, 0]), camera)).toEqual([
      [300, false],
      [1700, true],
    ]);
  });

  it('places a camera on its own hairpin', () => {
    expect(
      listPasses(buildHairpins(5, 40), buildCameraTarget(getPoint(100, 83)))
    ).toEqual([[780, true]]);
  });

  it('matches the direction of a pin that lies nearer the other leg of a corner', () => {
    const camera = buildCameraTarget(getPoint(12, 495), { directionDeg: 0 });
    expect(listPasses(buildLine([0, 0], [0, 500], [500, 500]), camera)).toEqual(
      [[495, true]]
    );
  });

  it('lists cameras on both sides of the 180th meridian', () => {
    const origin = { lat: -16.8, lng: 180 };
    const line = [getPoint(-1000, 0, origin), getPoint(1000, 0, origin)];
    const cameras = [10, -10].map(eastM =>
      buildCameraTarget(getPoint(eastM, 5, origin))
    );
    expect(listPasses(line, ...cameras)).toEqual([
      [990, true],
      [1010, true],
    ]);
  });
});
