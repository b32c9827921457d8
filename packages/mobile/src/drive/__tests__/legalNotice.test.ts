import { flushPromises } from '../../../test/testClock';
import { buildFixes, getPoint } from '../engine/__tests__/scenario';
import { CAMERA_SPEECH, launchApp, launchDrive } from './testDrive';

const MUNICH = { lat: 48.14, lng: 11.58 };
const fixes = buildFixes(
  [getPoint(0, -435, MUNICH), getPoint(0, -370, MUNICH)],
  { speedKmh: 36 }
);

async function launchInGermany(options = {}) {
  const app = await launchDrive({ ...MUNICH, countryCode: 'DE' }, options);
  await app.playFixes(fixes.slice(0, 2));
  return app;
}

describe('legal notice', () => {
  it('appears on the first drive in a restricted country', async () => {
    const { getState } = await launchInGermany();
    expect(getState().legalNoticeCountryCode).toBe('DE');
  });

  it('is also a notification while the app is off screen', async () => {
    const { platform } = await launchInGermany({ isForeground: false });
    expect(platform.notifications.history).toMatchObject([
      { title: 'Camera warnings in Germany' },
    ]);
  });

  it('does not appear in another country', async () => {
    const { getState, driveBetween } = await launchDrive();
    await driveBetween(0, 10);
    expect(getState().legalNoticeCountryCode).toBeNull();
  });

  it('does not appear with drive mode off', async () => {
    const { drive, getState } = await launchInGermany();
    await drive.stopDrive();
    expect(getState().legalNoticeCountryCode).toBeNull();
  });

  it.each([
    [true, [], 'Camera alerts muted'],
    [false, [CAMERA_SPEECH], 'Speed camera'],
  ])(
    'with shouldMute %s, speaks %j',
    async (shouldMute, expectedTexts, headline) => {
      const { platform, drive, playFixes } = await launchInGermany();
      drive.answerLegalNotice(shouldMute);
      await playFixes(fixes.slice(2));
      expect(platform.speech.spokenTexts).toEqual(expectedTexts);
      expect(platform.widget.snapshots.at(-1)).toMatchObject({ headline });
    }
  );

  it('does not return after a restart once answered', async () => {
    const { platform, drive } = await launchInGermany();
    drive.answerLegalNotice(false);
    await flushPromises();
    const { getState, playFixes } = await launchApp(platform.restartApp());
    await playFixes(fixes);
    expect(getState()).toMatchObject({
      isActive: true,
      countryCode: 'DE',
      legalNoticeCountryCode: null,
    });
  });
});
