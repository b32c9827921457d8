// Reads an .osm.pbf into memory, with the coordinates of each way resolved.

import { roundCoordinate, type LatLng } from '@highbeam/shared';
import { RegionImportError } from '../../packages/server/src/services/region/errors';
import {
  readOsmElements,
  type OsmRelation,
} from '../../packages/server/src/services/region/osmReader';

export type Tags = Partial<Record<string, string>>;

export interface ExtractNode extends LatLng {
  id: number;
  tags: Tags;
}

export interface ExtractWay {
  nodes: ExtractNode[];
  tags: Tags;
}

export interface Extract {
  nodesById: Map<number, ExtractNode>;
  taggedNodes: ExtractNode[];
  waysById: Map<number, ExtractWay>;
  relations: OsmRelation[];
}

/** The browser loads the base map whole; this many nodes are about 20 MB of .osm.pbf. */
const MAX_NODE_COUNT = 3_000_000;
const NO_TAGS: Tags = {};

/** Members of a way that the extract has cut off are left out. */
export async function readExtract(osmPbfPath: string): Promise<Extract> {
  const extract: Extract = {
    nodesById: new Map(),
    taggedNodes: [],
    waysById: new Map(),
    relations: [],
  };
  for await (const elements of readOsmElements(osmPbfPath)) {
    for (const element of elements) {
      const { id, tags = NO_TAGS } = element;
      if (element.type === 'node') {
        const node = {
          id,
          lat: roundCoordinate(element.lat),
          lng: roundCoordinate(element.lon),
          tags,
        };
        extract.nodesById.set(id, node);
        if (element.tags) extract.taggedNodes.push(node);
      } else if (element.type === 'way') {
        const nodes = element.refs.flatMap(
          ref => extract.nodesById.get(ref) ?? []
        );
        if (nodes.length >= 2) extract.waysById.set(id, { nodes, tags });
      } else {
        extract.relations.push(element);
      }
    }
    if (extract.nodesById.size > MAX_NODE_COUNT) {
      throw new RegionImportError(
        `${osmPbfPath} has more than ${MAX_NODE_COUNT} nodes, which is more than the preview can draw. Use an extract of one city or district.`
      );
    }
  }
  return extract;
}
