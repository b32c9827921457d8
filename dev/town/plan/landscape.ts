// The town's river, lake, woods, large parks, footpaths and railway.

import { roughenOutline, traceCurve, traceOutline } from '../curves';
import type { Tags } from '../osmPbfWriter';
import { offsetLine, sliceLine, type Point } from '../plane';
import type { Area, Line } from '../types';

export const RIVER_HALF_WIDTH_M = 26;

export const RIVER: Line = {
  points:
    traceCurve(`-5200,420 -4500,520 -3900,180 -3300,20 -2800,-280 -2250,-230
    -1750,-600 -1300,-590 -800,-390 -420,-450 -40,-540 350,-480 720,-330 1100,-410
    1450,-700 1950,-740 2500,-450 3150,-590 3900,-260 4600,-380 5200,-150`),
  tags: { waterway: 'river', name: 'River Wren' },
};

export const STREAM: Line = {
  points: traceCurve(
    '2230,1130 2330,900 2260,620 2380,330 2340,20 2470,-220 2500,-450'
  ),
  tags: { waterway: 'stream', name: 'Glass Brook' },
};

export const RAILWAY: Line = {
  points: traceCurve(
    '-5200,1500 -3600,1150 -2200,760 -1000,600 100,620 1100,500 2200,480 3600,750 5200,900'
  ),
  tags: { railway: 'rail', name: 'Plains Line', usage: 'main' },
};

function traceRibbon(centerline: Point[], halfWidthM: number): Point[] {
  return [
    ...offsetLine(centerline, halfWidthM),
    ...offsetLine(centerline, -halfWidthM).toReversed(),
  ];
}

function createAreas(
  tags: Tags,
  roughnessM: number,
  controlPointsByName: Record<string, string>
): Area[] {
  return Object.entries(controlPointsByName).map(([name, controlPoints]) => ({
    outline: roughenOutline(traceOutline(controlPoints), roughnessM),
    tags: { ...tags, name },
  }));
}

const RIVER_IN_TOWN = sliceLine(RIVER.points, [-2250, -230], [2500, -450]);

/** Areas that hold neither side streets nor buildings. */
export const OPEN_AREAS: Area[] = [
  ...createAreas({ natural: 'wood' }, 34, {
    'Kestrel Forest': `-2050,1900 -1400,1680 -600,1760 100,1850 800,1830 1250,2150
      1500,2800 1000,3250 560,2900 0,2850 -450,2560 -1200,2520 -1800,2600`,
    'Glasswater Wood':
      '1560,1900 2000,1700 2500,1450 2750,1150 3300,1250 3250,1900 2700,2500 1900,2400',
  }),
  {
    outline: traceRibbon(RIVER_IN_TOWN, 72),
    tags: { leisure: 'park', name: 'River Wren Reserve' },
  },
  ...createAreas({ leisure: 'park' }, 0, {
    'Jubilee Park':
      '-1110,-430 -1175,-230 -1205,-135 -1140,-125 -900,-145 -620,-150 -470,-240 -385,-352 -200,-433 -70,-455 -200,-480 -420,-450 -800,-380',
    'Weir Meadows':
      '300,-500 310,-720 360,-745 700,-618 980,-585 1040,-545 1090,-430 720,-350',
  }),
  {
    outline: traceRibbon(RIVER.points, RIVER_HALF_WIDTH_M),
    tags: { natural: 'water', water: 'river' },
  },
  ...createAreas({ natural: 'water', water: 'lake' }, 20, {
    Glasswater:
      '1500,1230 1580,1560 1850,1850 2250,1900 2600,1640 2420,1480 2420,1230 2230,1060 2020,1300 1800,1280 1640,1100',
  }),
  ...createAreas({ natural: 'water', water: 'pond' }, 5, {
    'Swan Pond': '-960,-270 -880,-220 -740,-225 -670,-275 -790,-280 -890,-315',
  }),
];

export const FOOTPATHS: Line[] = [
  {
    points: offsetLine(RIVER_IN_TOWN, 42),
    tags: { highway: 'footway', name: 'North Bank Walk' },
  },
  {
    points: offsetLine(RIVER_IN_TOWN, -42),
    tags: { highway: 'footway', name: 'South Bank Walk' },
  },
  ...[
    '-1150,-120 -1050,-210 -880,-185 -700,-195 -590,-280 -560,-377',
    '-1050,-210 -1030,-310 -930,-350 -800,-345',
    '-590,-280 -530,-255 -475,-232',
    '360,-745 440,-620 620,-540 720,-375',
    '980,-585 850,-500 620,-540',
  ].map(controlPoints => ({
    points: traceCurve(controlPoints),
    tags: { highway: 'footway' },
  })),
];
