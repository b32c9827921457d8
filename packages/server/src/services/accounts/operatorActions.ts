// Account changes that only the operator makes: moderator rights and bans.

import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import {
  cameras,
  events,
  resetCodes,
  users,
  type UserRow,
} from '../../db/schema';
import { ServiceError } from '../../errors';
import { deletePendingCameras } from '../reports/cameraRows';
import { deleteEvents } from '../reports/eventRows';
import type { ServiceContext } from '../serviceContext';
import { runWrite } from '../writeScope';
import { withdrawVotes } from './contributions';
import { revokeAllTokens } from './sessions';
import { lockUser } from './users';

async function lockUserByEmail(
  transaction: Transaction,
  email: string
): Promise<UserRow> {
  const user = await lockUser(transaction, eq(users.email, email));
  if (!user) {
    throw new ServiceError('not_found', `No account has the email ${email}.`);
  }
  return user;
}

export function setModerator(
  context: ServiceContext,
  email: string,
  isModerator: boolean
): Promise<void> {
  return context.database.transaction(async transaction => {
    const user = await lockUserByEmail(transaction, email);
    if (user.bannedAt && isModerator) {
      throw new ServiceError('forbidden', `The account ${email} is banned.`);
    }
    await transaction
      .update(users)
      .set({ isModerator })
      .where(eq(users.id, user.id));
  });
}

/** Keeps the user row, so that its email cannot sign up again. */
export function banUser(context: ServiceContext, email: string): Promise<void> {
  return runWrite(context, async scope => {
    const { transaction, now } = scope;
    const user = await lockUserByEmail(transaction, email);
    await transaction
      .update(users)
      .set({ bannedAt: user.bannedAt ?? now, isModerator: false })
      .where(eq(users.id, user.id));
    await revokeAllTokens(transaction, user.id);
    await transaction.delete(resetCodes).where(eq(resetCodes.userId, user.id));
    await withdrawVotes(scope, user.id);
    await deletePendingCameras(scope, eq(cameras.createdBy, user.id));
    await deleteEvents(scope, eq(events.createdBy, user.id));
  });
}
