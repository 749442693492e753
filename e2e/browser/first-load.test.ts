import { expect, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { startStage } from './stage';

test('a filled Home takes at most 320 kB of JavaScript, compressed and cacheable, with no charts or Markdown', async () => {
  const { server, device } = await startStage();
  const app = await device((await createWorld(server)).student);
  const scripts = [];
  app.page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  await app.open('/');
  await app.see('Next session');
  await app.see('Approved');

  const headers = scripts.map((script) => script.headers());
  expect(headers.length).toBeGreaterThan(0);
  for (const sent of headers)
    expect(sent).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
  expect(headers.reduce((sum, sent) => sum + Number(sent['content-length']), 0)).toBeLessThanOrEqual(320_000);
  const code = (await Promise.all(scripts.map((script) => script.text()))).join();
  expect(code.match(/LineChartProvider|markedjs|string\.alphanum/)).toBeNull();
});

test('each student screen asks for everything in one round', async () => {
  const { server, device } = await startStage();
  const { student, sessionId, programId } = await createWorld(server);
  const paths = [
    '/',
    '/schedule',
    `/sessions/${sessionId}`,
    '/learn',
    '/learn?view=resources',
    '/cohort',
    '/careers',
    '/programs',
    `/programs/${programId}`,
    '/notifications',
    '/profile',
    '/attendance',
  ];

  for (const path of paths) {
    const { page, open } = await device(student);
    // Only her profile is let through at first, as it is already saved on any later visit.
    const held = [];
    await page.route(/\/api\/v1\/(?!me$)/, (route) => held.push(route));
    await open(path);
    await page.getByRole('heading', { level: 1 }).filter({ hasNotText: 'One moment' }).first().waitFor();
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    const firstRound = held.map((route) => route.request().url());
    const later = [];
    await page.route(/\/api\/v1\/(?!me$)/, (route) => later.push(route.request().url()) && route.continue());
    await Promise.all(held.map((route) => route.continue()));
    await page.waitForLoadState('networkidle');
    expect(
      later.filter((url) => !firstRound.includes(url)),
      path,
    ).toEqual([]);
    await page.context().close();
  }
});

test('unchanged data answers 304, and stays on the screen', async () => {
  const { server, device } = await startStage();
  const app = await device((await createWorld(server)).student);
  await app.open('/');
  await app.see('Next session');
  const again = app.page.waitForResponse(/me\/schedule/);
  await app.press('Schedule');
  expect((await again).status()).toBe(304);
  await app.see('Your first budget');
});
