// The simulator's drives for the practice town. Each shows one alert rule.

import { CAMERA_REFS } from '../town/plan/cameras';
import type { MappedCamera } from './cameras';
import { followRoad, type DriveExtent } from './followRoad';
import type { RoadNetwork } from './roadNetwork';
import type { SimulatorDrive } from './types';

interface TownDrivePlan extends Pick<
  SimulatorDrive,
  'id' | 'name' | 'description' | 'speedKmh'
> {
  /** The drive follows this camera's road, in the direction that it checks. */
  cameraRef: string;
  extent: DriveExtent;
  /** Drives the other way, which requires a two-way road with no tunnel. */
  isReversed?: boolean;
  destinationName?: string;
}

const TOWN_DRIVE_PLANS: TownDrivePlan[] = [
  {
    id: 'first-alert',
    name: 'First alert',
    description: 'Over the river into the old town, past a speed camera.',
    speedKmh: 47,
    cameraRef: CAMERA_REFS.bridgeStreet,
    extent: { beforeM: 485, afterM: 400 },
  },
  {
    id: 'speeding',
    name: 'Over the limit',
    description: 'Towards a camera at 62 km/h where the limit is 50.',
    speedKmh: 62,
    cameraRef: CAMERA_REFS.harvestRoad,
    extent: { beforeM: 520, afterM: 250 },
  },
  {
    id: 'motorway',
    name: 'Average speed check',
    description:
      'A 2 km section on the motorway. The camera under the overpass stays silent.',
    speedKmh: 96,
    cameraRef: CAMERA_REFS.sectionEntry,
    extent: { beforeM: 600, afterM: 2400 },
  },
  {
    id: 'opposite-direction',
    name: 'Opposite direction',
    description: 'Past a camera that checks the other direction: no alert.',
    speedKmh: 47,
    cameraRef: CAMERA_REFS.bridgeStreet,
    extent: { beforeM: 250, afterM: 450 },
    isReversed: true,
  },
  {
    id: 'tunnel',
    name: 'Tunnel',
    description:
      'GPS drops out, and the route still brings the alert for the camera inside.',
    speedKmh: 76,
    cameraRef: CAMERA_REFS.tunnel,
    extent: { beforeM: 900, afterM: 1700 },
    destinationName: 'Kestrel Top',
  },
  {
    id: 'hairpins',
    name: 'Hairpins',
    description:
      'Up the pass on a route, where the distance to the camera is counted by road.',
    speedKmh: 38,
    cameraRef: CAMERA_REFS.hairpins,
    extent: { beforeM: 850, afterM: 1965 },
    destinationName: 'Kestrel Top',
  },
];

export function listTownDrives(
  cameras: MappedCamera[],
  network: RoadNetwork
): SimulatorDrive[] {
  return TOWN_DRIVE_PLANS.map(
    ({ cameraRef, extent, isReversed, destinationName, ...summary }) => {
      const position = cameras.find(
        ({ ref }) => ref === cameraRef
      )?.roadPosition;
      if (!position) {
        throw new Error(
          `The practice town has no camera with ref ${cameraRef}. Run "npm run town:generate".`
        );
      }
      const path = followRoad(network, position, extent);
      const points = isReversed ? path.points.toReversed() : path.points;
      const destination = destinationName
        ? { name: destinationName, ...points[points.length - 1] }
        : undefined;
      return { ...summary, points, tunnels: path.tunnels, destination };
    }
  );
}
