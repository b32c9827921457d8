// Sends mail through the operator's SMTP server.

import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: mailFrom });
    },
  };
}
