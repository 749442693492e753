import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { createClass } from '../../testing/schedule';
import { startTestServer } from '../../testing/test-server';
import { cancelCohortSessions } from './cancel';
import { copySessions } from './copy';

async function start() {
  const group = await createClass(await startTestServer({ now: '2026-10-19T12:00:00Z' }));
  const { staff, cohortId } = group;
  const weekly = {
    cohortId,
    title: 'Money club',
    firstDate: '2026-10-20',
    lastDate: '2026-11-17',
    startTime: '15:30',
    endTime: '16:30',
  };
  return {
    ...group,
    weekly,
    addSeries: (more = {}) => staff.call('POST /session-series', { body: { ...weekly, ...more } }),
    list: async (id = cohortId) => (await staff.call('GET /sessions', { query: { cohortId: id } })).items,
  };
}
const starts = (sessions) => sessions.map(({ startsAt }) => startsAt.slice(5, 16));
const following = (session) => ({ params: { id: session.id }, query: { scope: 'following' } });

test("a weekly series keeps the school's clock time when the clocks change", async () => {
  const { addSeries } = await start();
  const { sessions } = await addSeries({ firstDate: '2026-10-27', lastDate: '2026-11-03' });
  expect(starts(sessions)).toEqual(['10-27T19:30', '11-03T20:30']);
});

test('a fortnightly series leaves out the skipped dates', async () => {
  const { addSeries } = await start();
  const { sessions } = await addSeries({ everyWeeks: 2, skipDates: ['2026-11-03'] });
  expect(starts(sessions)).toEqual(['10-20T19:30', '11-17T20:30']);
});

test('changing the room of five sessions tells each person once, even with reminders off', async () => {
  const { server, program, staff, ana, volunteer, addSeries, list, noticesOf } = await start();
  const quiet = await server.add.person('student', { notifyReminders: 0 });
  await server.add.seat(program, quiet.id);
  const { sessions } = await addSeries({ location: 'Room 1' });
  await staff.call('PATCH /sessions/:id', {
    params: { id: sessions[3].id },
    body: { title: 'Credit', volunteerIds: [volunteer.id] },
  });
  await staff.call('PATCH /sessions/:id', { ...following(sessions[0]), body: { location: 'Room 2' } });

  expect((await list()).map(({ location }) => location)).toEqual(Array(5).fill('Room 2'));
  expect((await list())[3]).toMatchObject({ title: 'Credit', volunteerIds: [volunteer.id] });
  for (const student of [ana, quiet])
    expect(await noticesOf(student)).toMatchObject([
      { targetId: sessions[0].id, body: expect.stringContaining('4 later sessions') },
    ]);
  expect(await noticesOf(volunteer)).toMatchObject([
    { title: "You're volunteering: Credit" },
    { title: 'Moved: Credit', targetId: sessions[3].id },
  ]);
});

test('moving this and the following shifts each by the same days, to the same clock time', async () => {
  const { staff, addSeries, list } = await start();
  const { sessions } = await addSeries();
  await staff.call('PATCH /sessions/:id', {
    ...following(sessions[1]),
    body: { startsAt: '2026-10-28T16:00:00-04:00' },
  });
  const moved = await list();
  expect(starts(moved)).toEqual(['10-20T19:30', '10-28T20:00', '11-04T21:00', '11-11T21:00', '11-18T21:00']);
  expect(moved[4].endsAt).toBe('2026-11-18T22:00:00.000Z');
});

test('cancelling the rest of a series, a selection or a whole cohort tells each person once', async () => {
  const { server, cohortId, staff, ana, addSeries, list, noticesOf } = await start();
  const { sessions } = await addSeries({ lastDate: '2026-12-01' });
  await staff.call('DELETE /sessions/:id', following(sessions[5]));
  await staff.call('POST /sessions/cancel', { body: { ids: [sessions[3].id, sessions[4].id] } });
  expect(await list()).toHaveLength(3);
  server.clock.advance(2 * day);
  await transact(server.context, (work) => cancelCohortSessions(work, [cohortId]));

  expect((await noticesOf(ana)).map(({ targetId }) => targetId)).toEqual(
    [5, 3, 1].map((index) => sessions[index].id),
  );
  expect((await ana.call('GET /me/schedule', { query: { when: 'past' } })).items).toHaveLength(1);
});

test('a double-booked volunteer is a warning, which lasts until the clash is gone', async () => {
  const { staff, volunteer, addSeries, addEvent } = await start();
  const volunteerIds = [volunteer.id];
  const event = await addEvent(0, {
    volunteerIds,
    startsAt: '2026-10-27T20:00:00Z',
    endsAt: '2026-10-27T21:00:00Z',
  });
  await addEvent(0, { volunteerIds, startsAt: '2026-10-20T20:30:00Z', endsAt: '2026-10-20T21:00:00Z' });
  const { sessions, warnings } = await addSeries({ volunteerIds });
  expect(warnings).toEqual([
    `${volunteer.name} is also booked for “Panel” on Tuesday, October 27 at 4:00 PM ET.`,
  ]);

  const reread = () => staff.call('GET /sessions/:id', { params: { id: sessions[1].id } });
  expect((await reread()).warnings).toEqual(warnings);
  await staff.call('DELETE /sessions/:id', { params: { id: event.id } });
  expect((await reread()).warnings).toEqual([]);
});

test('a copy keeps clock times, and keeps rooms and volunteers only within the school', async () => {
  const { server, cohortId, schoolId, volunteer, addSeries, list } = await start();
  const series = await addSeries({
    lastDate: '2026-10-27',
    location: 'Room 1',
    volunteerIds: [volunteer.id],
  });
  async function copyTo(school) {
    const { cohortId: toCohortId } = await server.add.program(school);
    const ids = await transact(server.context, (work) =>
      copySessions(work, { fromCohortId: cohortId, toCohortId, shiftDays: 91 }),
    );
    const copies = await list(toCohortId);
    expect(series.sessions.map(({ id }) => ids.get(id))).toEqual(copies.map(({ id }) => id));
    expect(copies[0].seriesId).toBe(copies[1].seriesId);
    expect(copies[0].seriesId).not.toBe(series.id);
    return copies[0];
  }
  expect(await copyTo(schoolId)).toMatchObject({
    startsAt: '2027-01-19T20:30:00.000Z',
    location: 'Room 1',
    volunteerIds: [volunteer.id],
  });
  expect(await copyTo(await server.add.school({ timeZone: 'America/Chicago' }))).toMatchObject({
    startsAt: '2027-01-19T21:30:00.000Z',
    location: null,
    volunteerIds: [],
  });
});

test('a bad series is refused at its field, and nothing is written', async () => {
  const { staff, ana, weekly, list } = await start();
  const cases = [
    [{ lastDate: '2026-10-19' }, 'lastDate'],
    [{ lastDate: '2099-01-01' }, 'lastDate'],
    [{ firstDate: '2026-02-30' }, 'firstDate'],
    [{ endTime: '15:30' }, 'endTime'],
    [{ lastDate: '2026-10-20', skipDates: ['2026-10-20'] }, 'skipDates'],
    [{ cohortId: 'missing' }, 'cohortId'],
    [{ volunteerIds: [ana.id] }, 'volunteerIds'],
  ];
  for (const [fault, field] of cases) {
    const { status, body } = await staff.send('POST /session-series', { body: { ...weekly, ...fault } });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  expect(await list()).toEqual([]);
});
