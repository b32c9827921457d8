// The public roads of an extract, as directed edges between consecutive nodes.

import {
  getBearingDeg,
  getBoundsAround,
  getDistanceM,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '@highbeam/shared';
import RBush, { type BBox } from 'rbush';
import type { Extract, ExtractNode, ExtractWay, Tags } from './extract';
import { findRoadClass } from './featureClasses';
import { getTravelDirection } from './roadTags';
import type { RoadClass } from './types';

export interface RoadEdge {
  from: ExtractNode;
  to: ExtractNode;
  lengthM: number;
  bearingDeg: number;
  roadClass: RoadClass;
  tags: Tags;
}

export interface RoadPosition {
  edge: RoadEdge;
  /** The distance from `edge.from`. */
  offsetM: number;
}

export interface RoadNetwork {
  edges: RoadEdge[];
  /** Lists the edges that start or end at `node`. */
  listEdgesAt(node: ExtractNode): RoadEdge[];
  /** Projects `point` onto each edge within `radiusM`, nearest first. */
  findNearbyPositions(point: LatLng, radiusM: number): RoadPosition[];
}

function listWayEdges({ nodes, tags }: ExtractWay): RoadEdge[] {
  const roadClass = findRoadClass(tags);
  if (!roadClass || roadClass === 'service' || roadClass === 'path') return [];
  const connectNodes = (orderedNodes: ExtractNode[]) =>
    orderedNodes.slice(1).map((to, index) => {
      const from = orderedNodes[index];
      return {
        from,
        to,
        lengthM: getDistanceM(from, to),
        bearingDeg: getBearingDeg(from, to),
        roadClass,
        tags,
      };
    });
  const direction = getTravelDirection(tags);
  return [
    ...(direction === 'backward' ? [] : connectNodes(nodes)),
    ...(direction === 'forward' ? [] : connectNodes(nodes.toReversed())),
  ];
}

function projectOntoEdge(point: LatLng, edge: RoadEdge) {
  const rangeM = getDistanceM(edge.from, point);
  const angle =
    (getBearingDeg(edge.from, point) - edge.bearingDeg) * RADIANS_PER_DEGREE;
  const alongM = rangeM * Math.cos(angle);
  const offsetM = Math.max(0, Math.min(edge.lengthM, alongM));
  return {
    edge,
    offsetM,
    distanceM: Math.hypot(alongM - offsetM, rangeM * Math.sin(angle)),
  };
}

export function buildRoadNetwork(extract: Extract): RoadNetwork {
  const edges = [...extract.waysById.values()].flatMap(listWayEdges);
  const edgesByNode = new Map<ExtractNode, RoadEdge[]>();
  const listEdgesAt = (node: ExtractNode) => edgesByNode.get(node) ?? [];
  for (const edge of edges) {
    for (const node of [edge.from, edge.to])
      edgesByNode.set(node, [...listEdgesAt(node), edge]);
  }
  const edgeTree = new RBush<BBox & { edge: RoadEdge }>().load(
    edges.map(edge => ({
      minX: Math.min(edge.from.lng, edge.to.lng),
      minY: Math.min(edge.from.lat, edge.to.lat),
      maxX: Math.max(edge.from.lng, edge.to.lng),
      maxY: Math.max(edge.from.lat, edge.to.lat),
      edge,
    }))
  );

  return {
    edges,
    listEdgesAt,
    findNearbyPositions(point, radiusM) {
      const { west, south, east, north } = getBoundsAround(point, radiusM);
      return edgeTree
        .search({ minX: west, minY: south, maxX: east, maxY: north })
        .map(({ edge }) => projectOntoEdge(point, edge))
        .filter(position => position.distanceM <= radiusM)
        .sort((first, second) => first.distanceM - second.distanceM);
    },
  };
}
