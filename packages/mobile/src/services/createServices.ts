// Builds every service from a platform.

import type { Platform } from '../platform/types';
import { createAlertLogService } from './alertLog';
import { createConnectionService } from './connection';
import { createAccountStore } from './contributions/accountStore';
import { createContributionService } from './contributions/contributionService';
import { createHandoffService } from './handoff';
import { createApiClient } from './http/apiClient';
import { createInviteService } from './invites';
import { createModerationService } from './moderation';
import { createPermissionService } from './permissions';
import { createRouteService } from './routes/routeService';
import { createSearchService } from './search';
import { createSessionService } from './session/sessionService';
import { createSessionStore } from './session/sessionStore';
import { createSettingsService } from './settings';
import { openPhoneStorage } from './storage/phoneStorage';
import { createActivityGate, createNetworkGate } from './sync/gates';
import { createConfirmedChanges } from './targets/confirmedChanges';
import { createTargetService } from './targets/targetService';
import { createTileCache } from './tiles/tileCache';
import { createTileDemand } from './tiles/tileDemand';
import { createTileSync } from './tiles/tileSync';
import { createToastService } from './toasts';
import type { Services } from './types';

/** Resolves once stored state is loaded. It never waits for the network. */
export async function createServices(platform: Platform): Promise<Services> {
  // Created first, so that a link which arrives while storage loads is received.
  const invites = createInviteService(platform);
  const [storage, permissions] = await Promise.all([
    openPhoneStorage(platform.storage),
    createPermissionService(platform),
  ]);

  const settings = createSettingsService(storage, platform.device);
  const sessionStore = createSessionStore(storage);
  const api = createApiClient(platform, () => sessionStore.getState().token);
  const activityGate = createActivityGate(platform.lifecycle, settings);
  const connection = createConnectionService(platform, api, activityGate);
  const networkGate = createNetworkGate(activityGate, connection);
  const context = { platform, storage, api, activityGate, networkGate };

  const demand = createTileDemand(platform.lifecycle);
  const cache = createTileCache(context, demand);
  const tileSync = createTileSync(context, cache, demand);
  const confirmedChanges = createConfirmedChanges(
    platform.clock,
    cache,
    tileSync
  );

  const account = createAccountStore(storage, sessionStore);
  const session = createSessionService(context, sessionStore);
  const targets = createTargetService(context, {
    account,
    cache,
    confirmedChanges,
    demand,
  });
  const toasts = createToastService();

  return {
    alertLog: createAlertLogService(storage),
    connection,
    contributions: createContributionService(context, {
      account,
      confirmedChanges,
      session,
      targets,
      toasts,
    }),
    handoff: createHandoffService(platform),
    invites,
    moderation: createModerationService(api, confirmedChanges),
    permissions,
    routes: createRouteService(context, { demand, targets, tileSync }),
    search: createSearchService(context),
    session,
    settings,
    targets,
    toasts,
  };
}
