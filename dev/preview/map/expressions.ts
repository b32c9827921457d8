// Shorthands for the style expressions that the base map's layers share.

import type { ExpressionSpecification } from 'maplibre-gl';
import type { BaseMapProperties } from '../../region/types';

export const BASE_MAP_SOURCE_ID = 'baseMap';

/** Returns the `source` and `filter` of a layer that draws one kind of feature. */
export function selectFeatures(
  layer: BaseMapProperties['layer'],
  ...conditions: ExpressionSpecification[]
): { source: string; filter: ExpressionSpecification } {
  return {
    source: BASE_MAP_SOURCE_ID,
    filter: ['all', ['==', ['get', 'layer'], layer], ...conditions],
  };
}

export function hasClass(...classNames: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classNames]];
}

/** Interpolates between values that are keyed by whole zoom levels. */
export function interpolateByZoom(
  valuesByZoom: Record<number, number | ExpressionSpecification>
): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [
    Number(zoom),
    value,
  ]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

export function lookUpByClass(
  valuesByClass: Record<string, string | number>
): ExpressionSpecification {
  return ['get', ['get', 'class'], ['literal', valuesByClass]];
}
