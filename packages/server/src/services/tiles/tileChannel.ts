// The PostgreSQL NOTIFY channel on which instances announce changed tiles.

import {
  TILE_ID_LENGTH,
  tileChangeSchema,
  type TileChange,
  type TileKind,
} from '@highbeam/shared';

export const TILE_CHANNEL = 'tile_changed';

/** Returns a key such as `cameras:u173`, which is also the NOTIFY payload. */
export function formatTileKey(kind: TileKind, geohash: string): string {
  return `${kind}:${geohash.slice(0, TILE_ID_LENGTH)}`;
}

export function parseTileKey(tileKey: string): TileChange | null {
  const [kind, tile] = tileKey.split(':');
  return tileChangeSchema.safeParse({ tile, kind }).data ?? null;
}
