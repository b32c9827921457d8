// Scrolls the focused input into view once the keyboard has shortened its
// ScrollView. iOS does not do so for a multiline input, or above a pinned footer.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room for the input's hint or error. */
const BOTTOM_MARGIN_PT = 36;

/** Returns the `onScroll` handler for the ScrollView in `scrollViewRef`. */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>
): ScrollViewProps['onScroll'] {
  const scrollOffsetRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        const scrollView = scrollViewRef.current;
        const viewport = scrollView?.getNativeScrollRef();
        const input = TextInput.State.currentlyFocusedInput();
        if (!scrollView || !viewport || !input) return;
        const overflowPt =
          input.getBoundingClientRect().bottom +
          BOTTOM_MARGIN_PT -
          viewport.getBoundingClientRect().bottom;
        if (overflowPt > 0)
          scrollView.scrollTo({ y: scrollOffsetRef.current + overflowPt });
      });
      return () => subscription.remove();
    }, [scrollViewRef])
  );

  return event => {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  };
}
