// A mailer that sends nothing, and keeps mail in memory for the simulator to show.

import type { Mailer } from '../../packages/server/src/services/mail/mailer';
import type { InboxMessage } from './devResources';

export interface Inbox extends Mailer {
  /** Newest first. */
  listMessages(): InboxMessage[];
}

export function createInbox(): Inbox {
  const messages: InboxMessage[] = [];
  return {
    async sendMail(message) {
      messages.push({ ...message, id: messages.length, sentAtMs: Date.now() });
    },
    listMessages: () => messages.toReversed(),
  };
}
