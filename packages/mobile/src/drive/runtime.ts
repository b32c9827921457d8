// Builds the services and the drive loop from a platform, once and outside React.

import type { Platform } from '../platform/types';
import { createServices } from '../services/createServices';
import type { Services } from '../services/types';
import { createDrive } from './createDrive';
import type { Drive } from './types';

export interface Runtime {
  platform: Platform;
  services: Services;
  drive: Drive;
}

/** Resolves once stored state is loaded. It never waits for the network. */
export async function createRuntime(platform: Platform): Promise<Runtime> {
  const services = await createServices(platform);
  return { platform, services, drive: createDrive(platform, services) };
}
