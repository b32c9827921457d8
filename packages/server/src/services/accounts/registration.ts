// Sign-up, with an optional invite code.

import {
  getNicknameKey,
  type RegisterRequest,
  type Session,
} from '@highbeam/shared';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { users, type UserRow } from '../../db/schema';
import { ServiceError } from '../../errors';
import type { ServiceContext } from '../serviceContext';
import { generateInviteCode, hashSecret } from './secrets';
import { createSession } from './sessions';
import { findUserByEmail, lockUser } from './users';

type NewUser = Omit<typeof users.$inferInsert, 'inviteCode'>;

async function lockInviter(
  transaction: Transaction,
  inviteCode: string
): Promise<UserRow> {
  const inviter = await lockUser(transaction, eq(users.inviteCode, inviteCode));
  if (!inviter) {
    throw new ServiceError(
      'invalid',
      'That invite code wasn’t found. Check it, or leave it empty.',
      { field: 'inviteCode' }
    );
  }
  return inviter;
}

async function insertUser(
  transaction: Transaction,
  newUser: NewUser
): Promise<UserRow> {
  const [user] = await transaction
    .insert(users)
    .values({ ...newUser, inviteCode: generateInviteCode() })
    .onConflictDoNothing()
    .returning();
  if (user) return user;

  if (await findUserByEmail(transaction, newUser.email)) {
    throw new ServiceError('taken', 'That email already has an account.', {
      field: 'email',
    });
  }
  const hasSameNickname = eq(users.nicknameKey, newUser.nicknameKey);
  if ((await transaction.$count(users, hasSameNickname)) > 0) {
    throw new ServiceError('taken', 'That nickname is taken. Choose another.', {
      field: 'nickname',
    });
  }
  // Only the random invite code conflicted.
  return insertUser(transaction, newUser);
}

export async function registerUser(
  context: ServiceContext,
  { email, password, nickname, inviteCode }: RegisterRequest
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  return context.database.transaction(async transaction => {
    const inviter = inviteCode
      ? await lockInviter(transaction, inviteCode)
      : undefined;
    const user = await insertUser(transaction, {
      email,
      nickname,
      nicknameKey: getNicknameKey(nickname),
      passwordHash,
      invitedBy: inviter?.id,
      createdAt: context.now(),
    });
    return createSession(transaction, user, user.createdAt);
  });
}
