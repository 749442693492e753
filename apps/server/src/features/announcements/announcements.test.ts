import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { startTestServer } from '../../testing/test-server';
import { createWorld, memberPersonas } from '../../testing/world';
import { createUsers } from '../people/service';
import { announceJob } from './jobs';

const words = { title: 'Room change', body: 'We meet in the library.' };

test('each audience reaches exactly the people that its head count promised', async () => {
  const world = await createWorld(await startTestServer());
  const { staff, server, schoolId, programId, cohortId } = world;
  await server.add.person('student', { schoolId, suspendedAt: 1 });
  const cases = [
    [{}, 'Everyone', [...memberPersonas]],
    [{ roles: ['alumna', 'volunteer'] }, 'Volunteers, Alumnae', ['volunteer', 'alumna']],
    [{ schoolIds: [schoolId] }, 'Everyone · Lincoln High', ['student', 'volunteer', 'alumna']],
    [{ programIds: [programId], roles: ['student'] }, 'Students · Money Basics at Lincoln High', ['student']],
    [
      { cohortIds: [cohortId] },
      'Everyone · Money Basics (Cohort 1) at Lincoln High',
      ['student', 'volunteer', 'alumna'],
    ],
  ];
  // In a cohort, but nobody has vouched for her.
  await server.add.member(cohortId, world.stranger.id);

  for (const [audience, audienceLabel, expected] of cases) {
    const promised = await staff.call('POST /announcements/head-count', { body: audience });
    expect(promised).toEqual({ headCount: expected.length, audienceLabel });
    const { id } = await staff.call('POST /announcements', { body: { ...words, audience } });
    await server.drain();
    const reached = [];
    for (const persona of memberPersonas) {
      const { items } = await world[persona].call('GET /me/notifications');
      if (items.some(({ targetId }) => targetId === id)) reached.push(persona);
    }
    expect(reached).toEqual(expected);
  }
});

test('an empty, unknown or unpeopled audience is refused at its field, and nothing is sent', async () => {
  const { add } = await startTestServer();
  const staff = await add.person('staff');
  const faultsOf = async (audience) =>
    Object.keys((await staff.send('POST /announcements', { body: { ...words, audience } })).body.fields);
  expect(await faultsOf({ cohortIds: [] })).toEqual(['audience.cohortIds']);
  expect(await faultsOf({ schoolIds: ['gone'] })).toEqual(['audience.schoolIds']);
  expect(await faultsOf({ roles: ['alumna'] })).toEqual(['audience']);
  expect(await faultsOf(undefined)).toEqual(['audience']);
  expect((await staff.call('GET /announcements')).items).toEqual([]);
});

test('a retried request, and a job that runs twice at once, still tell each person once', async () => {
  const { add, context, drain } = await startTestServer();
  const staff = await add.person('staff');
  const people = Array.from({ length: 230 }, (_, n) => ({
    name: `P ${n}`,
    email: `p${n}@example.org`,
    role: 'student',
  }));
  await transact(context, (work) => createUsers(work, people));
  const call = { body: { ...words, audience: { roles: ['student'] } }, idempotencyKey: 'once' };
  const { id } = await staff.call('POST /announcements', call);
  await staff.call('POST /announcements', call);

  await Promise.all([drain(), announceJob.run(context, { id })]);
  expect(await context.db.selectFrom('notifications').select('id').execute()).toHaveLength(230);
  const { items } = await staff.call('GET /announcements', { query: { search: 'library' } });
  expect(items).toMatchObject([{ id, headCount: 230, reached: 230, finished: true }]);
});
