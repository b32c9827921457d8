// Runs the transactions that change cameras or events, and announces the tiles
// that they changed.

import type { TileKind } from '@highbeam/shared';
import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client';
import { findPostgresError } from '../../db/errors';
import { formatTileKey, TILE_CHANNEL } from './tileChannel';

/** `geohash` has at least 4 characters. */
export type MarkTileChanged = (kind: TileKind, geohash: string) => void;

type TileTransactionCallback<Result> = (
  transaction: Transaction,
  markTileChanged: MarkTileChanged
) => Promise<Result>;

export interface TileWriter {
  /** Runs `callback` again after a deadlock, so it must only use the database. */
  runTileTransaction<Result>(
    callback: TileTransactionCallback<Result>
  ): Promise<Result>;
}

const MAX_ATTEMPT_COUNT = 4;
// serialization_failure and deadlock_detected.
const RETRYABLE_SQLSTATES = ['40001', '40P01'];

/** A process with no tile cache, such as a script, omits `invalidateTile`. */
export function createTileWriter(
  database: Database,
  invalidateTile?: (tileKey: string) => void
): TileWriter {
  async function runAttempt<Result>(callback: TileTransactionCallback<Result>) {
    const tileKeys = new Set<string>();
    try {
      return await database.transaction(async transaction => {
        const result = await callback(transaction, (kind, geohash) => {
          tileKeys.add(formatTileKey(kind, geohash));
        });
        // PostgreSQL delivers a notification if and only if the commit succeeds.
        if (tileKeys.size > 0) {
          await transaction.execute(
            sql`select pg_notify(${TILE_CHANNEL}, tile_key)
                from unnest(${sql.param([...tileKeys])}::text[]) as tile_key`
          );
        }
        return result;
      });
    } finally {
      // Also on failure: a COMMIT whose response was lost may have succeeded.
      for (const tileKey of tileKeys) invalidateTile?.(tileKey);
    }
  }

  return {
    async runTileTransaction(callback) {
      for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
        try {
          return await runAttempt(callback);
        } catch (error) {
          const sqlState = findPostgresError(error)?.code ?? '';
          if (!RETRYABLE_SQLSTATES.includes(sqlState)) throw error;
        }
      }
      return runAttempt(callback);
    },
  };
}
