// An in-memory spatial index whose contents are replaced one tile at a time.

import KDBush from 'kdbush';
import {
  getBoundsAround,
  getDistanceM,
  splitAtAntimeridian,
  type Bounds,
  type LatLng,
} from './geometry';
import { getGeohashBounds, listTilesInBounds } from './tiles';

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
  const tiles = new Map<string, IndexedTile<Item>>();

  return {
    setTile(tileId, items) {
      tiles.set(tileId, { bounds: getGeohashBounds(tileId), items });
    },
    deleteTile(tileId) {
      tiles.delete(tileId);
    },
    findInRadius(center, radiusM) {
      const matches: Item[] = [];
      for (const box of splitAtAntimeridian(getBoundsAround(center, radiusM))) {
        for (const tileId of listTilesInBounds(box)) {
          for (const item of searchTile(tiles.get(tileId), box)) {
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
