import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { dayFromNow } from '../../apps/server/src/testing/safety';
import { advance, choicesWith, openSurvey } from '../../apps/server/src/testing/surveys';
import { createWorld } from '../../apps/server/src/testing/world';
import { openDesk } from './desk';
import { startStage } from './stage';

async function start() {
  const stage = await startStage();
  const world = await createWorld(stage.server);
  return { ...stage, ...world, deskAt: (path) => openDesk(stage, world.staff, path) };
}

test('ending a program early gives certificates, and archiving it with classes left gives none', async () => {
  const { server, staff, student, programId, cohortId, deskAt } = await start();
  const id = await server.add.session(cohortId, { startsAt: server.clock.now() - 4 * day });
  const marks = [{ userId: student.id, status: 'present' }];
  await staff.call('POST /sessions/:id/attendance', { params: { id }, body: { marks } });
  const desk = await deskAt(`/console/programs/${programId}`);
  await desk.press('Edit');
  await desk.pick('End date', dayFromNow(server, -2));
  await desk.press('Save program');
  await desk.see('1 student gains a certificate.');
  await desk.press('Cancel');
  await desk.press('Close');
  await desk.press('Discard');

  await desk.press('Archive program');
  await desk.see('It has classes left, so it gives no certificates');
  await desk.see(`${student.name} · came to 1 of 1`);
  await desk.press('Archive program');
  await desk.see('Program archived');
});

test('more seats, removing a member and archiving a cohort each say whom they touch', async () => {
  const { server, staff, stranger, volunteer, alumna, programId, deskAt } = await start();
  await staff.call('PATCH /programs/:id', { params: { id: programId }, body: { capacity: 1 } });
  await stranger.call('POST /enrollments', { body: { programId } });
  const desk = await deskAt(`/console/programs/${programId}`);
  await desk.press('Edit');
  await desk.type('Capacity', '2');
  await desk.press('Save program');
  await desk.see('1 student on the waitlist gets a seat.');
  await desk.press('Save changes');
  await desk.press(`Verify ${stranger.name}`);
  await desk.see(`${stranger.name} verified`);

  await desk.press(`Remove ${volunteer.name}`);
  await desk.see('She is still down to teach 1 coming session');
  await desk.press('Remove');
  await desk.see(`${volunteer.name} removed`);

  const cohortId = await server.add.cohort(programId, 'Thursdays');
  await server.add.member(cohortId, alumna.id);
  await desk.open(`/console/programs/${programId}?cohortId=${cohortId}`);
  await desk.press('Edit cohort');
  await desk.press('Archive');
  await desk.see('1 person no longer sees the cohort');
  await desk.press('Archive cohort');
  await desk.see('Cohort archived');
});

test('suspending and deleting a person say what else they do', async () => {
  const { student, volunteer, deskAt } = await start();
  const desk = await deskAt(`/console/people/${volunteer.id}`);
  await desk.press('Suspend');
  await desk.see('She is still down to teach 1 coming session');
  await desk.open(`/console/people/${student.id}`);
  await desk.press('Delete');
  await desk.see('1 student loses her seat.');
  await desk.press('Delete');
  await desk.see('Account deleted');
});

test('a term is renamed everywhere, and an opened survey offers no other', async () => {
  const { staff, deskAt } = await start();
  await openSurvey(staff, 'Spring 2027');
  const desk = await deskAt('/console/programs');
  await desk.press('Rename a term');
  await desk.choose('Term', 'Spring 2027');
  await desk.type('New name', 'Winter 2027');
  await desk.press('Continue');
  await desk.see('2 programs are now in “Winter 2027”');
  await desk.press('Rename term');
  await desk.notSee('Spring 2027');

  await desk.open('/console/surveys');
  await desk.see('Winter 2027');
  await desk.press('Money check');
  await desk.see('Edit survey');
  expect(await desk.page.locator('[aria-label^="Term: "]').count()).toBe(0);
});

test('with nine matched respondents, she sees the count before closing and can wait', async () => {
  const { server, staff, schoolId, programId, cohortId, deskAt } = await start();
  const id = await openSurvey(staff, 'Spring 2027');
  const students = [];
  while (students.length < 10) students.push(await server.add.person('student', { schoolId }));
  const answer = (student, round) =>
    student.call('POST /me/surveys/:id/answers', {
      params: { id },
      body: { round, choices: choicesWith(3), interest: 3 },
    });
  for (const student of students) {
    await server.add.seat({ programId, cohortId }, student.id);
    await answer(student, 'before');
  }
  await advance(staff, id, 'between', 'after');
  for (const student of students.slice(1)) await answer(student, 'after');

  const desk = await deskAt('/console/surveys');
  await desk.press('Close survey');
  await desk.see('9 students have answered both rounds');
  await desk.press('Not yet');
  await answer(students[0], 'after');
  await desk.press('Close survey');
  await desk.see('The results of 10 people join the impact report.');
  await desk.press('Close survey');
  await desk.see('Use again');
  expect((await staff.call('GET /reports/impact')).gains.students).toBe(10);
});
