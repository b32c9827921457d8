// Whether the server is reachable. While it is not, background work pauses
// and /health is probed with back-off.

import { healthResponseSchema } from '@highbeam/shared';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform/types';
import type { ApiClient } from './http/apiClient';
import { getBackoffDelayMs } from './sync/backoff';
import type { Gate } from './sync/gates';
import { createTimer } from './sync/timer';
import type { ConnectionService } from './types';

const MAX_PROBE_DELAY_MS = 15_000;
/** The system can miss the return of a network, so its "no network" is checked too. */
const NO_NETWORK_PROBE_DELAY_MS = 60_000;

export function createConnectionService(
  { clock, connectivity }: Pick<Platform, 'clock' | 'connectivity'>,
  api: ApiClient,
  activityGate: Gate
): ConnectionService {
  const store = createStore(() => ({ isOnline: true }));
  const probeTimer = createTimer(clock, probeServer);
  let hasNetwork = true;
  let failureCount = 0;

  function needsProbe(): boolean {
    return activityGate.isOpen() && !store.getState().isOnline;
  }

  function probeServer(): void {
    probeTimer.stop();
    api.requestData({ path: '/health' }, healthResponseSchema).then(
      () => {
        hasNetwork = true;
        setOnline(true);
      },
      // A failure arrives through `api.onReachability`.
      () => {}
    );
  }

  function scheduleProbe(): void {
    if (!needsProbe()) return probeTimer.stop();
    if (probeTimer.isPending()) return;
    failureCount += 1;
    probeTimer.start(
      hasNetwork
        ? getBackoffDelayMs(failureCount, MAX_PROBE_DELAY_MS)
        : NO_NETWORK_PROBE_DELAY_MS
    );
  }

  function restartProbing(): void {
    failureCount = 0;
    if (hasNetwork && needsProbe()) probeServer();
    else scheduleProbe();
  }

  function setOnline(isOnline: boolean): void {
    if (isOnline) failureCount = 0;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
    scheduleProbe();
  }

  // A response can still be delivered after the network has gone.
  api.onReachability(isReachable => setOnline(isReachable && hasNetwork));
  activityGate.onChange(restartProbing);
  connectivity.onConnectionChange(isConnected => {
    hasNetwork = isConnected;
    if (isConnected) restartProbing();
    else setOnline(false);
  });

  return { store };
}
