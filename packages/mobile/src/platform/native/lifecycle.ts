// Whether the app is on screen, and keeping the screen awake.

import { AppState, type AppStateStatus } from 'react-native';
import type { Lifecycle } from '../types';
import type { Spec } from './specs/NativeHighbeamDevice';

/** iOS reports `inactive` under a system prompt, with the app still on screen. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export function createLifecycle(nativeModule: Spec): Lifecycle {
  return {
    isForeground: () => isForegroundState(AppState.currentState),
    onForegroundChange(listener) {
      let wasForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        const isForeground = isForegroundState(state);
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
    setKeepAwake: isEnabled => nativeModule.setKeepAwake(isEnabled),
  };
}
