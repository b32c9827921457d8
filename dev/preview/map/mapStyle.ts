// Builds the MapLibre style: the base map, with the route line on top.

import type { LineLayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapViewProps } from '../../../packages/mobile/src/platform/mapTypes';
import { DEV_PATHS } from '../../server/devResources';
import { BASE_MAP_SOURCE_ID } from './expressions';
import { createGroundLayers } from './groundLayers';
import { createLabelLayers } from './labelLayers';
import { MAP_PALETTES } from './mapPalette';
import { createRoadLayers } from './roadLayers';

const ROUTE_SOURCE_ID = 'route';

interface MapStyleOptions extends Pick<
  MapViewProps,
  'colorScheme' | 'routeLine'
> {
  hasBaseMap: boolean;
}

function createRouteLayer(
  id: string,
  color: string,
  widthPt: number
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: ROUTE_SOURCE_ID,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': widthPt },
  };
}

export function createMapStyle({
  colorScheme,
  routeLine,
  hasBaseMap,
}: MapStyleOptions): StyleSpecification {
  const palette = MAP_PALETTES[colorScheme];
  const style: StyleSpecification = {
    version: 8,
    transition: { duration: 0 },
    sources: {},
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': palette.background },
      },
    ],
  };
  if (hasBaseMap) {
    style.sources[BASE_MAP_SOURCE_ID] = {
      type: 'geojson',
      data: DEV_PATHS.baseMap,
      maxzoom: 15,
    };
    style.layers.push(
      ...createGroundLayers(palette),
      ...createRoadLayers(palette),
      ...createLabelLayers(palette)
    );
  }
  if (routeLine) {
    const coordinates = routeLine.points.map(({ lat, lng }) => [lng, lat]);
    style.sources[ROUTE_SOURCE_ID] = {
      type: 'geojson',
      data: { type: 'LineString', coordinates },
    };
    style.layers.push(
      createRouteLayer('routeCasing', palette.labelHalo, 9),
      createRouteLayer('route', routeLine.color, 6)
    );
  }
  return style;
}
