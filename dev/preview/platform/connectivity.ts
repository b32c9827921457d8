// Reports the simulator's network switch to the app.

import type { Connectivity } from '../../../packages/mobile/src/platform/types';
import type { PhoneState, PhoneStore } from '../phone/phoneState';

const isConnected = (state: PhoneState) => state.network !== 'offline';

export function createConnectivity(store: PhoneStore): Connectivity {
  return {
    onConnectionChange(listener) {
      listener(isConnected(store.getState()));
      return store.subscribe((state, previousState) => {
        if (isConnected(state) !== isConnected(previousState)) {
          listener(isConnected(state));
        }
      });
    },
  };
}
