import { REPORT_TYPES } from '@highbeam/shared';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TEST_POSITION } from '../../../../test/fixtures';
import { createTestPlatform } from '../../../../test/testPlatform';
import { RuntimeContext } from '../../../context/RuntimeContext';
import { createRuntime } from '../../../drive/runtime';
import { signInTestUser } from '../../../../test/testServices';
import { ApiError } from '../../../services/apiError';
import { DialogHost } from '../../common/DialogHost';
import { ReportForm } from '../ReportForm';

const Stack = createNativeStackNavigator();
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const REFUSAL = new ApiError({
  code: 'not_covered',
  message: 'Not yet covered here',
});

/** Renders a form whose every submission is refused. */
async function renderReportForm(position = TEST_POSITION) {
  const MapView = jest.fn(() => null);
  const platform = createTestPlatform({ MapView });
  const runtime = await createRuntime(platform);
  await signInTestUser(platform, runtime.services);
  const form = (
    <ReportForm
      title="New report"
      submitLabel="Send report"
      sentMessage="Sent"
      types={REPORT_TYPES}
      headingDeg={null}
      initialDraft={{
        ...position,
        type: 'police',
        limitKmh: null,
        directionDeg: null,
        note: null,
      }}
      onSubmit={async () => ({ status: 'refused', error: REFUSAL })}
    />
  );
  render(
    <RuntimeContext value={runtime}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <DialogHost>
          <NavigationContainer
            initialState={{ routes: [{ name: 'Map' }, { name: 'Report' }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Map">{() => null}</Stack.Screen>
              <Stack.Screen name="Report">{() => form}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </DialogHost>
      </SafeAreaInsetsContext>
    </RuntimeContext>
  );
  return { getMapProps: () => MapView.mock.lastCall[0] };
}

function pressButton(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

test('sending an out-of-range position shows the reason', async () => {
  await renderReportForm({ lat: 52, lng: 200 });
  await pressButton('Send report');
  expect(screen.getByText(/The pin is off the map/)).toBeOnTheScreen();
});

test('a refusal is announced to the screen reader', async () => {
  await renderReportForm();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressButton('Send report');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [REFUSAL.message],
  ]);
});

test('moving the pin clears a refusal', async () => {
  await renderReportForm();
  await pressButton('Send report');
  expect(screen.getByText(REFUSAL.message)).toBeOnTheScreen();
  await pressButton('Move the pin');
  await pressButton('Use this position');
  expect(screen.queryByText(REFUSAL.message)).toBeNull();
});

test('the position cannot be confirmed while the map is moving', async () => {
  const { getMapProps } = await renderReportForm();
  await pressButton('Move the pin');
  act(() => getMapProps().onUserPan());
  expect(screen.getByLabelText('Use this position')).toBeDisabled();
  act(() => getMapProps().onViewportChange({ center: TEST_POSITION }));
  expect(screen.getByLabelText('Use this position')).toBeEnabled();
});

test('a double tap on Back asks once', async () => {
  await renderReportForm();
  await pressButton('Hazard');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
