// The services that the drive loop and React consume.

import type {
  ContributionService,
  InviteService,
  ModerationService,
  SessionService,
} from './community';
import type {
  AlertLogService,
  ConnectionService,
  HandoffService,
  PermissionService,
  SettingsService,
  ToastService,
} from './device';
import type { RouteService, SearchService, TargetService } from './map';

export type * from './community';
export type * from './device';
export type * from './map';
export type * from './store';

export interface Services {
  alertLog: AlertLogService;
  connection: ConnectionService;
  contributions: ContributionService;
  handoff: HandoffService;
  invites: InviteService;
  moderation: ModerationService;
  permissions: PermissionService;
  routes: RouteService;
  search: SearchService;
  session: SessionService;
  settings: SettingsService;
  targets: TargetService;
  toasts: ToastService;
}
