import { createTestPlatform } from '../../../test/testPlatform';
import { startServices } from '../../../test/testServices';

const ALL_SCHEMES = [
  'maps',
  'comgooglemaps',
  'waze',
  'google.navigation',
  'geo',
  'https',
];
const DESTINATION = {
  lat: -43.70000004,
  lng: 171.575,
  label: 'Café & Bar (#2)',
};

function startWithApps(os, schemes) {
  const platform = createTestPlatform({ device: { os } });
  platform.links.installedSchemes = new Set(schemes);
  return startServices(platform);
}

test.each([
  ['ios', ['maps', 'waze'], ['Apple Maps', 'Waze']],
  ['android', ['google.navigation', 'geo'], ['Google Maps', 'Another map app']],
  ['android', [], []],
])('%s with the schemes %p offers %p', async (os, schemes, expectedNames) => {
  const { handoff } = await startWithApps(os, schemes);
  const navigators = await handoff.listInstalledNavigators();
  expect(navigators.map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['ios', 'appleMaps', 'https://maps.apple.com/?daddr=-43.7,171.575&dirflg=d'],
  [
    'ios',
    'googleMaps',
    'comgooglemaps://?daddr=-43.7,171.575&directionsmode=driving',
  ],
  ['ios', 'waze', 'waze://?ll=-43.7,171.575&navigate=yes'],
  ['android', 'googleMaps', 'google.navigation:q=-43.7,171.575&mode=d'],
  [
    'android',
    'geo',
    'geo:-43.7,171.575?q=-43.7,171.575(Caf%C3%A9%20%26%20Bar%20%232)',
  ],
])('on %s, %s opens with %s', async (os, navigatorId, expectedUrl) => {
  const { platform, handoff } = await startWithApps(os, ALL_SCHEMES);
  await handoff.openNavigator(navigatorId, DESTINATION);
  expect(platform.links.openedUrls).toEqual([expectedUrl]);
});

test('an app that has been removed gives a message for the user', async () => {
  const { handoff } = await startWithApps('ios', []);
  await expect(handoff.openNavigator('waze', DESTINATION)).rejects.toThrow(
    'That app couldn’t be opened.'
  );
});
