// Account deletion.

import { eq } from 'drizzle-orm';
import { users } from '../../db/schema';
import type { ServiceContext } from '../serviceContext';
import { runUserWrite } from '../writeScope';
import { withdrawVotes } from './contributions';

/** Foreign keys delete the tokens and reset codes, and detach the reports. */
export function deleteAccount(
  context: ServiceContext,
  userId: string
): Promise<void> {
  return runUserWrite(context, userId, async scope => {
    // Left to the foreign key, this would lock the invitees after the cameras.
    await scope.transaction
      .update(users)
      .set({ invitedBy: null })
      .where(eq(users.invitedBy, userId));
    await withdrawVotes(scope, userId);
    await scope.transaction.delete(users).where(eq(users.id, userId));
  });
}
