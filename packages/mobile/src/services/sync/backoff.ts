// Exponential back-off with jitter, so that phones do not retry in step.

const FIRST_DELAY_MS = 1000;

/** Returns 50 to 100% of a delay that doubles with `failureCount`, from 1. */
export function getBackoffDelayMs(
  failureCount: number,
  maxDelayMs: number
): number {
  const delayMs = Math.min(
    maxDelayMs,
    FIRST_DELAY_MS * 2 ** (failureCount - 1)
  );
  return Math.round((delayMs * (1 + Math.random())) / 2);
}
