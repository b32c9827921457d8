// The share sheet and the clipboard. Both write to the activity log.

import type { Sharing } from '../../../packages/mobile/src/platform/types';
import type { LogActivity } from '../phone/phoneState';

export function createSharing(logActivity: LogActivity): Sharing {
  return {
    copyText: async text => logActivity('clipboard', text),
    shareText: async text => logActivity('share', text),
  };
}
