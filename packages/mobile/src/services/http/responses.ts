// The bodies of the API's responses, composed from the shared resource schemas.

import {
  cameraDetailSchema,
  moderationCameraSchema,
  roadEventSchema,
  tileCameraSchema,
  userSchema,
  voteResponseSchema,
  voteSchema,
} from '@highbeam/shared';
import { z } from 'zod';

export const healthResponseSchema = z.object({ status: z.literal('ok') });
export const userResponseSchema = z.object({ user: userSchema });
export const cameraDetailResponseSchema = z.object({
  camera: cameraDetailSchema,
});
export const cameraTilesResponseSchema = z.object({
  cameras: z.array(tileCameraSchema),
});
export const eventTilesResponseSchema = z.object({
  events: z.array(roadEventSchema),
});
export const ownVotesResponseSchema = z.object({ votes: z.array(voteSchema) });
export const moderationResponseSchema = z.object({
  cameras: z.array(moderationCameraSchema),
});

/** Every write but a delete is answered like a vote, with its camera or event. */
export const targetResponseSchema = voteResponseSchema;
export type TargetResponse = z.infer<typeof targetResponseSchema>;
