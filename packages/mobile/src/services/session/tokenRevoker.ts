// Revokes signed-out tokens on the server, at once or when it is next reachable.

import { isRefusal } from '../apiError';
import type { ServiceContext } from '../serviceContext';
import { createWorker } from '../sync/worker';

export function createTokenRevoker({
  api,
  networkGate,
  platform,
  storage,
}: ServiceContext) {
  const row = storage.getRow('tokensToRevoke');
  const worker = createWorker({
    clock: platform.clock,
    gate: networkGate,
    findNextJob: () => row.readValue()[0],
    async runJob(token) {
      try {
        await api.requestNoContent({
          method: 'POST',
          path: '/auth/logout',
          token,
        });
      } catch (error) {
        // A refusal means that the token is already invalid.
        if (!isRefusal(error)) throw error;
      }
      await row.writeValue(row.readValue().filter(other => other !== token));
    },
  });
  worker.wake();

  return {
    revokeToken(token: string): void {
      void row.writeValue([...row.readValue(), token]);
      worker.wake();
    },
  };
}
