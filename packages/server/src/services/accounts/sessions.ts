// Sign-in, sign-out and the bearer tokens behind them.

import type { LoginRequest, Session } from '@highbeam/shared';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { tokens, users, type UserRow } from '../../db/schema';
import { ServiceError } from '../../errors';
import type { ServiceContext } from '../serviceContext';
import { generateToken, hashToken, verifySecret } from './secrets';
import { findUserByEmail, lockActiveUser, serializeUser } from './users';

function createCredentialsError(): ServiceError {
  return new ServiceError('unauthorized', 'Wrong email or password.');
}

export async function createSession(
  transaction: Transaction,
  user: UserRow,
  now: Date
): Promise<Session> {
  const token = generateToken();
  await transaction
    .insert(tokens)
    .values({ tokenHash: hashToken(token), userId: user.id, createdAt: now });
  return { token, user: serializeUser(user) };
}

export async function signIn(
  context: ServiceContext,
  { email, password }: LoginRequest
): Promise<Session> {
  const user = await findUserByEmail(context.database, email);
  const isPasswordCorrect = await verifySecret(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createCredentialsError();
  if (user.bannedAt) {
    throw new ServiceError('forbidden', 'This account has been suspended.');
  }
  return context.database.transaction(async transaction => {
    // A password reset may have committed while the hash was being verified.
    const lockedUser = await lockActiveUser(transaction, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) {
      throw createCredentialsError();
    }
    return createSession(transaction, lockedUser, context.now());
  });
}

export async function findUserByToken(
  database: Queryable,
  token: string
): Promise<UserRow | undefined> {
  const [user] = await database
    .select(getTableColumns(users))
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(eq(tokens.tokenHash, hashToken(token)));
  return user;
}

export async function revokeToken(
  database: Queryable,
  token: string
): Promise<void> {
  await database.delete(tokens).where(eq(tokens.tokenHash, hashToken(token)));
}

export async function revokeAllTokens(
  transaction: Transaction,
  userId: string
): Promise<void> {
  await transaction.delete(tokens).where(eq(tokens.userId, userId));
}
