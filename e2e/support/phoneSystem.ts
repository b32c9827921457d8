// Operates a phone's system, and reads what the app has given to it.

import type { Page } from '@playwright/test';
import type {
  ActivityKind,
  NetworkMode,
  PhoneState,
} from '../../dev/preview/phone/phoneState';
import type { PermissionStatus } from '../../packages/mobile/src/platform/types';

/** Resolves once the first screen is shown and the app's first requests are answered. */
export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.getElementById('app')?.textContent &&
      !document.querySelector('[data-testid=map]:not([data-viewport])')
  );
  await page.evaluate(async () => {
    const { runtime, platform } = window.phone!;
    await runtime;
    // The first fix is due at once, and starts the requests for the car's area.
    await new Promise<void>(resolve => platform.clock.setTimeout(resolve, 0));
    await platform.network.waitForIdle();
  });
}

export function createSystemControls(page: Page) {
  const getState = () => page.evaluate(() => window.phone!.store.getState());
  const setState = (changes: Partial<PhoneState>) =>
    page.evaluate(changes => window.phone!.store.setState(changes), changes);

  async function listActivity(kind: ActivityKind) {
    return (await getState()).activity.filter(entry => entry.kind === kind);
  }

  async function listTexts(kind: ActivityKind) {
    return (await listActivity(kind)).map(entry => entry.text);
  }

  return {
    systemPrompt: page.getByRole('dialog', { name: 'System prompt' }),
    systemSettings: page.getByRole('dialog', { name: 'System settings' }),
    lockScreen: page.getByRole('dialog', { name: 'Lock screen' }),

    getState,
    getSpeech: () => listTexts('speech'),
    getChimes: () => listTexts('chime'),
    getSharedTexts: () => listTexts('share'),
    getCopiedTexts: () => listTexts('clipboard'),
    getOpenedUrls: () => listTexts('handoff'),
    getWidget: async () => (await getState()).widget,

    /** Every notification shown so far, including replaced and cancelled ones. */
    async getNotifications() {
      const entries = await listActivity('notification');
      return entries.map(({ text, detail }) => ({ title: text, body: detail }));
    },

    setNetwork: (network: NetworkMode) => setState({ network }),
    setPermissions: (changes: Partial<PermissionStatus>) =>
      page.evaluate(changes => window.phone!.setPermissions(changes), changes),
    lockPhone: () => setState({ screen: 'locked' }),
    /** Leaves the lock screen, the system settings or another app. */
    returnToApp: () => setState({ screen: 'app' }),
    openLink: (url: string) =>
      page.evaluate(url => window.phone!.platform.links.deliverUrl(url), url),

    /** Kills the app and starts it again, from the link `url` if one is given. */
    async restartApp(url?: string) {
      await Promise.all([
        page.waitForEvent('load'),
        page.evaluate(url => window.phone!.restartApp({ url }), url),
      ]);
      await waitForApp(page);
    },
  };
}
