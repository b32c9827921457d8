// GET /cameras and GET /events: the public tile reads.

import { TILE_KINDS, tileQuerySchema } from '@highbeam/shared';
import { Router } from 'express';
import type { TileService } from '../services/tiles/tileService';
import { parseInput } from './parseInput';

export function createTilesRouter(tiles: TileService): Router {
  const router = Router();
  for (const kind of TILE_KINDS) {
    router.get(`/${kind}`, async (request, response) => {
      const { geohash: prefixes } = parseInput(tileQuerySchema, request.query);
      const { body, contentHash, isGzipped } = await tiles.readTiles({
        kind,
        prefixes,
        acceptsGzip: request.acceptsEncodings('gzip') !== false,
      });

      // A CDN may store the response, but must revalidate it on every use.
      response.setHeader('Cache-Control', 'public, no-cache');
      response.setHeader('Vary', 'Accept-Encoding');
      response.setHeader('ETag', `W/"${contentHash}"`);
      // Not `request.fresh`, which is false under `Cache-Control: no-cache`:
      // fetch() adds that header to every conditional request.
      if (request.headers['if-none-match']?.includes(`"${contentHash}"`)) {
        response.status(304).end();
        return;
      }
      response.setHeader('Content-Type', 'application/json; charset=utf-8');
      response.setHeader('Content-Length', body.byteLength);
      if (isGzipped) response.setHeader('Content-Encoding', 'gzip');
      response.end(body);
    });
  }
  return router;
}
