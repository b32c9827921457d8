// Validation shared by scenario files and recordings.

import { z } from 'zod';

/** A fault in a user's file. The message names the cause. */
export class ReplayInputError extends Error {
  override name = 'ReplayInputError';
}

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
const readingSchema = z.number().nullable().default(null);

export const fixesSchema = z
  .array(
    z.object({
      t: z.number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER),
      lat: latitudeSchema,
      lng: longitudeSchema,
      speedMps: readingSchema,
      headingDeg: readingSchema,
      accuracyM: readingSchema,
    })
  )
  .min(1, 'expected at least one fix');

export function parseJson(text: string): unknown {
  if (text.trim() === '') throw new ReplayInputError('the file is empty');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ReplayInputError(`invalid JSON: ${(error as Error).message}`);
  }
}

/** Throws a `ReplayInputError` that names the first invalid field. */
export function validateInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0];
  throw new ReplayInputError(
    path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message
  );
}
