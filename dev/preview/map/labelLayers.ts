// Style layers for names. A later layer wins where labels collide.

import type { SymbolLayerSpecification } from 'maplibre-gl';
import { hasClass, interpolateByZoom, selectFeatures } from './expressions';
import type { MapPalette } from './mapPalette';

interface LabelOptions extends Omit<
  SymbolLayerSpecification,
  'type' | 'paint'
> {
  color: string;
  fontStyle: 'Medium' | 'SemiBold' | 'Italic';
}

export function createLabelLayers(
  palette: MapPalette
): SymbolLayerSpecification[] {
  const labels: LabelOptions[] = [
    {
      id: 'poiLabel',
      ...selectFeatures('poi'),
      minzoom: 14.5,
      color: palette.poiLabel,
      fontStyle: 'Medium',
      layout: { 'text-size': 11, 'text-padding': 14 },
    },
    {
      id: 'greenLabel',
      ...selectFeatures('green'),
      minzoom: 13,
      color: palette.greenLabel,
      fontStyle: 'Medium',
      layout: { 'text-padding': 20 },
    },
    {
      id: 'waterLabel',
      ...selectFeatures('water'),
      minzoom: 12,
      color: palette.waterLabel,
      fontStyle: 'Italic',
      layout: { 'text-padding': 20 },
    },
    {
      id: 'waterwayLabel',
      ...selectFeatures('waterway'),
      minzoom: 13,
      color: palette.waterLabel,
      fontStyle: 'Italic',
      layout: { 'symbol-placement': 'line', 'symbol-spacing': 400 },
    },
    {
      id: 'streetLabel',
      ...selectFeatures('road', hasClass('street', 'tertiary')),
      minzoom: 13.5,
      color: palette.roadLabel,
      fontStyle: 'Medium',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 360,
        'text-size': interpolateByZoom({ 14: 10, 18: 14 }),
      },
    },
    {
      id: 'mainRoadLabel',
      ...selectFeatures('road', hasClass('motorway', 'primary', 'secondary')),
      minzoom: 12,
      color: palette.roadLabel,
      fontStyle: 'SemiBold',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-size': interpolateByZoom({ 12: 10, 18: 15 }),
      },
    },
    {
      id: 'districtLabel',
      ...selectFeatures('place', hasClass('suburb', 'hamlet')),
      minzoom: 11.5,
      maxzoom: 15,
      color: palette.districtLabel,
      fontStyle: 'SemiBold',
      layout: {
        'text-size': 11,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
      },
    },
    {
      id: 'villageLabel',
      ...selectFeatures('place', hasClass('village')),
      minzoom: 9,
      maxzoom: 15,
      color: palette.placeLabel,
      fontStyle: 'Medium',
      layout: { 'text-size': interpolateByZoom({ 9: 11, 14: 15 }) },
    },
    {
      id: 'townLabel',
      ...selectFeatures('place', hasClass('city', 'town')),
      maxzoom: 14,
      color: palette.placeLabel,
      fontStyle: 'SemiBold',
      layout: { 'text-size': interpolateByZoom({ 7: 13, 13: 20 }) },
    },
  ];

  return labels.map(({ color, fontStyle, layout, ...layer }) => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['coalesce', ['get', 'name'], ['get', 'ref'], ''],
      // With no `glyphs` URL these are local fonts. The first name sets the weight.
      'text-font': [`Inter ${fontStyle}`, 'Inter', 'system-ui'],
      'text-size': 12,
      'text-max-width': 7,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.2,
    },
  }));
}
