// The town's river, lake, woods, large parks, footpaths and railway.

import { traceCurve, traceOutline } from '../curves';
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

/** Displaces a smooth outline by a few sine waves, which gives a natural edge. */
function roughenOutline(outline: Point[], amplitudeM: number): Point[] {
  const getShiftM = (phaseM: number) =>
    amplitudeM *
    (Math.sin(phaseM / 97) +
      Math.sin(phaseM / 41) / 2 +
      Math.sin(phaseM / 17) / 6);
  return outline.map(([x, y]) => [
    x + getShiftM(y + x / 3),
    y + getShiftM(x - y / 3),
  ]);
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
      '1900,2180 2500,2150 2950,1650 3050,1100 3600,1300 3550,2200 2700,2750',
    'Fox Covert': '-3300,-650 -2750,-500 -2300,-650 -2400,-1100 -3050,-1180',
    'Badger Copse': '-1500,-2000 -800,-1980 -400,-2200 -750,-2400 -1400,-2320',
    'Long Spinney': '650,-1950 1400,-1830 1850,-1950 1500,-2300 850,-2270',
    'Piper Wood': '2650,-750 3250,-760 3650,-950 3200,-1250 2700,-1200',
  }),
  {
    outline: traceRibbon(RIVER_IN_TOWN, 72),
    tags: { leisure: 'park', name: 'River Wren Reserve' },
  },
  ...createAreas({ leisure: 'park' }, 0, {
    'Jubilee Park':
      '-1080,-400 -1130,-180 -900,-90 -620,-130 -440,-260 -450,-420 -800,-370',
    'Weir Meadows': '330,-500 400,-700 700,-605 980,-570 1040,-430 720,-350',
  }),
  {
    outline: traceRibbon(RIVER.points, RIVER_HALF_WIDTH_M),
    tags: { natural: 'water', water: 'river' },
  },
  ...createAreas({ natural: 'water', water: 'lake' }, 20, {
    Glasswater:
      '1480,1250 1560,1620 1850,1880 2300,1890 2620,1580 2560,1250 2230,1090 1900,1180 1660,1090',
  }),
  ...createAreas({ natural: 'water', water: 'pond' }, 5, {
    'Swan Pond': '-930,-240 -860,-180 -740,-195 -690,-245 -790,-255 -870,-285',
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
];
