// Derives the user's reports and votes from the account's rows and its queue.

import {
  getEventLifetimeMs,
  isCameraType,
  type Camera,
  type RoadEvent,
  type VoteValue,
} from '@highbeam/shared';
import type { QueuedWrite } from '../storage/schema';
import type { ContributionState, OwnReport } from '../types';
import type { AccountRows } from './accountStore';

function describeSentReport(report: Camera | RoadEvent) {
  return {
    id: report.id,
    type: report.type,
    lat: report.lat,
    lng: report.lng,
    directionDeg: report.directionDeg,
    note: report.note,
    upVotes: report.upVotes,
    downVotes: report.downVotes,
    hasQueuedEdit: false,
  };
}

function describeCamera(camera: Camera): OwnReport {
  return {
    ...describeSentReport(camera),
    kind: 'camera',
    limitKmh: camera.limitKmh,
    status: camera.status,
    isEditable: camera.status === 'pending',
    createdAtMs: Date.parse(camera.createdAt ?? camera.lastConfirmedAt),
    expiresAtMs: null,
  };
}

function describeEvent(event: RoadEvent): OwnReport {
  return {
    ...describeSentReport(event),
    kind: 'event',
    limitKmh: null,
    status: 'live',
    isEditable: true,
    createdAtMs: Date.parse(event.createdAt),
    expiresAtMs: Date.parse(event.expiresAt),
  };
}

function describeQueuedReport({
  targetId,
  targetKind,
  draft,
  seenAtMs,
}: Extract<QueuedWrite, { action: 'create' }>): OwnReport {
  return {
    ...draft,
    id: targetId,
    kind: targetKind,
    status: 'waiting',
    hasQueuedEdit: false,
    isEditable: true,
    upVotes: 0,
    downVotes: 0,
    createdAtMs: seenAtMs,
    expiresAtMs: isCameraType(draft.type)
      ? null
      : seenAtMs + getEventLifetimeMs(draft.type, 0),
  };
}

/** Lists the reports newest first. Every sent event has the status `live`. */
export function listOwnReports({
  ownCameras,
  ownEvents,
  writeQueue,
}: AccountRows): OwnReport[] {
  const sentReports = [
    ...ownCameras.map(describeCamera),
    ...ownEvents.map(describeEvent),
  ];
  const reportsById = new Map(sentReports.map(report => [report.id, report]));
  for (const write of writeQueue) {
    const report = reportsById.get(write.targetId);
    if (write.action === 'create' && !report) {
      reportsById.set(write.targetId, describeQueuedReport(write));
    } else if (write.action === 'edit' && report) {
      reportsById.set(write.targetId, {
        ...report,
        ...write.changes,
        hasQueuedEdit: true,
      });
    } else if (write.action === 'delete') {
      reportsById.delete(write.targetId);
    }
  }
  return [...reportsById.values()].sort(
    (first, second) => second.createdAtMs - first.createdAtMs
  );
}

function applyExpiry(report: OwnReport, nowMs: number): OwnReport {
  const hasEnded =
    report.status === 'live' && (report.expiresAtMs ?? Infinity) <= nowMs;
  return hasEnded ? { ...report, status: 'ended', isEditable: false } : report;
}

export function isOwnTarget(
  { ownCameras, ownEvents, writeQueue }: AccountRows,
  targetId: string
): boolean {
  return (
    [...ownCameras, ...ownEvents].some(({ id }) => id === targetId) ||
    writeQueue.some(
      write => write.action === 'create' && write.targetId === targetId
    )
  );
}

/** Returns the vote that a write casts. Two kinds of problem cast a down-vote. */
export function findImpliedVote(
  account: AccountRows,
  write: QueuedWrite
): VoteValue | null {
  if (write.action === 'vote') return write.value;
  if (write.action !== 'problem' || isOwnTarget(account, write.targetId))
    return null;
  return ['gone', 'wrong_position'].includes(write.problem.kind) ? -1 : null;
}

export function deriveContributions(
  account: AccountRows,
  nowMs: number
): ContributionState {
  const votesByTargetId = Object.fromEntries(
    account.ownVotes.map(vote => [vote.targetId, vote.value])
  );
  for (const write of account.writeQueue) {
    const value = findImpliedVote(account, write);
    if (value) votesByTargetId[write.targetId] = value;
  }
  return {
    reports: listOwnReports(account).map(report => applyExpiry(report, nowMs)),
    votesByTargetId,
    failedWrites: account.failedWrites,
    queuedWriteCount: account.writeQueue.length,
  };
}
