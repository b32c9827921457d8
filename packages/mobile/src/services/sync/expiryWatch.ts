// Notices when an expiry time has passed. It compares times at an interval,
// because a timeout would be late after the phone's clock changes.

import type { ServiceContext } from '../serviceContext';
import { repeatWhileOpen } from './gates';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

export function watchExpiries(
  { activityGate, platform: { clock } }: ServiceContext,
  listExpiryTimesMs: () => number[],
  onExpiry: () => void
): void {
  let previousCheckMs = clock.now();
  repeatWhileOpen(activityGate, clock, EXPIRY_CHECK_INTERVAL_MS, () => {
    const nowMs = clock.now();
    const fromMs = Math.min(previousCheckMs, nowMs);
    const toMs = Math.max(previousCheckMs, nowMs);
    previousCheckMs = nowMs;
    if (listExpiryTimesMs().some(timeMs => timeMs > fromMs && timeMs <= toMs))
      onExpiry();
  });
}
