// Style layers for roads: tunnels, then the surface, then bridges, each with a casing.

import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import {
  hasClass,
  interpolateByZoom,
  lookUpByClass,
  selectFeatures,
} from './expressions';
import type { MapPalette } from './mapPalette';

const ROAD_LEVELS = ['tunnel', 'surface', 'bridge'] as const;
type RoadLevel = (typeof ROAD_LEVELS)[number];

const LEVEL_CONDITIONS: Record<RoadLevel, ExpressionSpecification> = {
  tunnel: ['has', 'tunnel'],
  surface: ['!', ['has', 'tunnel']],
  bridge: ['has', 'bridge'],
};

const WIDTH_ZOOMS = [9, 12, 14, 18];
/** Each class's width at each of WIDTH_ZOOMS. */
const WIDTHS_PT = {
  motorway: [1.6, 3.2, 7.5, 44],
  primary: [1.2, 3, 8, 44],
  secondary: [0.7, 2.4, 7, 40],
  tertiary: [0.3, 1.8, 6, 34],
  street: [0, 0.8, 4, 26],
  service: [0, 0, 1.6, 13],
};
const CASING_WIDTHS_PT = [0.3, 1, 1.8, 3];
const RAMP_WIDTH_RATIO = 0.65;

function getClassWidth(zoomIndex: number): ExpressionSpecification {
  return lookUpByClass(
    Object.fromEntries(
      Object.entries(WIDTHS_PT).map(([roadClass, widthsPt]) => [
        roadClass,
        widthsPt[zoomIndex],
      ])
    )
  );
}

function getLineWidth(isCasing: boolean): ExpressionSpecification {
  const widthsByZoom: Record<number, ExpressionSpecification> = {};
  WIDTH_ZOOMS.forEach((zoom, zoomIndex) => {
    widthsByZoom[zoom] = [
      '+',
      [
        '*',
        getClassWidth(zoomIndex),
        ['case', ['has', 'link'], RAMP_WIDTH_RATIO, 1],
      ],
      isCasing ? CASING_WIDTHS_PT[zoomIndex] : 0,
    ];
  });
  return interpolateByZoom(widthsByZoom);
}

function createRoadLayer(
  palette: MapPalette,
  level: RoadLevel,
  isCasing: boolean
): LineLayerSpecification {
  const suffix = isCasing ? 'Casing' : '';
  return {
    id: `${level}Road${suffix}`,
    type: 'line',
    ...selectFeatures('road', LEVEL_CONDITIONS[level], ['!', hasClass('path')]),
    layout: {
      'line-cap': level === 'surface' ? 'round' : 'butt',
      'line-join': 'round',
      // Where roads meet, the one that is wider at the lowest zoom is on top.
      'line-sort-key': ['case', ['has', 'link'], 0, getClassWidth(0)],
    },
    paint: {
      'line-color': [
        'match',
        ['get', 'class'],
        'motorway',
        palette[`motorway${suffix}`],
        ['primary', 'secondary'],
        palette[`majorRoad${suffix}`],
        palette[`minorRoad${suffix}`],
      ],
      'line-width': getLineWidth(isCasing),
      ...(level === 'tunnel' &&
        (isCasing
          ? { 'line-dasharray': [0.5, 0.3] }
          : { 'line-opacity': 0.7 })),
    },
  };
}

export function createRoadLayers(
  palette: MapPalette
): LineLayerSpecification[] {
  return ROAD_LEVELS.flatMap(level => [
    createRoadLayer(palette, level, true),
    createRoadLayer(palette, level, false),
  ]);
}
