// Response bodies that combine several resources.

import { z } from 'zod';
import { cameraSchema, roadEventSchema, userSchema } from './resources';

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const ownReportsSchema = z.object({
  cameras: z.array(cameraSchema),
  events: z.array(roadEventSchema),
});

export const cameraResponseSchema = z.object({ camera: cameraSchema });
export const eventResponseSchema = z.object({ event: roadEventSchema });

export const voteResponseSchema = z.union([
  cameraResponseSchema,
  eventResponseSchema,
]);

export type Session = z.infer<typeof sessionSchema>;
export type OwnReports = z.infer<typeof ownReportsSchema>;
export type VoteResponse = z.infer<typeof voteResponseSchema>;
