import { expect, test } from 'vitest';
import { earnCertificate } from '../../apps/server/src/testing/safety';
import { createWorld } from '../../apps/server/src/testing/world';
import { startStage } from './stage';

async function startShared() {
  const { server, device } = await startStage();
  const world = await createWorld(server);
  const graduate = await server.add.person('student', { name: 'Ana Núñez', schoolId: world.schoolId });
  const params = { id: await earnCertificate(world, graduate.id) };
  const { url } = await graduate.call('PUT /certificates/:id/link', { params, body: { showFullName: true } });
  return { ...world, device, graduate, params, path: new URL(url).pathname };
}

test("a shared certificate keeps her name when she takes a classmate's, until staff accept a change", async () => {
  const { staff, graduate, path, device } = await startShared();
  const [her, employer, desk] = await Promise.all([device(graduate), device(), device(staff)]);
  await her.open('/profile');
  await her.press('Edit details');
  await her.type('Name', 'Bea Cruz');
  await her.press('Save');
  await her.see('Profile saved');
  await her.open('/attendance');
  await her.see('It says “Ana Núñez” until program staff accept your new name');
  await employer.open(path);
  await employer.see('Ana Núñez');

  await desk.open('/notifications');
  await desk.press('A student changed her name');
  await desk.press('Accept the new name');
  await desk.see('Name accepted');
  await employer.page.reload();
  await employer.see('Bea Cruz');
});

test('she turns off the link to a certificate that is no longer earned', async () => {
  const { server, graduate, device } = await startShared();
  const { db } = server.context;
  await db.updateTable('attendance').set({ status: 'absent' }).execute();
  const her = await device(graduate);
  await her.open('/attendance');
  await her.see('Your link for Stock Pitch Lab is paused');
  await her.press('Turn off link');
  await her.press('Turn it off');
  await her.notSee('is paused');
  await db.updateTable('attendance').set({ status: 'present' }).execute();
  expect((await graduate.call('GET /me/attendance')).items).toMatchObject([{ completed: true, link: null }]);
});
