// The motorway south of the town: two carriageways, two diamond interchanges, the
// roads that pass under it and the road beside it. Traffic drives on the left.

import { parsePoints, traceCurve } from '../curves';
import type { Point } from '../plane';
import type { Line } from '../types';

const END_X = 4000;
const INTERCHANGE_X = 2200;
const CARRIAGEWAY_OFFSET_M = 10;
const RAMP_JUNCTION_OFFSET_M = 90;
const PARALLEL_ROAD_OFFSET_M = 80;

/** 1 is the eastbound carriageway, on the north side; -1 is the westbound one. */
const SIDES = [1, -1] as const;
type Side = (typeof SIDES)[number];

/** Returns the point `northOffsetM` north of the central reservation at `x`. */
export function getMotorwayPoint(x: number, northOffsetM = 0): Point {
  const centerY = -1750 + 3e-5 * x * x + 70 * Math.sin(x / 800);
  return [x, centerY + northOffsetM];
}

export const MOTORWAY_WEST_END = getMotorwayPoint(-END_X);
export const MOTORWAY_EAST_END = getMotorwayPoint(END_X);

function createCarriageway(side: Side): Line {
  const controlPoints = [];
  for (let x = -END_X; x <= END_X; x += 200) {
    const offsetM = Math.abs(x) === END_X ? 0 : CARRIAGEWAY_OFFSET_M;
    controlPoints.push(getMotorwayPoint(side * x, side * offsetM));
  }
  return {
    points: traceCurve(controlPoints),
    tags: {
      highway: 'motorway',
      name: 'Plains Motorway',
      ref: 'M7',
      maxspeed: '100',
      oneway: 'yes',
      lanes: '2',
    },
  };
}

function createRamps(interchangeX: number, side: Side): Line[] {
  // Each pair is a distance from the interchange and a lateral offset.
  const profile = [
    [0, RAMP_JUNCTION_OFFSET_M],
    [120, 66],
    [260, 26],
    [400, CARRIAGEWAY_OFFSET_M],
  ];
  const listControlPoints = (direction: number) =>
    profile.map(([distanceM, offsetM]) =>
      getMotorwayPoint(interchangeX + direction * distanceM, side * offsetM)
    );
  const exitRamp = listControlPoints(-side).toReversed();
  const entryRamp = listControlPoints(side);
  return [exitRamp, entryRamp].map(controlPoints => ({
    points: traceCurve(controlPoints),
    tags: { highway: 'motorway_link', maxspeed: '60', oneway: 'yes' },
  }));
}

/** Traces a road from the north, through both ramp junctions, to the south. */
function traceInterchangeRoad(
  north: string,
  x: number,
  south: string
): Point[] {
  return traceCurve([
    ...parsePoints(north),
    getMotorwayPoint(x, RAMP_JUNCTION_OFFSET_M),
    getMotorwayPoint(x, -RAMP_JUNCTION_OFFSET_M),
    ...parsePoints(south),
  ]);
}

export const CARRIAGEWAYS = SIDES.map(createCarriageway);
export const RAMPS = SIDES.flatMap(side => [
  ...createRamps(-INTERCHANGE_X, side),
  ...createRamps(INTERCHANGE_X, side),
]);
export const MOTORWAY = [...CARRIAGEWAYS, ...RAMPS];

export const UNDERPASS_ROADS: Line[] = [
  {
    points: traceInterchangeRoad(
      '-900,-1000 -1400,-1080 -1850,-1180 -2130,-1340',
      -INTERCHANGE_X,
      '-2130,-2050'
    ),
    tags: { highway: 'primary', name: 'Drovers Way', maxspeed: '70' },
  },
  {
    points: traceInterchangeRoad(
      '950,-1020 1400,-1120 1850,-1150 2130,-1290',
      INTERCHANGE_X,
      '2150,-2000'
    ),
    tags: { highway: 'primary', name: 'Foundry Way', maxspeed: '70' },
  },
  {
    points: traceCurve([
      [-90, -1130],
      [-70, -1400],
      getMotorwayPoint(0, PARALLEL_ROAD_OFFSET_M),
      ...parsePoints(
        '30,-1900 150,-2300 200,-2650 120,-3050 -150,-3500 -200,-4000'
      ),
    ]),
    tags: { highway: 'secondary', name: 'Oxley Road', maxspeed: '40' },
  },
];

export const PARALLEL_ROAD: Line = {
  points: traceCurve([
    [-1850, -1180],
    [-1720, -1520],
    ...[-1400, -1000, -500, 0, 500, 1000, 1400].map(x =>
      getMotorwayPoint(x, PARALLEL_ROAD_OFFSET_M)
    ),
    [1740, -1430],
    [1850, -1150],
  ]),
  tags: { highway: 'tertiary', name: 'Old Coach Road', maxspeed: '60' },
};
