import { test } from 'vitest';
import { laptop } from './chromium';
import { startStage } from './stage';

test("a student finds St. Mary's Academy however her keyboard spells it", async () => {
  const { server, device } = await startStage();
  await server.add.school({ name: "St. Mary's Academy", city: 'Portland' });
  await server.add.school({ name: 'Hale High' });
  const app = await device(await server.signIn('new@example.org'));
  await app.open('/welcome');
  await app.press('Student');
  await app.page.locator('[aria-label^="School: "]').click();
  const search = app.page.getByRole('dialog').locator('input');
  for (const typed of ['St. Mary’s', 'st marys', 'saint mary']) {
    await search.fill('hale');
    await app.notSee("St. Mary's Academy");
    await search.fill(typed);
    await app.see("St. Mary's Academy");
    await app.notSee('Hale High');
  }
});

test('two schools called Lincoln High differ in a list, a picker and a chosen filter', async () => {
  const { server, device } = await startStage();
  for (const city of ['Seattle', 'Tacoma'])
    await server.add.person('student', { name: `Ana ${city}`, schoolId: await server.add.school({ city }) });
  const desk = await device(await server.add.person('staff'), { viewport: laptop });
  await desk.open('/console/people');
  await desk.see('Lincoln High (Seattle)');
  await desk.choose('School', 'Lincoln High (Tacoma)');
  await desk.notSee('Ana Seattle');
  await desk.page.getByLabel('School: Lincoln High (Tacoma)').waitFor();
});
