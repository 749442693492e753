import { day, hour, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createClass } from '../testing/schedule';
import { startTestServer } from '../testing/test-server';

const preview = { preview: true };
const [ready, takenBack] = ['Your certificate is ready', 'Your certificate has been taken back'];

/** Ana and Bea came to the first class and have been told of their certificates. Nobody has marked the last. */
async function finishProgram() {
  const server = await startTestServer();
  const group = await createClass(server);
  const { staff, ana, bea, program, addSession } = group;
  const [first, last] = [await addSession(-5 * day), await addSession(-4 * day)];
  const mark = ({ id }, student, status) =>
    staff.call('POST /sessions/:id/attendance', {
      params: { id },
      body: { marks: [{ userId: student.id, status }] },
    });
  const endOn = (endDate) =>
    staff.call('PATCH /programs/:id', { params: { id: program.programId }, body: { endDate } });
  const newsOf = async (student) =>
    (await student.call('GET /me/notifications')).items
      .filter(({ targetType }) => targetType === 'certificate')
      .map(({ title }) => title)
      .reverse();

  for (const student of [ana, bea]) await mark(first, student, 'present');
  await endOn('2027-01-09');
  expect(await newsOf(ana)).toEqual([ready]);
  await server.drain();
  return { ...group, first, last, mark, endOn, newsOf };
}

test('correcting her mark long after the end tells her at once, each way', async () => {
  const { server, staff, ana, bea, first, mark, newsOf } = await finishProgram();
  server.clock.advance(20 * day);
  const roster = await staff.call('GET /sessions/:id/attendance', { params: { id: first.id } });
  expect(roster.session.programEnded).toBe(true);
  await mark(first, ana, 'absent');
  expect(await newsOf(ana)).toEqual([ready, takenBack]);
  await mark(first, ana, 'present');
  await server.passTime(7 * hour);
  expect(await newsOf(ana)).toEqual([ready, takenBack, ready]);
  expect(await newsOf(bea)).toEqual([ready]);
});

test('marking the last class after the end, one student at a time, alarms nobody who came', async () => {
  const { server, ana, bea, last, mark, newsOf } = await finishProgram();
  await mark(last, ana, 'present');
  await server.passTime(minute);
  await mark(last, bea, 'present');
  await server.passTime(7 * hour);
  expect([await newsOf(ana), await newsOf(bea)]).toEqual([[ready], [ready]]);
});

test('a student who is left unmarked at it is told within the hour', async () => {
  const { server, ana, bea, last, mark, newsOf } = await finishProgram();
  await mark(last, ana, 'present');
  await server.passTime(hour);
  expect(await newsOf(bea)).toEqual([ready, takenBack]);
});

test('a certificate that a later end date put on hold is announced again at the new end', async () => {
  const { server, ana, endOn, newsOf } = await finishProgram();
  await endOn('2027-01-12');
  await server.passTime(3 * day);
  await server.passTime(day);
  expect(await newsOf(ana)).toEqual([ready, 'Your certificate is on hold', ready]);
});

test('removing a student after the end warns of her certificate, and approving her again gives it back', async () => {
  const { staff, ana, anasSeat, cohortId, newsOf } = await finishProgram();
  const removal = { params: { id: cohortId, userId: ana.id } };
  const { consequences } = await staff.call('DELETE /cohorts/:id/members/:userId', {
    ...removal,
    query: preview,
  });
  expect(consequences).toContainEqual(
    expect.objectContaining({ code: 'loses-certificate', examples: [ana.name] }),
  );
  await staff.call('DELETE /cohorts/:id/members/:userId', removal);
  await staff.call('PATCH /enrollments/:id', { params: { id: anasSeat }, body: { status: 'approved' } });
  expect(await newsOf(ana)).toEqual([ready, takenBack, ready]);
  const { items } = await ana.call('GET /me/notifications');
  expect(items.find(({ title }) => title.startsWith('Approved')).body).toContain('This program has ended');
});

test('moving a held class to a day yet to come warns of the certificates that it earned', async () => {
  const { staff, ana, first, timesIn, newsOf } = await finishProgram();
  const move = { params: { id: first.id }, body: timesIn(day) };
  expect((await staff.call('PATCH /sessions/:id', { ...move, query: preview })).consequences).toContainEqual(
    expect.objectContaining({ code: 'loses-certificate', count: 2 }),
  );
  await staff.call('PATCH /sessions/:id', move);
  expect(await newsOf(ana)).toEqual([ready, takenBack]);
});

test('a join that lowers her threshold says so, and nobody hears of one certificate twice', async () => {
  const { server, staff, schoolId, program, ana, bea, last, mark, newsOf } = await finishProgram();
  await mark(last, ana, 'present');
  await mark(last, bea, 'absent');
  await server.passTime(hour);
  const { programId: intoId } = await server.add.program(schoolId, { endDate: '2027-01-09' });
  await staff.call('PUT /programs/:id/attendance-threshold', {
    params: { id: intoId },
    body: { percent: 50 },
  });
  const join = { params: { id: program.programId }, body: { intoId } };
  expect(
    (await staff.call('POST /programs/:id/merge', { ...join, query: preview })).consequences,
  ).toContainEqual(expect.objectContaining({ code: 'gets-certificate', examples: [`${bea.name} · 1 of 2`] }));
  await staff.call('POST /programs/:id/merge', join);
  await server.passTime(7 * hour);
  expect([await newsOf(ana), await newsOf(bea)]).toEqual([[ready], [ready, takenBack, ready]]);
});
