// Adds a write to a queue, replacing or cancelling the earlier writes that it supersedes.

import type { QueuedWrite } from '../storage/schema';

function supersedesWrite(later: QueuedWrite, earlier: QueuedWrite): boolean {
  if (later.targetId !== earlier.targetId) return false;
  if (later.action === 'delete') return true;
  // Each kind of problem has its own effect, such as a down-vote.
  if (later.action === 'problem' && earlier.action === 'problem') {
    return later.problem.kind === earlier.problem.kind;
  }
  return later.action === earlier.action;
}

/**
 * `unsentWriteIds` holds the writes that cannot have reached the server. Any
 * other create may be stored there, so its edit or delete has to be sent.
 */
export function coalesceWrites(
  queue: readonly QueuedWrite[],
  write: QueuedWrite,
  unsentWriteIds: ReadonlySet<string>
): QueuedWrite[] {
  const targetWrites = queue.filter(
    ({ targetId }) => targetId === write.targetId
  );
  const create = targetWrites.find(earlier => earlier.action === 'create');
  const remainingWrites = queue.filter(
    earlier => !supersedesWrite(write, earlier)
  );

  if (create && write.action === 'create') return [...queue];
  if (create && unsentWriteIds.has(create.id)) {
    if (write.action === 'delete') return remainingWrites;
    if (write.action === 'edit') {
      const editedCreate = {
        ...create,
        draft: { ...create.draft, ...write.changes },
      };
      return queue.map(earlier =>
        earlier === create ? editedCreate : earlier
      );
    }
  }
  if (write.action === 'edit') {
    const earlierEdit = targetWrites.find(earlier => earlier.action === 'edit');
    return [
      ...remainingWrites,
      { ...write, changes: { ...earlierEdit?.changes, ...write.changes } },
    ];
  }
  return [...remainingWrites, write];
}
