import {
  addPositionNoise,
  buildCameraTarget,
  buildFixes,
  buildLine,
  driveNorth,
  getPoint,
  runScenario,
} from './scenario';

const camera = buildCameraTarget(getPoint(10, 0));
const fixes = driveNorth(-205, { speedKmh: 36, durationS: 40 });

function listPassTimesS(target, driveFixes, options = {}) {
  return runScenario([target], driveFixes, options)
    .steps.filter(step => step.passedTargets.length > 0)
    .map(step => step.t / 1000);
}

describe.each([
  ['without a route', {}],
  ['on a route', { route: buildLine([0, -300], [0, 1000]) }],
])('pass detection %s', (_, options) => {
  it('reports a pass on the first fix behind the target', () => {
    expect(listPassTimesS(camera, fixes, options)).toEqual([21]);
  });

  it('ignores a camera for oncoming traffic', () => {
    expect(
      listPassTimesS({ ...camera, directionDeg: 180 }, fixes, options)
    ).toEqual([]);
  });

  it('ignores a camera on a parallel road', () => {
    expect(
      listPassTimesS(buildCameraTarget(getPoint(70, 0)), fixes, options)
    ).toEqual([]);
  });

  it('ignores a camera that the car turns off before', () => {
    const turnFixes = buildFixes(buildLine([0, -300], [0, -80], [-300, -80]), {
      speedKmh: 36,
    });
    expect(listPassTimesS(camera, turnFixes, options)).toEqual([]);
  });

  it('reports one pass for a car that stops beside the camera', () => {
    const stopFixes = driveNorth(
      -200,
      { speedKmh: 36, durationS: 20 },
      { speedKmh: 0, durationS: 60 }
    );
    expect(
      listPassTimesS(camera, addPositionNoise(stopFixes, 3, 1), options)
    ).toHaveLength(1);
  });
});
