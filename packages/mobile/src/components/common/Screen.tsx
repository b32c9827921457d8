// The frame of a page: safe areas, a header with Back, and a pinned footer.

import { useNavigation } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { sizes, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { ChevronLeftIcon } from './icons';
import { RoundButton } from './RoundButton';

interface ScreenProps extends PropsWithChildren {
  /** A heading, or a view to show in its place. Omit it for no header. */
  title?: ReactNode;
  footer?: ReactNode;
}

export function Screen({ title, footer, children }: ScreenProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which SafeAreaView goes on padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <SafeAreaView style={styles.column}>
        {title !== undefined && (
          <View style={styles.header}>
            <RoundButton
              icon={ChevronLeftIcon}
              label="Back"
              onPress={navigation.goBack}
            />
            <View style={styles.fill}>
              {typeof title === 'string' ? (
                <AppText
                  role="heading"
                  variant="header"
                  maxFontSizeMultiplier={1.5}
                >
                  {title}
                </AppText>
              ) : (
                title
              )}
            </View>
          </View>
        )}
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <View
            style={[
              styles.footer,
              title !== undefined && styles.dividedFooter,
              { borderColor: colors.separator },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** A `Screen` whose children scroll in one padded column. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const handleScroll = useScrollToFocusedInput(scrollViewRef);
  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  dividedFooter: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
