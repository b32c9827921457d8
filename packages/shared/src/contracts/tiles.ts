// The query of a tile read, and the messages of the /live WebSocket.

import { z } from 'zod';
import {
  GEOHASH_LENGTH,
  MAX_TILES_PER_REQUEST,
  TILE_ID_LENGTH,
} from '../tiles';

export const TILE_KINDS = ['cameras', 'events'] as const;
export const LIVE_PING_INTERVAL_MS = 25_000;

const GEOHASH_ALPHABET = /^[0-9b-hjkmnp-z]*$/;

function createPrefixListSchema(field: string, maxLength: number) {
  const lengthRange =
    maxLength === TILE_ID_LENGTH
      ? maxLength
      : `${TILE_ID_LENGTH} to ${maxLength}`;
  const lengthError = `Each tile in ${field} must have ${lengthRange} characters`;
  const typeError = `${field} must be a list of tiles`;
  const prefixSchema = z
    .string(typeError)
    .trim()
    .toLowerCase()
    .min(TILE_ID_LENGTH, lengthError)
    .max(maxLength, lengthError)
    .regex(
      GEOHASH_ALPHABET,
      `Each tile in ${field} must use only digits and letters other than a, i, l and o`
    );
  return z
    .array(prefixSchema, typeError)
    .max(
      MAX_TILES_PER_REQUEST,
      `${field} can list at most ${MAX_TILES_PER_REQUEST} tiles`
    );
}

export const tileQuerySchema = z.object({
  geohash: z
    .string('geohash is required once, as a comma-separated list of tiles')
    .transform(list => list.split(','))
    .pipe(createPrefixListSchema('geohash', GEOHASH_LENGTH)),
});

/** Replaces the socket's previous subscription; an empty list clears it. */
export const liveClientMessageSchema = z.object(
  { subscribe: createPrefixListSchema('subscribe', TILE_ID_LENGTH) },
  'The message must be a JSON object'
);

export const tileChangeSchema = z.object({
  tile: z.string(),
  kind: z.enum(TILE_KINDS),
});

export const liveServerMessageSchema = z.union([
  z.object({ subscribed: z.array(z.string()) }),
  tileChangeSchema,
  z.object({ ping: z.literal(true) }),
]);

export type TileKind = (typeof TILE_KINDS)[number];
export type TileChange = z.infer<typeof tileChangeSchema>;
export type LiveClientMessage = z.infer<typeof liveClientMessageSchema>;
export type LiveServerMessage = z.infer<typeof liveServerMessageSchema>;
