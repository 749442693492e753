import { day, hour, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { setUpSeating } from '../../testing/seating';
import { startTestServer } from '../../testing/test-server';

async function setUp(options) {
  const server = await startTestServer(options);
  const seating = await setUpSeating(server);
  const { staff, programId } = seating;
  const regular = await seating.applicant('approved');
  const mark = (id, statuses) =>
    staff.call('POST /sessions/:id/attendance', {
      params: { id },
      body: { marks: statuses.map(([{ id: userId }, status]) => ({ userId, status })) },
    });
  return {
    ...seating,
    server,
    regular,
    mark,
    /** A class that starts in a day and is over when this returns. */
    async hold(cohortId, statuses) {
      server.clock.advance(day);
      const id = await server.add.session(cohortId, { startsAt: server.clock.now() });
      await mark(id, statuses);
      server.clock.advance(2 * hour);
      return id;
    },
    /** Her total, once her own list and staff's tables have been found to agree with it. */
    async totalOf(student) {
      const [record] = (await student.call('GET /me/attendance')).items;
      const classes = (await student.call('GET /me/attendance/sessions')).items;
      expect([
        classes.filter(({ status }) => status === 'present').length,
        classes.filter(({ status }) => status !== 'excused').length,
      ]).toEqual([record.attended, record.counted]);
      for (const query of [{}, { programId }]) {
        const { items } = await staff.call('GET /attendance', { query: { ...query, only: 'drifting' } });
        expect(items.some(({ userId }) => userId === student.id)).toBe(record.drifting);
      }
      return `${record.attended} of ${record.counted}${record.drifting ? ', drifting' : ''}${record.completed ? ', completed' : ''}`;
    },
  };
}

test('nothing counts before she had a seat, unless she was marked', async () => {
  const { staff, programId, cohortId, regular, applicant, hold, mark, totalOf } = await setUp();
  const held = [];
  while (held.length < 3) held.push(await hold(cohortId, [[regular, 'present']]));
  const late = await applicant('approved');
  expect(await totalOf(late)).toBe('0 of 0');
  expect(await staff.call('GET /reports/impact')).toMatchObject({ sessionsAttended: 3, sessionsCounted: 3 });
  expect(await staff.call('GET /sessions/:id/attendance', { params: { id: held[2] } })).toMatchObject({
    items: [{ id: regular.id }],
    joinedLater: [{ id: late.id }],
  });

  await mark(held[2], [[late, 'present']]);
  await hold(cohortId, [[late, 'present']]);
  await staff.call('PATCH /programs/:id', { params: { id: programId }, body: { endDate: '2027-01-14' } });
  expect(await totalOf(late)).toBe('2 of 2, completed');
});

test('a move to another cohort rewrites nothing', async () => {
  const { server, programId, cohortId, regular, applicant, decide, hold, totalOf } = await setUp();
  const her = await applicant('approved');
  const thursdays = await server.add.cohort(programId, 'Thursdays');
  const other = await applicant();
  await decide(other.enrollmentId, 'approved', thursdays);
  const hers = [];
  for (const came of [her, her, regular, regular, regular])
    hers.push(await hold(cohortId, [[came, 'present']]));
  for (const came of [other, other]) await hold(thursdays, [[came, 'present']]);
  await decide(her.enrollmentId, 'approved', thursdays);
  expect(await totalOf(her)).toBe('2 of 5, drifting');
  const past = await her.call('GET /me/schedule', { query: { when: 'past' } });
  expect(past.items.map(({ id }) => id)).toEqual(expect.arrayContaining(hers));
});

test('a mark made during a class does not hide an earlier absence', async () => {
  const { server, cohortId, regular, applicant, hold, mark, totalOf } = await setUp();
  const her = await applicant('approved');
  await hold(cohortId, [[her, 'present']]);
  await hold(cohortId, [[regular, 'present']]);
  await mark(await server.add.session(cohortId, { startsAt: server.clock.now() - 10 * minute }), [
    [her, 'present'],
  ]);
  expect(await totalOf(her)).toBe('2 of 3');
});

test('classes held while she was away do not count when she comes back', async () => {
  const { staff, cohortId, regular, applicant, decide, register, hold, totalOf } = await setUp();
  const her = await applicant('approved');
  await hold(cohortId, [[her, 'present']]);
  const missed = await hold(cohortId, [[regular, 'present']]);
  await decide(her.enrollmentId, 'withdrawn');
  const whileAway = await hold(cohortId, [[regular, 'present']]);
  const isOnRoster = async (id) =>
    (await staff.call('GET /sessions/:id/attendance', { params: { id } })).items.some(
      (entry) => entry.id === her.id,
    );
  expect([await isOnRoster(missed), await isOnRoster(whileAway)]).toEqual([true, false]);
  await decide((await register(her)).body.id, 'approved');
  expect(await totalOf(her)).toBe('1 of 2');
});

test("a program ends with its last day in its school's zone, in every view", async () => {
  // 10 pm on January 11 in Los Angeles, and January 12 in the organization's New York.
  const { add, clock } = await startTestServer({ now: '2027-01-12T06:00:00Z' });
  const schoolId = await add.school({ timeZone: 'America/Los_Angeles' });
  const program = await add.program(schoolId, { endDate: '2027-01-11' });
  const [staff, her] = [await add.person('staff'), await add.person('student', { schoolId, gradYear: 2027 })];
  await add.seat(program, her.id);
  const id = await add.session(program.cohortId, { startsAt: clock.now() - day });
  await staff.call('POST /sessions/:id/attendance', {
    params: { id },
    body: { marks: [{ userId: her.id, status: 'present' }] },
  });
  const count = async (key, query) => (await staff.call(key, { query })).items.length;
  const views = async () => [
    (await staff.call('GET /programs/:id', { params: { id: program.programId } })).ended,
    (await count('GET /programs', { period: 'past' })) === 1,
    (await count('GET /programs', { period: 'current' })) === 0,
    (await count('GET /attendance', { only: 'completed' })) === 1,
    (await her.call('GET /me/attendance')).items[0].ended,
    (await her.call('GET /me/cohorts')).items[0].past,
    !(
      await staff.call('POST /graduations', { body: { gradYear: 2027 }, query: { preview: true } })
    ).consequences.some(({ code }) => code === 'loses-seat'),
    (await staff.call('GET /reports/impact')).completed === 1,
  ];
  expect(await views()).toEqual(Array(8).fill(false));
  clock.advance(3 * hour);
  expect(await views()).toEqual(Array(8).fill(true));
});

test('an absence still counts once the only student who was marked has deleted her account', async () => {
  const { staff, cohortId, regular, applicant, hold, totalOf } = await setUp();
  const her = await applicant('approved');
  const id = await hold(cohortId, [[regular, 'present']]);
  await regular.call('DELETE /me');
  expect(await totalOf(her)).toBe('0 of 1');
  expect((await staff.call('GET /sessions/:id/attendance', { params: { id } })).items).toMatchObject([
    { id: her.id },
  ]);
});

test('archiving a program that has ended takes no certificate back, though a class was left over', async () => {
  const { server, staff, programId, cohortId, regular, hold, totalOf } = await setUp();
  await hold(cohortId, [[regular, 'present']]);
  await server.add.session(cohortId);
  await staff.call('PATCH /programs/:id', { params: { id: programId }, body: { endDate: '2027-01-11' } });
  await staff.call('DELETE /programs/:id', { params: { id: programId } });
  expect(await totalOf(regular)).toBe('1 of 1, completed');
});

test('someone who has only been on a trip sees her mark for it', async () => {
  const { server, newStudent, staff, mark } = await setUp();
  const her = await newStudent();
  await staff.call('POST /users/:id/verify', { params: { id: her.id } });
  const id = await server.add.session(null, { startsAt: server.clock.now() });
  await her.call('PUT /sessions/:id/rsvp', { params: { id } });
  await mark(id, [[her, 'present']]);
  expect((await her.call('GET /me/attendance/sessions')).items).toMatchObject([{ id, status: 'present' }]);
});
