// The cached tiles of one kind. A stored tile is parsed when a query first
// reaches it, so a cold start costs the same whatever the size of the cache.

import {
  createTileIndex,
  getBoundsAround,
  listTilesInBounds,
  type Bounds,
  type LatLng,
  type Target,
  type TileKind,
} from '@highbeam/shared';
import type { Row } from '../storage/phoneStorage';
import { countTilesInBounds } from './tileGeometry';

/** Above this many tiles, a box is treated as covering every stored tile. */
const MAX_LISTED_TILE_COUNT = 1024;

export type TileRecord = LatLng & { id: string };

interface TileLayerOptions<Item extends TileRecord> {
  kind: TileKind;
  storedTileIds: string[];
  getRow(tileId: string): Row<Item[] | null>;
  convertRecord(record: Item): Target;
}

export interface TileLayer<Item extends TileRecord> {
  kind: TileKind;
  getRow(
    tileId: string
  ): Omit<Row<Item[] | null>, 'writeValue' | 'removeValue'>;
  listTileIds(): string[];
  hasTile(tileId: string): boolean;
  /** Updates queries at once, and resolves when the disk write has ended. */
  replaceTile(tileId: string, records: Item[]): Promise<unknown>;
  removeTile(tileId: string): Promise<unknown>;
  findRecord(id: string): Item | null;
  findTarget(id: string): Target | null;
  findInRadius(center: LatLng, radiusM: number): Target[];
  findInBounds(bounds: Bounds): Target[];
  findInTiles(tileIds: readonly string[]): Target[];
  /** Lists the targets that a query can have returned so far. */
  listParsedTargets(): Target[];
}

export function createTileLayer<Item extends TileRecord>({
  kind,
  storedTileIds,
  getRow,
  convertRecord,
}: TileLayerOptions<Item>): TileLayer<Item> {
  const index = createTileIndex<Target>();
  const parsedTiles = new Map<string, { records: Item[]; targets: Target[] }>();
  const unparsedTileIds = new Set(storedTileIds);

  function indexTile(tileId: string, records: Item[]): void {
    const targets = records.map(convertRecord);
    parsedTiles.set(tileId, { records, targets });
    index.setTile(tileId, targets);
  }

  function removeTile(tileId: string) {
    unparsedTileIds.delete(tileId);
    parsedTiles.delete(tileId);
    index.deleteTile(tileId);
    return getRow(tileId).removeValue();
  }

  function parseTile(tileId: string): void {
    if (!unparsedTileIds.delete(tileId)) return;
    const records = getRow(tileId).readValue();
    if (records) indexTile(tileId, records);
    else void removeTile(tileId);
  }

  function parseTilesInBounds(bounds: Bounds): void {
    if (unparsedTileIds.size === 0) return;
    const tileIds =
      countTilesInBounds(bounds) <= MAX_LISTED_TILE_COUNT
        ? listTilesInBounds(bounds)
        : [...unparsedTileIds];
    tileIds.forEach(parseTile);
  }

  function findParsedEntry(id: string) {
    for (const { records, targets } of parsedTiles.values()) {
      const recordIndex = records.findIndex(record => record.id === id);
      if (recordIndex >= 0)
        return { record: records[recordIndex], target: targets[recordIndex] };
    }
    return null;
  }

  /** Searches the text of unparsed rows, which is far cheaper than parsing them. */
  function findEntry(id: string) {
    const entry = findParsedEntry(id);
    if (entry) return entry;
    const tileIds = [...unparsedTileIds].filter(tileId =>
      getRow(tileId).getText().includes(id)
    );
    tileIds.forEach(parseTile);
    return tileIds.length > 0 ? findParsedEntry(id) : null;
  }

  return {
    kind,
    getRow,
    removeTile,
    listTileIds: () => [...unparsedTileIds, ...parsedTiles.keys()],
    hasTile(tileId) {
      parseTile(tileId);
      return parsedTiles.has(tileId);
    },
    replaceTile(tileId, records) {
      unparsedTileIds.delete(tileId);
      indexTile(tileId, records);
      return getRow(tileId).writeValue(records);
    },
    findRecord: id => findEntry(id)?.record ?? null,
    findTarget: id => findEntry(id)?.target ?? null,
    findInRadius(center, radiusM) {
      parseTilesInBounds(getBoundsAround(center, radiusM));
      return index.findInRadius(center, radiusM);
    },
    findInBounds(bounds) {
      parseTilesInBounds(bounds);
      return index.findInBounds(bounds);
    },
    findInTiles(tileIds) {
      tileIds.forEach(parseTile);
      return tileIds.flatMap(tileId => parsedTiles.get(tileId)?.targets ?? []);
    },
    listParsedTargets: () =>
      [...parsedTiles.values()].flatMap(tile => tile.targets),
  };
}
