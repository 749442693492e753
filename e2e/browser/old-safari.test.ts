import { once } from 'node:events';
import PDFDocument from 'pdfkit';
import { expect, test } from 'vitest';
import { journeys } from '../journeys/list';
import { countInkedPixels } from './ink';
import { imitateOldSafari } from './old-safari';
import { type Stage, startStage } from './stage';

async function startOldSafari(): Promise<Stage> {
  const stage = await startStage();
  return {
    ...stage,
    async device(...options) {
      const app = await stage.device(...options);
      await imitateOldSafari(app.page.context());
      return app;
    },
  };
}

/** One page, with a picture and text in a font that the file leaves to the reader. */
async function makePdf(size: [number, number]): Promise<Buffer> {
  const pdf = new PDFDocument({ size }).text('Pay yourself first').image('apps/client/public/icon-192.png');
  const chunks: Buffer[] = [];
  pdf.on('data', (chunk) => chunks.push(chunk)).end();
  await once(pdf, 'end');
  return Buffer.concat(chunks);
}

async function shareHandout(size: [number, number] = [612, 792]) {
  const { server, device } = await startOldSafari();
  const staff = await server.add.person('staff');
  const { fileKey } = await staff.call('POST /uploads', { file: await makePdf(size) });
  const body = { title: 'Handout', fileKey, roles: ['student' as const] };
  const { id } = await staff.call('POST /resources', { body });
  return { app: await device(await server.add.person('student')), path: `/resources/${id}` };
}

test.each(Object.entries(journeys))("with only Safari 16.4's built-ins, %s", async (_, journey) =>
  journey(await startOldSafari()),
);

test("a PDF is drawn, with its text, on Safari 16.4's built-ins", async () => {
  const { app, path } = await shareHandout();
  await app.open(path);
  await app.see('Pay yourself first');
  expect(await app.page.evaluate(countInkedPixels)).toBeGreaterThan(10_000);
});

test('a page whose text cannot be read is shown all the same', async () => {
  const { app, path } = await shareHandout();
  await app.page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message.action !== 'GetTextContent') return postMessage.call(this, message, ...rest);
      console.info('text refused');
      throw new Error('No text');
    };
  });
  const refused = app.page.waitForEvent('console', (message) => message.text() === 'text refused');
  await app.open(path);
  await refused;
  await app.page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
  await app.notSee("We couldn't show this PDF");
  expect(await app.page.evaluate(countInkedPixels)).toBeGreaterThan(10_000);
});

test('a very long page is drawn on a canvas that an iPhone allows', async () => {
  const { app, path } = await shareHandout([300, 14_000]);
  await app.open(path);
  await app.see('Pay yourself first');
  const area = await app.page.locator('canvas').evaluate(({ width, height }) => width * height);
  expect(area).toBeLessThanOrEqual(4096 * 4096);
});
