// Runs network jobs one at a time while a gate is open, and backs off on failure.

import type { Clock } from '../../platform/types';
import { ApiError, hasErrorCode } from '../apiError';
import { getBackoffDelayMs } from './backoff';
import type { Gate } from './gates';
import { createTimer } from './timer';

const MAX_RETRY_DELAY_MS = 60_000;

interface WorkerOptions<Job> {
  clock: Clock;
  gate: Gate;
  /** Must keep returning a job until `runJob` has completed it. */
  findNextJob(): Job | undefined;
  /** `signal` aborts when the gate closes. A rejection schedules a retry. */
  runJob(job: Job, signal: AbortSignal): Promise<void>;
  /** Called when no job can start: none is left, or the worker has to wait. */
  onIdle?(): void;
}

export interface Worker {
  /** Looks for jobs, unless one is running or a retry is scheduled. */
  wake(): void;
}

export function createWorker<Job>(options: WorkerOptions<Job>): Worker {
  const { clock, gate } = options;
  let runningJob: AbortController | null = null;
  let failureCount = 0;
  let backoff: { startedAtMs: number; delayMs: number } | null = null;

  const retryTimer = createTimer(clock, () => {
    backoff = null;
    wake();
  });

  function startBackoff(error: unknown): void {
    failureCount += 1;
    const retryAfterMs =
      error instanceof ApiError ? error.response?.retryAfterMs : 0;
    backoff = {
      startedAtMs: clock.now(),
      delayMs: Math.max(
        retryAfterMs ?? 0,
        getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS)
      ),
    };
  }

  function getRemainingBackoffMs(): number {
    if (!backoff) return 0;
    // The elapsed time is negative after the phone's clock is set back.
    return backoff.delayMs - Math.max(0, clock.now() - backoff.startedAtMs);
  }

  async function startJob(job: Job): Promise<void> {
    runningJob = new AbortController();
    try {
      await options.runJob(job, runningJob.signal);
      failureCount = 0;
      backoff = null;
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) startBackoff(error);
    }
    runningJob = null;
    wake();
  }

  function wake(): void {
    if (runningJob) return;
    const job =
      gate.isOpen() && !retryTimer.isPending()
        ? options.findNextJob()
        : undefined;
    if (job !== undefined) {
      const remainingMs = getRemainingBackoffMs();
      if (remainingMs > 0) retryTimer.start(remainingMs);
      else void startJob(job);
    }
    if (!runningJob) options.onIdle?.();
  }

  gate.onChange(() => {
    if (gate.isOpen()) return wake();
    retryTimer.stop();
    runningJob?.abort();
  });

  return { wake };
}
