// Saves each write, then sends the account's writes one at a time, in order.
// Every request is idempotent, so a write with an unknown result is sent again.

import { type ReportType, type TargetResponse } from '@highbeam/shared';
import type { Unsubscribe } from '../../platform/types';
import { createClientError, isRefusal, type ApiError } from '../apiError';
import type { AccountStore } from '../contributions/accountStore';
import type { ServiceContext } from '../serviceContext';
import type { QueuedWrite } from '../storage/schema';
import { createWorker } from '../sync/worker';
import type { ConfirmedChanges } from '../targets/confirmedChanges';
import type { FailedWrite, WriteOutcome } from '../types';
import { coalesceWrites } from './coalesceWrites';
import { findInputError, sendWrite } from './writeRequests';
import {
  describeFailure,
  getQueueAfterRefusal,
  getRowsAfterSuccess,
} from './writeResults';

interface WriteQueueOptions {
  account: AccountStore;
  confirmedChanges: ConfirmedChanges;
  findTargetType(targetId: string): ReportType | undefined;
  /** Receives a refusal that came after the caller was told `queued`. */
  onFailedWrite(failedWrite: FailedWrite): void;
}

export interface WriteQueue {
  submitWrite(write: QueuedWrite, holdMs?: number): Promise<WriteOutcome>;
}

export function createWriteQueue(
  { activityGate, api, networkGate, platform: { clock } }: ServiceContext,
  {
    account,
    confirmedChanges,
    findTargetType,
    onFailedWrite,
  }: WriteQueueOptions
): WriteQueue {
  /** Not persisted: after a restart, any write may already have been sent. */
  const unsentWriteIds = new Set<string>();
  const holdTimersByWriteId = new Map<string, Unsubscribe>();
  const resolversByWriteId = new Map<string, (outcome: WriteOutcome) => void>();
  let pendingSaveCount = 0;

  const getQueue = () => account.store.getState().writeQueue;
  const isQueued = (writeId: string) =>
    getQueue().some(({ id }) => id === writeId);

  const worker = createWorker({
    clock,
    gate: networkGate,
    findNextJob: () =>
      pendingSaveCount > 0
        ? undefined
        : getQueue().find(({ id }) => !holdTimersByWriteId.has(id)),
    runJob: attemptWrite,
    onIdle() {
      if (pendingSaveCount > 0) return;
      for (const writeId of resolversByWriteId.keys())
        resolveOutcome(writeId, { status: 'queued' });
    },
  });

  function resolveOutcome(writeId: string, outcome: WriteOutcome): void {
    resolversByWriteId.get(writeId)?.(outcome);
    resolversByWriteId.delete(writeId);
  }

  async function completeWrite(
    write: QueuedWrite,
    response: TargetResponse | null
  ) {
    if (response) confirmedChanges.recordResult(response);
    else confirmedChanges.recordRemoval(write.targetKind, write.targetId);
    await account.updateRows(
      getRowsAfterSuccess(account.store.getState(), write, response)
    );
    resolveOutcome(write.id, { status: 'sent' });
  }

  async function dropWrite(write: QueuedWrite, error: ApiError) {
    const writeQueue = getQueueAfterRefusal(getQueue(), write);
    if (resolversByWriteId.has(write.id)) {
      await account.updateRows({ writeQueue });
      return resolveOutcome(write.id, { status: 'refused', error });
    }
    const failedWrite = describeFailure(write, error, {
      targetType: findTargetType(write.targetId),
      nowMs: clock.now(),
    });
    const earlierFailures = account.store
      .getState()
      .failedWrites.filter(({ id }) => id !== write.id);
    await account.updateRows({
      writeQueue,
      failedWrites: [failedWrite, ...earlierFailures],
    });
    onFailedWrite(failedWrite);
  }

  async function attemptWrite(write: QueuedWrite): Promise<void> {
    const { token } = account.store.getState();
    // After a 401 or a sign-out, the write stays in its own account's queue.
    const isSameSession = () => account.store.getState().token === token;
    unsentWriteIds.delete(write.id);
    try {
      const response = await sendWrite(api, write, {
        token,
        nowMs: clock.now(),
      });
      if (isSameSession()) await completeWrite(write, response);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (isSameSession() && isQueued(write.id)) await dropWrite(write, error);
    }
  }

  function releaseHold(writeId: string): void {
    holdTimersByWriteId.get(writeId)?.();
    holdTimersByWriteId.delete(writeId);
    worker.wake();
  }

  /** Resolves false, with the queue as before, when the write can be neither saved nor sent. */
  async function saveWrite(write: QueuedWrite): Promise<boolean> {
    const previousQueue = getQueue();
    const writeQueue = coalesceWrites(previousQueue, write, unsentWriteIds);
    if (writeQueue.includes(write)) unsentWriteIds.add(write.id);
    pendingSaveCount += 1;
    const isSaved = await account.updateRows({ writeQueue });
    pendingSaveCount -= 1;
    if (isSaved || networkGate.isOpen() || getQueue() !== writeQueue)
      return true;
    await account.updateRows({ writeQueue: previousQueue });
    return false;
  }

  async function submitWrite(
    write: QueuedWrite,
    holdMs = 0
  ): Promise<WriteOutcome> {
    const error = account.store.getState().token
      ? findInputError(write)
      : createClientError('signed_out');
    if (error) return { status: 'refused', error };
    if (holdMs > 0 && activityGate.isOpen()) {
      holdTimersByWriteId.set(
        write.id,
        clock.setTimeout(() => releaseHold(write.id), holdMs)
      );
    }
    const outcome = new Promise<WriteOutcome>(resolve =>
      resolversByWriteId.set(write.id, resolve)
    );
    if (!(await saveWrite(write))) {
      resolveOutcome(write.id, {
        status: 'refused',
        error: createClientError('storage_full'),
      });
    } else if (holdMs > 0) {
      resolveOutcome(write.id, { status: 'queued' });
    } else if (write.action === 'delete' && !isQueued(write.id)) {
      // The delete cancelled a report that was never sent.
      resolveOutcome(write.id, { status: 'sent' });
    }
    worker.wake();
    return outcome;
  }

  activityGate.onChange(() =>
    [...holdTimersByWriteId.keys()].forEach(releaseHold)
  );
  account.store.subscribe(({ token }, previousState) => {
    if (token !== previousState.token) worker.wake();
  });
  worker.wake();

  return { submitWrite };
}
