// The schema and default of every row in phone storage. Parsing never fails:
// the smallest damaged part falls back to its default or is left out.

import {
  cameraSchema,
  isSupportedCountry,
  placeSchema,
  PROBLEM_KINDS,
  REPORT_TYPES,
  roadEventSchema,
  SPEED_UNITS,
  TARGET_KINDS,
  tileCameraSchema,
  userSchema,
  voteSchema,
} from '@highbeam/shared';
import { z } from 'zod';
import {
  ALERT_DISTANCES_M,
  DEFAULT_SETTINGS,
  MAX_TOLERANCE_KMH,
  THEME_PREFERENCES,
} from '../../config/settings';

/** Parses an array and leaves out the items that fail `itemSchema`. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(item => item !== null))
    .catch(() => []);
}

const countryCodeSchema = z.string().refine(isSupportedCountry);
const positionShape = { lat: z.number(), lng: z.number() };

const settingsSchema = z.object({
  /** Null selects the unit of the phone's region. */
  units: z.enum(SPEED_UNITS).nullable().catch(null),
  alertDistanceM: z
    .number()
    .refine(distanceM => ALERT_DISTANCES_M.some(choice => choice === distanceM))
    .catch(DEFAULT_SETTINGS.alertDistanceM),
  voice: z.boolean().catch(DEFAULT_SETTINGS.voice),
  categories: z.array(z.enum(REPORT_TYPES)).catch(DEFAULT_SETTINGS.categories),
  toleranceKmh: z
    .number()
    .min(0)
    .max(MAX_TOLERANCE_KMH)
    .catch(DEFAULT_SETTINGS.toleranceKmh),
  driveMode: z.boolean().catch(DEFAULT_SETTINGS.driveMode),
  earlierAtSpeed: z.boolean().catch(DEFAULT_SETTINGS.earlierAtSpeed),
  theme: z.enum(THEME_PREFERENCES).catch(DEFAULT_SETTINGS.theme),
  manualCountryCode: countryCodeSchema.nullable().catch(null),
  mutedCountryCodes: createListSchema(countryCodeSchema),
  acknowledgedCountryCodes: createListSchema(countryCodeSchema),
  hasCompletedOnboarding: z.boolean().catch(false),
  hasSeenBatteryWarning: z.boolean().catch(false),
});

const draftSchema = z.object({
  ...positionShape,
  type: z.enum(REPORT_TYPES),
  limitKmh: z.number().nullable(),
  directionDeg: z.number().nullable(),
  note: z.string().nullable(),
});

const writeSchema = z.object({
  id: z.string(),
  targetId: z.string(),
  targetKind: z.enum(TARGET_KINDS),
});

const queuedWriteSchema = z.discriminatedUnion('action', [
  writeSchema.extend({
    action: z.literal('create'),
    draft: draftSchema,
    seenAtMs: z.number(),
  }),
  writeSchema.extend({
    action: z.literal('edit'),
    changes: draftSchema.partial(),
  }),
  writeSchema.extend({ action: z.literal('delete') }),
  writeSchema.extend({
    action: z.literal('vote'),
    value: voteSchema.shape.value,
  }),
  writeSchema.extend({
    action: z.literal('problem'),
    problem: z.object({
      kind: z.enum(PROBLEM_KINDS),
      limitKmh: z.number().optional(),
    }),
  }),
]);

const failedWriteSchema = z.object({
  id: z.string(),
  title: z.string(),
  reason: z.string(),
  failedAtMs: z.number(),
  duplicate: z
    .object({
      camera: cameraSchema,
      reportedDirectionDeg: z.number().nullable(),
    })
    .nullable(),
});

const alertLogEntrySchema = z.object({
  ...positionShape,
  targetId: z.string(),
  firedAtMs: z.number(),
  hasLeftRange: z.boolean(),
});

const routeSchema = z.object({
  destination: z.object({ ...positionShape, label: z.string() }),
  polyline: z.string().min(1),
  distanceM: z.number(),
  durationS: z.number(),
  cameraIds: z.array(z.string()),
  createdAtMs: z.number(),
  tileIds: z.array(z.string()),
});

export const ROW_SCHEMAS = {
  settings: settingsSchema.catch(() => settingsSchema.parse({})),
  session: z
    .object({ token: z.string(), user: userSchema })
    .nullable()
    .catch(null),
  tokensToRevoke: createListSchema(z.string()),
  alertLog: createListSchema(alertLogEntrySchema),
  recentPlaces: createListSchema(placeSchema),
  activeRoute: routeSchema.nullable().catch(null),
  cameraEtags: createListSchema(
    z.object({ tileIds: z.array(z.string()), etag: z.string() })
  ),

  // One row per tile. A partial tile would hide cameras, so damage voids the row.
  cameras: z.array(tileCameraSchema).nullable().catch(null),
  events: z.array(roadEventSchema).nullable().catch(null),

  // One row per account.
  writeQueue: createListSchema(queuedWriteSchema),
  failedWrites: createListSchema(failedWriteSchema),
  ownCameras: createListSchema(cameraSchema),
  ownEvents: createListSchema(roadEventSchema),
  ownVotes: createListSchema(voteSchema.pick({ targetId: true, value: true })),
};

export const ACCOUNT_CACHE_ROW_NAMES = [
  'ownCameras',
  'ownEvents',
  'ownVotes',
] as const;
/** In write order: a write leaves the queue only after its result is saved. */
export const ACCOUNT_ROW_NAMES = [
  ...ACCOUNT_CACHE_ROW_NAMES,
  'failedWrites',
  'writeQueue',
] as const;

export type RowName = keyof typeof ROW_SCHEMAS;
export type RowValue<Name extends RowName> = z.output<
  (typeof ROW_SCHEMAS)[Name]
>;
export type QueuedWrite = z.output<typeof queuedWriteSchema>;
