// After 7 days without a visit, Safari erases all that a page has stored, and keeps the cookies that a server set.
import { hour } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { signIn } from '../driver';
import type { BrowserDriver } from './browser-driver';
import { startStage } from './stage';

async function stayAwayAWeek(app: BrowserDriver): Promise<void> {
  const { origin } = new URL(app.page.url());
  await app.open('/icon-192.png');
  await app.page.unrouteAll();
  const browser = await app.page.context().newCDPSession(app.page);
  const storageTypes = 'local_storage,cache_storage,indexeddb,service_workers';
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes });
  expect(await app.page.evaluate(() => localStorage.length)).toBe(0);
}

async function startSignedIn() {
  const { server, backstage, device } = await startStage();
  const { student } = await createWorld(server);
  await student.call('DELETE /auth/session');
  const app = await device();
  await app.open('/profile');
  await signIn(app, backstage, student.email);
  await app.see(student.name);
  const signIns = () =>
    server.context.db.selectFrom('signIns').selectAll().where('email', '=', student.email);
  return { server, app, student, countSignIns: async () => (await signIns().execute()).length };
}

test('she is still signed in, with no code, on the page that she asked for', async () => {
  const { app } = await startSignedIn();
  await stayAwayAWeek(app);
  await app.open('/schedule');
  await app.see('Your first budget');
});

test('someone who signed out offline is not brought back, and her sign-in is ended first', async () => {
  const { app, countSignIns } = await startSignedIn();
  await app.page.route('**/api/**', (route) => route.abort());
  await app.press('Sign out');
  await app.see('Sign in or join');
  await stayAwayAWeek(app);
  expect(await countSignIns()).toBe(1);

  const first = app.page.waitForRequest('**/api/**');
  await app.open('/schedule');
  await app.see('Sign in or join');
  expect((await first).method()).toBe('DELETE');
  await expect.poll(countSignIns, { timeout: 30_000 }).toBe(0);
  await expect.poll(() => app.page.context().cookies(), { timeout: 30_000 }).toEqual([]);
});

test('nor is someone whose sign-in was ended meanwhile', async () => {
  const { server, app } = await startSignedIn();
  await stayAwayAWeek(app);
  await server.context.db.deleteFrom('signIns').execute();
  await app.open('/schedule');
  await app.see('Sign in or join');
});

test.each([
  ['Apple Computer, Inc.', 1],
  ['Google Inc.', 0],
])(
  'in a browser from %s, unsent marks bring %i warnings that they could be erased',
  async (vendor, count) => {
    const { server, device } = await startStage();
    const { volunteer, student, cohortId } = await createWorld(server);
    const startsAt = server.clock.now() - hour / 2;
    const sessionId = await server.add.session(cohortId, { startsAt }, [volunteer.id]);
    const app = await device(volunteer);
    await app.page.addInitScript((value) => Object.defineProperty(navigator, 'vendor', { value }), vendor);
    await app.open(`/sessions/${sessionId}/attendance`);
    await app.see('0 of 1');
    await app.setOffline(true);
    await app.press(`${student.name}: Present`);
    await app.see('1 mark saved on this device');
    expect(await app.page.getByText('may erase unsent marks').count()).toBe(count);
  },
);
