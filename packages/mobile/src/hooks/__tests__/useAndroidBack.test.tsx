import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from '../useAndroidBack';

const Stack = createNativeStackNavigator();

/** Presses Back with the hook on the first of `routeNames`, and returns its callback. */
function pressBack({ isEnabled = true, routeNames = ['First'] }) {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  const onBack = jest.fn();
  function FirstScreen() {
    useAndroidBack(isEnabled, onBack);
    return null;
  }
  render(
    <NavigationContainer
      initialState={{ routes: routeNames.map(name => ({ name })) }}
    >
      <Stack.Navigator>
        <Stack.Screen name="First" component={FirstScreen} />
        <Stack.Screen name="Second">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  act(() => [...handlers].forEach(handler => handler()));
  return onBack;
}

afterEach(() => jest.restoreAllMocks());

test('Back calls onBack while enabled', () => {
  expect(pressBack({ isEnabled: true })).toHaveBeenCalledTimes(1);
});

test('Back does not call onBack while disabled', () => {
  expect(pressBack({ isEnabled: false })).not.toHaveBeenCalled();
});

test('Back does not call onBack under another screen', () => {
  expect(pressBack({ routeNames: ['First', 'Second'] })).not.toHaveBeenCalled();
});
