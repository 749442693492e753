import { second } from '@finlit/shared/time/units';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { type Mailer, MailRefusal } from '../ports/mailer';

export function createSmtpMailer({ url, from }: NonNullable<Config['smtp']>): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10 * second,
    greetingTimeout: 10 * second,
    socketTimeout: 20 * second,
  });
  return {
    async send({ to, ...mail }) {
      try {
        await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
      } catch (error) {
        const { command, responseCode } = error as { command?: string; responseCode?: number };
        // 421 is about the whole service, whichever command it answers.
        if (command !== 'RCPT TO' || !responseCode || responseCode === 421) throw error;
        throw new MailRefusal(`The mail server refused an address (${responseCode})`, responseCode >= 500);
      }
    },
    async check() {
      await transport.verify();
    },
  };
}
