import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { type Client, createClient } from '../../apps/server/src/testing/client';

const checkout = join(import.meta.dirname, '../..');
const scratch = mkdtempSync(join(tmpdir(), 'finlit-package-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

// The outer npm's and the test runner's variables would make this differ from an operator's shell.
const shellEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|command|config_local)|NODE_ENV|VITEST)/.test(name),
  ),
);
const run = (cwd: string, command: string, ...args: string[]) =>
  promisify(execFile)(command, args, { cwd, env: shellEnv, maxBuffer: 1e8 });

async function install(name: string, source: string): Promise<string> {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--no-audit', '--no-fund', source);
  return folder;
}

async function start(folder: string, command: string) {
  const child = spawn(join(folder, 'node_modules/.bin/finlit'), [command], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exited;
  });
  const printed: string[] = [];
  createInterface(child.stdout).on('line', (line) => printed.push(line));
  const lineAfter = (start: string): Promise<string> =>
    vi.waitUntil(() => printed.find((line) => line.startsWith(start))?.slice(start.length) ?? '', 120_000);
  const url = (await lineAfter('Ready at ')).replace('localhost', '127.0.0.1');
  const visitor = createClient(url, null);

  async function signIn(email: string): Promise<Client> {
    await visitor.call('POST /auth/code', { body: { email } });
    const code = await lineAfter(`Sign-in code for ${email}: `);
    return createClient(url, (await visitor.call('POST /auth/session', { body: { email, code } })).token);
  }
  return { url, signIn };
}

async function expectWebApp(url: string): Promise<void> {
  const page = await (await fetch(`${url}/sign-in`)).text();
  const script = await fetch(url + /<script src="([^"]+)"/.exec(page)?.[1]);
  expect(script.headers.get('content-type')).toContain('javascript');
}

async function expectWorking(folder: string): Promise<void> {
  await run(folder, 'node_modules/.bin/finlit', 'staff', 'add', 'ana@example.org', '--name', 'Ana Ruiz');
  const { url, signIn } = await start(folder, 'serve');
  await expectWebApp(url);

  const year = new Date().getFullYear();
  const staff = await signIn('ana@example.org');
  const { id: schoolId } = await staff.call('POST /schools', {
    body: { name: 'Lincoln High', city: 'Albany', timeZone: 'America/New_York' },
  });
  const dates = { startDate: `${year}-01-01`, endDate: `${year + 1}-12-31` };
  const { id: programId } = await staff.call('POST /programs', {
    body: { schoolId, title: 'Money Basics', term: 'Spring', capacity: 10, registrationOpen: true, ...dates },
  });
  const student = await signIn('maya@example.org');
  await student.call('PUT /me', {
    body: { name: '王小明', role: 'student', schoolId, gradYear: year + 2, birthMonth: `${year - 16}-05` },
  });
  const { id, userId } = await student.call('POST /enrollments', { body: { programId } });
  const { cohortId } = await staff.call('PATCH /enrollments/:id', {
    params: { id },
    body: { status: 'approved' },
  });
  const times = { startsAt: `${year + 1}-03-01T15:00:00Z`, endsAt: `${year + 1}-03-01T16:00:00Z` };
  await staff.call('POST /sessions', { body: { kind: 'session', title: 'Budgets', cohortId, ...times } });
  expect((await student.call('GET /me/schedule')).items).toMatchObject([{ title: 'Budgets' }]);

  // Her certificate needs fonts that the package only depends on.
  const past = { startsAt: `${year - 1}-03-01T15:00:00Z`, endsAt: `${year - 1}-03-01T16:00:00Z` };
  await staff.call('PATCH /programs/:id', {
    params: { id: programId },
    body: { startDate: `${year - 1}-01-01`, endDate: `${year - 1}-06-30` },
  });
  const held = await staff.call('POST /sessions', {
    body: { kind: 'session', title: 'Saving', cohortId, ...past },
  });
  await staff.call('POST /sessions/:id/attendance', {
    params: { id: held.id },
    body: { marks: [{ userId, status: 'present' }] },
  });
  expect((await student.send('GET /certificates/:id', { params: { id } })).bytes.toString()).toContain(
    'NotoSansSC',
  );

  await run(folder, 'node_modules/.bin/finlit', 'backup', 'backup.tar.gz');
  await expectWebApp((await start(folder, 'demo')).url);
}

test('installed from the packed file, it serves the main job and the demo', async () => {
  await run(checkout, 'npm', 'pack', '--pack-destination', scratch);
  const [packed = ''] = readdirSync(scratch).filter((name) => name.endsWith('.tgz'));
  await expectWorking(await install('from-file', join(scratch, packed)));
});

test('installed from a git address, it builds itself and does the same', async () => {
  await expectWorking(await install('from-git', `git+${pathToFileURL(checkout)}`));
});
