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

async function renderLiveMap() {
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
      getMapProps().onViewportChange({
        center,
        zoom: 16,
        headingDeg: 0,
        bounds: getBoundsAround(center, 500),
      });
      await platform.clock.advanceTime(1000);
    });
    return center;
  }

  await driveTo(0);
  return { getMapProps, driveTo };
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
