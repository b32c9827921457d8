// The built-up districts, and how streets and buildings are laid out in each.

import { polygonContains } from 'd3-polygon';
import { traceOutline } from '../curves';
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

function createDistrict(style: DistrictStyle, controlPoints: string): District {
  return {
    style,
    outline: simplifyLine(traceOutline(controlPoints), OUTLINE_TOLERANCE_M),
  };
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
    `-1950,250 -1750,800 -1400,1250 -850,1520 -200,1560 450,1560 1100,1400
    1500,950 1950,650 2050,100 1850,-420 1300,-600 950,-1100 750,-1520 0,-1560
    -800,-1560 -1500,-1350 -1700,-900 -1800,-300`
  ),
  createDistrict(
    SUBURB,
    '-1150,2850 -1100,3250 -700,3400 -320,3300 -400,2900 -800,2680'
  ),
  createDistrict(
    SUBURB,
    '-300,-2600 0,-2330 450,-2330 720,-2600 450,-2950 0,-3020'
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
