// Computes the account's rows after the server has accepted or refused a write.

import { type ReportType, type TargetResponse } from '@highbeam/shared';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import type { ApiError } from '../apiError';
import type { AccountRows } from '../contributions/accountStore';
import { findImpliedVote, isOwnTarget } from '../contributions/ownReports';
import type { QueuedWrite } from '../storage/schema';
import type { FailedWrite } from '../types';

function omitById<Item extends { id: string }>(
  items: Item[],
  id: string
): Item[] {
  return items.filter(item => item.id !== id);
}

/** Keeps the fields that `item` lacks, since a response can omit `createdAt`. */
function upsertById<Item extends { id: string }>(
  items: Item[],
  item: Item
): Item[] {
  const previousItem = items.find(({ id }) => id === item.id);
  return [{ ...previousItem, ...item }, ...omitById(items, item.id)];
}

function getReportChanges(
  account: AccountRows,
  write: QueuedWrite,
  response: TargetResponse | null
): Partial<AccountRows> {
  const { ownCameras, ownEvents } = account;
  if (!response) {
    return write.targetKind === 'camera'
      ? { ownCameras: omitById(ownCameras, write.targetId) }
      : { ownEvents: omitById(ownEvents, write.targetId) };
  }
  if (write.action !== 'create' && !isOwnTarget(account, write.targetId))
    return {};
  return 'camera' in response
    ? { ownCameras: upsertById(ownCameras, response.camera) }
    : { ownEvents: upsertById(ownEvents, response.event) };
}

function getVoteChanges(
  account: AccountRows,
  write: QueuedWrite
): Partial<AccountRows> {
  const { targetId } = write;
  const value = findImpliedVote(account, write);
  if (!value) return {};
  const otherVotes = account.ownVotes.filter(
    vote => vote.targetId !== targetId
  );
  return { ownVotes: [{ targetId, value }, ...otherVotes] };
}

export function getRowsAfterSuccess(
  account: AccountRows,
  write: QueuedWrite,
  response: TargetResponse | null
): Partial<AccountRows> {
  return {
    ...getReportChanges(account, write, response),
    ...getVoteChanges(account, write),
    writeQueue: omitById(account.writeQueue, write.id),
  };
}

/** A refused create takes the later writes to its target with it. */
export function getQueueAfterRefusal(
  queue: QueuedWrite[],
  write: QueuedWrite
): QueuedWrite[] {
  return write.action === 'create'
    ? queue.filter(({ targetId }) => targetId !== write.targetId)
    : omitById(queue, write.id);
}

function getWriteTitle(
  write: QueuedWrite,
  targetType: ReportType | undefined
): string {
  if (write.action === 'create')
    return `${REPORT_TYPE_LABELS[write.draft.type]} report`;
  const subject = targetType
    ? `${REPORT_TYPE_LABELS[targetType].toLowerCase()} report`
    : 'report';
  return {
    edit: `Edit to your ${subject}`,
    delete: `Deletion of your ${subject}`,
    vote: `Vote on ${subject}`,
    problem: `Problem with ${subject}`,
  }[write.action];
}

export function describeFailure(
  write: QueuedWrite,
  error: ApiError,
  { targetType, nowMs }: { targetType: ReportType | undefined; nowMs: number }
): FailedWrite {
  return {
    id: write.id,
    title: getWriteTitle(write, targetType),
    reason: error.message,
    failedAtMs: nowMs,
    duplicate:
      write.action === 'create' && error.camera
        ? {
            camera: error.camera,
            reportedDirectionDeg: write.draft.directionDeg,
          }
        : null,
  };
}
