// A coarse record of where an extract has roads. Its size depends on the area
// covered, not on the number of roads.

import type { LatLng } from '@highbeam/shared';

export interface RoadGrid {
  addRoad(position: LatLng): void;
  /** Tells whether the position's cell, or one next to it, has a road. */
  isNearRoad(position: LatLng): boolean;
}

/** Keeps a neighbouring cell within the routing engine's snap distance. */
const CELL_SIZE_DEG = 0.015;
const CELLS_PER_ROW = Math.ceil(360 / CELL_SIZE_DEG);
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap(row =>
  [-1, 0, 1].map(column => row * CELLS_PER_ROW + column)
);

function getCellId({ lat, lng }: LatLng): number {
  const row = Math.floor(lat / CELL_SIZE_DEG);
  return row * CELLS_PER_ROW + Math.floor(lng / CELL_SIZE_DEG);
}

export function createRoadGrid(): RoadGrid {
  const cellIds = new Set<number>();
  return {
    addRoad(position) {
      cellIds.add(getCellId(position));
    },
    isNearRoad(position) {
      const cellId = getCellId(position);
      return NEIGHBOR_OFFSETS.some(offset => cellIds.has(cellId + offset));
    },
  };
}
