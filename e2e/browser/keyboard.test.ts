import { expect, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { signIn } from '../driver';
import { startStage } from './stage';

/** The same driver, with Tab, Enter and Space in place of the pointer. */
function byKeyboard(app) {
  const { page } = app;
  const focusIsOn = (name) =>
    page.evaluate((name) => {
      const element = document.activeElement;
      const label = element.getAttribute('aria-label') ?? '';
      const isControl = element.matches(
        'a, button, input, textarea, [role=radio], [role=checkbox], [role=tab]',
      );
      return (
        isControl &&
        (label === name ||
          label.startsWith(`${name}: `) ||
          [...element.querySelectorAll('*')].some((part) => part.textContent === name))
      );
    }, name);

  async function tabTo(name) {
    await page
      .getByLabel(name)
      .or(page.getByText(name, { exact: true }))
      .filter({ visible: true })
      .first()
      .waitFor();
    for (let presses = 0; !(await focusIsOn(name)); presses++) {
      if (presses === 120) throw new Error(`Tab never reaches "${name}"`);
      await page.keyboard.press('Tab');
    }
    expect(
      await page.evaluate(() => getComputedStyle(document.activeElement).outlineStyle),
      `focus on "${name}"`,
    ).toBe('solid');
  }
  async function press(name) {
    await tabTo(name);
    const isChoice = await page.evaluate(() =>
      document.activeElement.matches('[role=radio], [role=checkbox]'),
    );
    await page.keyboard.press(isChoice ? 'Space' : 'Enter');
  }
  return {
    ...app,
    press,
    async type(label, text) {
      await tabTo(label);
      await page.keyboard.type(text);
    },
    async choose(label, option) {
      await press(label);
      await press(option);
    },
  };
}

test("the student's journey and the queue work by keyboard alone, on a laptop zoomed to 200%", async () => {
  const { server, backstage, device } = await startStage();
  const world = await createWorld(server);
  const zoomed = { viewport: { width: 640, height: 400 }, deviceScaleFactor: 2 };

  const ana = byKeyboard(await device(null, zoomed));
  await ana.open('/');
  await signIn(ana, backstage, 'ana@example.org');
  await ana.type('Name', 'Ana Núñez');
  await ana.choose('School', 'Lincoln High');
  await ana.type('Graduation year', '2030');
  await ana.choose('Birth month', 'May');
  await ana.type('Birth year', String(new Date().getFullYear() - 16));
  await ana.page.keyboard.press('Enter');
  await ana.press("Yes, that's right");
  await ana.press('Find my program');
  await ana.press('Money Basics');
  await ana.press('Register');
  await ana.see('Pending');

  const staff = byKeyboard(await device(world.staff, zoomed));
  await staff.open('/console/queue');
  await staff.press('Select Ana Núñez');
  await staff.see('1 selected');
  await staff.press('Approve Ana Núñez');
  await staff.notSeeControl('Approve Ana Núñez');

  await ana.open('/');
  await ana.see('Approved');
  await ana.press('Schedule');
  await ana.press('Your first budget');
  const download = ana.page.waitForEvent('download');
  await ana.press('Add to calendar');
  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
});
