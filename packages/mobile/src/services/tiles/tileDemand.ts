// The tiles that the app needs now: around the user, on screen and along routes.

import {
  getDistanceM,
  listTilesInBounds,
  MAX_TILES_PER_REQUEST,
  type Bounds,
  type LatLng,
} from '@highbeam/shared';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Lifecycle } from '../../platform/types';
import type { ReadonlyStore } from '../types';
import { countTilesInBounds, listTilesInCircle } from './tileGeometry';

const SAVED_RADIUS_M = 50_000;
const LIVE_RADIUS_M = 10_000;
/** Both circles are wider by this much, so they hold until the next recentring. */
const RECENTER_DISTANCE_M = 5_000;
const MAX_VIEWPORT_TILE_COUNT = 48;

interface DemandState {
  center: LatLng | null;
  areaTileIds: readonly string[];
  nearbyTileIds: readonly string[];
  viewportTileIds: readonly string[];
  activeRouteTileIds: readonly string[];
  plannedRouteTileIds: readonly string[];
}

export interface TileDemand {
  store: ReadonlyStore<DemandState>;
  setUserPosition(position: LatLng): void;
  /** Returns false when `bounds` spans too many tiles to load. */
  setViewport(bounds: Bounds | null): boolean;
  setActiveRouteTiles(tileIds: readonly string[]): void;
  setPlannedRouteTiles(tileIds: readonly string[]): void;
  /** Lists the tiles whose changes must arrive at once. */
  listLiveTileIds(): string[];
  getNeededTileIds(): Set<string>;
}

export function createTileDemand(lifecycle: Lifecycle): TileDemand {
  const store = createStore<DemandState>(() => ({
    center: null,
    areaTileIds: [],
    nearbyTileIds: [],
    viewportTileIds: [],
    activeRouteTileIds: [],
    plannedRouteTileIds: [],
  }));
  let mapTileIds: string[] = [];

  /** The map needs no tiles while the app is in the background. */
  function updateViewportTiles(): void {
    const viewportTileIds = lifecycle.isForeground() ? mapTileIds : [];
    if (shallow(store.getState().viewportTileIds, viewportTileIds)) return;
    store.setState({ viewportTileIds });
  }

  lifecycle.onForegroundChange(updateViewportTiles);

  return {
    store,
    setUserPosition(position) {
      const { center } = store.getState();
      if (center && getDistanceM(center, position) < RECENTER_DISTANCE_M)
        return;
      store.setState({
        center: position,
        areaTileIds: listTilesInCircle(
          position,
          SAVED_RADIUS_M + RECENTER_DISTANCE_M
        ),
        nearbyTileIds: listTilesInCircle(
          position,
          LIVE_RADIUS_M + RECENTER_DISTANCE_M
        ),
      });
    },
    setViewport(bounds) {
      const isLoadable =
        !bounds || countTilesInBounds(bounds) <= MAX_VIEWPORT_TILE_COUNT;
      mapTileIds = bounds && isLoadable ? listTilesInBounds(bounds) : [];
      updateViewportTiles();
      return isLoadable;
    },
    setActiveRouteTiles: tileIds =>
      store.setState({ activeRouteTileIds: tileIds }),
    setPlannedRouteTiles: tileIds =>
      store.setState({ plannedRouteTileIds: tileIds }),
    listLiveTileIds() {
      const { nearbyTileIds, viewportTileIds } = store.getState();
      return [...new Set([...nearbyTileIds, ...viewportTileIds])].slice(
        0,
        MAX_TILES_PER_REQUEST
      );
    },
    getNeededTileIds() {
      const state = store.getState();
      return new Set([
        ...state.areaTileIds,
        ...state.viewportTileIds,
        ...state.activeRouteTileIds,
        ...state.plannedRouteTileIds,
      ]);
    },
  };
}
