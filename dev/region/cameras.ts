// Finds the cameras of an extract and the road that each one checks.
//
// A camera's `direction` tag is ignored: some mappers use it for where the lens
// points and others for where the traffic goes, and a wrong direction would silence
// the alert. A direction comes only from an enforcement relation or a one-way road.

import {
  getBearingDeg,
  matchesDirection,
  roundBearing,
  type CameraType,
} from '@highbeam/shared';
import type { Extract, ExtractNode, Tags } from './extract';
import type { RoadNetwork, RoadPosition } from './roadNetwork';
import { getTravelDirection, parseLimitKmh } from './roadTags';
import type { RegionCamera } from './types';

export interface MappedCamera {
  camera: RegionCamera;
  ref: string | undefined;
  /** On an edge whose traffic the camera checks; undefined with no road nearby. */
  roadPosition: RoadPosition | undefined;
}

interface Enforcement {
  device: ExtractNode;
  tags: Tags;
  /** The straight-line bearing of the checked traffic, if the relation gives one. */
  approachDeg: number | null;
}

const MAX_ROAD_DISTANCE_M = 40;

const TYPES_BY_ENFORCEMENT: Partial<Record<string, CameraType>> = {
  maxspeed: 'fixed',
  average_speed: 'average',
  traffic_signals: 'redlight',
};

function findCameraType({ enforcement = '' }: Tags): CameraType | undefined {
  return TYPES_BY_ENFORCEMENT[enforcement];
}

function listEnforcements(extract: Extract): Enforcement[] {
  return extract.relations.flatMap(({ members, tags }) => {
    if (tags?.type !== 'enforcement') return [];
    const listNodes = (role: string) =>
      members
        .filter(member => member.type === 'node' && member.role === role)
        .flatMap(member => extract.nodesById.get(member.ref) ?? []);
    const origins = listNodes('from');
    const ends = listNodes('to');
    return listNodes('device').map(device => {
      const end = ends.length === 1 ? ends[0] : device;
      const hasOneApproach = origins.length === 1 && origins[0] !== end;
      return {
        device,
        tags,
        approachDeg: hasOneApproach ? getBearingDeg(origins[0], end) : null,
      };
    });
  });
}

/** Returns the approach that all of a device's relations agree on. */
function findCommonApproachDeg(enforcements: Enforcement[]): number | null {
  const firstDeg = enforcements.at(0)?.approachDeg ?? null;
  if (firstDeg === null) return null;
  const doAllAgree = enforcements.every(
    ({ approachDeg }) =>
      approachDeg !== null && matchesDirection(firstDeg, approachDeg)
  );
  return doAllAgree ? firstDeg : null;
}

function isOnOneWayRoad(node: ExtractNode, network: RoadNetwork): boolean {
  const edges = network.listEdgesAt(node);
  return (
    edges.length === 2 &&
    edges.every(edge => getTravelDirection(edge.tags) !== 'both')
  );
}

/** Finds the camera's position on the one direction of traffic that it is known to check. */
function findDirectedPosition(
  node: ExtractNode,
  enforcements: Enforcement[],
  network: RoadNetwork
): RoadPosition | undefined {
  const positions = network.findNearbyPositions(node, MAX_ROAD_DISTANCE_M);
  if (enforcements.length === 0)
    return isOnOneWayRoad(node, network) ? positions[0] : undefined;
  const approachDeg = findCommonApproachDeg(enforcements);
  if (approachDeg === null) return undefined;
  return positions.find(({ edge }) =>
    matchesDirection(approachDeg, edge.bearingDeg)
  );
}

function describeCamera(
  node: ExtractNode,
  enforcements: Enforcement[],
  network: RoadNetwork
): MappedCamera {
  const tags = { ...enforcements.at(0)?.tags, ...node.tags };
  const type = findCameraType(tags) ?? 'fixed';
  const directedPosition = findDirectedPosition(node, enforcements, network);
  const roadPosition =
    directedPosition ??
    network.findNearbyPositions(node, MAX_ROAD_DISTANCE_M).at(0);
  const roadTags = roadPosition?.edge.tags;
  const roadMaxspeed = type === 'redlight' ? undefined : roadTags?.maxspeed;
  const camera = {
    osmNodeId: node.id,
    type,
    lat: node.lat,
    lng: node.lng,
    limitKmh: parseLimitKmh(tags.maxspeed ?? roadMaxspeed),
    directionDeg: directedPosition
      ? roundBearing(directedPosition.edge.bearingDeg)
      : null,
    roadName: roadTags?.name ?? roadTags?.ref ?? null,
  };
  return { camera, ref: node.tags.ref, roadPosition };
}

export function listMappedCameras(
  extract: Extract,
  network: RoadNetwork
): MappedCamera[] {
  const enforcements = listEnforcements(extract);
  const cameraNodes = new Set([
    ...extract.taggedNodes.filter(node => node.tags.highway === 'speed_camera'),
    ...enforcements
      .filter(({ tags }) => findCameraType(tags))
      .map(({ device }) => device),
  ]);
  return Array.from(cameraNodes, node =>
    describeCamera(
      node,
      enforcements.filter(({ device }) => device === node),
      network
    )
  );
}
