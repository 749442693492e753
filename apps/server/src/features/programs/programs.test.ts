import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { setUpSeating } from '../../testing/seating';
import { startTestServer } from '../../testing/test-server';

const details = {
  title: 'Investing',
  term: 'Fall 2027',
  capacity: 2,
  startDate: '2027-09-14',
  endDate: '2027-12-07',
};

async function setUp(program = {}) {
  const server = await startTestServer();
  const seating = await setUpSeating(server, program);
  const isCancelled = async (id) =>
    (
      await server.context.db
        .selectFrom('sessions')
        .select('cancelledAt')
        .where('id', '=', id)
        .executeTakeFirstOrThrow()
    ).cancelledAt !== null;
  return { server, isCancelled, params: { id: seating.programId }, ...seating };
}

test('a new program has one cohort, confirms its school and is listed only there', async () => {
  const { server, staff, newStudent } = await setUp();
  const schoolId = await server.add.school({ name: 'Écoles Unies', active: 0 });
  const create = () =>
    staff.call('POST /programs', { body: { ...details, schoolId }, idempotencyKey: 'once' });
  const program = await create();
  expect(program).toMatchObject({ ...details, seatsLeft: 2, cohorts: [{ name: 'Cohort 1' }] });
  expect((await create()).id).toBe(program.id);
  expect((await staff.call('GET /schools', { query: { search: 'ecoles' } })).items).toMatchObject([
    { active: true },
  ]);
  expect((await staff.call('GET /programs', { query: { search: 'ecoles fall' } })).items).toEqual([program]);
  expect((await (await newStudent()).call('GET /programs', { query: { schoolId } })).items).toEqual([]);
});

test.each([
  ['endDate', { endDate: '2027-09-13' }],
  ['startDate', { startDate: '2027-02-30' }],
  ['capacity', { capacity: 0 }],
  ['schoolId', { schoolId: 'missing' }],
])('a bad %s is refused at that field', async (field, change) => {
  const { staff, schoolId } = await setUp();
  const { status, body } = await staff.send('POST /programs', { body: { ...details, schoolId, ...change } });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('a stale edit is refused, and a change of seats does not make one stale', async () => {
  const { staff, params, applicant } = await setUp();
  await applicant('approved');
  const edit = () =>
    staff.send('PATCH /programs/:id', { params, body: { title: 'Money Matters', version: 0 } });
  expect((await edit()).body.title).toBe('Money Matters');
  expect((await edit()).body.code).toBe('stale');
});

test('registration closes for several programs at once, with a result for each', async () => {
  const { staff, programId, newStudent, register } = await setUp();
  const body = { ids: [programId, 'missing'], registrationOpen: false };
  const { results } = await staff.call('POST /programs/registration', { body });
  expect(results.map(({ problem }) => problem)).toEqual([null, expect.stringContaining("couldn't find")]);
  expect((await register(await newStudent())).body.code).toBe('closed');
});

test('the join link shows a visitor nothing about seats or people', async () => {
  const { server, params } = await setUp();
  expect(Object.keys(await server.visitor.call('GET /join/:id', { params })).sort()).toEqual(
    'closure description endDate id openProgram schoolId schoolName startDate term timeZone title'.split(' '),
  );
});

test('staff add a volunteer, which verifies her, and move a student, who must first be approved', async () => {
  const { server, staff, params, cohortId, applicant, decide, registrationOf, expectSoundSeats } =
    await setUp();
  const second = await staff.call('POST /programs/:id/cohorts', { params, body: { name: 'Thursdays' } });
  const put = (id, { id: userId }) =>
    staff.send('PUT /cohorts/:id/members/:userId', { params: { id, userId } });
  const volunteer = await server.add.person('volunteer', { verifiedAt: null });
  expect((await put(cohortId, volunteer)).body).toMatchObject({ id: volunteer.id, verified: true });
  expect((await put(cohortId, { id: 'missing' })).status).toBe(404);

  const ana = await applicant();
  expect((await put(second.id, ana)).body.code).toBe('not-approved');
  await decide(ana.enrollmentId, 'approved', cohortId);
  await put(second.id, ana);
  expect((await registrationOf(ana)).cohortName).toBe('Thursdays');
  await expectSoundSeats();

  await staff.call('DELETE /cohorts/:id/members/:userId', { params: { id: second.id, userId: ana.id } });
  expect((await registrationOf(ana)).status).toBe('declined');
  await expectSoundSeats();
});

test('a cohort is archived, with its coming sessions, only when it has no students and is not the last', async () => {
  const { server, staff, params, cohortId, applicant, decide, isCancelled } = await setUp();
  const archive = (id) => staff.send('DELETE /cohorts/:id', { params: { id } });
  const sessionId = await server.add.session(cohortId);
  expect((await archive(cohortId)).body.detail).toContain('at least one');
  const ana = await applicant('approved');
  expect(
    (await staff.send('POST /programs/:id/cohorts', { params, body: { name: 'cohort 1' } })).status,
  ).toBe(400);
  const second = await staff.call('POST /programs/:id/cohorts', { params, body: { name: 'Thursdays' } });
  expect((await archive(cohortId)).body.detail).toContain('1 student');
  expect(await isCancelled(sessionId)).toBe(false);

  await decide(ana.enrollmentId, 'approved', second.id);
  expect((await archive(cohortId)).status).toBe(204);
  expect(await isCancelled(sessionId)).toBe(true);
  expect((await staff.call('GET /cohorts')).items).toMatchObject([
    { name: 'Thursdays', timeZone: 'America/New_York' },
  ]);
});

test('archiving a program tells its students, cancels what is to come and keeps what has been', async () => {
  const { server, staff, params, cohortId, applicant, newStudent, register, noticesOf, isCancelled } =
    await setUp();
  const held = await server.add.session(cohortId, { startsAt: server.clock.now() - day });
  const coming = await server.add.session(cohortId);
  const ana = await applicant();
  await staff.call('DELETE /programs/:id', { params });

  expect([await isCancelled(held), await isCancelled(coming)]).toEqual([false, true]);
  expect(await noticesOf(ana)).toEqual(['Cancelled: Money Basics']);
  expect((await ana.call('GET /programs', { query: { period: 'archived' } })).items).toEqual([]);
  expect((await ana.call('GET /me/enrollments')).items).toEqual([]);
  expect((await register(await newStudent())).status).toBe(404);
  expect((await staff.call('GET /programs', { query: { period: 'archived' } })).items).toHaveLength(1);
});
