// How the writes that still wait in the queue change the map.

import type { Target } from '@highbeam/shared';
import type { AccountState } from '../contributions/accountStore';
import { listOwnReports } from '../contributions/ownReports';
import { convertQueuedReport } from './conversions';

/** Returns the target to show for each changed id, or null for a deleted one. */
export function getQueuedChanges(
  account: AccountState,
  findCachedCamera: (id: string) => Target | null
): Map<string, Target | null> {
  const targetsById = new Map<string, Target | null>();
  if (account.writeQueue.length === 0) return targetsById;

  for (const report of listOwnReports(account)) {
    if (report.status === 'waiting' || report.hasQueuedEdit) {
      targetsById.set(report.id, convertQueuedReport(report));
    }
  }
  for (const write of account.writeQueue) {
    if (write.action === 'delete') targetsById.set(write.targetId, null);
    if (
      write.action === 'problem' &&
      write.problem.kind === 'both_directions'
    ) {
      const camera =
        targetsById.get(write.targetId) ?? findCachedCamera(write.targetId);
      if (camera) targetsById.set(camera.id, { ...camera, directionDeg: null });
    }
  }
  return targetsById;
}
