// Google Maps styles. Both hide points of interest, which compete with the pins.

import type { MapStyleElement } from 'react-native-maps';

function createColorRule(
  featureType: string,
  elementType: string,
  color: string
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

const DAY_STYLE: MapStyleElement[] = ['poi', 'transit'].map(featureType => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
}));

const NIGHT_STYLE: MapStyleElement[] = [
  createColorRule('all', 'geometry', '#1C1F24'),
  createColorRule('all', 'labels.text.fill', '#B4BAC4'),
  createColorRule('all', 'labels.text.stroke', '#15171B'),
  createColorRule('administrative', 'geometry.stroke', '#59606B'),
  createColorRule('poi.park', 'geometry', '#1D2E25'),
  createColorRule('road', 'geometry.fill', '#3A4049'),
  createColorRule('road', 'geometry.stroke', '#15171B'),
  createColorRule('road.highway', 'geometry.fill', '#5B6472'),
  createColorRule('transit.line', 'geometry', '#2E333B'),
  createColorRule('water', 'geometry', '#12263D'),
  ...DAY_STYLE,
];

export const MAP_STYLES = { light: DAY_STYLE, dark: NIGHT_STYLE };
