import { pino } from 'pino';
import { createBuiltInIdentity } from './adapters/built-in-identity';
import { createFileStore } from './adapters/file-store';
import { createFredSource } from './adapters/fred';
import type { Config } from './config';
import { openDatabase } from './db/open';
import type { Context } from './ports/context';

/** Chooses an adapter for each port from the settings. Tests and the demo replace some of them. */
export async function createContext(config: Config, overrides: Partial<Context> = {}): Promise<Context> {
  const db = overrides.db ?? (await openDatabase(config));
  const clock = overrides.clock ?? { now: Date.now };
  return {
    config,
    db,
    clock,
    log: pino({ level: config.logLevel, base: null }, process.stderr),
    print: console.log,
    identity: createBuiltInIdentity(db, clock),
    directory: null,
    push: null,
    files: createFileStore(config),
    mailer: config.smtp && (await import('./adapters/smtp')).createSmtpMailer(config.smtp),
    series: config.fred && createFredSource(config.fred),
    demo: null,
    ...overrides,
  };
}
