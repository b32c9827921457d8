import { NavigationContainer } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from '../useScrollToFocusedInput';

const VIEWPORT_BOTTOM_PT = 400;
const SCROLL_OFFSET_PT = 250;

function createElement(bottom) {
  return { getBoundingClientRect: () => ({ bottom }) };
}

/** Opens the keyboard, and returns the ScrollView's `scrollTo` spy. */
function showKeyboard(inputBottomPt) {
  const scrollView = {
    getNativeScrollRef: () => createElement(VIEWPORT_BOTTOM_PT),
    scrollTo: jest.fn(),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(createElement(inputBottomPt));
  const { result } = renderHook(useScrollToFocusedInput, {
    initialProps: { current: scrollView },
    wrapper: NavigationContainer,
  });
  result.current({ nativeEvent: { contentOffset: { y: SCROLL_OFFSET_PT } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('scrolls a covered input into view, with room for its hint', () => {
  expect(showKeyboard(VIEWPORT_BOTTOM_PT + 100)).toHaveBeenCalledWith({
    y: SCROLL_OFFSET_PT + 136,
  });
});

test('leaves a visible input where it is', () => {
  expect(showKeyboard(VIEWPORT_BOTTOM_PT - 100)).not.toHaveBeenCalled();
});
