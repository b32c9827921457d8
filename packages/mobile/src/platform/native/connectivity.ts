// The phone's network state.

import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, and requests are then worth trying.
    onConnectionChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
