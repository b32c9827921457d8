// Reads the track points of a GPX 1.0 or 1.1 document as fixes.

import { DOMParser, type Document, type Element } from '@xmldom/xmldom';
import { z } from 'zod';
import type { Fix } from '../../packages/mobile/src/platform/types';
import {
  latitudeSchema,
  longitudeSchema,
  ReplayInputError,
  validateInput,
} from './validation';

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

const decimalSchema = z
  .string('missing value')
  .transform(Number)
  .pipe(z.number('expected a decimal number such as 52.1'));

// GPX times are UTC, whereas `Date.parse` reads one without an offset as local.
const timestampSchema = z.iso
  .datetime({
    offset: true,
    local: true,
    error: 'expected an ISO 8601 time such as 2026-05-01T08:30:00Z',
  })
  .transform(time =>
    Date.parse(UTC_OFFSET_PATTERN.test(time) ? time : `${time}Z`)
  );

const trackSchema = z.object({
  trkpt: z
    .array(
      z.object({
        lat: decimalSchema.pipe(latitudeSchema),
        lon: decimalSchema.pipe(longitudeSchema),
        time: timestampSchema,
        speed: decimalSchema.nullable(),
        course: decimalSchema.nullable(),
        accuracy: decimalSchema.nullable(),
      })
    )
    .min(1, 'expected a GPX track with at least one track point'),
});

function parseXml(text: string): Document {
  // A fatal error throws; without `onError` the parser would also log it.
  const parser = new DOMParser({ onError: () => {} });
  try {
    return parser.parseFromString(text, 'text/xml');
  } catch (error) {
    throw new ReplayInputError(`invalid XML: ${(error as Error).message}`);
  }
}

/** Matches in any namespace, since GPX 1.1 keeps readings in vendor extensions. */
function getElementText(point: Element, localName: string): string | null {
  const element = point.getElementsByTagNameNS('*', localName).item(0);
  return element?.textContent?.trim() || null;
}

/** Timestamps are counted from the first track point. */
export function parseGpx(text: string): Fix[] {
  const elements = parseXml(text).getElementsByTagNameNS('*', 'trkpt');
  const { trkpt: points } = validateInput(trackSchema, {
    trkpt: Array.from(elements, point => ({
      lat: point.getAttribute('lat')?.trim() || null,
      lon: point.getAttribute('lon')?.trim() || null,
      time: getElementText(point, 'time'),
      speed: getElementText(point, 'speed'),
      course: getElementText(point, 'course'),
      accuracy: getElementText(point, 'accuracy'),
    })),
  });
  return points.map(point => ({
    t: point.time - points[0].time,
    lat: point.lat,
    lng: point.lon,
    speedMps: point.speed,
    headingDeg: point.course,
    accuracyM: point.accuracy,
  }));
}
