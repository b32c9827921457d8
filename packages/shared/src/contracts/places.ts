// Query parameters and responses of GET /search and GET /route.

import { z } from 'zod';
import { roundPosition, type LatLng } from '../geometry';
import { placeSchema } from './resources';

export const MIN_SEARCH_LENGTH = 3;
export const MAX_SEARCH_LENGTH = 200;

const SEARCH_POSITION_DECIMAL_COUNT = 2;
const DECIMAL_PATTERN = String.raw`[+-]?(\d+(\.\d*)?|\.\d+)([eE][+-]?\d+)?`;
const POSITION_PATTERN = new RegExp(
  String.raw`^${DECIMAL_PATTERN}\s*,\s*${DECIMAL_PATTERN}$`
);

/** Reduces a position to about 1 km, the precision that search ranking needs. */
export function roundSearchPosition(position: LatLng): LatLng {
  return roundPosition(position, SEARCH_POSITION_DECIMAL_COUNT);
}

function createPositionSchema(parameterName: string) {
  const formatMessage = `${parameterName} must be a latitude and a longitude, such as 52.37,4.9`;
  return z
    .string(formatMessage)
    .trim()
    .regex(POSITION_PATTERN, formatMessage)
    .transform((text): LatLng => {
      const [lat, lng] = text.split(',').map(Number);
      return { lat, lng };
    })
    .refine(
      ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180,
      `${parameterName} must have a latitude from -90 to 90 and a longitude from -180 to 180`
    );
}

const SEARCH_LENGTH_MESSAGE = `The search text (q) must be ${MIN_SEARCH_LENGTH} to ${MAX_SEARCH_LENGTH} characters long`;
const HEADING_MESSAGE = 'heading must be a whole number from 0 to 359';

export const searchQuerySchema = z.object({
  q: z
    .string(SEARCH_LENGTH_MESSAGE)
    .trim()
    .min(MIN_SEARCH_LENGTH, SEARCH_LENGTH_MESSAGE)
    .max(MAX_SEARCH_LENGTH, SEARCH_LENGTH_MESSAGE),
  near: createPositionSchema('near').transform(roundSearchPosition).optional(),
});

export const searchResponseSchema = z.object({ places: z.array(placeSchema) });

export const routeQuerySchema = z.object({
  from: createPositionSchema('from'),
  to: createPositionSchema('to'),
  /** The direction of travel at `from`, in degrees clockwise from north. */
  heading: z
    .string(HEADING_MESSAGE)
    .trim()
    .regex(/^\d{1,3}$/, HEADING_MESSAGE)
    .transform(Number)
    .refine(headingDeg => headingDeg <= 359, HEADING_MESSAGE)
    .optional(),
});
