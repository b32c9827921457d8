// Style layers for what lies under the roads: land, parks, water, buildings, rail.

import type { LayerSpecification } from 'maplibre-gl';
import {
  hasClass,
  interpolateByZoom,
  lookUpByClass,
  selectFeatures,
} from './expressions';
import type { MapPalette } from './mapPalette';

export function createGroundLayers(palette: MapPalette): LayerSpecification[] {
  return [
    ...(['land', 'green'] as const).map((layer): LayerSpecification => ({
      id: layer,
      type: 'fill',
      ...selectFeatures(layer),
      // The palette has a colour named after each class of these layers.
      paint: { 'fill-color': ['to-color', lookUpByClass(palette)] },
    })),
    {
      id: 'waterway',
      type: 'line',
      ...selectFeatures('waterway'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom({
          9: lookUpByClass({ river: 1, stream: 0.2 }),
          18: lookUpByClass({ river: 26, stream: 6 }),
        }),
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectFeatures('water'),
      paint: { 'fill-color': palette.water },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectFeatures('building'),
      minzoom: 13,
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette.buildingOutline,
        'fill-opacity': interpolateByZoom({ 13: 0, 14: 0.7, 15: 1 }),
      },
    },
    {
      id: 'path',
      type: 'line',
      ...selectFeatures('road', hasClass('path')),
      minzoom: 13.5,
      paint: {
        'line-color': palette.path,
        'line-width': interpolateByZoom({ 14: 0.9, 18: 2.5 }),
        'line-dasharray': [2, 1.5],
      },
    },
    {
      id: 'rail',
      type: 'line',
      ...selectFeatures('rail', ['!', ['has', 'tunnel']]),
      paint: {
        'line-color': palette.rail,
        'line-width': interpolateByZoom({ 10: 0.8, 18: 2.5 }),
      },
    },
    {
      id: 'railSleepers',
      type: 'line',
      ...selectFeatures('rail', ['!', ['has', 'tunnel']]),
      minzoom: 13,
      paint: {
        'line-color': palette.rail,
        'line-width': interpolateByZoom({ 13: 4, 18: 9 }),
        'line-dasharray': [0.2, 2.5],
      },
    },
  ];
}
