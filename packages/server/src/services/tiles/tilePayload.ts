// Encodes a tile response once, into the bytes that every reader is sent.

import type { TileKind } from '@highbeam/shared';
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { TileFragment } from './tileFragments';

// Below this size, gzip's header and trailer cancel out the saving.
const MIN_GZIP_BYTES = 256;
const CONTENT_HASH_LENGTH = 22;
const COMMA = Buffer.from(',');

export interface TilePayload {
  body: Uint8Array;
  isGzipped: boolean;
  /** Hash of the uncompressed JSON, so it is equal on every instance. */
  contentHash: string;
  /** When the first event in it expires; Infinity if it holds none. */
  expiresAtMs: number;
}

function joinFragments(kind: TileKind, fragments: TileFragment[]): Buffer {
  const parts = fragments
    .filter(({ body }) => body.byteLength > 0)
    .flatMap(({ body }, index) => (index === 0 ? [body] : [COMMA, body]));
  return Buffer.concat([
    Buffer.from(`{"${kind}":[`),
    ...parts,
    Buffer.from(']}'),
  ]);
}

export function encodeTilePayload(
  kind: TileKind,
  fragments: TileFragment[],
  acceptsGzip: boolean
): TilePayload {
  const json = joinFragments(kind, fragments);
  const isGzipped = acceptsGzip && json.byteLength >= MIN_GZIP_BYTES;
  // Synchronous, since the thread pool may be busy with password hashes.
  const encoded = isGzipped ? gzipSync(json) : json;
  return {
    // A copy: a small Buffer is a view that retains a much larger allocation.
    body: new Uint8Array(encoded),
    isGzipped,
    contentHash: createHash('sha256')
      .update(json)
      .digest('base64url')
      .slice(0, CONTENT_HASH_LENGTH),
    expiresAtMs: Math.min(...fragments.map(({ expiresAtMs }) => expiresAtMs)),
  };
}
