// The permanent cameras that the town's extract contains.

import type { Point } from '../plane';
import { getMotorwayPoint } from './motorway';

export interface CameraSite {
  roadName: string;
  /** An `enforcement` value of OpenStreetMap. Without it, both directions are checked. */
  enforcement?: 'maxspeed' | 'average_speed' | 'traffic_signals';
  /** Approximate positions by the cameras' `ref` tags, in the road's direction. */
  devices: Record<string, Point>;
}

export const CAMERA_REFS = {
  bridgeStreet: 'WF1',
  harvestRoad: 'WF2',
  sectionEntry: 'WF3',
  sectionExit: 'WF4',
  underpass: 'WF5',
  tunnel: 'WF6',
  hairpins: 'WF7',
  stationRoad: 'WF8',
  westgateRoad: 'WF9',
  collegeAvenue: 'WF10',
  southernAvenue: 'WF11',
} as const;

export const CAMERA_SITES: CameraSite[] = [
  {
    roadName: 'Bridge Street',
    enforcement: 'maxspeed',
    devices: { [CAMERA_REFS.bridgeStreet]: [-32, -350] },
  },
  {
    roadName: 'Harvest Road',
    devices: { [CAMERA_REFS.harvestRoad]: [1050, 90] },
  },
  {
    roadName: 'Plains Motorway',
    enforcement: 'average_speed',
    devices: {
      [CAMERA_REFS.sectionEntry]: getMotorwayPoint(-1000),
      [CAMERA_REFS.sectionExit]: getMotorwayPoint(1000),
    },
  },
  {
    roadName: 'Oxley Road',
    enforcement: 'maxspeed',
    devices: { [CAMERA_REFS.underpass]: getMotorwayPoint(0, 30) },
  },
  {
    roadName: 'Kestrel Tunnel',
    devices: { [CAMERA_REFS.tunnel]: [465, 2600] },
  },
  {
    roadName: 'Kestrel Pass',
    enforcement: 'maxspeed',
    devices: { [CAMERA_REFS.hairpins]: [-770, 2036] },
  },
  {
    roadName: 'Station Road',
    enforcement: 'traffic_signals',
    devices: { [CAMERA_REFS.stationRoad]: [210, 1145] },
  },
  {
    roadName: 'Westgate Road',
    devices: { [CAMERA_REFS.westgateRoad]: [-700, 62] },
  },
  {
    roadName: 'College Avenue',
    devices: { [CAMERA_REFS.collegeAvenue]: [-380, 1180] },
  },
  {
    roadName: 'Southern Avenue',
    enforcement: 'traffic_signals',
    devices: { [CAMERA_REFS.southernAvenue]: [915, -1022] },
  },
];
