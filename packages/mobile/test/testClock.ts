// A clock that moves only when a test advances it.

import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../src/platform/types';

export const TEST_START_MS = Date.UTC(2026, 5, 1, 12);

export interface TestClock extends Clock {
  /** Fires the timers that fall due, in order, and settles promises after each. */
  advanceTime(durationMs: number): Promise<void>;
  /** Changes the time of day, as a user can. Timers keep their remaining delay. */
  setTime(timestampMs: number): void;
  getTimerCount(): number;
}

interface Timer {
  dueAtMs: number;
  intervalMs: number | null;
  callback: () => void;
}

/** Resolves once every promise chain that waits for no timer has settled. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

export function createTestClock(startMs = TEST_START_MS): TestClock {
  const timers = new Set<Timer>();
  let nowMs = startMs;

  function addTimer(
    callback: () => void,
    delayMs: number,
    intervalMs: number | null
  ) {
    const timer = {
      dueAtMs: nowMs + Math.max(0, delayMs),
      intervalMs,
      callback,
    };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findDueTimer(endMs: number): Timer | null {
    let earliest: Timer | null = null;
    for (const timer of timers) {
      if (timer.dueAtMs > endMs) continue;
      if (!earliest || timer.dueAtMs < earliest.dueAtMs) earliest = timer;
    }
    return earliest;
  }

  return {
    now: () => nowMs,
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) =>
      addTimer(callback, intervalMs, intervalMs),
    async advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      await flushPromises();
      for (
        let timer = findDueTimer(endMs);
        timer;
        timer = findDueTimer(endMs)
      ) {
        nowMs = timer.dueAtMs;
        if (timer.intervalMs === null) timers.delete(timer);
        else timer.dueAtMs += timer.intervalMs;
        timer.callback();
        await flushPromises();
      }
      nowMs = endMs;
    },
    setTime(timestampMs) {
      for (const timer of timers) timer.dueAtMs += timestampMs - nowMs;
      nowMs = timestampMs;
    },
    getTimerCount: () => timers.size,
  };
}
