// The simulator's drives for a real extract: one along each camera's own road.

import { getCameraLimit, type LatLng } from '@highbeam/shared';
import type { MappedCamera } from './cameras';
import { followRoad } from './followRoad';
import type { RoadNetwork, RoadPosition } from './roadNetwork';
import type { RegionCamera, SimulatorDrive } from './types';

const CAMERA_DRIVE_EXTENT = { beforeM: 600, afterM: 250 };
const CENTER_DRIVE_EXTENT = { beforeM: 1500, afterM: 1500 };
const CENTER_SEARCH_RADIUS_M = 2000;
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

function createCenterDrive(
  center: LatLng,
  network: RoadNetwork
): SimulatorDrive | undefined {
  const positions = network.findNearbyPositions(center, CENTER_SEARCH_RADIUS_M);
  const position =
    positions.find(({ edge }) => edge.roadClass !== 'street') ??
    positions.at(0);
  return (
    position && {
      id: 'through-town',
      name: 'Through town',
      description:
        'Along a main road. Report a camera on it, then drive it again.',
      speedKmh: DEFAULT_SPEED_KMH,
      ...followRoad(network, position, CENTER_DRIVE_EXTENT),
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
