// Facts about the simulated device, fixed for the life of the app's process.

import { v4 as createUuid } from 'uuid';
import { version } from '../../../packages/mobile/package.json';
import type { Device } from '../../../packages/mobile/src/platform/types';
import type { DeviceState } from '../phone/phoneState';

export function createDevice({ os, regionSpeedUnit }: DeviceState): Device {
  return { os, regionSpeedUnit, appVersion: version, createUuid };
}
