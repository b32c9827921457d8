// Password reset by a mailed code. Neither a response nor its timing tells
// whether an address has an account.

import {
  DAY_MS,
  MINUTE_MS,
  RESET_CODE_LIFETIME_MINUTES,
  type ResetRequest,
  type Session,
} from '@highbeam/shared';
import { and, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { resetCodes, users } from '../../db/schema';
import { ServiceError } from '../../errors';
import type { Mailer, MailMessage } from '../mail/mailer';
import type { ServiceContext } from '../serviceContext';
import { generateResetCode, hashSecret, verifySecret } from './secrets';
import { createSession, revokeAllTokens } from './sessions';
import { lockActiveUser, lockUser } from './users';

const CODE_LIFETIME_MS = RESET_CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_DAY = 5;

function requireMailer({ mailer }: ServerContext): Mailer {
  if (!mailer) {
    throw new ServiceError(
      'unavailable',
      'Password reset isn’t available right now.'
    );
  }
  return mailer;
}

function createWrongCodeError(): ServiceError {
  return new ServiceError(
    'invalid',
    'That code is wrong or has expired. Check the latest email, or ask for a new code.',
    { field: 'code' }
  );
}

function composeResetMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Reset your Highbeam password',
    text: [
      `Your Highbeam code is ${code}`,
      `Enter it in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for a code, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Returns false if `email` has no active account or is at its daily cap. */
function storeResetCode(
  context: ServiceContext,
  email: string,
  codeHash: string
): Promise<boolean> {
  const now = context.now();
  const windowStart = new Date(now.getTime() - DAY_MS);
  return context.database.transaction(async transaction => {
    const user = await lockUser(transaction, eq(users.email, email));
    if (!user || user.bannedAt) return false;

    const belongsToUser = eq(resetCodes.userId, user.id);
    await transaction
      .delete(resetCodes)
      .where(and(belongsToUser, lte(resetCodes.createdAt, windowStart)));
    const codeCount = await transaction.$count(resetCodes, belongsToUser);
    if (codeCount >= MAX_CODES_PER_DAY) return false;

    await transaction
      .update(resetCodes)
      .set({ isCurrent: false })
      .where(belongsToUser);
    await transaction
      .insert(resetCodes)
      .values({ userId: user.id, codeHash, createdAt: now });
    return true;
  });
}

async function deliverResetCode(
  context: ServerContext,
  mail: MailMessage,
  codeHash: string
): Promise<void> {
  try {
    const isStored = await storeResetCode(context, mail.to, codeHash);
    if (isStored) await requireMailer(context).sendMail(mail);
  } catch (error) {
    context.logger.error({ err: error }, 'Reset code delivery failed');
  }
}

/** Resolves before any work that depends on whether the account exists. */
export async function requestResetCode(
  context: ServerContext,
  email: string
): Promise<void> {
  requireMailer(context);
  const code = generateResetCode();
  const codeHash = await hashSecret(code);
  void deliverResetCode(context, composeResetMail(email, code), codeHash);
}

/** Counts the attempt atomically, so parallel guesses cannot exceed the cap. */
async function consumeAttempt(context: ServiceContext, email: string) {
  const { database } = context;
  const issuedAfter = new Date(context.now().getTime() - CODE_LIFETIME_MS);
  const matchingUser = database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  const usableCodes = await database
    .update(resetCodes)
    .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
    .where(
      and(
        inArray(resetCodes.userId, matchingUser),
        eq(resetCodes.isCurrent, true),
        gt(resetCodes.createdAt, issuedAfter),
        lt(resetCodes.attemptCount, MAX_ATTEMPTS_PER_CODE)
      )
    )
    .returning();
  return usableCodes.at(0);
}

export async function resetPassword(
  context: ServerContext,
  { email, code, password }: ResetRequest
): Promise<Session> {
  requireMailer(context);
  // The slower hash masks the commit that only an existing code causes.
  const [storedCode, passwordHash] = await Promise.all([
    consumeAttempt(context, email),
    hashSecret(password),
  ]);
  const isCodeCorrect = await verifySecret(storedCode?.codeHash, code);
  if (!storedCode || !isCodeCorrect) throw createWrongCodeError();

  return context.database.transaction(async transaction => {
    const user = await lockActiveUser(transaction, storedCode.userId);
    const { rowCount } = await transaction
      .update(resetCodes)
      .set({ isCurrent: false })
      .where(
        and(eq(resetCodes.id, storedCode.id), eq(resetCodes.isCurrent, true))
      );
    if (rowCount === 0) throw createWrongCodeError();

    await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, user.id));
    await revokeAllTokens(transaction, user.id);
    return createSession(transaction, user, context.now());
  });
}
