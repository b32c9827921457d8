// Builds the GeoJSON that the preview draws as its base map.

import type { LatLng } from '@highbeam/shared';
import type { Geometry, Position } from 'geojson';
import simplify from 'simplify-js';
import type { Extract, ExtractNode, ExtractWay } from './extract';
import { classifyArea, classifyLine, classifyPoint } from './featureClasses';
import { assemblePolygons, isClosedRing } from './multipolygons';
import type { BaseMap, BaseMapFeature, BaseMapProperties } from './types';

/** About 0.3 m, which is under a pixel at street zoom. */
const SIMPLIFY_TOLERANCE_DEG = 3e-6;
const MIN_RING_POSITION_COUNT = 4;

function listPositions(points: LatLng[]): Position[] {
  const vertices = points.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(vertices, SIMPLIFY_TOLERANCE_DEG).map(({ x, y }) => [x, y]);
}

function createFeature(
  properties: BaseMapProperties,
  geometry: Geometry
): BaseMapFeature {
  return { type: 'Feature', properties, geometry };
}

function convertPolygon(
  properties: BaseMapProperties,
  rings: LatLng[][]
): BaseMapFeature | null {
  const hasArea = (ring: Position[]) => ring.length >= MIN_RING_POSITION_COUNT;
  const coordinates = rings.map(listPositions);
  if (!hasArea(coordinates[0])) return null;
  return createFeature(properties, {
    type: 'Polygon',
    coordinates: coordinates.filter(hasArea),
  });
}

function convertNode({ lat, lng, tags }: ExtractNode): BaseMapFeature | null {
  const properties = classifyPoint(tags);
  return (
    properties &&
    createFeature(properties, { type: 'Point', coordinates: [lng, lat] })
  );
}

function convertWay({ nodes, tags }: ExtractWay): BaseMapFeature | null {
  const lineProperties = classifyLine(tags);
  if (lineProperties) {
    return createFeature(lineProperties, {
      type: 'LineString',
      coordinates: listPositions(nodes),
    });
  }
  const areaProperties = classifyArea(tags);
  return areaProperties && isClosedRing(nodes)
    ? convertPolygon(areaProperties, [nodes])
    : null;
}

function convertMultipolygons(extract: Extract): (BaseMapFeature | null)[] {
  return extract.relations.flatMap(relation => {
    const properties =
      relation.tags?.type === 'multipolygon' && classifyArea(relation.tags);
    if (!properties) return [];
    return assemblePolygons(relation, extract).map(rings =>
      convertPolygon(properties, rings)
    );
  });
}

export function buildBaseMap(extract: Extract): BaseMap {
  const features = [
    ...convertMultipolygons(extract),
    ...Array.from(extract.waysById.values(), convertWay),
    ...extract.taggedNodes.map(convertNode),
  ];
  return {
    type: 'FeatureCollection',
    features: features.filter(feature => feature !== null),
  };
}
