import { day, hour, minute, toInstant } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { startTestServer } from '../../testing/test-server';
import { clearEarlyMarks } from './early-marks';
import { saveMarks } from './marks';

/** A Los Angeles class of two, on Tuesday, January 12 at 3:30 PM. */
async function start(now) {
  const server = await startTestServer({ now });
  const { add } = server;
  const program = await add.program(await add.school({ timeZone: 'America/Los_Angeles' }));
  const [staff, ana, bea] = [
    await add.person('staff'),
    await add.person('student', { name: 'Ana' }),
    await add.person('student', { name: 'Bea' }),
  ];
  for (const { id } of [ana, bea]) await add.seat(program, id);
  const params = {
    id: await add.session(program.cohortId, { startsAt: Date.parse('2027-01-12T15:30-08:00') }),
  };
  const send = (...marks) => staff.send('POST /sessions/:id/attendance', { params, body: { marks } });
  return {
    ...{ server, program, staff, ana, bea, params, send },
    mark: ({ id }, status, more = {}) => send({ userId: id, status, ...more }),
    roster: () => staff.call('GET /sessions/:id/attendance', { params }),
    counts: async () =>
      (await staff.call('GET /attendance', { query: { programId: program.programId } })).items.map(
        ({ attended, counted }) => `${attended} of ${counted}`,
      ),
  };
}

test('marks are taken from midnight at the school, and not a minute before', async () => {
  const { server, ana, mark, roster } = await start('2027-01-11T23:59-08:00');
  expect((await mark(ana, 'absent')).body).toMatchObject({
    status: 409,
    code: 'too-early',
    detail: expect.stringContaining('Tuesday, January 12'),
  });
  expect(await roster()).toMatchObject({ session: { open: false }, items: [{ mark: null }, { mark: null }] });
  server.clock.advance(minute);
  expect((await mark(ana, 'excused')).status).toBe(200);
});

test('a mark that arrives late stands if it was made on the day, and not if it was made before', async () => {
  const { ana, bea, send } = await start('2027-01-15T09:00-08:00');
  const { body } = await send(
    { userId: ana.id, status: 'present', markedAt: '2027-01-12T15:35-08:00' },
    { userId: bea.id, status: 'absent', markedAt: '2027-01-11T15:35-08:00' },
  );
  expect(body.tooEarly).toEqual([bea.id]);
  expect(body.entries.flatMap(({ name, mark }) => (mark ? name : []))).toEqual(['Ana']);
});

test('clearing the only mark makes it a class at which attendance was not taken', async () => {
  const { server, ana, bea, mark, roster, counts } = await start('2027-01-13T09:00-08:00');
  await mark(ana, 'present');
  expect(await counts()).toEqual(['1 of 1', '0 of 1']);
  server.clock.advance(minute);
  await mark(ana, null);
  expect(await counts()).toEqual(['0 of 0', '0 of 0']);
  expect((await bea.call('GET /me/attendance/sessions')).items).toEqual([]);
  expect((await roster()).items[0]).toMatchObject({
    mark: null,
    clearedAt: toInstant(server.clock.now()),
    replaced: { status: 'present' },
  });
});

test('a clearing is settled by its time like any mark, whatever the order of arrival', async () => {
  const { server, ana, mark, roster } = await start('2027-01-13T09:00-08:00');
  const tapped = (hoursAgo) => ({ markedAt: toInstant(server.clock.now() - hoursAgo * hour) });
  await mark(ana, null, tapped(2));
  await mark(ana, 'absent', tapped(3));
  expect((await roster()).items[0].mark).toBeNull();
  await mark(ana, 'present', tapped(1));
  await mark(ana, null, tapped(4));
  expect((await roster()).items[0]).toMatchObject({
    mark: { status: 'present' },
    clearedAt: null,
    replaced: { status: 'absent' },
  });
});

test('a mark that moved to a later day with its class can be cleared before that day', async () => {
  const { server, staff, ana, params, mark } = await start('2027-01-12T15:00-08:00');
  await mark(ana, 'absent');
  await staff.call('PATCH /sessions/:id', { params, body: { startsAt: '2027-01-19T15:30-08:00' } });
  server.clock.advance(minute);
  expect((await mark(ana, null)).body.entries).toMatchObject([{ mark: null }]);
});

test('a student who joined later is not expected, whether or not she is marked', async () => {
  const { server, program, mark, roster } = await start('2027-01-13T09:00-08:00');
  const cleo = await server.add.person('student', { name: 'Cleo' });
  await server.add.seat(program, cleo.id, server.clock.now());
  expect((await roster()).joinedLater).toMatchObject([{ name: 'Cleo', expected: false }]);
  await mark(cleo, 'present');
  expect((await roster()).items.map(({ expected }) => expected)).toEqual([true, true, false]);
});

test("an earlier release's marks at a coming class are cleared and still shown, and those that have counted stay", async () => {
  const { server, program, staff, ana, params, roster, counts } = await start('2027-01-08T09:00-08:00');
  const { context, clock } = server;
  const heldId = await server.add.session(program.cohortId, { startsAt: clock.now() - day });
  for (const sessionId of [params.id, heldId]) {
    const stray = {
      sessionId,
      userId: ana.id,
      status: 'present',
      markedById: staff.id,
      markedAt: clock.now() - 9 * day,
    };
    await context.db.insertInto('attendance').values(stray).execute();
    await context.db
      .insertInto('attendanceMarks')
      .values({ ...stray, id: 'tap', receivedAt: stray.markedAt })
      .execute();
  }
  await transact(context, (work) => clearEarlyMarks.step(work, ''));
  expect((await roster()).items[0]).toMatchObject({ mark: null, replaced: { status: 'present' } });
  clock.advance(7 * day);
  expect(await counts()).toEqual(['1 of 1', '0 of 1']);
});

test('an excuse that an earlier release took ahead is kept, and makes nobody else absent', async () => {
  const { server, staff, ana, bea, params, mark, roster, counts } = await start('2027-01-08T09:00-08:00');
  const { context, clock } = server;
  const excuse = {
    id: 'tap',
    userId: ana.id,
    status: 'excused',
    markedById: staff.id,
    markedAt: clock.now(),
  } as const;
  await transact(context, (work) => saveMarks(work, params.id, [excuse]));
  await transact(context, (work) => clearEarlyMarks.step(work, ''));
  expect((await roster()).items[0]).toMatchObject({ mark: { status: 'excused' } });
  clock.advance(7 * day);
  expect(await counts()).toEqual(['0 of 0', '0 of 0']);
  await mark(bea, 'present');
  expect(await counts()).toEqual(['0 of 0', '1 of 1']);
});

test('an excuse that moved to a later day with its class makes nobody absent, even once she is erased', async () => {
  const { server, staff, ana, params, mark, counts } = await start('2027-01-12T09:00-08:00');
  await mark(ana, 'excused');
  await staff.call('PATCH /sessions/:id', { params, body: { startsAt: '2027-01-19T15:30-08:00' } });
  server.clock.advance(8 * day);
  expect(await counts()).toEqual(['0 of 0', '0 of 0']);
  await ana.call('DELETE /me');
  expect(await counts()).toEqual(['0 of 0']);
});
