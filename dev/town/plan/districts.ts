// The built-up districts, and how streets and buildings are laid out in each.

import { polygonContains } from 'd3-polygon';
import { roughenOutline, traceOutline } from '../curves';
import { simplifyLine, type Point } from '../plane';
import type { District, DistrictStyle } from '../types';
import { OPEN_AREAS } from './landscape';

const OUTLINE_TOLERANCE_M = 3;

const OLD_CENTRE: DistrictStyle = {
  landuse: 'retail',
  limitKmh: 30,
  streetSuffixes: ['Lane', 'Row', 'Street'],
  streetSpacingM: 52,
  streetLengthM: [200, 500],
  maxBendAngle: 0.2,
  crossingProbability: 0.55,
  building: {
    type: 'yes',
    widthM: [10, 22],
    depthM: [13, 21],
    gapM: [1, 2],
    setbackM: [7.5, 8.5],
  },
};

const TERRACES: DistrictStyle = {
  landuse: 'residential',
  limitKmh: 50,
  streetSuffixes: ['Street', 'Terrace', 'Road'],
  streetSpacingM: 66,
  streetLengthM: [350, 900],
  maxBendAngle: 0.05,
  crossingProbability: 0.8,
  building: {
    type: 'terrace',
    widthM: [16, 38],
    depthM: [10, 14],
    gapM: [3, 7],
    setbackM: [10, 11],
  },
};

const SUBURB: DistrictStyle = {
  landuse: 'residential',
  limitKmh: 40,
  streetSuffixes: ['Drive', 'Crescent', 'Grove', 'Way'],
  streetSpacingM: 76,
  streetLengthM: [200, 750],
  maxBendAngle: 0.45,
  crossingProbability: 0.4,
  building: {
    type: 'house',
    widthM: [12, 18],
    depthM: [9, 14],
    gapM: [6, 12],
    setbackM: [12, 16],
  },
};

const INDUSTRIAL_ESTATE: DistrictStyle = {
  landuse: 'industrial',
  limitKmh: 50,
  streetSuffixes: ['Road', 'Way'],
  streetSpacingM: 135,
  streetLengthM: [300, 800],
  maxBendAngle: 0,
  crossingProbability: 0.6,
  building: {
    type: 'industrial',
    widthM: [35, 80],
    depthM: [26, 46],
    gapM: [12, 24],
    setbackM: [15, 20],
  },
};

const VILLAGE: DistrictStyle = {
  ...SUBURB,
  streetSpacingM: 105,
  streetLengthM: [120, 420],
  crossingProbability: 0.1,
};

function createDistrict(
  style: DistrictStyle,
  controlPoints: string,
  roughnessM = 0
): District {
  const outline = roughenOutline(traceOutline(controlPoints), roughnessM);
  return { style, outline: simplifyLine(outline, OUTLINE_TOLERANCE_M) };
}

/** Where districts overlap, the first one listed applies. */
export const DISTRICTS: District[] = [
  createDistrict(
    OLD_CENTRE,
    '-400,40 -250,290 30,340 300,270 410,20 270,-220 -30,-290 -290,-200'
  ),
  createDistrict(
    INDUSTRIAL_ESTATE,
    '1040,-800 1450,-860 2000,-880 2060,-1200 1750,-1480 1000,-1630 860,-1300'
  ),
  createDistrict(
    TERRACES,
    '-820,100 -600,560 100,620 750,480 900,0 600,-450 450,-1000 -100,-1130 -520,-950 -550,-350'
  ),
  createDistrict(
    SUBURB,
    `-2200,200 -2150,520 -1650,620 -1600,1180 -1150,1200 -950,1580 -450,1450
    -50,1400 350,1700 750,1300 1250,1500 1450,1000 1500,560 2100,400 2150,-50
    1750,-220 1700,-600 1300,-600 950,-1100 750,-1380 300,-1400 0,-1640
    -600,-1600 -950,-1330 -1700,-1380 -1800,-1000 -1450,-750 -1650,-350 -1620,-50`,
    22
  ),
  createDistrict(
    VILLAGE,
    '-1080,2720 -1050,3000 -1200,3280 -750,3330 -250,3420 -220,3080 -560,2900 -720,2640',
    16
  ),
  createDistrict(
    VILLAGE,
    '-500,-2560 -80,-2480 60,-2200 380,-2380 850,-2420 800,-2740 400,-2830 180,-3150 -80,-2880 -450,-2820',
    16
  ),
];

const OPEN_OUTLINES = OPEN_AREAS.map(area =>
  simplifyLine(area.outline, OUTLINE_TOLERANCE_M)
);

/** Returns the style to build in at `point`, or null where nothing is built. */
export function findDistrictStyle(point: Point): DistrictStyle | null {
  const district = DISTRICTS.find(({ outline }) =>
    polygonContains(outline, point)
  );
  if (!district) return null;
  return OPEN_OUTLINES.some(outline => polygonContains(outline, point))
    ? null
    : district.style;
}
