// Reads, locks and serializes user rows.

import type { User } from '@highbeam/shared';
import { eq, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { users, type UserRow } from '../../db/schema';
import { ServiceError } from '../../errors';

export function createSignedOutError(): ServiceError {
  return new ServiceError('unauthorized', 'Sign in to continue.');
}

/** Includes the id and email, so the result is only for the user themselves. */
export function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    nickname: user.nickname,
    createdAt: user.createdAt.toISOString(),
    isModerator: user.isModerator,
    inviteCode: user.inviteCode,
    reportCount: user.reportCount,
  };
}

/** `email` must be in the form that `emailSchema` returns. */
export async function findUserByEmail(
  database: Queryable,
  email: string
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.email, email));
  return user;
}

/**
 * FOR UPDATE would also block the foreign key check that another user's vote
 * makes on this user's report, against the lock order.
 */
export async function lockUser(
  transaction: Transaction,
  condition: SQL
): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(condition)
    .for('no key update');
  return user;
}

/** Throws `unauthorized` if the user has been deleted or banned. */
export async function lockActiveUser(
  transaction: Transaction,
  userId: string
): Promise<UserRow> {
  const user = await lockUser(transaction, eq(users.id, userId));
  if (!user || user.bannedAt) throw createSignedOutError();
  return user;
}
