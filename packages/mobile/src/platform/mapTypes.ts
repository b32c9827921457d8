// The map component's contract. The map only draws; the app clusters and follows.

import type { Bounds, LatLng } from '@highbeam/shared';
import type { ComponentType, Ref } from 'react';
import type { MarkerImageName } from '../assets/markers';

/** An image from `assets/markers`, anchored at its centre. */
export interface MapMarker extends LatLng {
  id: string;
  image: MarkerImageName;
  opacity: number;
  zIndex: number;
  /** When set, the image lies flat and is rotated clockwise from north. */
  rotationDeg?: number;
  /** Markers without a label are decorative and hidden from screen readers. */
  accessibilityLabel?: string;
}

export interface MapCamera {
  center: LatLng;
  /** Google's scale: the world is 256 points wide at zoom 0. */
  zoom: number;
  headingDeg: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Calls made before the map has loaded take effect once it has. */
export interface MapHandle {
  moveCamera(camera: Partial<MapCamera>, durationMs: number): void;
  /** Fits `points` north up, with `marginPt` inside the padded area. */
  fitPoints(points: readonly LatLng[], marginPt: number): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  colorScheme: 'light' | 'dark';
  /** Memoised by the caller. Unchanged markers must not re-render. */
  markers: readonly MapMarker[];
  /** The user's position; it changes on every fix. */
  userMarker?: MapMarker | null;
  routeLine?: { points: readonly LatLng[]; color: string } | null;
  /** Edges covered by other views. The camera centres on the remainder. */
  padding?: MapPadding;
  /** Defaults to true. */
  isInteractive?: boolean;
  /** Called once the map has loaded, and whenever the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when a gesture starts to move the camera. */
  onUserPan?: () => void;
  onMarkerPress?: (markerId: string) => void;
  onLongPress?: (position: LatLng) => void;
}

export type MapComponent = ComponentType<MapViewProps>;
