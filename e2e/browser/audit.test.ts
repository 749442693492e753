import { test } from 'vitest';
import { laptop } from './chromium';
import { startStage } from './stage';

test('a merge is on the page of each person whom it moved, and a search for her or the old school finds it', async () => {
  const { server, device } = await startStage();
  const { add } = server;
  const [id, intoId] = [await add.school({ name: "St. Mary's" }), await add.school()];
  const people = [];
  for (const name of ['Ana Ruiz', 'Bea Kim', 'Cat Obi', 'Dee Roy', 'Eve Núñez'])
    people.push(await add.person('student', { name, schoolId: id }));
  const staff = await add.person('staff');
  await staff.call('POST /schools/:id/merge', { params: { id }, body: { intoId } });
  await staff.call('POST /schools', { body: { name: 'Hale High', city: 'Troy', timeZone: 'UTC' } });

  const desk = await device(staff, { viewport: laptop });
  await desk.open(`/console/people/${people[4]?.id}`);
  await desk.see('Merge a school into another');
  await desk.see("St. Mary's (deleted)");

  for (const search of ['eve nunez', 'Saint Mary’s']) {
    await desk.open('/console/audit');
    await desk.see('Add a school');
    await desk.type('Search by action or name', search);
    await desk.notSee('Add a school');
    await desk.see('Lincoln High · Ana Ruiz, Bea Kim, Cat Obi and 2 more');
  }
});
