// The dependencies that most services share.

import type { Platform } from '../platform/types';
import type { ApiClient } from './http/apiClient';
import type { PhoneStorage } from './storage/phoneStorage';
import type { Gate } from './sync/gates';

export interface ServiceContext {
  platform: Platform;
  storage: PhoneStorage;
  api: ApiClient;
  activityGate: Gate;
  networkGate: Gate;
}
