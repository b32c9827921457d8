// A direction as form fields: a preset or typed degrees, to and from the stored value.

import { directionSchema, roundBearing } from '@highbeam/shared';
import { z } from 'zod';

const DIRECTION_MODES = ['myWay', 'opposite', 'both', 'exact'] as const;
export type DirectionMode = (typeof DIRECTION_MODES)[number];

const directionFieldsSchema = z.object({
  mode: z.enum(DIRECTION_MODES),
  degreesText: z.string(),
});

export type DirectionFields = z.infer<typeof directionFieldsSchema>;

/** Parses the fields to `directionDeg`. A degree sign and spaces are accepted. */
export const directionFormSchema = directionFieldsSchema
  .transform(({ mode, degreesText }) => {
    if (mode === 'both') return null;
    const digits = degreesText.normalize('NFKC').replace('°', '').trim();
    return digits === '' ? NaN : Number(digits);
  })
  .pipe(directionSchema.nullable());

export function createDirectionFields(
  directionDeg: number | null
): DirectionFields {
  return directionDeg === null
    ? { mode: 'both', degreesText: '' }
    : { mode: 'exact', degreesText: String(directionDeg) };
}

/** Returns the fields for "my way" or "opposite", given the user's heading. */
export function createPresetFields(
  mode: 'myWay' | 'opposite',
  headingDeg: number
): DirectionFields {
  const directionDeg = mode === 'myWay' ? headingDeg : headingDeg + 180;
  return { mode, degreesText: String(roundBearing(directionDeg)) };
}
