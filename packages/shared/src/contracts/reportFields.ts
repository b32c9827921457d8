// The rule for each field of a report, shared by the forms and the server.

import { z } from 'zod';
import { roundCoordinate } from '../geometry';
import { LIMIT_STEP, MAX_LIMIT_KMH, MIN_LIMIT_KMH } from '../speedLimits';
import { fitsLength, isPrintable } from './text';

export const MAX_NOTE_LENGTH = 140;

export const idSchema = z.uuid('The id must be a UUID.').toLowerCase();

export const latitudeSchema = z
  .number('The latitude must be a number from -90 to 90.')
  .min(-90)
  .max(90)
  .overwrite(roundCoordinate);

export const longitudeSchema = z
  .number('The longitude must be a number from -180 to 180.')
  .min(-180)
  .max(180)
  .overwrite(roundCoordinate);

export const limitSchema = z
  .int(
    `The speed limit must be ${MIN_LIMIT_KMH} to ${MAX_LIMIT_KMH} km/h, in steps of ${LIMIT_STEP}.`
  )
  .min(MIN_LIMIT_KMH)
  .max(MAX_LIMIT_KMH)
  .multipleOf(LIMIT_STEP);

export const directionSchema = z
  .int('The direction must be a whole number from 0 to 359.')
  .min(0)
  .max(359)
  .describe('Travel direction of the affected traffic, clockwise from north.');

/** A blank note parses to null. */
export const noteSchema = z
  .string('The note must be text.')
  .normalize('NFC')
  .overwrite(note => note.replace(/\r\n?/g, '\n'))
  .trim()
  .refine(isPrintable, 'The note has a character that can’t be used.')
  .refine(
    note => fitsLength(note, MAX_NOTE_LENGTH),
    `The note can have up to ${MAX_NOTE_LENGTH} characters.`
  )
  .describe(`Up to ${MAX_NOTE_LENGTH} characters. The server removes links.`)
  .nullable()
  .transform(note => note || null);
