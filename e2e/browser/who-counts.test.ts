import { dayAt } from '@finlit/shared/time/days';
import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { laptop } from './chromium';
import { startStage } from './stage';

const statuses = { P: 'present', A: 'absent', E: 'excused' };

/** Ana and Bea have had their seats all term. */
async function startTerm() {
  const { server, device } = await startStage();
  const { add, clock } = server;
  const schoolId = await add.school();
  const program = await add.program(schoolId, { startDate: dayAt(clock.now() - 60 * day, 'UTC') });
  const staff = await add.person('staff');
  async function seat(name: string, seatedAt?: number, place = program) {
    const student = await add.person('student', { name, schoolId });
    return { ...student, enrollmentId: await add.seat(place, student.id, seatedAt) };
  }
  const [ana, bea] = [await seat('Ana Núñez'), await seat('Bea Kim')];
  return {
    ...{ server, device, program, staff, ana, bea, seat },
    /** A past class for each letter, which is Ana's mark. A dot leaves her unmarked. The classmate is present. */
    async hold(letters: string, { cohortId } = program, classmate = bea, title = 'Class') {
      for (const [index, letter] of [...letters].entries()) {
        const id = await add.session(cohortId, {
          title: `${title} ${index + 1}`,
          startsAt: clock.now() - (20 - index) * day,
        });
        const hers = letter === '.' ? [] : [{ userId: ana.id, status: statuses[letter] }];
        const marks = [{ userId: classmate.id, status: 'present' }, ...hers];
        await staff.call('POST /sessions/:id/attendance', { params: { id }, body: { marks } });
      }
    },
    async show(person, path = '/attendance') {
      const app = await device(person, person === staff ? { viewport: laptop } : {});
      await app.open(path);
      return app;
    },
    counted: async (student) => (await student.call('GET /me/attendance')).items[0].counted,
  };
}

test('a late joiner starts with nothing against her, on her screen and on staff’s', async () => {
  const { server, staff, seat, hold, show } = await startTerm();
  await hold('AAA');
  const app = await show(await seat('Cleo Late', server.clock.now()));
  await app.see('No session counts for you yet.');
  await app.notSee('Not marked');
  const desk = await show(staff, '/console/attendance');
  await desk.see('Ana Núñez');
  await desk.notSee('Cleo Late');
  await desk.press('Everyone');
  await desk.see('None counted');
});

test("a moved student's list and total agree, and hold none of the new cohort's earlier classes", async () => {
  const { server, program, staff, ana, seat, hold, show } = await startTerm();
  const other = { ...program, cohortId: await server.add.cohort(program.programId, 'Cohort 2') };
  await hold('P..P.');
  await hold('..', other, await seat('Dara Other', undefined, other), 'Thursday');
  await staff.call('PATCH /enrollments/:id', {
    params: { id: ana.enrollmentId },
    body: { status: 'approved', cohortId: other.cohortId },
  });
  const app = await show(ana);
  await app.see('2 of 5 sessions attended');
  await app.see('Class 1');
  expect(await app.page.getByText('Not marked', { exact: true }).count()).toBe(3);
  await app.notSee('Thursday 1');
});

test('only excused marks are called that', async () => {
  const { staff, ana, hold, show } = await startTerm();
  await hold('EE');
  await (await show(ana)).see('You were excused from 2 sessions.');
  await (await show(staff, '/console/attendance?view=all')).see('Only excused');
});

test('in a program archived with a class left, she and staff read the true reason, before its end and after', async () => {
  const { server, program, staff, ana, hold, show } = await startTerm();
  await hold('PPPP');
  await server.add.session(program.cohortId, { startsAt: server.clock.now() + day });
  await server.context.db
    .updateTable('programs')
    .set({ endDate: dayAt(Date.now() + 2 * day, 'UTC') })
    .execute();
  await staff.call('DELETE /programs/:id', { params: { id: program.programId } });
  for (const days of [0, 4]) {
    server.clock.advance(days * day);
    const app = await show(ana);
    await app.see('4 of 4 sessions attended');
    await app.see('closed before its last sessions, so it gives no certificates');
    for (const untrue of ['on track', 'needed 80%']) await app.notSee(untrue);
    const desk = await show(staff, '/console/attendance?view=all');
    await desk.see('Archived early: the program was archived with sessions still to come');
    await desk.notSee('On track');
  }
});

test('a new threshold names who loses a certificate before it is saved', async () => {
  const { server, program, staff, hold, show } = await startTerm();
  await hold('PPPPA');
  await server.context.db
    .updateTable('programs')
    .set({ endDate: dayAt(Date.now() - 3 * day, 'UTC') })
    .execute();
  const desk = await show(staff, `/console/attendance?view=completed&programId=${program.programId}`);
  await desk.press('Change threshold');
  await desk.type('Attendance needed (%)', '90');
  await desk.press('Save');
  await desk.see('1 student loses her certificate');
  await desk.see('Ana Núñez · 4 of 5');
  await desk.press('Save threshold');
  await desk.see('A certificate needs 90% attendance');
  await desk.notSee('Ana Núñez');
});

test('with no signal, Mark all passes over a later joiner, who can be marked by hand and cleared again', async () => {
  const { server, program, staff, ana, seat, show, counted } = await startTerm();
  const id = await server.add.session(program.cohortId, { startsAt: server.clock.now() - 2 * day });
  const [cleo, dara] = [
    await seat('Cleo Late', server.clock.now()),
    await seat('Dara Late', server.clock.now()),
  ];
  const app = await show(staff, `/sessions/${id}/attendance`);
  await app.see('Joined later');
  await app.setOffline(true);
  await app.press('Mark all present');
  await app.see('2 of 2');
  await app.press('Cleo Late: Present');
  await app.see('3 of 3');
  await app.setOffline(false);
  await app.see('All marks sent');
  expect([await counted(ana), await counted(cleo), await counted(dara)]).toEqual([1, 1, 0]);

  await app.page.reload();
  await app.press('Cleo Late: Present');
  await app.see('An earlier mark was cleared');
  await app.notSeeControl('Mark the rest present');
  expect(await counted(cleo)).toBe(0);
});

test('a session weeks ahead takes no mark, and says from when it will', async () => {
  const { server, program, staff, show } = await startTerm();
  const id = await server.add.session(program.cohortId, { startsAt: server.clock.now() + 49 * day });
  const app = await show(staff, `/sessions/${id}/attendance`);
  await app.see('You can take attendance from');
  await app.seeDisabled('Ana Núñez: Absent');
  await app.notSeeControl('Mark all present');
});

test('marks cleared with no signal, one or all, leave a class that counts for nobody', async () => {
  const { program, staff, ana, bea, hold, show, counted } = await startTerm();
  await hold('A');
  const [{ id }] = (
    await staff.call('GET /sessions', { query: { when: 'past', programId: program.programId } })
  ).items;
  const app = await show(staff, `/sessions/${id}/attendance`);
  await app.see('1 of 2');
  await app.setOffline(true);
  await app.press('Ana Núñez: Absent');
  await app.see('1 mark saved on this device');
  await app.press('Clear all marks');
  await app.press('Clear marks');
  await app.see('0 of 2');
  await app.setOffline(false);
  await app.see('All marks sent');
  expect([await counted(ana), await counted(bea)]).toEqual([0, 0]);
});
