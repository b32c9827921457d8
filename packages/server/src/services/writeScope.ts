// The transaction in which reports and votes change.
//
// Every write takes its locks in one order, which rules out deadlocks: user
// rows (inviter before invitee), cameras by id, events by id, then map cells.

import type { Transaction } from '../db/client';
import { lockActiveUser } from './accounts/users';
import type { ServiceContext } from './serviceContext';
import type { MarkTileChanged } from './tiles/tileWriter';

export interface WriteScope {
  transaction: Transaction;
  markTileChanged: MarkTileChanged;
  /** The clock's reading when the transaction began. */
  now: Date;
}

type WriteCallback<Result> = (scope: WriteScope) => Promise<Result>;

export function runWrite<Result>(
  context: ServiceContext,
  callback: WriteCallback<Result>
): Promise<Result> {
  return context.tiles.runTileTransaction((transaction, markTileChanged) =>
    callback({ transaction, markTileChanged, now: context.now() })
  );
}

/** Serializes one user's writes with each other, and with a deletion or ban. */
export function runUserWrite<Result>(
  context: ServiceContext,
  userId: string,
  callback: WriteCallback<Result>
): Promise<Result> {
  return runWrite(context, async scope => {
    await lockActiveUser(scope.transaction, userId);
    return callback(scope);
  });
}
