// Links into the app, and links out of it, which send it to the background.

import type { Links } from '../../../packages/mobile/src/platform/types';
import { createEmitter } from '../../../packages/mobile/src/services/emitter';
import type { LogActivity, PhoneStore } from '../phone/phoneState';

export interface SimulatedLinks extends Links {
  /** Brings the running app to the foreground with `url`. */
  deliverUrl(url: string): void;
}

export function createLinks(
  store: PhoneStore,
  logActivity: LogActivity,
  initialUrl: string | null
): SimulatedLinks {
  const urlEmitter = createEmitter<string>();
  const hasHandler = (url: string) =>
    store.getState().installedUrlSchemes.includes(url.split(':')[0]);

  return {
    getInitialUrl: async () => initialUrl,
    onUrl: urlEmitter.subscribe,
    canOpenUrl: async url => hasHandler(url),
    async openUrl(url) {
      if (!hasHandler(url)) throw new Error(`No installed app opens ${url}`);
      logActivity('handoff', url);
      store.setState({ screen: 'otherApp' });
    },
    deliverUrl(url) {
      store.setState({ screen: 'app' });
      urlEmitter.emit(url);
    },
  };
}
