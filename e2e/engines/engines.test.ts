import { describe, expect, test } from 'vitest';
import { uploadPdf } from '../../apps/server/src/testing/pdf';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { backstageOf } from '../backstage';
import { phone } from '../browser/chromium';
import { countInkedPixels } from '../browser/ink';
import { signIn } from '../driver';
import { journeys } from '../journeys/list';
import { connectTo } from './connection';
import { createEngineDriver } from './engine-driver';
import { engines, launch, patience } from './engines';

describe.each(Object.entries(engines))('in %s', (_, engine) => {
  async function startScene() {
    const server = await startTestServer({ now: Date.now() });
    async function device() {
      const browser = await launch(engine);
      await browser.manage().window().setRect(phone);
      return createEngineDriver(browser, await connectTo(server.url));
    }
    return { server, backstage: backstageOf(server), device };
  }

  test.each(Object.entries(journeys))('%s', async (_, journey) => journey(await startScene()));

  test('a PDF is drawn with its text, and opens again after a start with no connection', async () => {
    const { server, backstage, device } = await startScene();
    const staff = await server.add.person('staff');
    const body = { title: 'Worksheet', fileKey: await uploadPdf(staff), roles: ['student' as const] };
    const { id } = await staff.call('POST /resources', { body });
    const app = await device();
    await app.open('/learn?view=resources');
    await signIn(app, backstage, (await server.add.person('student')).email);
    await app.see('Worksheet');
    const isInstalled = () => app.browser.executeScript(() => navigator.serviceWorker.controller !== null);
    await expect.poll(isInstalled, patience).toBe(true);

    await app.press('Worksheet');
    await app.see('What do I take home?');
    expect(await app.browser.executeScript(countInkedPixels)).toBeGreaterThan(1000);

    await app.setOffline(true);
    // Not WebDriver's refresh, which in Firefox goes past the service worker.
    await app.open(`/resources/${id}`);
    await app.see('Offline');
    await app.see('What do I take home?');
    expect(await app.browser.executeScript(countInkedPixels)).toBeGreaterThan(1000);
  });
});
