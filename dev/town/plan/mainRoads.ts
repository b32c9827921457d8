// The planned roads, from which the side streets grow. Two roads form a junction
// where they have an equal control point.

import { parsePoints, traceCurve } from '../curves';
import type { Tags } from '../osmPbfWriter';
import { findNearestIndex, offsetLine, sliceLine, type Point } from '../plane';
import type { Line } from '../types';
import { RIVER } from './landscape';
import {
  MOTORWAY,
  MOTORWAY_EAST_END,
  MOTORWAY_WEST_END,
  PARALLEL_ROAD,
  UNDERPASS_ROADS,
} from './motorway';

const QUAY_OFFSET_M = 80;
const QUAY_VERTEX_STRIDE = 20;

function createRoads(
  tags: Tags,
  controlPointsByName: Record<string, string | Point[]>
): Line[] {
  return Object.entries(controlPointsByName).map(([name, controlPoints]) => ({
    points: traceCurve(controlPoints),
    tags: { ...tags, name },
  }));
}

const TOWN_ROADS = [
  ...createRoads(
    { highway: 'primary', maxspeed: '50' },
    {
      'Bridge Street': '-90,-1130 -60,-820 -38,-440 -30,-290',
      'Station Road': '30,340 70,520 110,760 220,1180',
      'Westgate Road': '-400,40 -760,70 -1280,190 -1700,230 -2050,330',
      'Harvest Road': '410,20 800,90 1330,80 1750,170 2100,150',
      'North Rampart':
        '-400,40 -365,150 -250,290 -150,325 30,340 210,318 300,270 410,20',
      'South Rampart':
        '410,20 405,-90 330,-185 170,-250 -30,-290 -200,-262 -300,-190 -400,40',
      'Southern Avenue': '-900,-1000 -520,-1040 -90,-1130 450,-1060 950,-1020',
    }
  ),
  ...createRoads(
    { highway: 'secondary', maxspeed: '50' },
    {
      'Ferry Road': '-900,-1000 -1010,-740 -1130,-400 -1230,-120 -1280,190',
      'Orchard Avenue': '-1280,190 -1270,520 -1120,850 -780,1060',
      'College Avenue': '-780,1060 -300,1190 220,1180 620,1090 960,900',
      'Heron Avenue': '960,900 1180,640 1300,380 1330,80',
      'Weir Road': '1330,80 1280,-230 1050,-600 950,-1020',
      'Hill Road': '-250,290 -420,480 -560,760 -780,1060 -900,1420 -880,1700',
      'Lake Road': '300,270 520,430 720,680 960,900 1250,1230',
    }
  ),
  ...createRoads(
    { highway: 'tertiary', maxspeed: '30' },
    {
      'High Street': '-400,40 -210,5 0,0 200,35 410,20',
      'Market Street': '-30,-290 -28,-140 0,0 5,170 30,340',
    }
  ),
  ...createRoads(
    { highway: 'tertiary', maxspeed: '50' },
    {
      'Riverside Drive':
        '-1010,-740 -760,-640 -430,-730 -60,-820 350,-760 700,-630 1050,-600',
    }
  ),
];

/** Traces a street along the river bank, from one bridge road to the next. */
function traceQuay(leftOffsetM: number, from: Point, to: Point): Point[] {
  const roadPoints = TOWN_ROADS.flatMap(road => road.points);
  const [start, end] = [from, to].map(
    near => roadPoints[findNearestIndex(roadPoints, near)]
  );
  const bank = sliceLine(offsetLine(RIVER.points, leftOffsetM), start, end);
  const bankPoints = bank
    .filter((_, index) => index % QUAY_VERTEX_STRIDE === 0)
    .slice(1, -1);
  return [start, ...bankPoints, end];
}

const BOUNDARY_STREETS = createRoads(
  { highway: 'unclassified', maxspeed: '30' },
  {
    'Wool Quay': traceQuay(QUAY_OFFSET_M, [-40, -460], [1200, -360]),
    'Ferry Quay': traceQuay(-QUAY_OFFSET_M, [-1070, -590], [-50, -620]),
    'Jubilee Parade':
      '-1230,-120 -1140,-113 -900,-134 -615,-140 -460,-233 -380,-345 -200,-425 -38,-440',
  }
);

