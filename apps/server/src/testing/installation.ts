import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { readConfig } from '../config';
import { createContext } from '../context';
import type { Database } from '../db/tables';
import type { Context } from '../ports/context';
import type { Client } from './client';
import type { Settings } from './command';
import { installDir } from './harness';

export const pdfHolding = (text: string): Buffer<ArrayBuffer> => Buffer.from(`%PDF-1.4\n${text}\n%%EOF`);

/** An installation's database and files, with no server, until the test ends. */
export async function openInstallation(env: Settings): Promise<Context> {
  const context = await createContext(readConfig(env, installDir));
  onTestFinished(() => context.db.destroy());
  return context;
}

/** Each table's rows, as sorted JSON, so that the two engines can be compared. */
export async function readTables(db: Database): Promise<Record<string, string[]>> {
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

export async function readContents({ db, files }: Context): Promise<object> {
  const contents: Record<string, string | null> = {};
  for (const key of await files.list()) {
    const stream = await files.get(key);
    contents[key] = stream && (await buffer(stream)).toString('base64');
  }
  return { tables: await readTables(db), files: contents };
}

interface Load {
  /** The ids of the schools whose creation was answered with 201. */
  acknowledged: string[];
  /** Every status seen, in order. 0 is a broken connection. */
  statuses: number[];
  /** Waits for this many more writes to succeed. */
  untilMore(count: number): Promise<void>;
  stop(): Promise<void>;
}

/** Each client adds schools, one after another. A school and its audit entry are written together. */
export function startLoad(clients: Client[]): Load {
  const acknowledged: string[] = [];
  const statuses: number[] = [];
  let stopped = false;
  let sent = 0;
  const writers = clients.map(async (client) => {
    while (!stopped && sent < 20_000) {
      const body = { name: `School ${sent++}`, city: 'Albany', timeZone: 'America/New_York' };
      const reply = await client.send('POST /schools', { body }).catch(() => null);
      statuses.push(reply?.status ?? 0);
      if (reply?.status === 201) acknowledged.push(reply.body.id);
      else await new Promise((resolve) => setTimeout(resolve, 50));
    }
  });
  async function stop(): Promise<void> {
    stopped = true;
    await Promise.all(writers);
  }
  onTestFinished(stop);
  return {
    acknowledged,
    statuses,
    stop,
    async untilMore(count) {
      const goal = acknowledged.length + count;
      await vi.waitUntil(() => acknowledged.length >= goal, { timeout: 60_000, interval: 5 });
    },
  };
}

/** No acknowledged school is lost, and no write is there by half. */
export async function expectWholeWrites(db: Database, acknowledged: string[]): Promise<void> {
  const schools = await db.selectFrom('schools').select('id').orderBy('id').execute();
  const audited = await db
    .selectFrom('auditEntries')
    .select('targetId as id')
    .where('route', '=', 'POST /schools')
    .orderBy('targetId')
    .execute();
  const kept = new Set(schools.map(({ id }) => id));
  expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
  expect(audited).toEqual(schools);
}
