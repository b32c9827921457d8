// The reports that the dev seed submits.

import type {
  CreateCameraRequest,
  CreateEventRequest,
  ProblemRequest,
} from '@highbeam/shared';
import type { TestLogin } from '../testLogins';

export interface SeedCamera {
  request: CreateCameraRequest;
  /** That many up-votes, or down-votes if negative. */
  netVotes: number;
  /** The default is a background account. */
  owner?: TestLogin;
  problem?: ProblemRequest;
  isHidden?: boolean;
}

export interface SeedEvent {
  request: CreateEventRequest;
  netVotes: number;
}
