import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { releaseHeader } from '@finlit/shared/api/request';
import { expect, onTestFinished, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { signIn } from '../driver';
import { untilInstalled, withWorker } from './saved-copy';
import { startStage } from './stage';

test('signing out offline leaves nothing for the next person, and revokes the cookie first', async () => {
  const { server, backstage, device } = await startStage();
  const { student, volunteer, outsider } = await createWorld(server);
  const app = await device(student, withWorker);
  await app.open('/cohort');
  await app.see(volunteer.name);
  await untilInstalled(app);
  await app.open('/profile');

  await app.setOffline(true);
  await app.press('Sign out');
  await app.see('Sign in or join');
  await app.open('/cohort');
  await app.see('Sign in or join');
  const saved = () => app.page.evaluate(() => JSON.stringify({ ...localStorage }));
  expect(await saved()).not.toMatch(new RegExp(`${student.id}|${volunteer.name}`));

  const requests: string[] = [];
  app.page.on(
    'requestfinished',
    (request) => request.url().includes('/api/') && requests.push(request.method()),
  );
  await app.setOffline(false);
  await signIn(app, backstage, outsider.email);
  await app.see(outsider.name);
  expect(requests[0]).toBe('DELETE');
  expect((await student.send('GET /me')).status).toBe(401);
  expect(await saved()).not.toMatch(new RegExp(`${student.id}|${volunteer.name}`));
});

test('when the database is away, the screen keeps what it had and offers Retry', async () => {
  const { server, device } = await startStage();
  const app = await device((await createWorld(server)).student);
  await app.open('/schedule');
  await app.see('Your first budget');

  const { db } = server.context;
  const timeOut = () => Promise.reject(Object.assign(new Error('timed out'), { code: 'ETIMEDOUT' }));
  server.context.db = db.withPlugin({ transformQuery: ({ node }) => node, transformResult: timeOut });
  await app.page.reload();
  await app.see("We can't reach our records");
  await app.see('Your first budget');
  await app.see('Retry');
  server.context.db = db;
  await app.notSee("We can't reach our records");
});

/** The app is installed and open, and the server has just moved on to a release called `second`. */
async function startBehindTheServer() {
  const installDir = mkdtempSync(join(tmpdir(), 'finlit-release-'));
  onTestFinished(() => rmSync(installDir, { recursive: true }));
  cpSync('dist/web', join(installDir, 'web'), {
    recursive: true,
    filter: (path) => !/\.(br|gz)$|pdfjs/.test(path),
  });
  const { server, device } = await startStage({ installDir });
  const app = await device(await server.add.person('alumna'), withWorker);
  await app.open('/');
  await untilInstalled(app);

  const release = () => app.page.locator('meta[name=release]').getAttribute('content');
  const first = await release();
  for (const file of ['index.html', 'service-worker.js'].map((name) => join(installDir, 'web', name))) {
    writeFileSync(file, readFileSync(file, 'utf8').replaceAll(first, 'second'));
  }
  return { app, release };
}

test('an installed app takes up a new release', async () => {
  const { app, release } = await startBehindTheServer();
  await app.open('/');
  await app.press('Update now');
  await app.notSee('Update now');
  await expect.poll(release).toBe('second');
});

test('one that the server finds too old is brought up to date by one press', async () => {
  const { app, release } = await startBehindTheServer();
  await app.page.evaluate((header) => {
    const send = fetch;
    window.fetch = (address, init) =>
      send(address, { ...init, headers: { ...init?.headers, [header]: '0.9.0' } });
  }, releaseHeader);
  await app.press('Schedule');
  await app.see('This version of the app is too old');
  await Promise.all([app.page.waitForEvent('load'), app.press('Update now')]);
  expect(await release()).toBe('second');
});
