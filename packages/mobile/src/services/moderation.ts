// A moderator's queue and actions. Each result shows on the map at once.

import {
  cameraResponseSchema,
  moderationResponseSchema,
} from '@highbeam/shared';
import type { ApiClient, ApiRequest } from './http/apiClient';
import type { ConfirmedChanges } from './targets/confirmedChanges';
import type { ModerationService } from './types';

export function createModerationService(
  api: ApiClient,
  confirmedChanges: ConfirmedChanges
): ModerationService {
  async function sendAction(request: ApiRequest): Promise<void> {
    confirmedChanges.recordResult(
      await api.requestData(request, cameraResponseSchema)
    );
  }

  return {
    async fetchQueue() {
      const { cameras } = await api.requestData(
        { path: '/moderation' },
        moderationResponseSchema
      );
      return cameras;
    },
    hideCamera: id =>
      sendAction({ method: 'POST', path: `/moderation/${id}/hide` }),
    restoreCamera: id =>
      sendAction({ method: 'POST', path: `/moderation/${id}/restore` }),
    correctCamera: (id, changes) =>
      sendAction({ method: 'PATCH', path: `/moderation/${id}`, body: changes }),
  };
}
