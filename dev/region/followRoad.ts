// Traces a drive along one road, backwards and forwards from a position on it.

import {
  getAngleDifferenceDeg,
  movePoint,
  roundPosition,
} from '@highbeam/shared';
import { isTunnel } from './featureClasses';
import type { RoadEdge, RoadNetwork, RoadPosition } from './roadNetwork';
import type { DriveStretch, SimulatorDrive } from './types';

export interface DriveExtent {
  beforeM: number;
  afterM: number;
}

const NAME_CHANGE_PENALTY_DEG = 30;
const CLASS_CHANGE_PENALTY_DEG = 30;
const MAX_TURN_DEG = 120;

/** A lower cost means that `next` is more likely the continuation of `road`. */
function getTurnCost(
  road: RoadEdge,
  current: RoadEdge,
  next: RoadEdge
): number {
  return (
    getAngleDifferenceDeg(current.bearingDeg, next.bearingDeg) +
    (road.tags.name === next.tags.name ? 0 : NAME_CHANGE_PENALTY_DEG) +
    (road.tags.highway === next.tags.highway ? 0 : CLASS_CHANGE_PENALTY_DEG)
  );
}

/**
 * Lists edges beyond the `end` node of `start` until they cover `distanceM` or the
 * road ends. `excessM` is how far they reach past `distanceM`.
 */
function extendRoad(
  network: RoadNetwork,
  start: RoadEdge,
  end: 'from' | 'to',
  distanceM: number
) {
  const visitedNodes = new Set([start.from, start.to]);
  const edges: RoadEdge[] = [];
  let remainingM = distanceM;
  while (remainingM > 0) {
    const current = edges.at(-1) ?? start;
    const next = network
      .listEdgesAt(current[end])
      .filter(
        edge =>
          !visitedNodes.has(edge[end]) &&
          getAngleDifferenceDeg(current.bearingDeg, edge.bearingDeg) <
            MAX_TURN_DEG
      )
      .sort(
        (first, second) =>
          getTurnCost(start, current, first) -
          getTurnCost(start, current, second)
      )
      .at(0);
    if (!next) break;
    edges.push(next);
    visitedNodes.add(next[end]);
    remainingM -= next.lengthM;
  }
  return { edges, excessM: Math.max(0, -remainingM) };
}

function listTunnels(edges: RoadEdge[], startOffsetM: number): DriveStretch[] {
  const tunnels: DriveStretch[] = [];
  let startM = -startOffsetM;
  for (const edge of edges) {
    const endM = startM + edge.lengthM;
    if (isTunnel(edge.tags)) {
      const previous = tunnels.at(-1);
      if (previous?.endM === startM) previous.endM = endM;
      else tunnels.push({ startM: Math.max(0, startM), endM });
    }
    startM = endM;
  }
  return tunnels;
}

/** The drive obeys one-way roads, and is shorter than `extent` where the road ends. */
export function followRoad(
  network: RoadNetwork,
  { edge, offsetM }: RoadPosition,
  extent: DriveExtent
): Pick<SimulatorDrive, 'points' | 'tunnels'> {
  const before = extendRoad(network, edge, 'from', extent.beforeM - offsetM);
  const after = extendRoad(
    network,
    edge,
    'to',
    extent.afterM - (edge.lengthM - offsetM)
  );
  const edges = [...before.edges.toReversed(), edge, ...after.edges];
  const [first, last] = [edges[0], edges[edges.length - 1]];
  const points = [
    movePoint(first.from, first.bearingDeg, before.excessM),
    ...edges.slice(1).map(({ from }) => from),
    movePoint(last.from, last.bearingDeg, last.lengthM - after.excessM),
  ];
  return {
    points: points.map(point => roundPosition(point)),
    tunnels: listTunnels(edges, before.excessM),
  };
}
