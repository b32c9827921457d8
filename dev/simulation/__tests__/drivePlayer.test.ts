import { getDistanceM, movePoint } from '@highbeam/shared';
import { describe, expect, it } from 'vitest';
import { createTestClock } from '../../../packages/mobile/test/testClock';
import { createDrivePlayer } from '../drivePlayer';

const START = { lat: 52, lng: 5 };
// 10 metres a second for 10 seconds.
const PATH = {
  name: 'Northbound',
  points: [START, movePoint(START, 0, 99)],
  speedKmh: 36,
};

async function watchPlayer() {
  const clock = createTestClock(0);
  const player = createDrivePlayer(clock, { position: START });
  const fixes = [];
  const stopWatch = player.watchPosition(
    fix => fixes.push(fix),
    () => {}
  );
  await clock.advanceTime(0);
  const [firstFix] = fixes.splice(0);
  return { clock, player, fixes, firstFix, stopWatch };
}

async function playDrive(drive, durationMs) {
  const setup = await watchPlayer();
  setup.player.loadDrive(drive);
  setup.player.play();
  await setup.clock.advanceTime(durationMs);
  return setup;
}

function listDistancesM(fixes) {
  return fixes.map(fix => Math.round(getDistanceM(START, fix)));
}

describe('a parked car', () => {
  it('sends a fix as soon as it is watched', async () => {
    const { firstFix } = await watchPlayer();
    expect(firstFix).toMatchObject({ ...START, t: 0, speedMps: 0 });
  });

  it('sends a fix every second', async () => {
    const { clock, fixes } = await watchPlayer();
    await clock.advanceTime(3000);
    expect(fixes.map(fix => fix.t)).toEqual([1000, 2000, 3000]);
  });

  it('sends nothing while the signal is lost', async () => {
    const { clock, player, fixes } = await watchPlayer();
    player.setSignalLost(true);
    await clock.advanceTime(3000);
    expect(fixes).toEqual([]);
  });

  it('leaves no timer once the watch ends', async () => {
    const { clock, stopWatch } = await watchPlayer();
    stopWatch();
    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('a path', () => {
  it('is driven at its speed', async () => {
    const { fixes } = await playDrive(PATH, 3000);
    expect(listDistancesM(fixes)).toEqual([10, 20, 30]);
    expect(fixes[2].speedMps).toBe(10);
  });

  it('follows a change of speed', async () => {
    const { clock, player, fixes } = await playDrive(PATH, 1000);
    player.setSpeed(72);
    await clock.advanceTime(1000);
    expect(listDistancesM(fixes)).toEqual([10, 30]);
  });

  it('parks the car while paused', async () => {
    const { clock, player, fixes } = await playDrive(PATH, 1000);
    player.pause();
    await clock.advanceTime(1000);
    expect(fixes[1]).toEqual({ ...fixes[0], t: 2000, speedMps: 0 });
  });

  it('parks the car at its end', async () => {
    const { fixes } = await playDrive(PATH, 12_000);
    expect(listDistancesM(fixes.slice(-2))).toEqual([99, 99]);
    expect(fixes.at(-1).speedMps).toBe(0);
  });

  it('starts over when played after its end', async () => {
    const { clock, player, fixes } = await playDrive(PATH, 12_000);
    player.play();
    await clock.advanceTime(1000);
    expect(listDistancesM(fixes).at(-1)).toBe(10);
  });

  it('sends no fix inside a tunnel', async () => {
    const tunnels = [{ startM: 15, endM: 45 }];
    const { fixes } = await playDrive({ ...PATH, tunnels }, 5000);
    expect(listDistancesM(fixes)).toEqual([10, 50]);
  });
});

describe('a recording', () => {
  function buildRecording(timestampsMs) {
    const values = { ...START, speedMps: null, headingDeg: null };
    return {
      name: 'Recording',
      fixes: timestampsMs.map(t => ({ ...values, t, accuracyM: 40 })),
    };
  }

  it('keeps its irregular intervals and gaps', async () => {
    const recording = buildRecording([5000, 5400, 6000, 11_300]);
    const { fixes } = await playDrive(recording, 7000);
    expect(fixes.map(fix => fix.t)).toEqual([0, 400, 1000, 6300]);
  });

  it('delivers each fix once, with its recorded values', async () => {
    const recording = buildRecording(
      Array.from({ length: 600 }, (_, index) => index * 1000)
    );
    const { fixes } = await playDrive(recording, 600_000);
    expect(fixes).toEqual(recording.fixes);
  });
});
