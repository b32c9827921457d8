import { randomUUID } from 'node:crypto';
import { acceptReports, ignoreRequest } from '../../../test/serverStubs';
import { flushPromises } from '../../../test/testClock';
import { createTestPlatform } from '../../../test/testPlatform';
import { signInTestUser } from '../../../test/testServices';
import { driveNorth, getPoint } from '../engine/__tests__/scenario';
import {
  CAMERA_SPEECH,
  launchApp,
  launchDrive,
  throwDeviceError,
} from './testDrive';

describe('alerts', () => {
  it('speaks once after a cold start, signed out and with no destination', async () => {
    const { platform, driveBetween } = await launchDrive();
    await driveBetween(-505, 100);
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
  });

  it('shows one notification, and removes it once the camera is behind', async () => {
    const { platform, driveBetween } = await launchDrive();
    await driveBetween(-505, -5);
    expect([...platform.notifications.visibleById.values()]).toMatchObject([
      { title: 'Speed camera', body: 'In 400 m, limit 50 km/h' },
    ]);
    await driveBetween(5, 15);
    expect(platform.notifications.history).toHaveLength(1);
    expect(platform.notifications.visibleById.size).toBe(0);
  });

  it('uses only the voice without the notification permission', async () => {
    const { platform, driveBetween } = await launchDrive(
      {},
      { permissions: { notifications: 'blocked' } }
    );
    await driveBetween(-415, -385);
    expect(platform.notifications.history).toEqual([]);
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
  });

  it('sounds only the chimes with voice off', async () => {
    const { platform, services, driveBetween } = await launchDrive();
    services.settings.updateSettings({ voice: false });
    await driveBetween(-450, -350, 55);
    expect(platform.speech.chimes).toEqual(['alert', 'speeding']);
    expect(platform.speech.spokenTexts).toEqual([]);
  });

  it('announces a camera that is already in range when drive mode starts', async () => {
    const { platform, drive, driveBetween } = await launchDrive();
    await drive.stopDrive();
    await driveBetween(-420, -140);
    await drive.startDrive();
    await flushPromises();
    expect(platform.speech.spokenTexts).toEqual([
      'Speed camera in 150 metres, limit 50',
    ]);
  });

  it('announces an event that is reported during the drive', async () => {
    const { platform, driveBetween } = await launchDrive();
    await driveBetween(1000, 1020);
    platform.server.addEvent(getPoint(0, 1495));
    await driveBetween(1030, 1110);
    expect(platform.speech.spokenTexts).toEqual([
      'Police reported in 400 metres',
    ]);
  });

  it('applies settings that change in mid-drive', async () => {
    const { platform, services, driveBetween } = await launchDrive();
    await driveBetween(-720, -700);
    services.settings.updateSettings({ alertDistanceM: 800, units: 'mph' });
    await flushPromises();
    expect(platform.speech.spokenTexts).toEqual([
      'Speed camera in 800 yards, limit 50 kilometres per hour',
    ]);
  });

  it('alerts from a full cache before any request returns', async () => {
    const first = await launchDrive();
    await first.driveBetween(-2000, -1990);
    first.platform.server.stubRoute('*', ignoreRequest);
    const { platform, driveBetween } = await launchApp(
      first.platform.restartApp()
    );
    await driveBetween(-395, -395);
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
  });

  it('writes storage only on change during an hour’s drive', async () => {
    const { platform, driveBetween, playFixes } = await launchDrive();
    await driveBetween(-1020, -1010);
    const setItem = jest.spyOn(platform.storage, 'setItem');
    await playFixes(driveNorth(-1000, { speedKmh: 29, durationS: 3600 }));
    const writes = setItem.mock.calls;
    const distinctWrites = new Set(writes.map(String));
    expect(distinctWrites.size).toBe(writes.length);
    // The alert log changes when the alert fires and when the car leaves its range.
    expect(writes.filter(([key]) => key === 'alertLog')).toHaveLength(2);
  });
});

describe('the driver’s own report', () => {
  async function reportPoliceAhead(northM = 1095) {
    const app = await launchDrive();
    acceptReports(app.platform.server);
    await signInTestUser(app.platform, app.services);
    await app.driveBetween(1000, 1020);
    await app.services.contributions.submitReport({
      id: randomUUID(),
      type: 'police',
      ...getPoint(0, northM),
      limitKmh: null,
      directionDeg: null,
      note: null,
      seenAtMs: app.platform.clock.now(),
    });
    await app.driveBetween(1030, 1060);
    return app;
  }

  it('is not announced just after it was made', async () => {
    const { platform } = await reportPoliceAhead();
    expect(platform.speech.spokenTexts).toEqual([]);
  });

  it('is announced when it was placed far from the car', async () => {
    const { platform, driveBetween } = await reportPoliceAhead(2000);
    await driveBetween(1070, 1700);
    expect(platform.speech.spokenTexts).toEqual([
      'Police reported in 400 metres',
    ]);
  });

  it('is not shown as the target ahead just after it was made', async () => {
    const { getState } = await reportPoliceAhead();
    expect(getState().readout).toMatchObject({
      status: 'green',
      targetAhead: null,
    });
  });

  it('is announced on a later approach', async () => {
    const { platform, driveBetween } = await reportPoliceAhead();
    await driveBetween(1070, 1700);
    await platform.clock.advanceTime(300_000);
    await driveBetween(680, 720);
    expect(platform.speech.spokenTexts).toEqual([
      'Police reported in 400 metres',
    ]);
  });
});

describe.each([
  ['throws', throwDeviceError],
  ['rejects', async () => throwDeviceError()],
])('a platform call that %s', (_, failingCall) => {
  it.each([
    ['backgroundTask', 'startTask'],
    ['backgroundTask', 'updateStatus'],
    ['lifecycle', 'setKeepAwake'],
    ['notifications', 'showNotification'],
    ['notifications', 'cancelNotification'],
    ['permissions', 'getStatus'],
    ['speech', 'acquireAudio'],
    ['speech', 'playChime'],
    ['speech', 'releaseAudio'],
    ['storage', 'setItem'],
    ['widget', 'publishSnapshot'],
  ])('costs no alert: %s.%s', async (moduleName, method) => {
    const platform = createTestPlatform();
    platform.server.addCamera();
    platform.server.addCamera(getPoint(0, 450));
    const { drive, driveBetween } = await launchApp(platform);
    platform[moduleName][method] = failingCall;
    await drive.startDrive();
    await driveBetween(-415, 65);
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH, CAMERA_SPEECH]);
  });
});
