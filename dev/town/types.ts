// The elements that the town is planned and generated from.

import type { Tags } from './osmPbfWriter';
import type { Point } from './plane';

/** A road, railway or waterway. Lines join where they have an equal vertex. */
export interface Line {
  points: Point[];
  tags: Tags;
}

export interface Area {
  outline: Point[];
  tags: Tags;
}

export interface Landmark {
  point: Point;
  tags: Tags;
}

export type Range = [min: number, max: number];

export interface DistrictStyle {
  landuse: string;
  limitKmh: number;
  streetSuffixes: string[];
  /** The minimum distance between parallel streets. */
  streetSpacingM: number;
  streetLengthM: Range;
  /** The largest angle by which streets deviate from the main roads' grid. */
  maxBendAngle: number;
  /** The probability that a street continues across a road that it meets. */
  crossingProbability: number;
  building: {
    type: string;
    widthM: Range;
    depthM: Range;
    gapM: Range;
    /** From the road's centreline to the building's front. */
    setbackM: Range;
  };
}

export interface District {
  outline: Point[];
  style: DistrictStyle;
}
