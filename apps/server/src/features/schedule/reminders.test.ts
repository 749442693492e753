import { day, hour, minute, second } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createClass } from '../../testing/schedule';
import { startTestServer } from '../../testing/test-server';
import { sendReminders } from './reminders';

const start = async () => createClass(await startTestServer());
const openings = (notices: { body: string }[]) => notices.map(({ body }) => body.split(',')[0]);

test('a session made 25 hours ahead reminds its cohort and volunteers after one hour, and an hour before', async () => {
  const { server, ana, volunteer, staff, addSession, noticesOf } = await start();
  const quiet = await server.add.person('volunteer', { notifyReminders: 0 });
  const { id } = await addSession(25 * hour, { volunteerIds: [volunteer.id, quiet.id] });

  await server.passTime(hour - 15 * second);
  expect(await noticesOf(ana)).toEqual([]);
  await server.passTime(15 * second);
  expect(await noticesOf(ana)).toEqual([
    {
      kind: 'reminder',
      title: 'Reminder: Budgets',
      body: 'Starts in 24 hours, on Tuesday, January 12 at 11:00 AM ET.',
      targetId: id,
    },
  ]);
  await server.passTime(23 * hour);
  await server.passTime(2 * hour);
  const reminders = ['Starts in 24 hours', 'Starts in 1 hour'];
  expect(openings(await noticesOf(ana))).toEqual(reminders);
  expect(openings(await noticesOf(volunteer))).toEqual([expect.stringContaining('added you'), ...reminders]);
  expect([...(await noticesOf(quiet)), ...(await noticesOf(staff))].map(({ kind }) => kind)).not.toContain(
    'reminder',
  );
});

test('two schedulers at once, and then another, send one reminder each', async () => {
  const { server, ana, bea, addSession, noticesOf } = await start();
  await addSession(25 * hour);
  server.clock.advance(hour);
  await Promise.all([sendReminders.run(server.context), sendReminders.run(server.context)]);
  await sendReminders.run(server.context);
  expect([(await noticesOf(ana)).length, (await noticesOf(bea)).length]).toEqual([1, 1]);
});

test('after downtime only the latest reminder goes out, with the true time left, and none after the start', async () => {
  const { server, ana, addSession, noticesOf } = await start();
  await addSession(2 * day);
  await addSession(2 * day - 40 * minute);
  await server.passTime(2 * day - 40 * minute);
  await server.passTime(minute);
  expect(openings(await noticesOf(ana))).toEqual(['Starts in 40 minutes']);
});

test('a threshold that had passed when a session was made or moved is skipped', async () => {
  const { server, staff, ana, addSession, timesIn, noticesOf } = await start();
  await addSession(30 * minute);
  const { id } = await addSession(3 * day);
  await server.passTime(minute);
  await staff.call('PATCH /sessions/:id', { params: { id }, body: timesIn(5 * hour) });
  await server.passTime(minute);
  await server.passTime(4 * hour - minute);
  expect((await noticesOf(ana)).map(({ title }) => title)).toEqual(['Moved: Budgets', 'Reminder: Budgets']);
});

test('a move brings new reminders, but never a second one for the same start', async () => {
  const { server, staff, ana, addSession, timesIn, noticesOf } = await start();
  const { id, startsAt } = await addSession(25 * hour);
  const edit = (body: object) => staff.call('PATCH /sessions/:id', { params: { id }, body });
  const reminders = async () => (await noticesOf(ana)).filter(({ kind }) => kind === 'reminder');
  await server.passTime(hour);
  await edit(timesIn(3 * day));
  await edit({ startsAt });
  await server.passTime(minute);
  expect(await reminders()).toHaveLength(1);
  await edit(timesIn(2 * day));
  await server.passTime(day);
  expect(await reminders()).toHaveLength(2);
});

test('someone approved after the 24-hour mark gets only the 1-hour reminder', async () => {
  const { server, program, addSession, noticesOf } = await start();
  await addSession(25 * hour);
  await server.passTime(2 * hour);
  const late = await server.add.person('student');
  await server.add.seat(program, late.id);
  await server.passTime(hour);
  await server.passTime(21 * hour);
  expect(openings(await noticesOf(late))).toEqual(['Starts in 1 hour']);
});

test('one who withdrew hears nothing, and the rest get the reminder and one cancellation', async () => {
  const { server, staff, ana, anasSeat, bea, addSession, noticesOf } = await start();
  const params = { id: (await addSession(25 * hour)).id };
  await ana.call('PATCH /enrollments/:id', { params: { id: anasSeat }, body: { status: 'withdrawn' } });
  await server.passTime(hour);
  expect((await staff.call('DELETE /sessions/:id', { params, query: { preview: true } })).peopleTold).toBe(1);
  await Promise.all([1, 2].map(() => staff.call('DELETE /sessions/:id', { params })));
  await server.passTime(23.5 * hour);

  expect(await noticesOf(ana)).toEqual([]);
  expect((await noticesOf(bea)).map(({ kind, title }) => [kind, title])).toEqual([
    ['reminder', 'Reminder: Budgets'],
    ['announcement', 'Cancelled: Budgets'],
  ]);
  expect((await bea.call('GET /me/schedule')).items).toEqual([]);
  expect((await bea.call('GET /sessions/:id', { params })).cancelledAt).not.toBeNull();
});

test('an event reminds and counts only those who RSVP and are still invited', async () => {
  const { server, staff, ana, bea, addEvent, noticesOf } = await start();
  const alumna = await server.add.person('alumna');
  const params = { id: (await addEvent(25 * hour, { audience: ['student', 'alumna'] })).id };
  for (const person of [ana, ana, bea, alumna]) await person.call('PUT /sessions/:id/rsvp', { params });
  expect((await staff.call('GET /sessions/:id', { params })).rsvpCount).toBe(3);
  await bea.call('DELETE /sessions/:id/rsvp', { params });
  const edited = await staff.call('PATCH /sessions/:id', { params, body: { audience: ['student'] } });
  await server.passTime(hour);

  expect(edited.rsvpCount).toBe(1);
  expect((await staff.call('GET /sessions/:id/rsvps', { params })).items).toMatchObject([{ id: ana.id }]);
  expect((await ana.call('GET /me/schedule')).items).toMatchObject([{ going: true }]);
  expect(await noticesOf(ana)).toHaveLength(1);
  expect(await noticesOf(bea)).toEqual([]);
  expect(await noticesOf(alumna)).toMatchObject([{ title: 'No longer on the list: Panel' }]);
  expect((await alumna.send('PUT /sessions/:id/rsvp', { params })).status).toBe(404);
  server.clock.advance(2 * day);
  expect((await bea.send('PUT /sessions/:id/rsvp', { params })).body.detail).toBe('This event is over.');
});

test('after the clock ran eight hours ahead, reminders go on, and one that went early goes again on time', async () => {
  const { server, ana, addSession, noticesOf } = await start();
  const soon = await addSession(2 * hour);
  const later = await addSession(8.5 * hour);
  const remindersOf = async ({ id }) => (await noticesOf(ana)).filter(({ targetId }) => targetId === id);

  await server.passTime(8 * hour);
  expect(openings(await remindersOf(later))).toEqual(['Starts in 30 minutes']);
  await server.passTime(-8 * hour + 3 * second);
  await server.passTime(15 * second);
  expect(await noticesOf(ana)).toEqual([]);

  await server.passTime(hour - 18 * second);
  expect(openings(await remindersOf(soon))).toEqual(['Starts in 1 hour']);
  await server.passTime(6.5 * hour);
  expect(openings(await remindersOf(later))).toEqual(['Starts in 1 hour']);
});
