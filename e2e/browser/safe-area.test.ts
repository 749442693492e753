import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { phone } from './chromium';
import { startStage } from './stage';

test.each([
  ['upright', phone, { top: 47, bottom: 34, left: 0, right: 0 }],
  ['on its side', { width: phone.height, height: phone.width }, { top: 0, bottom: 21, left: 47, right: 47 }],
])('with the phone %s, the tabs, Back and a question stay clear of its bars', async (_, viewport, insets) => {
  const { server, device } = await startStage();
  const app = await device((await createWorld(server)).student, { viewport });
  const { page } = app;
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });

  async function expectClear(part: Locator): Promise<void> {
    async function smallestMargin(): Promise<number> {
      const { x, y, width, height } = await part.boundingBox();
      return Math.min(
        x - insets.left,
        y - insets.top,
        viewport.width - insets.right - x - width,
        viewport.height - insets.bottom - y - height,
      );
    }
    await expect.poll(smallestMargin, { timeout: 30_000 }).toBeGreaterThan(-1);
  }

  await app.open('/');
  const tabs = page.getByRole('navigation', { name: 'Main' }).getByRole('link');
  await expectClear(tabs.first());
  await expectClear(tabs.last());

  await app.open('/profile');
  await expectClear(page.getByRole('button', { name: 'Back' }));
  await app.press('Delete account');
  await expectClear(page.getByRole('button', { name: 'Delete my account' }));
});
