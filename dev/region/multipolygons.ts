// Assembles the member ways of a multipolygon relation into polygons.

import { polygonContains } from 'd3-polygon';
import type { OsmRelation } from '../../packages/server/src/services/region/osmReader';
import type { Extract, ExtractNode } from './extract';

type Ring = ExtractNode[];

export function isClosedRing(nodes: ExtractNode[]): boolean {
  return nodes.length >= 4 && nodes[0] === nodes.at(-1);
}

/** Joins lines end to end. A ring that the extract has cut open is dropped. */
function joinRings(lines: ExtractNode[][]): Ring[] {
  const unusedLines = new Set(lines);
  const rings = [];
  for (const firstLine of unusedLines) {
    unusedLines.delete(firstLine);
    const ring = [...firstLine];
    while (!isClosedRing(ring)) {
      const end = ring.at(-1);
      const next = [...unusedLines].find(
        line => line[0] === end || line.at(-1) === end
      );
      if (!next) break;
      unusedLines.delete(next);
      ring.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
    rings.push(ring);
  }
  return rings.filter(isClosedRing);
}

/** Returns one polygon for each outer ring: that ring, followed by its holes. */
export function assemblePolygons(
  relation: OsmRelation,
  extract: Extract
): Ring[][] {
  const listRings = (role: string) =>
    joinRings(
      relation.members
        .filter(member => member.type === 'way' && member.role === role)
        .flatMap(member => extract.waysById.get(member.ref) ?? [])
        .map(way => way.nodes)
    );
  const innerRings = listRings('inner');
  return listRings('outer').map(outerRing => {
    const outline = outerRing.map(({ lng, lat }): [number, number] => [
      lng,
      lat,
    ]);
    const holes = innerRings.filter(([node]) =>
      polygonContains(outline, [node.lng, node.lat])
    );
    return [outerRing, ...holes];
  });
}
