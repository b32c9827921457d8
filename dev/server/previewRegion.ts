// Reduces a loaded region to what the browser needs besides the base map.

import type { LatLng } from '@highbeam/shared';
import type { BaseMap, Region } from '../region/types';
import type { PreviewRegion } from './devResources';

function listTunnelLines({ features }: BaseMap): LatLng[][] {
  return features.flatMap(({ properties, geometry }) =>
    properties.layer === 'road' &&
    properties.tunnel &&
    geometry.type === 'LineString'
      ? [geometry.coordinates.map(([lng, lat]) => ({ lat, lng }))]
      : []
  );
}

export function createPreviewRegion(
  { name, center, isPracticeTown, drives, baseMap }: Region,
  { id, isSeeded }: Pick<PreviewRegion, 'id' | 'isSeeded'>
): PreviewRegion {
  const tunnelLines = listTunnelLines(baseMap);
  return { id, isSeeded, name, center, isPracticeTown, drives, tunnelLines };
}
