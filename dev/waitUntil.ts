// Polls a condition, for benchmarks and the chaos command.

import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Resolves with false if `isMet` has not returned true within `timeoutMs`. */
export async function waitUntil(
  isMet: () => boolean | Promise<boolean>,
  timeoutMs: number
): Promise<boolean> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    if (await isMet()) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
