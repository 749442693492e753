import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { createWorld } from '../../testing/world';

async function start() {
  const world = await createWorld(await startTestServer());
  const params = { id: world.cohortId };
  const listFor = async (viewer) => (await viewer.call('GET /cohorts/:id/members', { params })).items;
  const entry = async (viewer, person) => (await listFor(viewer)).find(({ id }) => id === person.id);
  return { ...world, params, listFor, entry };
}

test("a member is listed with the program's school and only what she shares", async () => {
  const { server, student, programId, cohortId, entry } = await start();
  const ana = await server.add.person('student', {
    schoolId: await server.add.school({ name: 'Her own school' }),
    phone: '212-555-0100',
    sharePhone: 1,
  });
  await server.add.seat({ programId, cohortId }, ana.id);
  const card = {
    id: ana.id,
    name: ana.name,
    role: 'student',
    schoolName: 'Lincoln High',
    email: null,
    phone: null,
  };
  expect(await entry(student, ana)).toEqual(card);

  await ana.call('PATCH /me', { body: { shareEmail: true } });
  expect(await entry(student, ana)).toEqual({ ...card, email: ana.email });
});

test('students and a volunteer see each other’s details only while her check is current', async () => {
  const { server, staff, student, volunteer, alumna, entry } = await start();
  for (const person of [student, volunteer]) await person.call('PATCH /me', { body: { shareEmail: true } });
  const emails = async () => [
    (await entry(student, volunteer)).email,
    (await entry(volunteer, student)).email,
  ];
  expect(await emails()).toEqual([null, null]);
  expect((await entry(alumna, volunteer)).email).toBe(volunteer.email);
  expect((await volunteer.call('GET /me/cohorts')).items[0].needsClearance).toBe(true);

  await staff.call('PUT /users/:id/background-check', {
    params: { id: volunteer.id },
    body: { clearedOn: '2026-01-11', expiresOn: '2027-01-11' },
  });
  expect(await emails()).toEqual([volunteer.email, student.email]);
  server.clock.advance(day);
  expect(await emails()).toEqual([null, null]);
});

test('an unverified member, or one who lacks consent, neither sees the list nor is in it', async () => {
  const { server, student, stranger, volunteer, programId, cohortId, params, entry } = await start();
  await server.add.seat({ programId, cohortId }, stranger.id);
  expect(await entry(student, stranger)).toBeUndefined();
  expect((await stranger.call('GET /me/cohorts')).items).toEqual([]);
  expect((await stranger.send('GET /cohorts/:id/members', { params })).status).toBe(403);

  await server.context.db
    .insertInto('consentRequirements')
    .values({ id: programId, kind: 'program', required: 1, textId: 'text', createdAt: 0 })
    .execute();
  expect(await entry(volunteer, student)).toBeUndefined();
  expect((await student.call('GET /me/cohorts')).items).toMatchObject([
    { needsConsent: true, members: { items: [] } },
  ]);
  expect((await student.send('GET /cohorts/:id/members', { params })).status).toBe(403);
});

test('her cohorts come newest first, each with a first page that the member list continues', async () => {
  const { server, student, schoolId, cohortId, params } = await start();
  const past = await server.add.program(schoolId, { startDate: '2026-01-05', endDate: '2026-05-01' });
  await server.add.seat(past, student.id);
  for (let count = 0; count < 50; count++)
    await server.add.member(cohortId, (await server.add.person('alumna')).id);

  const { items } = await student.call('GET /me/cohorts');
  expect(items).toMatchObject([
    { id: cohortId, past: false, memberCount: 53 },
    { id: past.cohortId, past: true, memberCount: 1, members: { nextCursor: null } },
  ]);
  const first = await student.call('GET /cohorts/:id/members', { params });
  expect(items[0].members).toEqual(first);
  expect(Buffer.from(first.nextCursor, 'base64url').toString()).not.toContain('@');
  const rest = await student.call('GET /cohorts/:id/members', {
    params,
    query: { cursor: first.nextCursor },
  });
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(53);
});
