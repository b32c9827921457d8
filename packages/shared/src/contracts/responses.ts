// Response bodies, composed from the resources.

import { z } from 'zod';
import {
  cameraDetailSchema,
  cameraSchema,
  moderationCameraSchema,
  roadEventSchema,
  tileCameraSchema,
  userSchema,
  voteSchema,
} from './resources';

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const ownReportsSchema = z.object({
  cameras: z.array(cameraSchema),
  events: z.array(roadEventSchema),
});

export const cameraResponseSchema = z.object({ camera: cameraSchema });
export const eventResponseSchema = z.object({ event: roadEventSchema });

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

/** The response to a vote, a problem, a report or an edit. */
export const targetResponseSchema = z.union([
  cameraResponseSchema,
  eventResponseSchema,
]);

export type Session = z.infer<typeof sessionSchema>;
export type OwnReports = z.infer<typeof ownReportsSchema>;
export type TargetResponse = z.infer<typeof targetResponseSchema>;
