// A restartable one-shot timer.

import type { Clock, Unsubscribe } from '../../platform/types';

export interface Timer {
  /** Replaces any pending timeout. */
  start(delayMs: number): void;
  stop(): void;
  isPending(): boolean;
}

export function createTimer(clock: Clock, onTimeout: () => void): Timer {
  let cancelTimeout: Unsubscribe | null = null;
  return {
    start(delayMs) {
      cancelTimeout?.();
      cancelTimeout = clock.setTimeout(() => {
        cancelTimeout = null;
        onTimeout();
      }, delayMs);
    },
    stop() {
      cancelTimeout?.();
      cancelTimeout = null;
    },
    isPending: () => cancelTimeout !== null,
  };
}
