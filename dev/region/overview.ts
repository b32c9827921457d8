// Derives a region's name, centre and bounds from its extract.

import path from 'node:path';
import type { Bounds, LatLng } from '@highbeam/shared';
import type { Extract, ExtractNode } from './extract';
import type { RoadNetwork } from './roadNetwork';
import type { Region } from './types';

/** Values of the `place` tag, in ascending order of importance. */
const SETTLEMENT_RANKS = ['hamlet', 'suburb', 'village', 'town', 'city'];

function findMainSettlement(extract: Extract): ExtractNode | undefined {
  const getRank = (node: ExtractNode) =>
    SETTLEMENT_RANKS.indexOf(node.tags.place ?? '');
  const getPopulation = (node: ExtractNode) =>
    Number(node.tags.population) || 0;
  return extract.taggedNodes
    .filter(node => node.tags.name && getRank(node) >= 0)
    .sort(
      (first, second) =>
        getRank(second) - getRank(first) ||
        getPopulation(second) - getPopulation(first)
    )
    .at(0);
}

function getBounds(points: LatLng[]): Bounds {
  return points.reduce(
    (bounds, { lat, lng }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lng),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lng),
    }),
    { south: 90, west: 180, north: -90, east: -180 }
  );
}

/**
 * The centre is the main settlement and the bounds are those of the roads. The name
 * is that of the country, if the extract holds its label, or else of the settlement.
 */
export function getRegionOverview(
  osmPbfPath: string,
  extract: Extract,
  network: RoadNetwork
): Pick<Region, 'name' | 'center' | 'bounds'> {
  const country = extract.taggedNodes.find(
    node => node.tags.place === 'country'
  );
  const settlement = findMainSettlement(extract);
  const { lat, lng } = settlement ?? network.edges[0].from;
  return {
    name:
      country?.tags.name ??
      settlement?.tags.name ??
      path.basename(osmPbfPath, '.osm.pbf'),
    center: { lat, lng },
    bounds: getBounds(network.edges.flatMap(edge => [edge.from, edge.to])),
  };
}
