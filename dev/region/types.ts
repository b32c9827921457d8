// What the preview knows about a region. Types only, so a browser can import it.

import type { Bounds, CameraType, LatLng } from '@highbeam/shared';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

export type RoadClass =
  | 'motorway'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'street'
  | 'service'
  | 'path';
export type GreenClass = 'park' | 'wood' | 'grass' | 'pitch';
export type LandClass =
  'residential' | 'commercial' | 'industrial' | 'farmland';
export type PlaceClass = 'city' | 'town' | 'village' | 'suburb' | 'hamlet';

/** A flag is either true or absent. */
export type BaseMapProperties = { name?: string } & (
  | {
      layer: 'road';
      class: RoadClass;
      ref?: string;
      link?: true;
      bridge?: true;
      tunnel?: true;
    }
  | { layer: 'rail'; bridge?: true; tunnel?: true }
  | { layer: 'waterway'; class: 'river' | 'stream' }
  | { layer: 'water' }
  | { layer: 'green'; class: GreenClass }
  | { layer: 'land'; class: LandClass }
  | { layer: 'building' }
  | { layer: 'place'; class: PlaceClass }
  | { layer: 'poi' }
);

export type BaseMapFeature = Feature<Geometry, BaseMapProperties>;
export type BaseMap = FeatureCollection<Geometry, BaseMapProperties>;

export interface RegionCamera extends LatLng {
  osmNodeId: number;
  type: CameraType;
  limitKmh: number | null;
  /** The checked travel direction; null for both, or when it is not certain. */
  directionDeg: number | null;
  roadName: string | null;
}

/** A part of a drive, as distances from its first point. */
export interface DriveStretch {
  startM: number;
  endM: number;
}

export interface SimulatorDrive {
  id: string;
  name: string;
  description: string;
  points: LatLng[];
  speedKmh: number;
  /** No fixes are delivered inside these stretches. */
  tunnels: DriveStretch[];
  /** Set when the drive needs an active route, which leads to this place. */
  destination?: LatLng & { name: string };
}

export interface Region {
  name: string;
  center: LatLng;
  bounds: Bounds;
  isPracticeTown: boolean;
  cameras: RegionCamera[];
  drives: SimulatorDrive[];
  baseMap: BaseMap;
}
