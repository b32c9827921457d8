// Records each accepted report, for idempotent resends and the daily limit.

import { DAILY_REPORT_LIMIT, DAY_MS } from '@highbeam/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { submissions, users } from '../../db/schema';
import { ServiceError } from '../../errors';
import type { WriteScope } from '../writeScope';

interface Submission {
  id: string;
  kind: typeof submissions.$inferSelect.kind;
  userId: string;
}

export async function hasSubmission(
  transaction: Transaction,
  { id, kind, userId }: Submission
): Promise<boolean> {
  const [stored] = await transaction
    .select()
    .from(submissions)
    .where(eq(submissions.id, id));
  return stored?.userId === userId && stored.kind === kind;
}

async function assertWithinDailyLimit(
  { transaction, now }: WriteScope,
  userId: string
): Promise<void> {
  const windowStart = new Date(now.getTime() - DAY_MS);
  const submissionCount = await transaction.$count(
    submissions,
    and(eq(submissions.userId, userId), gt(submissions.receivedAt, windowStart))
  );
  if (submissionCount > DAILY_REPORT_LIMIT) {
    throw new ServiceError(
      'daily_limit',
      `You’ve reached the limit of ${DAILY_REPORT_LIMIT} reports a day. Try again later.`
    );
  }
}

/**
 * Claims the submission's id and counts it against the daily limit, unless it
 * is a resend. The user must be locked. A later refusal rolls all of it back.
 */
export async function recordSubmission(
  scope: WriteScope,
  submission: Submission
): Promise<{ isResend: boolean }> {
  const { transaction, now } = scope;
  const { rowCount } = await transaction
    .insert(submissions)
    .values({ ...submission, receivedAt: now })
    .onConflictDoNothing();
  if (rowCount === 0) {
    if (await hasSubmission(transaction, submission)) return { isResend: true };
    throw new ServiceError('taken', 'Another report already has this id.', {
      field: 'id',
    });
  }

  await assertWithinDailyLimit(scope, submission.userId);
  if (submission.kind !== 'problem') {
    await transaction
      .update(users)
      .set({ reportCount: sql`${users.reportCount} + 1` })
      .where(eq(users.id, submission.userId));
  }
  return { isResend: false };
}
