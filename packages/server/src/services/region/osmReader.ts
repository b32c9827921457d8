// Streams the elements of an .osm.pbf file, one block at a time.
// Block framing is read here because the parser's own stream throws uncaught
// exceptions on truncated or corrupt input.

import { open, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { createUnreadableFileError, RegionImportError } from './errors';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

interface OsmFile {
  path: string;
  handle: FileHandle;
  sizeBytes: number;
}

// Sizes and field numbers are those of the format's fileformat.proto.
const LENGTH_PREFIX_BYTES = 4;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const HEADER_FIELDS = { type: 1, dataSize: 3 };
const BLOB_FIELDS = { raw: 1, zlibData: 3 };
/** The encoded `type` field that follows the first length prefix. */
const FILE_SIGNATURE = Buffer.from('\n\tOSMHeader');

const CONVERT_COMMAND = '"osmium cat FILE -o region.osm.pbf"';

async function readBytes(file: OsmFile, offset: number, length: number) {
  if (length > MAX_BLOCK_BYTES) {
    throw new Error(`length ${length} exceeds ${MAX_BLOCK_BYTES}`);
  }
  const buffer = Buffer.allocUnsafe(length);
  const { bytesRead } = await file.handle.read(buffer, 0, length, offset);
  if (bytesRead < length) {
    throw new RegionImportError(
      `${file.path} is truncated: it ends inside a block, at byte ${file.sizeBytes}. Download it again.`
    );
  }
  return buffer;
}

async function validateSignature(file: OsmFile): Promise<void> {
  if (file.sizeBytes === 0) {
    throw new RegionImportError(`${file.path} is empty.`);
  }
  const signature = Buffer.alloc(FILE_SIGNATURE.length);
  await file.handle.read(signature, 0, signature.length, LENGTH_PREFIX_BYTES);
  if (!signature.equals(FILE_SIGNATURE)) {
    throw new RegionImportError(
      `${file.path} is not an .osm.pbf file. Convert other OpenStreetMap formats with ${CONVERT_COMMAND}.`
    );
  }
}

function decodeBlockHeader(bytes: Buffer) {
  return new PbfReader(bytes).readFields(
    (field, header, reader) => {
      if (field === HEADER_FIELDS.type) header.type = reader.readString();
      if (field === HEADER_FIELDS.dataSize) header.size = reader.readVarint();
    },
    { type: '', size: 0 }
  );
}

function decompressBlob(file: OsmFile, bytes: Buffer): Buffer {
  const { data } = new PbfReader(bytes).readFields<{ data?: Buffer }>(
    (field, blob, reader) => {
      if (field === BLOB_FIELDS.raw) {
        blob.data = Buffer.from(reader.readBytes());
      } else if (field === BLOB_FIELDS.zlibData) {
        blob.data = inflateSync(reader.readBytes(), {
          maxOutputLength: MAX_BLOCK_BYTES,
        });
      }
    },
    {}
  );
  if (!data) {
    throw new RegionImportError(
      `${file.path} is not compressed with zlib. Convert it with ${CONVERT_COMMAND}.`
    );
  }
  return data;
}

async function readBlock(file: OsmFile, offset: number) {
  try {
    const prefix = await readBytes(file, offset, LENGTH_PREFIX_BYTES);
    const headerOffset = offset + LENGTH_PREFIX_BYTES;
    const headerSize = prefix.readUInt32BE();
    const header = decodeBlockHeader(
      await readBytes(file, headerOffset, headerSize)
    );
    const blobOffset = headerOffset + headerSize;
    const data = decompressBlob(
      file,
      await readBytes(file, blobOffset, header.size)
    );
    const endOffset = blobOffset + header.size;
    if (header.type === 'OSMHeader') return { elements: [], endOffset };
    if (header.type !== 'OSMData') throw new Error('unknown block type');
    return { elements: parse(data, {}) as OsmElement[], endOffset };
  } catch (error) {
    if (error instanceof RegionImportError) throw error;
    throw new RegionImportError(
      `${file.path} is corrupt in the block at byte ${offset} (${(error as Error).message}). Download it again.`,
      { cause: error }
    );
  }
}

/** `onProgress` receives the fraction of the file's bytes that has been read. */
export async function* readOsmElements(
  filePath: string,
  onProgress?: (fraction: number) => void
): AsyncGenerator<OsmElement[]> {
  const handle = await open(filePath).catch(error => {
    throw createUnreadableFileError(filePath, error);
  });
  try {
    const { size: sizeBytes } = await handle.stat();
    const file = { path: filePath, handle, sizeBytes };
    await validateSignature(file);
    let offset = 0;
    while (offset < file.sizeBytes) {
      const { elements, endOffset } = await readBlock(file, offset);
      offset = endOffset;
      yield elements;
      onProgress?.(offset / file.sizeBytes);
    }
  } finally {
    await handle.close();
  }
}
