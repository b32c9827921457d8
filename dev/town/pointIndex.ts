// A growing spatial index of items that each lie at one point of the town.

import RBush, { type BBox } from 'rbush';
import { measureDistance, type Point } from './plane';
import type { Line } from './types';

export interface PointIndex<Item> {
  addItems(items: Item[]): void;
  findInRadius(center: Point, radiusM: number): Item[];
}

function getBoxAround([x, y]: Point, radiusM: number): BBox {
  return {
    minX: x - radiusM,
    minY: y - radiusM,
    maxX: x + radiusM,
    maxY: y + radiusM,
  };
}

export function createPointIndex<
  Item extends { point: Point },
>(): PointIndex<Item> {
  const tree = new RBush<BBox & { item: Item }>();
  return {
    addItems(items) {
      tree.load(
        items.map(item => {
          const [x, y] = item.point;
          return { minX: x, minY: y, maxX: x, maxY: y, item };
        })
      );
    },
    findInRadius: (center, radiusM) =>
      tree
        .search(getBoxAround(center, radiusM))
        .map(entry => entry.item)
        .filter(item => measureDistance(center, item.point) <= radiusM),
  };
}

export function indexLinePoints(lines: Line[]): PointIndex<{ point: Point }> {
  const index = createPointIndex();
  index.addItems(lines.flatMap(line => line.points.map(point => ({ point }))));
  return index;
}
