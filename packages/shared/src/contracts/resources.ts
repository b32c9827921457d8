// Resources as they appear in API responses.

import { z } from 'zod';
import {
  CAMERA_STATUSES,
  CAMERA_TYPES,
  EVENT_TYPES,
  PROBLEM_KINDS,
  TARGET_KINDS,
} from '../reportTypes';

const timestampSchema = z.iso.datetime();

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  nickname: z.string(),
  createdAt: timestampSchema,
  isModerator: z.boolean(),
  inviteCode: z.string(),
  reportCount: z.int(),
});

export const tileCameraSchema = z.object({
  id: z.string(),
  type: z.enum(CAMERA_TYPES),
  lat: z.number(),
  lng: z.number(),
  countryCode: z.string(),
  limitKmh: z.int().nullable(),
  directionDeg: z.int().nullable(),
  status: z.enum(CAMERA_STATUSES),
  lastConfirmedAt: timestampSchema,
});

export const cameraSchema = tileCameraSchema.extend({
  geohash: z.string(),
  note: z.string().nullable(),
  upVotes: z.int(),
  downVotes: z.int(),
  /** Present only in responses to the camera's owner. */
  createdAt: timestampSchema.optional(),
});

export const cameraDetailSchema = cameraSchema.extend({
  submitter: z.string(),
});

export const moderationCameraSchema = cameraDetailSchema.extend({
  problems: z.array(
    z.object({
      kind: z.enum(PROBLEM_KINDS),
      limitKmh: z.int().nullable(),
      count: z.int(),
    })
  ),
});

export const roadEventSchema = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  lat: z.number(),
  lng: z.number(),
  geohash: z.string(),
  directionDeg: z.int().nullable(),
  note: z.string().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  upVotes: z.int(),
  downVotes: z.int(),
});

export const voteSchema = z.object({
  targetId: z.string(),
  targetKind: z.enum(TARGET_KINDS),
  value: z.literal([1, -1]),
  createdAt: timestampSchema,
});

export const countrySchema = z.object({
  code: z.string(),
  name: z.string(),
  supported: z.boolean(),
});

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  locality: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const encodedRouteSchema = z.object({
  /** Encoded polyline with precision 5. */
  polyline: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
});

export const errorBodySchema = z.object({
  code: z.string(),
  /** Fit to show to a driver. */
  message: z.string(),
  /** The request field at fault, for the codes `invalid` and `taken`. */
  field: z.string().optional(),
  /** The existing camera, for the code `duplicate_camera`. */
  camera: cameraSchema.optional(),
});

export type User = z.infer<typeof userSchema>;
export type TileCamera = z.infer<typeof tileCameraSchema>;
export type Camera = z.infer<typeof cameraSchema>;
export type CameraDetail = z.infer<typeof cameraDetailSchema>;
export type ModerationCamera = z.infer<typeof moderationCameraSchema>;
export type RoadEvent = z.infer<typeof roadEventSchema>;
export type Vote = z.infer<typeof voteSchema>;
export type Country = z.infer<typeof countrySchema>;
export type Place = z.infer<typeof placeSchema>;
export type EncodedRoute = z.infer<typeof encodedRouteSchema>;
export type ErrorBody = z.infer<typeof errorBodySchema>;
