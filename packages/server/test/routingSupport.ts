// Decides whether the tests that need Valhalla can run on this machine.

import { findValhallaLoadFailure } from '../src/services/routing/valhallaPackage';

/** Returns null where Valhalla loads. With CI=true, a load failure throws. */
export async function getRoutingSkipReason(): Promise<string | null> {
  const reason = await findValhallaLoadFailure();
  if (reason !== null && process.env.CI === 'true') throw new Error(reason);
  return reason;
}
