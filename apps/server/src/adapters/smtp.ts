import { randomUUID } from 'node:crypto';
import { isIP } from 'node:net';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { minute, second } from '@finlit/shared/time/units';
import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import type { Config } from '../config';
import type { Mailer } from '../ports/mailer';
import { toMailFault } from './smtp-faults';

type Settings = NonNullable<Config['smtp']>;

/** Left alone, nodemailer greets as `[127.0.0.1]` from a host with no dotted name, and relays refuse that. */
function greetingName(publicUrl: string): string | undefined {
  const { hostname } = new URL(publicUrl);
  if (isIP(hostname)) return `[${hostname}]`;
  return hostname.includes('.') ? hostname : undefined;
}

function connectionOptions({ url, requiresTls }: Settings, publicUrl: string) {
  return {
    name: greetingName(publicUrl),
    connectionTimeout: 10 * second,
    greetingTimeout: 10 * second,
    // A server may scan a message before it answers, and delivers it even if we have hung up by then.
    socketTimeout: minute,
    ...parseConnectionUrl(url),
    requireTLS: requiresTls,
  };
}

/** Goes as far as the mail server's "go ahead", then hangs up: a message that is never ended is never delivered. */
function tryEnvelope(options: ReturnType<typeof connectionOptions>, from: string): Promise<void> {
  const connection = new SMTPConnection(options);
  return new Promise<void>((resolve, reject) => {
    const offer = (): void =>
      connection.send(
        { from, to: 'postmaster@example.com' },
        new Readable({ read: () => resolve() }),
        reject,
      );
    connection.on('error', reject).on('end', () => reject(new Error('The mail server hung up')));
    connection.connect((error) => {
      if (error) reject(error);
      else if (options.auth && connection.allowsAuth)
        connection.login(options.auth, (refusal) => (refusal ? reject(refusal) : offer()));
      else offer();
    });
  }).finally(() => connection.close());
}

/** Spaces messages evenly. The pool's own `rateLimit` lets every idle connection past the limit at once. */
function createPacer(perSecond: number | null): () => Promise<void> {
  let nextAt = 0;
  return async () => {
    if (!perSecond) return;
    const now = performance.now();
    const wait = Math.max(0, nextAt - now);
    nextAt = now + wait + second / perSecond;
    await sleep(wait);
  };
}

export function createSmtpMailer(settings: Settings, publicUrl: string): Mailer {
  const options = connectionOptions(settings, publicUrl);
  const [{ name: givenName, address } = { name: '', address: '' }] = parseAddresses(settings.from, {
    flatten: true,
  });
  const awaitTurn = createPacer(settings.perSecond);
  const pool = createTransport({
    // A provider that wants a fresh connection says so, and the pool then makes one.
    maxMessages: Number.POSITIVE_INFINITY,
    idleTimeout: 5 * second,
    ...options,
    pool: true,
    maxConnections: settings.connections,
    maxRequeues: 1,
  });
  /** By Message-ID, those under way that the mail server has been given to the end. */
  const handedOver = new Set<string | undefined>();
  pool.use('stream', ({ message, data }, done) => {
    message.processFunc((content) => content.once('end', () => handedOver.add(data.messageId)));
    done();
  });
  return {
    async send({ to, fromName, ...mail }) {
      await awaitTurn();
      const from = { name: givenName || fromName, address };
      const messageId = `<${randomUUID()}@${address.split('@').at(-1)}>`;
      await pool
        .sendMail({ ...mail, from, to: { name: '', address: to }, messageId })
        .catch((error: unknown) => Promise.reject(toMailFault(error, handedOver.has(messageId))))
        .finally(() => handedOver.delete(messageId));
    },
    check: () =>
      tryEnvelope(options, address).catch((error: unknown) => {
        const fault = toMailFault(error);
        // A server that minds only the made-up address has nothing against us.
        if (fault.kind === 'blocked' || fault.kind === 'outage') throw fault;
      }),
    close: () => pool.close(),
  };
}
