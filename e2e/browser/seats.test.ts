import { expect, test } from 'vitest';
import { runUpgrades } from '../../apps/server/src/db/upgrade';
import { upgradeOfLeftBehind } from '../../apps/server/src/features/enrollment/attention';
import { setUpSeating } from '../../apps/server/src/testing/seating';
import { openDesk } from './desk';
import { startStage } from './stage';

async function start(values = {}) {
  const stage = await startStage();
  const seating = await setUpSeating(stage.server, values);
  const withdraw = (student) =>
    student.call('PATCH /enrollments/:id', {
      params: { id: student.enrollmentId },
      body: { status: 'withdrawn' },
    });
  const statusOf = async (student) => (await student.call('GET /me/enrollments')).items[0].status;
  return { ...stage, ...seating, withdraw, statusOf, deskAt: (path) => openDesk(stage, seating.staff, path) };
}

test('staff see that a change of school costs her seat, can say no, and can reopen it after a mistake', async () => {
  const { server, applicant, statusOf, deskAt } = await start();
  await server.add.school({ name: 'Roosevelt High' });
  const her = await applicant('approved');
  const desk = await deskAt(`/console/people/${her.id}`);
  await desk.see('Lincoln High · Spring 2027 · Cohort 1');

  await desk.press('Edit');
  await desk.choose('School', 'Roosevelt High');
  await desk.press('Save');
  await desk.see('1 student loses her seat.');
  await desk.press('Cancel');
  expect(await statusOf(her)).toBe('approved');
  await desk.press('Save');
  await desk.press('Save changes');
  await desk.see('To undo it, change her school back');

  await desk.press('Edit');
  await desk.choose('School', 'Lincoln High');
  await desk.press('Save');
  await desk.press('Reopen Money Basics');
  await desk.see('Number 1 in line');
  await desk.press('Approve Money Basics');
  await desk.see(`${her.name} approved`);
  expect(await statusOf(her)).toBe('approved');
});

test('she sees her place in the whole line, and staff see whom a free seat waits on', async () => {
  const { programId, device, applicant, newStudent, decide, withdraw, statusOf, deskAt } = await start({
    capacity: 1,
  });
  const [first, pending] = [await applicant(), await applicant()];
  await decide(first.enrollmentId, 'approved');
  const last = await newStudent();
  const app = await device(last);
  await app.open(`/programs/${programId}`);
  await app.see("you'll be number 2 in line");
  await app.press('Join the waitlist');
  await app.see("You're number 2 in line");

  await withdraw(first);
  const desk = await deskAt('/console');
  await desk.see('Registration holding up a free seat');
  await desk.press('Decide now');
  await desk.see('registered before those on the waitlist');
  await desk.press(`Decline ${pending.name}`);
  await desk.see('1 student on the waitlist gets a seat.');
  await desk.press('Decline');
  await desk.see(`${pending.name} declined`);
  expect(await statusOf(last)).toBe('approved');
});

test('a student who moves up unverified reads one message everywhere, and her row has Verify', async () => {
  const { programId, device, applicant, withdraw, deskAt } = await start({ capacity: 1 });
  const [seated, her] = [await applicant('approved'), await applicant()];
  await withdraw(seated);
  const app = await device(her);
  for (const path of ['/', `/programs/${programId}`, '/cohort']) {
    await app.open(path);
    await app.see(
      "You have a seat. You'll see your cohort and where it meets once program staff have confirmed",
    );
    await app.notSee('No cohort yet');
  }

  const desk = await deskAt('/console/queue?status=approved');
  await desk.press(`Verify ${her.name}`);
  await desk.notSeeControl(`Verify ${her.name}`);
  await app.open('/');
  await app.see('You have a seat in Cohort 1');
});

test('graduating young students warns, and making one a student again gives her seat back', async () => {
  const { applicant, statusOf, deskAt } = await start();
  const [ana] = [await applicant('approved'), await applicant('approved')];
  const desk = await deskAt('/console/people?role=student');
  await desk.press('Select all');
  await desk.press('Graduate');
  await desk.see('2 students are under 17');
  await desk.see('2 students lose their seats.');
  await desk.press('Graduate');
  await desk.see('2 of 2 done');

  await desk.open(`/console/people/${ana.id}`);
  await desk.see('To undo it, change her role back to Student.');
  await desk.press('Edit');
  await desk.press('Student');
  await desk.press('Save');
  await desk.see('1 student gets a seat.');
  await desk.press('Save changes');
  await desk.see('Person saved');
  expect(await statusOf(ana)).toBe('approved');

  await desk.press('Graduate');
  await desk.see('1 student is under 17');
});

test('People can be narrowed to a class, and graduating it shows who loses a seat first', async () => {
  const { server, schoolId, programId, cohortId, statusOf, deskAt } = await start();
  const gradYear = new Date().getFullYear() - 1;
  const senior = await server.add.person('student', { schoolId, gradYear });
  const junior = await server.add.person('student', { schoolId, gradYear: gradYear + 3 });
  await server.add.seat({ programId, cohortId }, senior.id);
  const desk = await deskAt('/console/people');
  await desk.see(junior.name);
  await desk.choose('Class', `Class of ${gradYear}`);
  await desk.notSee(junior.name);
  await desk.see(senior.name);

  await desk.press('Graduate a class');
  await desk.press(String(gradYear));
  await desk.press('Continue');
  await desk.see(`${senior.name} · Money Basics at Lincoln High`);
  expect(await statusOf(senior)).toBe('approved');
  await desk.press('Graduate');
  await desk.see('1 student graduated');
});

test('the console leads staff to a seat that was kept at an old school under 1.0.0', async () => {
  const { server, applicant, deskAt } = await start();
  const [her, other] = [await applicant('approved'), await applicant('approved')];
  const schoolId = await server.add.school({ name: 'Roosevelt High' });
  await server.context.db.updateTable('users').set({ schoolId }).where('id', '=', her.id).execute();
  await runUpgrades(server.context, [{ ...upgradeOfLeftBehind, id: 'again' }]);

  const desk = await deskAt('/console');
  await desk.see('Seat held at an old school');
  await desk.press('Check seats');
  await desk.see(her.name);
  await desk.notSee(other.name);
  await desk.press(`Remove ${her.name}`);
  await desk.see('1 student loses her seat.');
  await desk.press('Remove');
  await desk.see(`${her.name} removed`);
});
