// The themed navigation container, with the dialog and toast layers above it.

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { DialogHost } from '../components/common/DialogHost';
import { ToastHost } from '../components/common/ToastHost';
import { useTheme } from '../context/ThemeContext';
import type { StackParams } from '../screens/types';
import { RootStack } from './RootStack';
import { useSessionNavigation } from './useSessionNavigation';

export function RootNavigation() {
  const { colors, scheme } = useTheme();
  const navigation = useNavigationContainerRef<StackParams>();
  const [isMapMounted, setIsMapMounted] = useState(false);
  useSessionNavigation(navigation, isMapMounted);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.page },
    };
  }, [colors, scheme]);

  function handleStateChange() {
    setIsMapMounted(
      navigation.getRootState()?.routeNames.includes('Map') ?? false
    );
  }

  return (
    <DialogHost>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        onReady={handleStateChange}
        onStateChange={handleStateChange}
      >
        <RootStack />
      </NavigationContainer>
      <ToastHost />
    </DialogHost>
  );
}
