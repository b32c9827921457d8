// A PushService that delivers only what its caller hands it, and nothing remote.

import type {
  PushMessage,
  PushService,
} from '../../packages/mobile/src/platform/types';
import { createEmitter } from '../../packages/mobile/src/services/emitter';

export interface LocalPush extends PushService {
  /** Drops `message` unless `register` has been called, as a real service does. */
  deliverMessage(message: PushMessage): void;
}

export function createLocalPush(): LocalPush {
  const emitter = createEmitter<PushMessage>();
  let isRegistered = false;

  return {
    async register() {
      isRegistered = true;
    },
    onMessage: emitter.subscribe,
    deliverMessage(message) {
      if (isRegistered) emitter.emit(message);
    },
  };
}
