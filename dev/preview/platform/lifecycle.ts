// Tells the app when it leaves the screen and when it returns.

import type { Lifecycle } from '../../../packages/mobile/src/platform/types';
import type { PhoneStore } from '../phone/phoneState';

export function createLifecycle(store: PhoneStore): Lifecycle {
  return {
    isForeground: () => store.getState().screen === 'app',
    onForegroundChange: listener =>
      store.subscribe((state, previousState) => {
        const isForeground = state.screen === 'app';
        const wasForeground = previousState.screen === 'app';
        if (isForeground !== wasForeground) listener(isForeground);
      }),
    setKeepAwake: isKeptAwake => store.setState({ isKeptAwake }),
  };
}
