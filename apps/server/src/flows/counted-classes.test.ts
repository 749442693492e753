import { day, hour } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createClass } from '../testing/schedule';
import { startTestServer } from '../testing/test-server';

const preview = { preview: true };

async function start() {
  const server = await startTestServer();
  const group = await createClass(server);
  const { staff, ana, bea, addSession } = group;
  return {
    ...group,
    cancel: ({ id }, query = {}) => staff.call('DELETE /sessions/:id', { params: { id }, query }),
    restore: ({ id }, query = {}) => staff.send('POST /sessions/:id/restore', { params: { id }, query }),
    recordOf: async (student) => (await student.call('GET /me/attendance')).items[0],
    headingsOf: async (person) =>
      (await person.call('GET /me/notifications')).items.map(({ title }) => title).reverse(),
    async hold(daysAgo, anas, beas) {
      const session = await addSession(-daysAgo * day);
      const marks = [
        { userId: ana.id, status: anas },
        { userId: bea.id, status: beas },
      ];
      await staff.call('POST /sessions/:id/attendance', { params: { id: session.id }, body: { marks } });
      return session;
    },
  };
}

test('staff are told that a held class stops counting, and restoring it brings its marks back', async () => {
  const { ana, hold, cancel, restore, recordOf, headingsOf } = await start();
  const held = await hold(2, 'present', 'absent');
  expect((await cancel(held, preview)).consequences[0]).toMatchObject({
    code: 'attendance-stops-counting',
    isWarning: true,
    examples: ['Sat, Jan 9, 2027 · Budgets'],
  });
  await cancel(held);
  expect(await recordOf(ana)).toMatchObject({ attended: 0, counted: 0 });
  expect((await restore(held)).body.cancelledAt).toBeNull();
  expect(await recordOf(ana)).toMatchObject({ attended: 1, counted: 1 });
  expect(await headingsOf(ana)).toEqual([]);
});

test('a restored coming session is told once, is on in calendars again, and reminds from then on', async () => {
  const { server, ana, addSession, cancel, restore, headingsOf } = await start();
  const session = await addSession(25 * hour);
  await cancel(session);
  await server.passTime(2 * hour);
  await Promise.all([restore(session), restore(session)]);
  await server.passTime(hour);
  expect(await headingsOf(ana)).toEqual(['Cancelled: Budgets', 'Back on: Budgets']);
  expect((await ana.call('GET /me/schedule')).items).toHaveLength(1);
  const { bytes } = await ana.send('GET /sessions/:id/calendar.ics', { params: { id: session.id } });
  expect(String(bytes)).toMatch(/SEQUENCE:2.*STATUS:CONFIRMED/s);
  await server.passTime(21 * hour);
  expect((await headingsOf(ana)).slice(2)).toEqual(['Reminder: Budgets']);
});

test('restoring the rest of a series leaves a holiday that was cancelled on its own', async () => {
  const { server, staff, cohortId, cancel, restore } = await start();
  const { sessions } = await staff.call('POST /session-series', {
    body: {
      cohortId,
      title: 'Club',
      firstDate: '2027-02-02',
      lastDate: '2027-02-23',
      startTime: '15:30',
      endTime: '16:30',
    },
  });
  const uncancelledDays = async () =>
    (await staff.call('GET /sessions')).items.map(({ startsAt }) => startsAt.slice(8, 10));
  await cancel(sessions[2]);
  server.clock.advance(hour);
  await cancel(sessions[0], { scope: 'following' });
  await restore(sessions[0], { scope: 'following' });
  expect(await uncancelledDays()).toEqual(['02', '09', '23']);
  await staff.call('POST /sessions/restore', { body: { ids: sessions.map(({ id }) => id) } });
  expect(await uncancelledDays()).toEqual(['02', '09', '16', '23']);
});

test('in an archived program, only a class from before the archiving can be restored', async () => {
  const { server, staff, program, addSession, hold, cancel, restore } = await start();
  const [held, coming] = [await hold(2, 'present', 'absent'), await addSession(day)];
  await cancel(held);
  await staff.call('DELETE /programs/:id', { params: { id: program.programId } });
  expect((await restore(coming)).body.code).toBe('archived');
  server.clock.advance(2 * day);
  expect((await restore(coming)).body.code).toBe('archived');
  expect((await restore(held)).status).toBe(200);
});

test('after the end, cancelling or restoring a class names and tells whoever gains or loses a certificate', async () => {
  const { server, staff, program, ana, bea, hold, cancel, restore, headingsOf } = await start();
  await hold(5, 'present', 'present');
  const missed = await hold(4, 'present', 'absent');
  await staff.call('PATCH /programs/:id', {
    params: { id: program.programId },
    body: { endDate: '2027-01-09' },
  });
  expect((await cancel(missed, preview)).consequences).toContainEqual(
    expect.objectContaining({ code: 'gets-certificate', examples: [`${bea.name} · 1 of 1`] }),
  );
  await cancel(missed);
  await server.passTime(7 * hour);
  await restore(missed);
  await cancel(missed);
  const ready = 'Your certificate is ready';
  expect(await headingsOf(bea)).toEqual([ready, 'Your certificate has been taken back', ready]);
  expect(await headingsOf(ana)).toEqual([ready]);
});

test('a certificate that is given, taken back and given again within the hour is announced each time', async () => {
  const { server, staff, program, bea, hold, cancel, restore, headingsOf } = await start();
  await hold(5, 'present', 'present');
  const missed = await hold(4, 'present', 'absent');
  await staff.call('PATCH /programs/:id', {
    params: { id: program.programId },
    body: { endDate: '2027-01-09' },
  });
  for (const change of [cancel, restore, cancel]) await change(missed);
  await server.passTime(7 * hour);
  const ready = 'Your certificate is ready';
  expect(await headingsOf(bea)).toEqual([ready, 'Your certificate has been taken back', ready]);
});

test('a new threshold shows who gains or loses a certificate by it', async () => {
  const { staff, program, bea, hold, recordOf } = await start();
  const params = { id: program.programId };
  await hold(5, 'present', 'present');
  await hold(4, 'present', 'absent');
  await staff.call('PATCH /programs/:id', { params, body: { endDate: '2027-01-09' } });
  const set = (percent, query = {}) =>
    staff.call('PUT /programs/:id/attendance-threshold', { params, body: { percent }, query });
  const examples = [`${bea.name} · 1 of 2`];
  expect(await set(50, preview)).toMatchObject({
    consequences: [{ code: 'gets-certificate', examples }],
    peopleTold: 1,
  });
  await set(50);
  expect((await recordOf(bea)).completed).toBe(true);
  expect((await set(51, preview)).consequences).toMatchObject([
    { code: 'loses-certificate', isWarning: true, examples },
  ]);
});

test('moving a class that has marks to another day is a warning', async () => {
  const { staff, hold, timesIn } = await start();
  const { id } = await hold(1, 'present', 'absent');
  const { consequences } = await staff.call('PATCH /sessions/:id', {
    params: { id },
    body: timesIn(day),
    query: preview,
  });
  expect(consequences[0].code).toBe('moves-attendance');
});
