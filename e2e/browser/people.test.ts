import { expect, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { startStage } from './stage';

test('a student shares her email, moves to a new one, and deletes her account', async () => {
  const { server, backstage, device } = await startStage();
  const { student, programId, cohortId } = await createWorld(server);
  const ana = await server.add.person('student', { name: 'Ana Núñez' });
  await server.add.seat({ programId, cohortId }, ana.id);

  const app = await device(ana);
  await app.open('/profile');
  await app.seeDisabled('Share my phone');
  await app.press('Share my email');
  await app.see('Saved');
  await app.press('Change email');
  await app.type('New email', 'ana@home.example');
  await app.press('Send code');
  await app.see('Enter your code');
  await app.type('Code', await backstage.codeFor('ana@home.example'));
  await app.press('Confirm');
  await app.see('Email changed');

  const classmate = await device(student);
  await classmate.open('/cohort');
  await classmate.see('ana@home.example');
  await classmate.press('Ana Núñez');
  await classmate.press('Report a concern');
  await classmate.type('What happened?', 'She was unkind to me.');
  await classmate.see('Ana Núñez');

  await app.press('Delete account');
  await app.press('Delete my account');
  await app.see('Sign in or join');
  await classmate.open('/cohort');
  await classmate.see(student.name);
  await classmate.notSee('Ana Núñez');
});

test('staff follow the checklist, then verify a person and make her staff', async () => {
  const { server, device } = await startStage();
  const renee = await server.add.person('volunteer', { name: 'Renée Adams', verifiedAt: null });
  const app = await device(await server.add.person('staff'));
  await app.open('/console');
  await app.press('Next: Name your organization');
  for (const name of ['Ledger', 'Ledger Line']) {
    await app.type('Name', name);
    await app.press('Save');
    await expect.poll(async () => (await server.visitor.call('GET /config')).organizationName).toBe(name);
    await app.page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
  }
  await app.press('Back');
  await app.press('Next: Add a school');
  await app.press('Add school');
  await app.type('Name', 'Garfield High');
  await app.type('City', 'Seattle');
  await app.press('Save');
  await app.see('School added');
  await app.press('Back');
  await app.see('2 of 4 steps done');

  await app.press('Person to verify');
  await app.press('Select all');
  await app.press('Verify');
  await app.see('1 of 1 done');
  await app.press('OK');
  await app.see('Nobody is waiting');

  await app.open('/console/people');
  await app.type('Search by name or email', 'renee');
  await app.page.waitForURL(/searched=/);
  await app.press('Renée Adams');
  await app.press('Edit');
  await app.press('Staff');
  await app.press('Save');
  await app.see("Staff can see and change everyone's records");
  await app.press('Save changes');
  await app.see('role from volunteer to staff');
  expect(await renee.call('GET /me')).toMatchObject({ role: 'staff', verified: true });
});
