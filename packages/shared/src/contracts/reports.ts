// Requests that report, edit, vote on and moderate cameras and events.
// Parsing drops unknown keys, so a request cannot set a server-owned field.

import { z } from 'zod';
import {
  CAMERA_TYPES,
  EVENT_TYPES,
  PROBLEM_KINDS,
  TARGET_KINDS,
} from '../reportTypes';
import {
  directionSchema,
  idSchema,
  latitudeSchema,
  limitSchema,
  longitudeSchema,
  noteSchema,
} from './reportFields';

function createChoiceSchema<const Choices extends readonly string[]>(
  label: string,
  choices: Choices
) {
  return z.enum(choices, `The ${label} must be one of: ${choices.join(', ')}.`);
}

const reportRequestSchema = z.object({
  id: idSchema.optional(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  directionDeg: directionSchema.nullish(),
  note: noteSchema.optional(),
});

export const idParamsSchema = z.object({ id: idSchema });

export const createCameraRequestSchema = reportRequestSchema.extend({
  type: createChoiceSchema('camera type', CAMERA_TYPES),
  limitKmh: limitSchema.nullish(),
});

export const editCameraRequestSchema = createCameraRequestSchema
  .omit({ id: true })
  .partial();

export const createEventRequestSchema = reportRequestSchema.extend({
  type: createChoiceSchema('event type', EVENT_TYPES),
  ageS: z
    .number('The report’s age must be 0 seconds or more.')
    .min(0)
    .describe('How many seconds ago the event was seen.')
    .optional(),
});

/** `type` may only repeat the stored type. */
export const editEventRequestSchema = createEventRequestSchema
  .omit({ id: true, ageS: true })
  .partial();

export const voteRequestSchema = z.object({
  targetId: idSchema,
  targetKind: createChoiceSchema('target kind', TARGET_KINDS),
  value: z.literal([1, -1], 'A vote’s value must be 1 or -1.'),
});

export const problemRequestSchema = z
  .object({
    kind: createChoiceSchema('kind of problem', PROBLEM_KINDS),
    limitKmh: limitSchema.nullish().describe('Required for wrong_limit.'),
  })
  .refine(({ kind, limitKmh }) => kind !== 'wrong_limit' || Boolean(limitKmh), {
    path: ['limitKmh'],
    error: 'Choose the right speed limit.',
  });

export const correctCameraRequestSchema = editCameraRequestSchema.pick({
  limitKmh: true,
  directionDeg: true,
});

export type CreateCameraRequest = z.infer<typeof createCameraRequestSchema>;
export type EditCameraRequest = z.infer<typeof editCameraRequestSchema>;
export type CreateEventRequest = z.infer<typeof createEventRequestSchema>;
export type EditEventRequest = z.infer<typeof editEventRequestSchema>;
export type VoteRequest = z.infer<typeof voteRequestSchema>;
export type ProblemRequest = z.infer<typeof problemRequestSchema>;
export type CorrectCameraRequest = z.infer<typeof correctCameraRequestSchema>;
