// Inserts signed-in users for tests and benchmarks, bypassing sign-up's cost.

import { getNicknameKey } from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../packages/server/src/db/client';
import { tokens, users } from '../packages/server/src/db/schema';
import {
  generateInviteCode,
  generateToken,
  hashSecret,
  hashToken,
} from '../packages/server/src/services/accounts/secrets';

export const INSERTED_USER_PASSWORD = 'inserted user password';

export interface InsertedUser {
  id: string;
  email: string;
  nickname: string;
  inviteCode: string;
  token: string;
}

let sharedPasswordHash: Promise<string> | undefined;

function generateUser(): InsertedUser {
  const inviteCode = generateInviteCode();
  return {
    id: randomUUID(),
    email: `${randomUUID()}@example.com`,
    nickname: `Driver ${generateInviteCode()}`,
    inviteCode,
    token: generateToken(),
  };
}

/** `count` is at most 5,000, which keeps each statement within its bind limit. */
export async function insertUsers(
  database: Queryable,
  count: number
): Promise<InsertedUser[]> {
  sharedPasswordHash ??= hashSecret(INSERTED_USER_PASSWORD);
  const passwordHash = await sharedPasswordHash;
  const createdAt = new Date();
  const newUsers = Array.from({ length: count }, generateUser);
  await database.insert(users).values(
    newUsers.map(({ token, ...user }) => ({
      ...user,
      nicknameKey: getNicknameKey(user.nickname),
      passwordHash,
      createdAt,
    }))
  );
  await database.insert(tokens).values(
    newUsers.map(({ id, token }) => ({
      tokenHash: hashToken(token),
      userId: id,
      createdAt,
    }))
  );
  return newUsers;
}
