import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Client } from './client';
import { createClient } from './client';
import { prepareDatabase } from './database';
import { installDir } from './harness';
import { type ServerProcess, startServerProcess } from './server-process';
import { smallHeap } from './small-server';
import { startTestServer } from './test-server';

export type Settings = Record<string, string | undefined>;

/** Runs the built command to its end. */
export function finlit(env: Settings, ...args: string[]): Promise<{ ok: boolean; output: string }> {
  return new Promise((resolve) => {
    const options = { env: { PATH: process.env.PATH, ...env }, timeout: 100_000 };
    execFile(process.execPath, [join(installDir, 'finlit.js'), ...args], options, (error, stdout, stderr) =>
      resolve({ ok: !error, output: stdout + stderr }),
    );
  });
}

/** Removed when the test ends. */
export function testFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'finlit-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty installation, on the engine that the suite runs on unless another is given. */
export async function emptyInstallation(mysqlServerUrl?: string): Promise<Settings> {
  const DATA_DIR = testFolder();
  return { DATA_DIR, DATABASE_URL: await prepareDatabase(DATA_DIR, mysqlServerUrl) };
}

/** A server process that cannot outlive the test. */
export async function serveForTest(env: Settings): Promise<ServerProcess> {
  const server = await startServerProcess({ ...env, LOG_LEVEL: 'silent' });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Such a server with the small heap, and a staff member of it. */
export async function serveWithSmallHeap(): Promise<{
  server: ServerProcess;
  staff: Client;
  dataDir: string;
}> {
  const { add, env, context } = await startTestServer({ now: Date.now() });
  const { token } = await add.person('staff');
  const server = await serveForTest({ ...env, ...smallHeap });
  return { server, staff: createClient(server.url, token), dataDir: context.config.dataDir };
}
