import { HOUR_MS } from '@highbeam/shared';
import { indexTargets } from '../../../../../../dev/replay/replayDrive';
import { DEFAULT_SETTINGS } from '../../../config/settings';
import { advanceEngine, createEngineState } from '../advanceEngine';
import { createEngineRoute } from '../engineRoute';
import {
  buildCameraTarget,
  buildLine,
  driveNorth,
  getPoint,
  runScenario,
} from './scenario';

const cameras = [
  buildCameraTarget(getPoint(0, 0), { id: 'entry', type: 'average' }),
  buildCameraTarget(getPoint(0, 2000), { id: 'exit', type: 'average' }),
];
const fixes = driveNorth(-505, { speedKmh: 72, durationS: 140 });

function runInputs(inputs, route = null) {
  const settings = { ...DEFAULT_SETTINGS, driveMode: true };
  const targets = indexTargets(cameras);
  let state = createEngineState();
  return inputs.map(input => {
    const step = advanceEngine(state, { ...input, settings, targets, route });
    state = step.state;
    return step;
  });
}

describe.each([
  ['the fixes are an hour behind the phone', 0, 0, -HOUR_MS],
  ['the fixes are an hour ahead of the phone', 0, 0, HOUR_MS],
  ['the phone’s clock jumps forward', 50, HOUR_MS, 0],
  ['the phone’s clock jumps back', 50, -HOUR_MS, 0],
  ['the phone’s clock jumps forward within range', 10, HOUR_MS, 0],
  ['the timestamps jump forward', 50, 0, HOUR_MS],
  ['the timestamps jump back', 50, 0, -HOUR_MS],
  ['both jump forward', 50, HOUR_MS, HOUR_MS],
  ['both jump back', 50, -HOUR_MS, -HOUR_MS],
])('when %s', (_, jumpIndex, clockShiftMs, timestampShiftMs) => {
  const steps = runInputs(
    fixes.map((fix, index) =>
      index < jumpIndex
        ? { nowMs: fix.t, fix }
        : {
            nowMs: fix.t + clockShiftMs,
            fix: { ...fix, t: fix.t + timestampShiftMs },
          }
    )
  );

  it('announces each camera once, on time', () => {
    const alerts = steps
      .flatMap(step => step.alerts)
      .filter(({ kind }) => kind === 'camera');
    expect(alerts).toMatchObject([{ distanceM: 385 }, { distanceM: 385 }]);
  });

  it('never reports a lost signal', () => {
    expect(steps.map(step => step.readout.status)).not.toContain('noGps');
  });

  it('keeps the section’s average', () => {
    const { averageKmh } = steps[120].readout.section;
    expect(Math.abs(averageKmh - 72)).toBeLessThanOrEqual(3);
  });
});

describe('timestamps', () => {
  const positionFixes = driveNorth(100, {
    speedKmh: 72,
    durationS: 10,
    readings: { speedMps: null, headingDeg: null },
  });

  it.each([
    ['an out-of-order fix', positionFixes[2]],
    ['a repeated timestamp', { ...positionFixes[2], t: positionFixes[9].t }],
  ])('does not turn the car around for %s', (_, staleFix) => {
    const { alerts, steps } = runScenario(cameras, [
      ...positionFixes,
      staleFix,
    ]);
    expect(alerts).toEqual([]);
    expect(steps[10].position).toBe(steps[9].position);
  });

  it('reports a lost signal when the device repeats one fix', () => {
    const steps = runInputs(
      fixes.slice(0, 6).map(({ t }) => ({ nowMs: t, fix: fixes[0] }))
    );
    expect(steps[5].readout.status).toBe('noGps');
  });
});

describe('the phone’s clock', () => {
  it('does not move an estimated position by jumping', () => {
    const route = createEngineRoute(buildLine([0, -505], [0, 5000]));
    const steps = runInputs(
      [
        { nowMs: 0, fix: fixes[0] },
        { nowMs: 120_000, fix: null },
      ],
      route
    );
    expect(steps[1].readout.routeProgress.travelledM).toBeLessThanOrEqual(100);
  });

  it('does not prolong the repeat interval by jumping back', () => {
    const steps = runInputs([
      { nowMs: HOUR_MS, fix: fixes[10] },
      { nowMs: 0, fix: fixes[11] },
    ]);
    expect(steps[1].state.alertLog.entries).toMatchObject([{ firedAtMs: 0 }]);
  });
});
