// The accounts that the dev seed acts as. Background accounts do most of the
// reporting and all of the voting, so the test logins are free to do both.

import { randomUUID } from 'node:crypto';
import { registerRequestSchema, type TargetKind } from '@highbeam/shared';
import { ServiceError } from '../../packages/server/src/errors';
import { setModerator } from '../../packages/server/src/services/accounts/operatorActions';
import { registerUser } from '../../packages/server/src/services/accounts/registration';
import { findUserByEmail } from '../../packages/server/src/services/accounts/users';
import type { ServiceContext } from '../../packages/server/src/services/serviceContext';
import { castVote } from '../../packages/server/src/services/votes/voting';
import type { TestLogin } from '../testLogins';

export interface SeedAccounts {
  /** Registers `login` unless it exists, and returns its user id. */
  ensureAccount(login: TestLogin): Promise<string>;
  /** Runs `submit` as the first background account that is under the daily limit. */
  submitReport<Result>(
    submit: (userId: string) => Promise<Result>
  ): Promise<Result>;
  castVotes(
    targetKind: TargetKind,
    targetId: string,
    netVotes: number
  ): Promise<void>;
}

function createBackgroundLogin(role: string, number: number): TestLogin {
  return {
    nickname: `${role} ${number}`,
    email: `${role.toLowerCase()}${number}@seed.example.com`,
    password: randomUUID(),
    isModerator: false,
  };
}

export function createSeedAccounts(context: ServiceContext): SeedAccounts {
  let reporterNumber = 1;

  async function ensureAccount(login: TestLogin): Promise<string> {
    const existingUser = await findUserByEmail(context.database, login.email);
    if (existingUser) return existingUser.id;
    const { user } = await registerUser(
      context,
      registerRequestSchema.parse(login)
    );
    if (login.isModerator) await setModerator(context, login.email, true);
    return user.id;
  }

  async function submitReport<Result>(
    submit: (userId: string) => Promise<Result>
  ): Promise<Result> {
    const userId = await ensureAccount(
      createBackgroundLogin('Spotter', reporterNumber)
    );
    try {
      return await submit(userId);
    } catch (error) {
      if (!(error instanceof ServiceError && error.code === 'daily_limit'))
        throw error;
      reporterNumber += 1;
      return submitReport(submit);
    }
  }

  async function castVotes(
    targetKind: TargetKind,
    targetId: string,
    netVotes: number
  ) {
    const value = netVotes > 0 ? 1 : -1;
    for (let number = 1; number <= Math.abs(netVotes); number += 1) {
      const userId = await ensureAccount(
        createBackgroundLogin('Voter', number)
      );
      await castVote(context, userId, { targetKind, targetId, value });
    }
  }

  return { ensureAccount, submitReport, castVotes };
}
