// Navigation that the services cause: an expired session, a sign-in, an invite link.

import {
  StackActions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { useUser } from '../hooks/useStores';
import type { StackParams } from '../screens/types';

const ACCOUNT_SCREEN_NAMES: readonly string[] = [
  'SignIn',
  'SignUp',
  'ResetPassword',
] satisfies (keyof StackParams)[];

/** `isMapMounted` is false during start-up and onboarding, when these screens don't exist. */
export function useSessionNavigation(
  navigation: NavigationContainerRefWithCurrent<StackParams>,
  isMapMounted: boolean
): void {
  const { invites, session, toasts } = useRuntime().services;
  const nickname = useUser()?.nickname;
  const isSignedIn = nickname !== undefined;
  // Each link gives a new state object, also when its code is the same.
  const invite = useStore(invites.store);

  useEffect(() => {
    if (!isMapMounted) return;
    return session.onSessionExpired(() =>
      navigation.navigate('SignIn', { hasSessionExpired: true })
    );
  }, [isMapMounted, navigation, session]);

  // Signing in returns to the screen under the account screens, as it was left.
  useEffect(() => {
    if (!isMapMounted || !isSignedIn) return;
    const routes = navigation.getRootState()?.routes ?? [];
    const firstIndex = routes.findIndex(route =>
      ACCOUNT_SCREEN_NAMES.includes(route.name)
    );
    if (firstIndex === -1) return;
    navigation.dispatch(StackActions.pop(routes.length - firstIndex));
    toasts.showToast({ message: `Signed in as ${nickname}`, tone: 'success' });
  }, [isMapMounted, isSignedIn, navigation, nickname, toasts]);

  useEffect(() => {
    if (!isMapMounted || invite.receivedCode === null) return;
    if (session.store.getState().user) {
      toasts.showToast({
        message: 'You already have an account, so you don’t need this invite.',
      });
    } else {
      navigation.navigate('SignUp');
    }
  }, [invite, isMapMounted, navigation, session, toasts]);

  useEffect(() => {
    if (isMapMounted && isSignedIn && invite.receivedCode !== null)
      invites.clearReceivedCode();
  }, [invite, invites, isMapMounted, isSignedIn]);
}
