// The simulator's drives for a real extract: one along each camera's own road.

import { getCameraLimit, getDistanceM, type LatLng } from '@highbeam/shared';
import type { MappedCamera } from './cameras';
import { followRoad } from './followRoad';
import type { RoadNetwork, RoadPosition } from './roadNetwork';
import type { RegionCamera, SimulatorDrive } from './types';

const CAMERA_DRIVE_EXTENT = { beforeM: 600, afterM: 250 };
const CENTER_DRIVE_EXTENT = { beforeM: 1500, afterM: 1500 };
const CENTER_SEARCH_RADIUS_M = 2000;
const CENTER_CANDIDATE_COUNT = 100;
const DEFAULT_SPEED_KMH = 45;
const SHARE_OF_LIMIT = 0.9;

function describeLimit(camera: RegionCamera): string {
  const limit = getCameraLimit(camera);
  return limit ? `a limit of ${limit.value}` : 'no known limit';
}

// These drives have no route, so a tunnel's gap in the fixes would hide the alert
// that they exist to show. They deliver fixes throughout.
function createCameraDrive(
  camera: RegionCamera,
  position: RoadPosition,
  network: RoadNetwork
): SimulatorDrive {
  return {
    id: `camera-${camera.osmNodeId}`,
    name: camera.roadName ?? 'Unnamed road',
    description: `Past a camera with ${describeLimit(camera)}.`,
    points: followRoad(network, position, CAMERA_DRIVE_EXTENT).points,
    speedKmh: camera.limitKmh
      ? Math.round(camera.limitKmh * SHARE_OF_LIMIT)
      : DEFAULT_SPEED_KMH,
    tunnels: [],
  };
}

function getSpanM(points: LatLng[]): number {
  return getDistanceM(points[0], points[points.length - 1]);
}

function createCenterDrive(
  center: LatLng,
  network: RoadNetwork
): SimulatorDrive | undefined {
  const positions = network.findNearbyPositions(center, CENTER_SEARCH_RADIUS_M);
  const mainRoadPositions = positions.filter(
    ({ edge }) => edge.roadClass !== 'street'
  );
  // The nearest road may be a roundabout or a stub, so several are tried.
  const path = (mainRoadPositions.length > 0 ? mainRoadPositions : positions)
    .slice(0, CENTER_CANDIDATE_COUNT)
    .map(position => followRoad(network, position, CENTER_DRIVE_EXTENT))
    .sort((first, second) => getSpanM(second.points) - getSpanM(first.points))
    .at(0);
  return (
    path && {
      id: 'through-town',
      name: 'Through town',
      description:
        'Along a main road. Report a camera on it, then drive it again.',
      speedKmh: DEFAULT_SPEED_KMH,
      ...path,
    }
  );
}

/** The last drive passes `center`, so that a region with no cameras has one too. */
export function listExtractDrives(
  cameras: MappedCamera[],
  center: LatLng,
  network: RoadNetwork
): SimulatorDrive[] {
  return [
    ...cameras.map(
      ({ camera, roadPosition }) =>
        roadPosition && createCameraDrive(camera, roadPosition, network)
    ),
    createCenterDrive(center, network),
  ].filter(drive => drive !== undefined);
}
