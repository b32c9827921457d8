// Reloads the user, their reports and their votes, at launch and after sign-in.

import { ownReportsSchema, ownVotesResponseSchema } from '@highbeam/shared';
import { isRefusal } from '../apiError';
import type { ServiceContext } from '../serviceContext';
import { createWorker } from '../sync/worker';
import type { SessionService } from '../types';
import type { AccountStore } from './accountStore';

export function createAccountRefresh(
  { api, networkGate, platform }: ServiceContext,
  account: AccountStore,
  session: SessionService
) {
  async function refreshContributions(signal?: AbortSignal): Promise<void> {
    const { token, writeQueue } = account.store.getState();
    if (!token) return;
    const [{ cameras, events }, { votes }] = await Promise.all([
      api.requestData({ path: '/account/reports', signal }, ownReportsSchema),
      api.requestData(
        { path: '/account/votes', signal },
        ownVotesResponseSchema
      ),
    ]);
    const currentState = account.store.getState();
    if (currentState.token !== token) return;
    // A write that completed meanwhile may be missing from the responses.
    if (currentState.writeQueue !== writeQueue)
      return refreshContributions(signal);
    await account.updateRows({
      ownCameras: cameras,
      ownEvents: events,
      ownVotes: votes.map(({ targetId, value }) => ({ targetId, value })),
    });
  }

  let refreshedToken: string | null = null;
  const worker = createWorker({
    clock: platform.clock,
    gate: networkGate,
    findNextJob() {
      const { token } = account.store.getState();
      return token && token !== refreshedToken ? token : undefined;
    },
    async runJob(token, signal) {
      try {
        await Promise.all([
          refreshContributions(signal),
          session.refreshUser(signal),
        ]);
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
      refreshedToken = token;
    },
  });
  account.store.subscribe(worker.wake);
  worker.wake();

  return { refreshContributions: () => refreshContributions() };
}
