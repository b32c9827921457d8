// The background task, whose ongoing notification the lock screen shows.

import type { BackgroundTask } from '../../../packages/mobile/src/platform/types';
import type { PhoneStore } from '../phone/phoneState';

export function createBackgroundTask(store: PhoneStore): BackgroundTask {
  return {
    startTask: async ongoingStatus => store.setState({ ongoingStatus }),
    async updateStatus(ongoingStatus) {
      if (store.getState().ongoingStatus) store.setState({ ongoingStatus });
    },
    stopTask: async () => store.setState({ ongoingStatus: null }),
  };
}
