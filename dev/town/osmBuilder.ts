// Collects the town's elements as OpenStreetMap entities with sequential ids.

import type {
  NodeInput,
  OsmData,
  RelationInput,
  Tags,
  WayInput,
} from './osmPbfWriter';
import { convertToLatLng, simplifyLine, type Point } from './plane';
import type { Area, Line } from './types';

const LINE_TOLERANCE_M = 0.3;

export interface OsmBuilder {
  /** Returns the node's id. Equal points share one node. */
  addNode(point: Point, tags?: Tags): number;
  /** Simplifies the lines, keeping their junctions and every node added before. */
  addLines(lines: Line[]): void;
  addArea(area: Area): void;
  addRelation(members: RelationInput['members'], tags: Tags): void;
  getData(): Required<OsmData>;
}

function getPointKey([x, y]: Point): string {
  return `${Math.round(x * 100)},${Math.round(y * 100)}`;
}

export function createOsmBuilder(): OsmBuilder {
  const nodesByKey = new Map<string, NodeInput>();
  const ways: WayInput[] = [];
  const relations: RelationInput[] = [];

  function addNode(point: Point, tags?: Tags): number {
    const key = getPointKey(point);
    const node = nodesByKey.get(key) ?? {
      id: nodesByKey.size + 1,
      ...convertToLatLng(point),
    };
    nodesByKey.set(key, { ...node, tags: { ...node.tags, ...tags } });
    return node.id;
  }

  function addWay(points: Point[], tags: Tags) {
    ways.push({
      id: ways.length + 1,
      nodeIds: points.map(point => addNode(point)),
      tags,
    });
  }

  function addJunctionNodes(lines: Line[]) {
    const visitedKeys = new Set<string>();
    for (const point of lines.flatMap(line => line.points)) {
      if (visitedKeys.has(getPointKey(point))) addNode(point);
      visitedKeys.add(getPointKey(point));
    }
  }

  function simplifyBetweenNodes(points: Point[]): Point[] {
    const keptPoints = [points[0]];
    let startIndex = 0;
    for (let index = 1; index < points.length; index += 1) {
      if (
        index < points.length - 1 &&
        !nodesByKey.has(getPointKey(points[index]))
      )
        continue;
      keptPoints.push(
        ...simplifyLine(
          points.slice(startIndex, index + 1),
          LINE_TOLERANCE_M
        ).slice(1)
      );
      startIndex = index;
    }
    return keptPoints;
  }

  return {
    addNode,
    addLines(lines) {
      addJunctionNodes(lines);
      for (const line of lines)
        addWay(simplifyBetweenNodes(line.points), line.tags);
    },
    addArea({ outline, tags }) {
      addWay(simplifyLine([...outline, outline[0]], LINE_TOLERANCE_M), tags);
    },
    addRelation(members, tags) {
      relations.push({ id: relations.length + 1, members, tags });
    },
    getData: () => ({ nodes: [...nodesByKey.values()], ways, relations }),
  };
}
