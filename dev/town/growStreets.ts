// Fills the districts with side streets. Each one starts on an existing road, so
// the network is connected by construction.

import type { Random } from '../random';
import {
  getTangentAngle,
  RIGHT_ANGLE,
  translatePoint,
  VERTEX_SPACING_M,
} from './plane';
import { findDistrictStyle } from './plan/districts';
import { RAILWAY } from './plan/landscape';
import { MAIN_ROADS } from './plan/mainRoads';
import { MOTORWAY } from './plan/motorway';
import { createPointIndex } from './pointIndex';
import { createStreetNamer } from './streetNames';
import { traceStreet, type NetworkVertex } from './traceStreet';
import type { Line, Range } from './types';

const DEAD_END_SUFFIXES = ['Close', 'Place', 'Court'];
/** The first pass lays out long streets far apart; later ones divide the blocks. */
const BRANCH_INTERVALS_M: Range[] = [
  [150, 260],
  [70, 150],
  [40, 90],
];
const STYLE_PROBE_M = 20;

function listVertices({ points }: Line, isBarrier: boolean): NetworkVertex[] {
  return points.map((point, index) => ({
    point,
    angle: getTangentAngle(points, index),
    isBarrier,
  }));
}

export function growStreets(random: Random): Line[] {
  const network = createPointIndex<NetworkVertex>();
  network.addItems(MAIN_ROADS.flatMap(road => listVertices(road, false)));
  network.addItems(
    [RAILWAY, ...MOTORWAY].flatMap(line => listVertices(line, true))
  );
  const pickStreetName = createStreetNamer(random);
  const roads = [...MAIN_ROADS];

  function addBranch({ points }: Line, index: number, turnAngle: number) {
    const angle = getTangentAngle(points, index) + turnAngle;
    const style = findDistrictStyle(
      translatePoint(points[index], angle, STYLE_PROBE_M)
    );
    const traced =
      style && traceStreet(network, points[index], angle, style, random);
    if (!traced) return;
    const street = {
      points: traced.points,
      tags: {
        highway: 'residential',
        name: pickStreetName(
          traced.isDeadEnd ? DEAD_END_SUFFIXES : style.streetSuffixes
        ),
        maxspeed: String(style.limitKmh),
      },
    };
    roads.push(street);
    network.addItems(listVertices(street, false));
  }

  for (const intervalM of BRANCH_INTERVALS_M) {
    const pickStride = () =>
      Math.round(random.nextFloat(...intervalM) / VERTEX_SPACING_M);
    // `roads` is a work queue: the streets appended to it get branches too.
    for (const road of roads) {
      for (
        let index = pickStride();
        index < road.points.length;
        index += pickStride()
      ) {
        addBranch(road, index, RIGHT_ANGLE);
        addBranch(road, index, -RIGHT_ANGLE);
      }
    }
  }
  return roads.slice(MAIN_ROADS.length);
}
