import { expect, test } from 'vitest';
import { uploadPdf } from '../../apps/server/src/testing/pdf';
import { signUp } from '../../apps/server/src/testing/safety';
import { createWorld } from '../../apps/server/src/testing/world';
import { startStage } from './stage';

async function start() {
  const { server, device } = await startStage();
  return { ...(await createWorld(server)), device };
}

test("a stranger is told why she can't see where a trip goes, or RSVP, and corrects her school", async () => {
  const { server, stranger, device } = await start();
  const id = await server.add.session(null, { title: 'Trading floor', location: 'Gate 4' });
  const app = await device(stranger);
  await app.open(`/sessions/${id}`);
  await app.see('You can RSVP once staff have verified you');
  await app.seeDisabled("I'll be there");
  await app.notSee('Gate 4');

  await app.open('/profile');
  await app.press('Edit details');
  await app.choose('School', 'Roosevelt High');
  await app.press('Save');
  await app.see('Profile saved');
  expect((await stranger.call('GET /me')).schoolName).toBe('Roosevelt High');
});

test('an unverified volunteer is told why files are missing or closed', async () => {
  const { server, staff, device } = await start();
  const { id: moduleId } = await staff.call('POST /modules', { body: { title: 'Teaching' } });
  const body = {
    moduleId,
    title: 'Answer key',
    kind: 'pdf',
    fileKey: await uploadPdf(staff),
    facilitatorOnly: true,
  };
  const { id } = await staff.call('POST /lessons', { body });
  const app = await device(await server.add.person('volunteer', { verifiedAt: null }));
  await app.open('/learn?view=resources');
  await app.see('Some files may be missing');
  await app.open(`/lessons/${id}`);
  await app.see('This file opens once program staff have confirmed who you are');
});

test('staff see a shared mailbox and an unlikely age before they approve', async () => {
  const world = await start();
  const { staff, programId, device } = world;
  await signUp(world, 'ana@example.org');
  const alias = await signUp(world, 'ana+2@example.org', { name: 'Bea Cruz', birthMonth: '1975-03' });
  await alias.call('POST /enrollments', { body: { programId } });
  const app = await device(staff);
  await app.open('/console/queue');
  await app.see('Same mailbox as another account');
  await app.see('Over 20');
  await app.press('Bea Cruz');
  await app.see('born March 1975');
  await app.see('Her email goes to the same mailbox');
});

test("a volunteer's email to a student copies the organization", async () => {
  const { server, staff, student, volunteer, device } = await start();
  await student.call('PATCH /me', { body: { shareEmail: true } });
  await server.context.db
    .insertInto('backgroundChecks')
    .values({ userId: volunteer.id, clearedOn: '2020-01-01', expiresOn: '2099-01-01' })
    .execute();
  const app = await device(volunteer);
  await app.page.addInitScript(() => {
    window.open = (url) => sessionStorage.setItem('opened', url);
  });
  await app.open('/cohort');
  await app.see('is copied to program staff');
  await app.press(`Email ${student.name}`);
  await expect
    .poll(() => app.page.evaluate(() => sessionStorage.getItem('opened')))
    .toBe(`mailto:${student.email}?cc=${staff.email}`);
});

test('staff are told whose own address is copied, until they give the organization one', async () => {
  const { staff, device } = await start();
  const desk = await device(staff);
  await desk.open('/console');
  await desk.see(`copied to ${staff.email}`);
  await desk.press('Add one');
  await desk.type('Contact email', 'care@example.org');
  await desk.press('Save');
  await desk.see('Organization saved');
  await desk.open('/console');
  await desk.see('Person to verify');
  await desk.notSee('has no contact email');
});

test("a name that staff search for survives a reload and Back, and is in neither the browser's history nor, once she signs out, its storage", async () => {
  const { server, staff, device } = await start();
  await server.add.person('student', { name: 'Xiomara Quetzal' });
  const app = await device(staff);
  const addresses = [];
  app.page.on('framenavigated', (frame) => addresses.push(frame.url()));
  await app.open('/console/people');
  await app.see(staff.name);
  await app.type('Search by name or email', 'xiomara');
  await app.notSee(staff.name);
  await app.page.reload();
  await app.press('Xiomara Quetzal');
  await app.see('Erase this account');
  await app.page.goBack();
  await expect.poll(() => app.page.getByLabel('Search by name or email').inputValue()).toBe('xiomara');
  await app.press('Clear filters');
  await app.see(staff.name);

  await app.open('/profile');
  await app.press('Sign out');
  await app.see('Sign in or join');
  expect(addresses.join() + (await app.page.evaluate(() => JSON.stringify(localStorage)))).not.toMatch(
    /xiomara/i,
  );
});
