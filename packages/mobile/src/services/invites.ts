// Sends invitations, and receives the code of an invite link.

import { inviteCodeSchema } from '@highbeam/shared';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform/types';
import type { InviteService } from './types';

const INVITE_URL_PATTERN = /^highbeam:\/\/invite\/([\w-]+)/i;

export function createInviteService({
  links,
  sharing,
}: Pick<Platform, 'links' | 'sharing'>): InviteService {
  const store = createStore<{ receivedCode: string | null }>(() => ({
    receivedCode: null,
  }));

  function handleUrl(url: string | null): void {
    const code = inviteCodeSchema.safeParse(
      url?.trim().match(INVITE_URL_PATTERN)?.[1]
    );
    if (code.success) store.setState({ receivedCode: code.data });
  }

  links.onUrl(handleUrl);
  void links.getInitialUrl().then(handleUrl);

  return {
    store,
    clearReceivedCode: () => store.setState({ receivedCode: null }),
    shareInvite: inviteCode =>
      sharing.shareText(
        'Join me on Highbeam for speed camera and road hazard alerts from other drivers. ' +
          `Sign up with my invite code ${inviteCode}, or open highbeam://invite/${inviteCode}`
      ),
    copyInviteCode: inviteCode => sharing.copyText(inviteCode),
  };
}
