// The phone's clock. It follows real time, and tests can freeze or advance it.

import type { Clock } from '../../../packages/mobile/src/platform/types';

export interface ClockState {
  /** How far the clock is ahead of real time while it runs. */
  offsetMs: number;
  frozenAtMs: number | null;
}

export interface SimulatedClock extends Clock {
  getState(): ClockState;
  setFrozen(isFrozen: boolean): void;
  /** Jumps ahead as after a device's sleep: each overdue timer fires once. */
  skipTime(durationMs: number): void;
  /** Moves a frozen clock to its earliest timer, and fires that timer. */
  runNextTimer(): void;
}

interface Timer {
  callback: () => void;
  dueAtMs: number;
  intervalMs?: number;
}

export function createSimulatedClock(savedState?: ClockState): SimulatedClock {
  const state = { offsetMs: 0, frozenAtMs: null, ...savedState };
  const timers = new Set<Timer>();
  let nativeTimeout: ReturnType<typeof setTimeout> | undefined;

  const now = () => state.frozenAtMs ?? Date.now() + state.offsetMs;
  const listTimersByDueTime = () =>
    [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs);

  function setTime(timeMs: number, isFrozen: boolean) {
    state.offsetMs = timeMs - Date.now();
    state.frozenAtMs = isFrozen ? timeMs : null;
    scheduleNativeTimeout();
  }

  function scheduleNativeTimeout() {
    clearTimeout(nativeTimeout);
    const timer = listTimersByDueTime().at(0);
    if (!timer) return;
    const delayMs = timer.dueAtMs - now();
    if (state.frozenAtMs === null || delayMs <= 0) {
      nativeTimeout = setTimeout(fireDueTimers, delayMs);
    }
  }

  function fireTimer(timer: Timer) {
    if (timer.intervalMs === undefined) {
      timers.delete(timer);
    } else {
      // A late interval keeps its phase, and drops the calls that it missed.
      const missedCount = Math.floor(
        (now() - timer.dueAtMs) / timer.intervalMs
      );
      timer.dueAtMs += (missedCount + 1) * timer.intervalMs;
    }
    scheduleNativeTimeout();
    timer.callback();
  }

  function fireDueTimers() {
    scheduleNativeTimeout();
    for (const timer of listTimersByDueTime()) {
      // An earlier callback may have cancelled the timer.
      if (timers.has(timer) && timer.dueAtMs <= now()) fireTimer(timer);
    }
  }

  function addTimer(timer: Timer) {
    timers.add(timer);
    scheduleNativeTimeout();
    return () => void timers.delete(timer);
  }

  return {
    now,
    setTimeout: (callback, delayMs) =>
      addTimer({ callback, dueAtMs: now() + delayMs }),
    setInterval: (callback, intervalMs) =>
      addTimer({ callback, dueAtMs: now() + intervalMs, intervalMs }),
    getState: () => ({ ...state }),
    setFrozen: isFrozen => setTime(now(), isFrozen),
    skipTime(durationMs) {
      setTime(now() + durationMs, state.frozenAtMs !== null);
      fireDueTimers();
    },
    runNextTimer() {
      const timer = listTimersByDueTime().at(0);
      if (!timer) throw new Error('runNextTimer: no timer is scheduled');
      setTime(Math.max(now(), timer.dueAtMs), true);
      fireTimer(timer);
    },
  };
}