const COUNTRY_ROADS = [
  ...createRoads(
    { highway: 'primary', maxspeed: '80' },
    {
      'West Plains Road': [
        ...parsePoints('-2050,330 -2600,380 -3050,230 -3500,-250 -3850,-650'),
        MOTORWAY_WEST_END,
      ],
      'East Plains Road': [
        ...parsePoints('2100,150 2700,90 3300,-80 3680,-480 3900,-900'),
        MOTORWAY_EAST_END,
      ],
      'Tunnel Road': '220,1180 340,1520 420,1900',
      'Summit Road': '440,2900 380,3150 100,3300 -300,3220',
    }
  ),
  ...createRoads(
    { highway: 'primary', maxspeed: '80', tunnel: 'yes', layer: '-1' },
    {
      'Kestrel Tunnel': '420,1900 470,2400 440,2900',
    }
  ),
  ...createRoads(
    { highway: 'secondary', maxspeed: '40' },
    {
      'Kestrel Pass': `-880,1700 -840,1830 -720,1885 -560,1915 -535,1942 -562,1965
      -760,1962 -940,1990 -965,2017 -938,2040 -770,2036 -600,2068 -576,2095
      -603,2117 -750,2112 -900,2140 -924,2167 -897,2190 -780,2188 -650,2215
      -627,2243 -654,2266 -780,2275 -890,2380 -900,2600`,
      'Beacon Street': '-900,2600 -850,2830 -680,3040 -300,3220',
    }
  ),
  ...createRoads(
    { highway: 'tertiary', maxspeed: '60' },
    {
      'Shore Road':
        '1250,1230 1400,1650 1750,2020 2350,2050 2800,1600 2830,900 2700,90',
      'Barley Road': '-2130,-2050 -1750,-2420 -1000,-2520 -300,-2680 200,-2650',
      'Dairy Road': '200,-2650 700,-2560 1300,-2580 1900,-2350 2150,-2000',
      'Quarry Road':
        '-680,3040 -1100,3200 -1800,2900 -2250,2100 -2350,1300 -2560,800 -2600,380',
    }
  ),
  ...createRoads(
    { highway: 'trunk', maxspeed: '100' },
    {
      'Foothills Highway': [
        MOTORWAY_WEST_END,
        ...parsePoints('-4600,-1100 -5200,-1130'),
      ],
      'Coast Highway': [
        MOTORWAY_EAST_END,
        ...parsePoints('4600,-1260 5200,-1330'),
      ],
    }
  ),
  ...createRoads(
    { highway: 'unclassified', maxspeed: '60' },
    {
      'Shearers Lane': '-2350,1300 -1900,1330 -1500,1120 -1120,850',
      'Tussock Lane': '-2250,2100 -3000,2230 -3800,2130 -5200,2500',
      'Covert Lane': '-3500,-250 -3050,-700 -2450,-830 -2130,-1340',
      'Piper Lane': '2130,-1290 2650,-1020 3350,-1050 3900,-900',
      'Windmill Lane': '2800,1600 3500,1750 4300,1620 5200,1900',
      'Longacre Lane': '-1750,-2420 -2500,-2800 -3600,-2750 -5200,-3200',
      'Creamery Lane': '1900,-2350 2700,-2600 3900,-2500 5200,-2900',
    }
  ),
];

/** Every planned road but the motorway, which side streets cannot join. */
export const MAIN_ROADS: Line[] = [
  ...TOWN_ROADS,
  ...BOUNDARY_STREETS,
  ...COUNTRY_ROADS,
  ...UNDERPASS_ROADS,
  PARALLEL_ROAD,
];

/** Finds the vertex nearest to `near`; on the motorway, an eastbound vertex. */
export function locateOnRoad(roadName: string, near: Point) {
  const road = [...MAIN_ROADS, ...MOTORWAY].find(
    ({ tags }) => tags.name === roadName
  );
  if (!road) throw new Error(`The town plan has no road named "${roadName}".`);
  return { road, index: findNearestIndex(road.points, near) };
}
