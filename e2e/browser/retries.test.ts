import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { laptop } from './chromium';
import { startStage } from './stage';

/** The next POST to `path` reaches the server, and its reply never comes back. */
async function loseNextReply(page: Page, path: string): Promise<void> {
  let isLost = false;
  await page.route(`**/api/v1${path}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test.each(['here', 'on another device'])(
  'after a lost reply and a withdrawal %s, Register registers her',
  async (where) => {
    const { server, device } = await startStage();
    const { stranger, programId } = await createWorld(server);
    const enrollments = async () => (await stranger.call('GET /me/enrollments')).items;
    const app = await device(stranger);
    await app.open(`/programs/${programId}`);
    await loseNextReply(app.page, '/enrollments');
    await app.press('Register');
    await app.press('OK');
    await app.see('Pending');

    if (where === 'here') {
      await app.press('Withdraw');
      await app.see('Withdraw from');
      await app.press('Withdraw');
    } else {
      const [{ id }] = await enrollments();
      await stranger.call('PATCH /enrollments/:id', { params: { id }, body: { status: 'withdrawn' } });
      await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    }
    await app.see('Register now');
    await app.press('Register');
    await app.see('Registration sent');
    expect(await enrollments()).toContainEqual(expect.objectContaining({ status: 'pending' }));
  },
);

test('after a lost reply and a move back, the same move is made again', async () => {
  const { server, device } = await startStage();
  const staff = await server.add.person('staff');
  await staff.call('POST /modules', { body: { title: 'Saving' } });
  await staff.call('POST /modules', { body: { title: 'Credit' } });
  const desk = await device(staff, { viewport: laptop });
  await desk.open('/console/curriculum');
  await loseNextReply(desk.page, '/modules/*/move');
  await desk.press('Move module Saving down');
  await desk.press('OK');
  await desk.see('2. Saving');
  await desk.press('Move module Credit down');
  await desk.see('1. Saving');
  await desk.press('Move module Saving down');
  await desk.see('2. Saving');
});

test('saving a form again after a lost reply makes one record', async () => {
  const { server, device } = await startStage();
  const staff = await server.add.person('staff');
  const desk = await device(staff, { viewport: laptop });
  await desk.open('/console/curriculum');
  await desk.press('Add module');
  await desk.type('Title', 'Saving');
  await loseNextReply(desk.page, '/modules');
  await desk.press('Save module');
  await desk.see('1. Saving');
  await desk.press('Save module');
  await desk.see('Module saved');
  expect((await staff.call('GET /curriculum')).items).toHaveLength(1);
});
