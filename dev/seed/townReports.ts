// The practice town's reports that OpenStreetMap has no tags for: temporary cameras,
// cameras in each moderation state, and events. None lies on a simulator drive.

import { getBearingDeg, roundBearing } from '@highbeam/shared';
import { CONTRIBUTOR_LOGINS } from '../testLogins';
import { locateOnRoad } from '../town/plan/mainRoads';
import { convertToLatLng, type Point } from '../town/plane';
import type { SeedCamera, SeedEvent } from './types';

const [COMMUTER_LOGIN, COURIER_LOGIN] = CONTRIBUTOR_LOGINS;

/** The report concerns traffic in the direction in which the road is planned. */
function locateOneWay(roadName: string, near: Point) {
  const { road, index } = locateOnRoad(roadName, near);
  const [position, next] = road.points
    .slice(index, index + 2)
    .map(convertToLatLng);
  return {
    ...position,
    directionDeg: roundBearing(getBearingDeg(position, next)),
  };
}

function locateBothWays(roadName: string, near: Point) {
  return { ...locateOneWay(roadName, near), directionDeg: null };
}

export const TOWN_CAMERAS: SeedCamera[] = [
  {
    request: {
      type: 'mobile',
      ...locateBothWays('Riverside Drive', [-420, -730]),
      limitKmh: 50,
      note: 'White van, parked under the trees',
    },
    netVotes: 3,
    owner: COMMUTER_LOGIN,
  },
  {
    request: {
      type: 'radar',
      ...locateOneWay('Hill Road', [-400, 450]),
      limitKmh: 50,
    },
    netVotes: 4,
    owner: COURIER_LOGIN,
  },
  {
    request: {
      type: 'radar',
      ...locateBothWays('Foundry Way', [1600, -1135]),
      limitKmh: 70,
    },
    netVotes: 2,
  },
  {
    request: {
      type: 'fixed',
      ...locateBothWays('Wool Quay', [560, -300]),
      limitKmh: 30,
      note: 'New pole by the river path',
    },
    netVotes: 1,
    owner: COMMUTER_LOGIN,
  },
  {
    request: {
      type: 'mobile',
      ...locateOneWay('Heron Avenue', [1150, 690]),
      limitKmh: 50,
    },
    netVotes: 0,
  },
  {
    request: {
      type: 'mobile',
      ...locateBothWays('Orchard Avenue', [-1180, 760]),
      limitKmh: 50,
    },
    netVotes: -3,
    problem: { kind: 'gone' },
  },
  {
    request: {
      type: 'radar',
      ...locateBothWays('Shore Road', [1400, 1650]),
      limitKmh: 60,
    },
    netVotes: -4,
    isHidden: true,
  },
  {
    request: {
      type: 'fixed',
      ...locateOneWay('Drovers Way', [-1450, -1090]),
      limitKmh: 50,
    },
    netVotes: 3,
    problem: { kind: 'wrong_limit', limitKmh: 70 },
  },
];

export const TOWN_EVENTS: SeedEvent[] = [
  {
    request: {
      type: 'police',
      ...locateBothWays('Southern Avenue', [-300, -1090]),
      note: 'Checkpoint near the school',
      ageS: 720,
    },
    netVotes: 2,
  },
  {
    request: {
      type: 'traffic',
      ...locateBothWays('High Street', [330, 30]),
      note: 'Queue back to the market',
      ageS: 240,
    },
    netVotes: 2,
  },
  {
    request: {
      type: 'crash',
      ...locateOneWay('Lake Road', [700, 650]),
      note: 'Two cars, one lane blocked',
      ageS: 1260,
    },
    netVotes: 3,
  },
  {
    request: {
      type: 'hazard',
      ...locateBothWays('Riverside Drive', [300, -775]),
      note: 'Fallen branch on the road',
      ageS: 2100,
    },
    netVotes: 1,
  },
];
