// Services for cameras and events on the map, search and routes.

import type {
  Bounds,
  CameraDetail,
  LatLng,
  Place,
  RoadEvent,
  Target,
} from '@highbeam/shared';
import type { RouteCamera } from '../../helpers/routeCameras';
import type { ReadonlyStore } from './store';

/** Queries are synchronous, include queued reports and omit expired events. */
export interface TargetService {
  /** `revision` changes whenever a query could return a different result. */
  store: ReadonlyStore<{ revision: number }>;
  findInRadius(center: LatLng, radiusM: number): Target[];
  findInBounds(bounds: Bounds): Target[];
  findTarget(id: string): Target | null;
  /** Returns the full record of a live event from its cached tile. */
  findEvent(id: string): RoadEvent | null;
  /** Tells whether the camera tile under `position` is cached. */
  isAreaLoaded(position: LatLng): boolean;
  /** Keeps 50 km around the user cached and live. Cheap enough for every fix. */
  setUserPosition(position: LatLng): void;
  /** Loads the tiles on screen. Returns false when `bounds` spans too many. */
  setViewport(bounds: Bounds | null): boolean;
  fetchCameraDetail(id: string): Promise<CameraDetail>;
}

export interface SearchService {
  store: ReadonlyStore<{ recentPlaces: Place[] }>;
  searchPlaces(
    query: string,
    near: LatLng | null,
    signal?: AbortSignal
  ): Promise<Place[]>;
  addRecentPlace(place: Place): void;
  clearRecentPlaces(): void;
}

export interface Destination extends LatLng {
  label: string;
}

export interface Route {
  destination: Destination;
  points: LatLng[];
  distanceM: number;
  durationS: number;
  cameraIds: string[];
  createdAtMs: number;
}

export type { RouteCamera };

export interface RoutePlan {
  route: Route;
  /** Cameras within 30 m of the line, in driving order, one entry a pass. */
  cameras: RouteCamera[];
  /** Stretches with no camera data, as distances from the start. */
  unloadedStretches: { fromM: number; toM: number }[];
}

export interface RouteService {
  /** The route being driven. It is persisted across restarts. */
  store: ReadonlyStore<{ activeRoute: Route | null }>;
  /** Fetches a route and loads the tiles along it before resolving. */
  planRoute(
    origin: LatLng & { headingDeg?: number | null },
    destination: Destination,
    signal?: AbortSignal
  ): Promise<RoutePlan>;
  setActiveRoute(route: Route | null): void;
}
