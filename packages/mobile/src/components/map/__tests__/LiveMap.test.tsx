import { getBoundsAround, movePoint } from '@highbeam/shared';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { TEST_POSITION } from '../../../../test/fixtures';
import { createTestPlatform } from '../../../../test/testPlatform';
import { DialogContext } from '../../../context/DialogContext';
import { RuntimeContext } from '../../../context/RuntimeContext';
import { createRuntime } from '../../../drive/runtime';
import { LiveMap } from '../LiveMap';

const Stack = createNativeStackNavigator();

async function renderLiveMap({ boundsRadiusM = 500 } = {}) {
  const MapView = jest.fn(() => null);
  const platform = createTestPlatform({ MapView });
  platform.server.addCamera(movePoint(TEST_POSITION, 0, 300));
  const runtime = await createRuntime(platform);
  const liveMap = (
    <LiveMap
      isFollowing
      padding={{ top: 0, right: 0, bottom: 0, left: 0 }}
      onStopFollowing={jest.fn()}
      onViewportChange={jest.fn()}
    />
  );
  render(
    <RuntimeContext value={runtime}>
      <DialogContext value={jest.fn()}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Map">{() => liveMap}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </DialogContext>
    </RuntimeContext>
  );
  const getMapProps = () => MapView.mock.lastCall[0];

  async function driveTo(northOffsetM) {
    const center = movePoint(TEST_POSITION, 0, northOffsetM);
    await act(async () => {
      platform.location.emitFix({
        ...center,
        t: platform.clock.now(),
        speedMps: 14,
        headingDeg: 0,
        accuracyM: 5,
      });
      if (platform.lifecycle.isForeground())
        getMapProps().onViewportChange({
          center,
          zoom: 16,
          headingDeg: 0,
          bounds: getBoundsAround(center, boundsRadiusM),
        });
      await platform.clock.advanceTime(1000);
    });
    return center;
  }

  await driveTo(0);
  return { getMapProps, driveTo, runtime };
}

test('a fix moves the user marker', async () => {
  const { getMapProps, driveTo } = await renderLiveMap();
  const position = await driveTo(14);
  expect(getMapProps().userMarker).toMatchObject(position);
});

test('a fix leaves the pins referentially equal, so none re-renders', async () => {
  const { getMapProps, driveTo } = await renderLiveMap();
  const { markers, onMarkerPress } = getMapProps();
  await driveTo(14);
  expect(markers).toHaveLength(1);
  expect(getMapProps().markers).toBe(markers);
  expect(getMapProps().onMarkerPress).toBe(onMarkerPress);
});

test('a pin on screen is drawn when the reported bounds exclude it', async () => {
  const { getMapProps } = await renderLiveMap({ boundsRadiusM: 100 });
  expect(getMapProps().markers).toHaveLength(1);
});

test('a fix in the background is rendered only on the return to the foreground', async () => {
  const { getMapProps, driveTo, runtime } = await renderLiveMap();
  const { lifecycle } = runtime.platform;
  await act(runtime.drive.startDrive);
  await act(async () => lifecycle.setForeground(false));
  const { userMarker } = getMapProps();

  const position = await driveTo(14);
  expect(getMapProps().userMarker).toEqual(userMarker);

  await act(async () => lifecycle.setForeground(true));
  expect(getMapProps().userMarker).toMatchObject(position);
});
