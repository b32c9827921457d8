// Turns any number of targets into a bounded number of markers.

import type { LatLng, Target } from '@highbeam/shared';
import Supercluster from 'supercluster';
import { CLUSTER_SIZES } from '../../config/clusters';
import type { MapMarker } from '../../platform/mapTypes';
import { createTargetMarkers, MARKER_Z_INDEX } from './markers';
import { WORLD_SIZE_PT } from './markerWindow';

export const MAX_MARKER_COUNT = 198;
const MAX_CLUSTER_ZOOM = 15;
const CLUSTER_RADIUS_PT = 38;

export type MarkerSubject =
  | { kind: 'target'; target: Target }
  | { kind: 'cluster'; center: LatLng; expansionZoom: number };

export interface ClusteredMarkers {
  markers: MapMarker[];
  subjectsByMarkerId: Map<string, MarkerSubject>;
}

type ClusterIndex = Supercluster<{ target: Target }, Record<never, never>>;

function createMarkersAtZoom(
  index: ClusterIndex,
  zoom: number
): ClusteredMarkers {
  const markers: MapMarker[] = [];
  const subjectsByMarkerId = new Map<string, MarkerSubject>();

  for (const { geometry, properties } of index.getClusters(
    [-180, -90, 180, 90],
    zoom
  )) {
    if ('target' in properties) {
      for (const marker of createTargetMarkers(properties.target)) {
        markers.push(marker);
        subjectsByMarkerId.set(marker.id, {
          kind: 'target',
          target: properties.target,
        });
      }
      continue;
    }
    const [lng, lat] = geometry.coordinates;
    const count = properties.point_count;
    const size =
      CLUSTER_SIZES.findLast(candidate => candidate <= count) ??
      CLUSTER_SIZES[0];
    const id = `cluster:${lat},${lng}`;
    markers.push({
      id,
      lat,
      lng,
      image: `cluster_${size}`,
      opacity: 1,
      zIndex: MARKER_Z_INDEX.pin,
      accessibilityLabel: `${count} reports, zoom in`,
    });
    subjectsByMarkerId.set(id, {
      kind: 'cluster',
      center: { lat, lng },
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    });
  }
  return { markers, subjectsByMarkerId };
}

/**
 * Clusters for `zoom`, and more coarsely while that gives over
 * `MAX_MARKER_COUNT` markers. With the user and a destination, a map draws 200.
 */
export function clusterTargets(
  targets: readonly Target[],
  zoom: number
): ClusteredMarkers {
  let clusterZoom = Math.min(Math.floor(zoom), MAX_CLUSTER_ZOOM + 1);
  const points = targets.map(target => ({
    type: 'Feature' as const,
    properties: { target },
    geometry: { type: 'Point' as const, coordinates: [target.lng, target.lat] },
  }));
  // Each zoom level costs one index, so levels finer than the view are not built.
  const index: ClusterIndex = new Supercluster({
    extent: WORLD_SIZE_PT,
    radius: CLUSTER_RADIUS_PT,
    maxZoom: Math.min(clusterZoom, MAX_CLUSTER_ZOOM),
  });
  index.load(points);

  let result = createMarkersAtZoom(index, clusterZoom);
  while (result.markers.length > MAX_MARKER_COUNT && clusterZoom > 0) {
    clusterZoom -= 1;
    result = createMarkersAtZoom(index, clusterZoom);
  }
  return result;
}
