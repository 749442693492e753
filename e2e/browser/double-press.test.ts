import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { laptop } from './chromium';
import { startStage } from './stage';

const names = ['Ana Ruiz', 'Bea Cole', 'Cleo Park'];

async function startQueue(options) {
  const { server, device } = await startStage();
  const schoolId = await server.add.school();
  const { programId } = await server.add.program(schoolId);
  for (const name of names) {
    const student = await server.add.person('student', { schoolId, name, verifiedAt: null });
    await student.call('POST /enrollments', { body: { programId } });
    server.clock.advance(1000);
  }
  const desk = await device(await server.add.person('staff'), options);
  // The page's clock moves only when told to, so that a busy machine cannot stretch a double press.
  await desk.page.clock.install();
  await desk.open('/console/queue');
  const approve = (name: string) => desk.page.getByRole('button', { name: `Approve ${name}` });
  await approve('Cleo Park').waitFor();
  const decisions: string[] = [];
  desk.page.on('request', (request) => request.method() === 'PATCH' && decisions.push(request.url()));
  return { desk, page: desk.page, approve, decisions };
}

async function middleOf(control: Locator): Promise<[number, number]> {
  const { x = 0, y = 0, width = 0, height = 0 } = (await control.boundingBox()) ?? {};
  return [x + width / 2, y + height / 2];
}

async function stopClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

/** Lets the page's timers run with almost no time passing, until the row has gone. */
async function untilGone(page: Page, control: Locator): Promise<void> {
  await expect.poll(() => page.clock.runFor(1).then(() => control.count()), { timeout: 30_000 }).toBe(0);
}

test.each([
  ['click', { viewport: laptop }, (page: Page, [x, y]) => page.mouse.click(x, y)],
  ['tap', { hasTouch: true }, (page: Page, [x, y]) => page.touchscreen.tap(x, y)],
])('a second %s does not approve the row that has slid under it', async (_, options, press) => {
  const { page, approve, decisions } = await startQueue(options);
  const spot = await middleOf(approve('Ana Ruiz'));
  await stopClock(page);
  await press(page, spot);
  await untilGone(page, approve('Ana Ruiz'));
  expect(await middleOf(approve('Bea Cole'))).toEqual(spot);
  await press(page, spot);

  await page.clock.resume();
  await approve('Cleo Park').click();
  await approve('Cleo Park').waitFor({ state: 'detached' });
  expect(decisions).toHaveLength(2);
  expect(await approve('Bea Cole').count()).toBe(1);
});

test('Enter pressed twice sends one decision, though the row is slow to go', async () => {
  const { desk, page, approve, decisions } = await startQueue({ viewport: laptop });
  await page.route('**/api/v1/enrollments?*', () => {});
  await approve('Ana Ruiz').focus();
  await stopClock(page);
  await Promise.all([page.waitForEvent('requestfinished'), page.keyboard.press('Enter')]);
  await approve('Ana Ruiz').and(page.locator('[aria-busy=false]')).waitFor();
  await page.keyboard.press('Enter');

  await page.clock.resume();
  await approve('Bea Cole').press('Enter');
  await desk.see('Bea Cole approved');
  expect(decisions).toHaveLength(2);
});

test('a double click removes one question from a list that is kept on the device', async () => {
  const { server, device } = await startStage();
  const desk = await device((await createWorld(server)).staff, { viewport: laptop });
  await desk.open('/console/surveys');
  await desk.press('Add survey');
  await desk.press('Use starter questions');
  const removeButtons = desk.page.getByRole('button', { name: /^Remove question/ });
  const before = await removeButtons.count();
  await removeButtons.first().dblclick();
  expect(await removeButtons.count()).toBe(before - 1);
});
