import { onTestFinished } from 'vitest';
import { type MailServer, type MailServerOptions, openMailServer } from './mail-server';

/** A mail server that lasts as long as the test. */
export async function startSmtp(options?: MailServerOptions): Promise<MailServer> {
  const server = await openMailServer(options);
  onTestFinished(server.close);
  return server;
}
