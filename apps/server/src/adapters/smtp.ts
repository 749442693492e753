import { second } from '@finlit/shared/time/units';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../ports/mailer';

export function createSmtpMailer({ url, from }: NonNullable<Config['smtp']>): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10 * second,
    greetingTimeout: 10 * second,
    socketTimeout: 20 * second,
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
    },
    async check() {
      await transport.verify();
    },
  };
}
