// Parses a scenario file: settings, cameras, events, a route and fixes.

import {
  CAMERA_STATUSES,
  CAMERA_TYPES,
  EVENT_TYPES,
  findCountryCode,
  MAX_LIMIT_KMH,
  MIN_LIMIT_KMH,
  REPORT_TYPES,
  RESTRICTED_COUNTRY_CODES,
  SPEED_UNITS,
  type CameraTarget,
  type EventTarget,
  type Target,
} from '@highbeam/shared';
import { z } from 'zod';
import { MAX_TOLERANCE_KMH } from '../../packages/mobile/src/config/settings';
import { NEARBY_RADIUS_M } from '../../packages/mobile/src/drive/engine/readout';
import type { Fix } from '../../packages/mobile/src/platform/types';
import { indexTargets, type ReplayInput } from './replayDrive';
import {
  fixesSchema,
  latitudeSchema,
  longitudeSchema,
  parseJson,
  ReplayInputError,
  validateInput,
} from './validation';

// Strict, so that a misspelt setting does not silently become its default.
const settingsSchema = z
  .strictObject({
    units: z.enum(SPEED_UNITS),
    alertDistanceM: z.number().positive().max(NEARBY_RADIUS_M),
    toleranceKmh: z.number().min(0).max(MAX_TOLERANCE_KMH),
    categories: z.array(z.enum(REPORT_TYPES)),
    earlierAtSpeed: z.boolean(),
    voice: z.boolean(),
    driveMode: z.boolean(),
    mutedCountryCodes: z.array(z.enum(RESTRICTED_COUNTRY_CODES)),
  })
  .partial();

const targetSchema = z.object({
  id: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  directionDeg: z.number().min(0).max(360).nullable().default(null),
});

const cameraSchema = targetSchema
  .extend({
    type: z.enum(CAMERA_TYPES),
    limitKmh: z
      .number()
      .min(MIN_LIMIT_KMH)
      .max(MAX_LIMIT_KMH)
      .nullable()
      .default(null),
    status: z.enum(CAMERA_STATUSES).default('active'),
    lastConfirmedAtMs: z.number().default(0),
  })
  .transform((camera): CameraTarget => ({
    ...camera,
    kind: 'camera',
    countryCode: findCountryCode(camera) ?? '',
  }));

const eventSchema = targetSchema
  .extend({ type: z.enum(EVENT_TYPES), expiresAtMs: z.number().nullish() })
  .transform((event): EventTarget => ({
    ...event,
    kind: 'event',
    expiresAtMs: event.expiresAtMs ?? Infinity,
  }));

const routePointSchema = z
  .tuple([latitudeSchema, longitudeSchema])
  .transform(([lat, lng]) => ({ lat, lng }));

const scenarioSchema = z.object({
  settings: settingsSchema.nullish(),
  cameras: z.array(cameraSchema).nullish(),
  events: z.array(eventSchema).nullish(),
  route: z.array(routePointSchema).nullish(),
  fixes: fixesSchema,
});

function assertUniqueIds(targets: readonly Target[]): void {
  const ids = new Set<string>();
  for (const { id } of targets) {
    if (ids.has(id)) {
      throw new ReplayInputError(`duplicate camera or event id "${id}"`);
    }
    ids.add(id);
  }
}

/** `recordedFixes`, when given, replace the scenario's own fixes. */
export function parseScenario(
  text: string,
  recordedFixes?: Fix[]
): ReplayInput {
  const json = validateInput(z.looseObject({}), parseJson(text));
  const { settings, cameras, events, route, fixes } = validateInput(
    scenarioSchema,
    { ...json, fixes: recordedFixes ?? json.fixes }
  );
  const targets = [...(cameras ?? []), ...(events ?? [])];
  assertUniqueIds(targets);
  return {
    fixes,
    targets: indexTargets(targets),
    route,
    settings: { ...settings, driveMode: true },
  };
}
