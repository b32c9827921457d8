import { flushPromises } from '../../../test/testClock';
import { createTestPlatform } from '../../../test/testPlatform';
import { startServices } from '../../../test/testServices';
import { DEFAULT_SETTINGS } from '../../config/settings';

async function loadSettings(platform) {
  return (await startServices(platform)).settings.store.getState();
}

test('a fresh install has the defaults, in the unit of the region', async () => {
  const platform = createTestPlatform({ device: { regionSpeedUnit: 'mph' } });
  expect(await loadSettings(platform)).toEqual({
    ...DEFAULT_SETTINGS,
    units: 'mph',
  });
});

test('a chosen unit outranks the region after a restart', async () => {
  const { platform, settings } = await startServices();
  settings.updateSettings({ units: 'mph' });
  await flushPromises();
  expect((await loadSettings(platform.restartApp())).units).toBe('mph');
});

test('a damaged setting costs only that setting', async () => {
  const value = {
    alertDistanceM: -5,
    toleranceKmh: 7,
    categories: 'all',
    theme: 'dark',
  };
  const platform = createTestPlatform({
    storedRows: { settings: JSON.stringify({ version: 1, value }) },
  });
  expect(await loadSettings(platform)).toEqual({
    ...DEFAULT_SETTINGS,
    toleranceKmh: 7,
    theme: 'dark',
  });
});

test('setting the current value notifies nobody', async () => {
  const { settings } = await startServices();
  const listener = jest.fn();
  settings.store.subscribe(listener);

  settings.updateSettings({ driveMode: false });

  expect(listener).not.toHaveBeenCalled();
});
