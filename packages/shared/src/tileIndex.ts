// An in-memory spatial index whose contents are replaced one tile at a time.

import KDBush from 'kdbush';
import {
  getBoundsAround,
  getDistanceM,
  splitAtAntimeridian,
  type Bounds,
  type LatLng,
} from './geometry';
import { getGeohashBounds, TILE_ID_LENGTH } from './tiles';

/** A geohash character holds 5 bits, which alternate between the two axes. */
const TILES_PER_AXIS = 2 ** ((TILE_ID_LENGTH * 5) / 2);

export interface TileIndex<Item extends LatLng> {
  /** Replaces a tile's contents. Every item must lie inside the tile. */
  setTile(tileId: string, items: readonly Item[]): void;
  deleteTile(tileId: string): void;
  /** The cost is independent of how many tiles lie outside the circle. */
  findInRadius(center: LatLng, radiusM: number): Item[];
  /** Checks every stored tile, so `bounds` may be of any size. */
  findInBounds(bounds: Bounds): Item[];
}

interface IndexedTile<Item> {
  bounds: Bounds;
  items: readonly Item[];
  /** Built by the first query, which keeps a cold start cheap. */
  tree?: KDBush;
}

// Tiles are keyed by row and column, so that a query encodes no geohash. As in
// `encodeGeohash`, a point on an edge belongs to the tile south or west of it.
function getRow(lat: number): number {
  return Math.max(0, Math.ceil(((lat + 90) / 180) * TILES_PER_AXIS) - 1);
}

function getColumn(lng: number): number {
  return Math.max(0, Math.ceil(((lng + 180) / 360) * TILES_PER_AXIS) - 1);
}

function getGridKey({ north, east }: Bounds): number {
  return getRow(north) * TILES_PER_AXIS + getColumn(east);
}

function listGridKeys({ south, west, north, east }: Bounds): number[] {
  const gridKeys: number[] = [];
  const lastRow = getRow(north);
  const lastColumn = getColumn(east);
  for (let row = getRow(south); row <= lastRow; row++) {
    for (let column = getColumn(west); column <= lastColumn; column++) {
      gridKeys.push(row * TILES_PER_AXIS + column);
    }
  }
  return gridKeys;
}

function buildTree(items: readonly LatLng[]): KDBush {
  const tree = new KDBush(items.length);
  for (const item of items) tree.add(item.lng, item.lat);
  return tree.finish();
}

function doBoxesIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

function searchTile<Item extends LatLng>(
  tile: IndexedTile<Item> | undefined,
  box: Bounds
): Item[] {
  if (!tile?.items.length || !doBoxesIntersect(tile.bounds, box)) return [];
  tile.tree ??= buildTree(tile.items);
  return tile.tree
    .range(box.west, box.south, box.east, box.north)
    .map(itemIndex => tile.items[itemIndex]);
}

export function createTileIndex<Item extends LatLng>(): TileIndex<Item> {
  const tiles = new Map<number, IndexedTile<Item>>();

  return {
    setTile(tileId, items) {
      const bounds = getGeohashBounds(tileId);
      tiles.set(getGridKey(bounds), { bounds, items });
    },
    deleteTile(tileId) {
      tiles.delete(getGridKey(getGeohashBounds(tileId)));
    },
    findInRadius(center, radiusM) {
      const matches: Item[] = [];
      for (const box of splitAtAntimeridian(getBoundsAround(center, radiusM))) {
        for (const gridKey of listGridKeys(box)) {
          for (const item of searchTile(tiles.get(gridKey), box)) {
            if (getDistanceM(center, item) <= radiusM) matches.push(item);
          }
        }
      }
      return matches;
    },
    findInBounds(bounds) {
      return splitAtAntimeridian(bounds).flatMap(box =>
        [...tiles.values()].flatMap(tile => searchTile(tile, box))
      );
    },
  };
}
