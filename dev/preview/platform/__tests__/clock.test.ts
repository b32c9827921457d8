import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSimulatedClock } from '../clock';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function startInterval() {
  const clock = createSimulatedClock();
  const callTimesMs = [];
  const cancel = clock.setInterval(() => callTimesMs.push(clock.now()), 1000);
  return { clock, callTimesMs, cancel };
}

it('fires timers in real time', () => {
  const { callTimesMs } = startInterval();
  vi.advanceTimersByTime(2500);
  expect(callTimesMs).toEqual([1000, 2000]);
});

it('does not fire a cancelled timer', () => {
  const { callTimesMs, cancel } = startInterval();
  cancel();
  vi.advanceTimersByTime(2500);
  expect(callTimesMs).toEqual([]);
});

it('fires nothing while frozen, and resumes where it stopped', () => {
  const { clock, callTimesMs } = startInterval();
  clock.setFrozen(true);
  vi.advanceTimersByTime(60_000);
  clock.setFrozen(false);
  vi.advanceTimersByTime(1000);
  expect(callTimesMs).toEqual([1000]);
});

it('fires an overdue interval once after a skip, and keeps its phase', () => {
  const { clock, callTimesMs } = startInterval();
  clock.skipTime(60_300);
  vi.advanceTimersByTime(1000);
  expect(callTimesMs).toEqual([60_300, 61_000]);
});

it('runs timers in order of their due times', () => {
  const { clock, callTimesMs } = startInterval();
  clock.setTimeout(() => callTimesMs.push(clock.now()), 1500);
  for (let runCount = 0; runCount < 3; runCount++) clock.runNextTimer();
  expect(callTimesMs).toEqual([1000, 1500, 2000]);
});
