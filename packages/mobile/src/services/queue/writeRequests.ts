// Turns a queued write into its API request.

import {
  createCameraRequestSchema,
  createEventRequestSchema,
  editCameraRequestSchema,
  editEventRequestSchema,
  problemRequestSchema,
  targetResponseSchema,
  type TargetResponse,
} from '@highbeam/shared';
import type { z } from 'zod';
import { ApiError, hasErrorCode } from '../apiError';
import type { ApiClient, ApiRequest } from '../http/apiClient';
import type { QueuedWrite } from '../storage/schema';

const RESOURCES = {
  camera: {
    path: '/cameras',
    createSchema: createCameraRequestSchema,
    editSchema: editCameraRequestSchema,
  },
  event: {
    path: '/events',
    createSchema: createEventRequestSchema,
    editSchema: editEventRequestSchema,
  },
};

function findIssue(schema: z.ZodType, input: unknown): ApiError | null {
  const issue = schema.safeParse(input).error?.issues[0];
  if (!issue) return null;
  return new ApiError({
    code: 'invalid',
    message: issue.message,
    field: issue.path.join('.'),
  });
}

/** Applies the server's input rules, so that bad input is refused at once, offline too. */
export function findInputError(write: QueuedWrite): ApiError | null {
  const { createSchema, editSchema } = RESOURCES[write.targetKind];
  if (write.action === 'create') return findIssue(createSchema, write.draft);
  if (write.action === 'edit') return findIssue(editSchema, write.changes);
  if (write.action === 'problem')
    return findIssue(problemRequestSchema, write.problem);
  return null;
}

function buildRequest(write: QueuedWrite, nowMs: number): ApiRequest {
  const { targetId, targetKind } = write;
  const { path } = RESOURCES[targetKind];
  switch (write.action) {
    case 'create': {
      const { limitKmh, ...commonFields } = write.draft;
      // An age, unlike a timestamp, is right even when the phone's clock is wrong.
      const ageS = Math.max(0, Math.round((nowMs - write.seenAtMs) / 1000));
      const kindFields = targetKind === 'camera' ? { limitKmh } : { ageS };
      return {
        method: 'POST',
        path,
        body: { id: targetId, ...commonFields, ...kindFields },
      };
    }
    case 'edit':
      return {
        method: 'PATCH',
        path: `${path}/${targetId}`,
        body: write.changes,
      };
    case 'delete':
      return { method: 'DELETE', path: `${path}/${targetId}` };
    case 'vote':
      return {
        method: 'POST',
        path: '/votes',
        body: { targetId, targetKind, value: write.value },
      };
    case 'problem':
      return {
        method: 'POST',
        path: `${path}/${targetId}/problems`,
        body: write.problem,
      };
  }
}

/** Resolves with the target as the server now has it, or null after a delete. */
export async function sendWrite(
  api: ApiClient,
  write: QueuedWrite,
  { token, nowMs }: { token: string | null; nowMs: number }
): Promise<TargetResponse | null> {
  const request = { ...buildRequest(write, nowMs), token };
  if (write.action !== 'delete')
    return api.requestData(request, targetResponseSchema);
  try {
    await api.requestNoContent(request);
  } catch (error) {
    // A target that never arrived or has ended is as good as deleted.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  return null;
}
