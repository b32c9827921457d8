// Encodes OpenStreetMap entities as an .osm.pbf file. The field numbers are those
// of the format's fileformat.proto and osmformat.proto.

import { deflateSync } from 'node:zlib';
import type { LatLng } from '@highbeam/shared';
import { PbfWriter } from 'pbf';

export type Tags = Record<string, string>;

interface Entity {
  id: number;
  tags?: Tags;
}
export interface NodeInput extends Entity, LatLng {}
export interface WayInput extends Entity {
  nodeIds: number[];
}
export interface RelationInput extends Entity {
  members: { type: keyof typeof MEMBER_TYPES; id: number; role: string }[];
}
export interface OsmData {
  nodes: NodeInput[];
  ways?: WayInput[];
  relations?: RelationInput[];
}

type InternString = (text: string) => number;

const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };
const MAX_ENTITIES_PER_BLOCK = 8000;
/** The format's default granularity is 100 nanodegrees. */
const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (message: PbfWriter) => void): Uint8Array {
  const message = new PbfWriter();
  writeFields(message);
  return message.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage(message => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage(message => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeHeaderBlock(): Buffer {
  const content = encodeMessage(message => {
    message.writeStringField(4, 'OsmSchema-V0.6');
    message.writeStringField(4, 'DenseNodes');
    message.writeStringField(5, 'Sort.Type_then_ID');
    message.writeStringField(16, 'highbeam');
  });
  return encodeFileBlock('OSMHeader', content);
}

function writeIdAndTags(
  message: PbfWriter,
  entity: Entity,
  internString: InternString
) {
  message.writeVarintField(1, entity.id);
  message.writePackedVarint(
    2,
    Object.keys(entity.tags ?? {}).map(internString)
  );
  message.writePackedVarint(
    3,
    Object.values(entity.tags ?? {}).map(internString)
  );
}

function writeNodes(
  group: PbfWriter,
  nodes: NodeInput[],
  internString: InternString
) {
  const encodeAxis = (axis: keyof LatLng) =>
    encodeDeltas(nodes.map(node => Math.round(node[axis] * UNITS_PER_DEGREE)));
  // String index 0 terminates the key-value pairs of each node.
  const tagIndexes = nodes.flatMap(({ tags = {} }) => [
    ...Object.entries(tags).flat().map(internString),
    0,
  ]);
  const denseNodes = encodeMessage(message => {
    message.writePackedSVarint(1, encodeDeltas(nodes.map(node => node.id)));
    message.writePackedSVarint(8, encodeAxis('lat'));
    message.writePackedSVarint(9, encodeAxis('lng'));
    message.writePackedVarint(10, tagIndexes);
  });
  group.writeBytesField(2, denseNodes);
}

function writeWays(
  group: PbfWriter,
  ways: WayInput[],
  internString: InternString
) {
  for (const way of ways) {
    const encodedWay = encodeMessage(message => {
      writeIdAndTags(message, way, internString);
      message.writePackedSVarint(8, encodeDeltas(way.nodeIds));
    });
    group.writeBytesField(3, encodedWay);
  }
}

function writeRelations(
  group: PbfWriter,
  relations: RelationInput[],
  internString: InternString
) {
  for (const relation of relations) {
    const roles = relation.members.map(member => internString(member.role));
    const ids = relation.members.map(member => member.id);
    const types = relation.members.map(member => MEMBER_TYPES[member.type]);
    const encodedRelation = encodeMessage(message => {
      writeIdAndTags(message, relation, internString);
      message.writePackedVarint(8, roles);
      message.writePackedSVarint(9, encodeDeltas(ids));
      message.writePackedVarint(10, types);
    });
    group.writeBytesField(4, encodedRelation);
  }
}

function encodeDataBlock(
  writeGroup: (group: PbfWriter, internString: InternString) => void
): Buffer {
  const stringIndexes = new Map([['', 0]]);
  const internString = (text: string) => {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  };
  const group = encodeMessage(message => writeGroup(message, internString));
  const stringTable = encodeMessage(message => {
    for (const text of stringIndexes.keys()) message.writeStringField(1, text);
  });
  const content = encodeMessage(message => {
    message.writeBytesField(1, stringTable);
    message.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', content);
}

function encodeDataBlocks<Item extends Entity>(
  entities: Item[],
  writeEntities: (
    group: PbfWriter,
    batch: Item[],
    internString: InternString
  ) => void
): Buffer[] {
  const sorted = entities.toSorted((first, second) => first.id - second.id);
  const blocks = [];
  for (let start = 0; start < sorted.length; start += MAX_ENTITIES_PER_BLOCK) {
    const batch = sorted.slice(start, start + MAX_ENTITIES_PER_BLOCK);
    blocks.push(
      encodeDataBlock((group, internString) =>
        writeEntities(group, batch, internString)
      )
    );
  }
  return blocks;
}

/** Returns the file's contents, with entities sorted by type and then by id. */
export function encodeOsmPbf({
  nodes,
  ways = [],
  relations = [],
}: OsmData): Buffer {
  return Buffer.concat([
    encodeHeaderBlock(),
    ...encodeDataBlocks(nodes, writeNodes),
    ...encodeDataBlocks(ways, writeWays),
    ...encodeDataBlocks(relations, writeRelations),
  ]);
}
