import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { testFolder } from '../../apps/server/src/testing/command';
import { createBrowserDriver } from './browser-driver';
import { laptop, launchChromium } from './chromium';

const patiently = { timeout: 60_000 };
const git = (cwd: string, ...args: string[]): string => execFileSync('git', args, { cwd, encoding: 'utf8' });

/** The working tree as it stands, in a repository of its own, so that the test's edits touch no real source. */
function copyCheckout(): string {
  const copy = testFolder();
  const files = git('.', 'ls-files', '-z', '--cached', '--others', '--exclude-standard').split('\0');
  for (const file of files.filter(existsSync)) cpSync(file, join(copy, file));
  // A symbolic link would lead back to the real workspaces. Hard links are quick, but need the same disk.
  for (const packages of ['.', 'apps/client', 'apps/server'].map((parent) => join(parent, 'node_modules')))
    if (existsSync(packages))
      execFileSync('sh', [
        '-c',
        'cp -al "$0" "$1" 2>/dev/null || cp -af "$0/." "$1"',
        packages,
        join(copy, packages),
      ]);
  rmSync(join(copy, 'node_modules/.cache'), { recursive: true, force: true });
  git(copy, 'init', '--quiet');
  git(copy, 'add', '.');
  return copy;
}

/** Signals a whole process group, as a terminal does. False once nothing in it is left. */
function signalGroup(leader: number, signal: NodeJS.Signals | 0): boolean {
  try {
    return process.kill(-leader, signal);
  } catch {
    return false;
  }
}

async function startDev(checkout: string, scratch: string) {
  const dev = spawn('npm', ['run', 'dev'], {
    cwd: checkout,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, TMPDIR: scratch, PORT: '0', CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  await once(dev, 'spawn');
  const group = Number(dev.pid);
  onTestFinished(() => void signalGroup(group, 'SIGKILL'));
  const printed: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    dev.once('exit', () => reject(new Error(`It stopped before it was ready:\n${printed.join('\n')}`)));
    createInterface(dev.stdout).on('line', (line) => {
      printed.push(line);
      if (line.startsWith('Ready at ')) resolve(line.slice('Ready at '.length));
    });
  });
  return { url, printed, group };
}

test('npm run dev shows each edit in the open page, and leaves nothing behind', async () => {
  const [checkout, scratch] = [copyCheckout(), testFolder()];
  const { url, printed, group } = await startDev(checkout, scratch);
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: laptop });
  page.setDefaultTimeout(patiently.timeout);
  const app = createBrowserDriver(page, url);
  const health = () => fetch(`${url}/healthz`);

  /** Says how long the edit took to show, for docs/contributors.md. No time fails the test. */
  async function edit(file: string, from: string | RegExp, to: string, shown: () => Promise<unknown>) {
    const source = readFileSync(join(checkout, file), 'utf8');
    expect(source).toMatch(from);
    const started = Date.now();
    writeFileSync(join(checkout, file), source.replace(from, to));
    await shown();
    console.log(`${file}: ${Date.now() - started} ms`);
  }

  await app.open('/console/schools');
  await page.getByRole('button', { name: /staff/i }).click();
  await app.press('Add school');
  await app.type('Name', 'Half-typed High');
  expect((await fetch(`${url}/public-sans-latin-wght-normal.woff2`)).headers.get('content-type')).toBe(
    'font/woff2',
  );

  const screenFile = 'apps/client/src/features/schools/public/school-dialog.tsx';
  const serverFile = 'apps/server/src/http/app.ts';
  // This rewrites answers once they are tagged and compressed, so it also has to switch off 304s and gzip.
  const rename = `app.addHook('onSend', async (_, __, answer) =>
    Buffer.isBuffer(answer) ? String(answer).replaceAll(' High', ' Edited on the server') : answer);
    app.addHook('onRequest', async ({ headers }) => {
      delete headers['if-none-match'];
      delete headers['accept-encoding'];
    });`;
  await edit(serverFile, 'app.setErrorHandler(', `${rename} $&`, () => app.see('Edited on the server'));
  await edit(screenFile, 'Add a school', 'Edited in the app', () => app.see('Edited in the app'));
  expect(await page.getByLabel('Name', { exact: true }).inputValue()).toBe('Half-typed High');

  await edit(serverFile, /$/, '{ // unfinished', () =>
    expect.poll(async () => (await health()).status, patiently).toBe(503),
  );
  await edit(serverFile, '{ // unfinished', '', () =>
    expect.poll(async () => (await health()).status, patiently).toBe(200),
  );

  const announce =
    "console.log('Shared edit in ' + (typeof window === 'object' ? 'the app' : 'the server'));";
  await edit('packages/shared/src/api/request.ts', /$/, announce, () =>
    Promise.all([
      page.waitForEvent('console', (message) => message.text() === 'Shared edit in the app'),
      expect.poll(() => printed, patiently).toContain('Shared edit in the server'),
    ]),
  );
  await app.open('/console/schools');
  await app.see('Edited on the server');

  await edit('apps/server/src/demo/seeds/list.ts', /$/, '// edited', () =>
    expect.poll(() => printed, patiently).toContain('The server restarted on new sample data.'),
  );
  await page.waitForURL(/sign-in/);

  signalGroup(group, 'SIGINT');
  await expect.poll(() => signalGroup(group, 0), patiently).toBe(false);
  expect(readdirSync(scratch).filter((name) => name.startsWith('finlit'))).toEqual([]);
  expect(new Set(printed.join('\n').match(/http:\/\/[\w.]+:\d+/g))).toEqual(new Set([url]));
  expect(
    git(checkout, 'ls-files', '--modified', '--others', '--exclude-standard').trim().split('\n'),
  ).toEqual([
    screenFile,
    'apps/server/src/demo/seeds/list.ts',
    serverFile,
    'packages/shared/src/api/request.ts',
  ]);
});
