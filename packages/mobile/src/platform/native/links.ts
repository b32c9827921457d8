// Incoming and outgoing links. Incoming ones come from the native module because
// `Linking` misses App Intents, quick actions and a link that recreates the
// Android activity while the JavaScript runtime is still running.

import { Linking } from 'react-native';
import type { Links } from '../types';
import type { Spec } from './specs/NativeHighbeamDevice';

export function createLinks(
  nativeModule: Pick<Spec, 'onUrlOpened' | 'takeLaunchUrl'>
): Links {
  // A link can arrive while stored state loads, before the app has subscribed.
  let latestUrl: string | null = null;
  nativeModule.onUrlOpened(url => {
    latestUrl = url;
  });
  const launchUrl = nativeModule.takeLaunchUrl();

  return {
    getInitialUrl: async () => latestUrl ?? (await launchUrl) ?? null,
    onUrl(listener) {
      const subscription = nativeModule.onUrlOpened(listener);
      return () => subscription.remove();
    },
    canOpenUrl: url => Linking.canOpenURL(url),
    openUrl: url => Linking.openURL(url),
  };
}
