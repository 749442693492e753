import { expect, test } from 'vitest';
import { runUpgrades } from '../../db/upgrade';
import { startImporting } from '../../testing/importing';
import { startTestServer } from '../../testing/test-server';
import { labelsUpgrade } from './labels';

async function setUp() {
  const { server, staff, commit } = await startImporting('schools');
  return {
    server,
    staff,
    commit,
    addSchool: (name: string, city: string, externalId?: string) =>
      staff.call('POST /schools', { body: { name, city, externalId, timeZone: 'UTC' } }),
    labels: async () => (await staff.call('GET /schools')).items.map(({ label }) => label).sort(),
  };
}

test('the city tells namesakes apart in lists, previews and exports', async () => {
  const { server, staff, addSchool } = await setUp();
  const { id: schoolId } = await addSchool('Lincoln High', 'Seattle');
  const tacoma = await addSchool('Lincoln High', 'Tacoma');
  const { programId } = await server.add.program(schoolId);
  const ana = await server.add.person('student', { schoolId });
  const { id } = await ana.call('POST /enrollments', { body: { programId } });
  await staff.call('PATCH /enrollments/:id', { params: { id }, body: { status: 'approved' } });

  const answers = [
    await ana.call('GET /me'),
    await staff.call('PATCH /users/:id', {
      params: { id: ana.id },
      query: { preview: true },
      body: { schoolId: tacoma.id },
    }),
    await staff.call('GET /programs'),
    await staff.call('GET /enrollments'),
    await staff.call('GET /reports/impact', { query: { schoolId } }),
    (await staff.send('POST /exports/people')).bytes.toString(),
    (await staff.send('POST /exports/programs')).bytes.toString(),
  ];
  for (const answer of answers) expect(JSON.stringify(answer)).toContain('Lincoln High (Seattle)');
});

test('a label says more only while its name is shared', async () => {
  const { staff, commit, addSchool, labels } = await setUp();
  await addSchool("St. Mary's", 'Seattle', '11');
  expect(await labels()).toEqual(["St. Mary's"]);
  const { id } = await addSchool('Saint Marys', 'Tacoma', '12');
  expect(await labels()).toEqual(['Saint Marys (Tacoma)', "St. Mary's (Seattle)"]);
  await staff.call('PATCH /schools/:id', { params: { id }, body: { name: 'Hale High' } });
  expect(await labels()).toEqual(['Hale High', "St. Mary's"]);
  await commit("Name,City,Outside id\nSt. Mary's,Seattle,12", { timeZone: 'UTC' });
  expect(await labels()).toEqual(["St. Mary's (Seattle, 11)", "St. Mary's (Seattle, 12)"]);
  await staff.call('DELETE /schools/:id', { params: { id } });
  expect(await labels()).toEqual(["St. Mary's"]);
});

test("a school that someone typed in changes nobody else's label until it is confirmed", async () => {
  const { server, staff, addSchool, labels } = await setUp();
  await addSchool('Lincoln High', 'Seattle');
  const id = await server.add.school({ city: 'Tacoma', active: 0 });
  expect(await labels()).toEqual(['Lincoln High', 'Lincoln High (Tacoma)']);
  await staff.call('POST /schools/:id/confirm', { params: { id } });
  expect(await labels()).toEqual(['Lincoln High (Seattle)', 'Lincoln High (Tacoma)']);
});

test('schools that an earlier release stored get their labels', async () => {
  const { server, addSchool, labels } = await setUp();
  await addSchool('Lincoln High', 'Seattle');
  await addSchool('Lincoln High', 'Tacoma');
  await addSchool('Hale High', 'Seattle');
  await server.context.db.updateTable('schools').set({ label: '', nameKey: '' }).execute();
  await runUpgrades(server.context, [{ ...labelsUpgrade, id: 'once-more' }]);
  expect(await labels()).toEqual(['Hale High', 'Lincoln High (Seattle)', 'Lincoln High (Tacoma)']);
});

test.each(['St. Mary’s', 'st marys', 'saint mary'])('%s finds St. Mary’s Academy', async (search) => {
  const { staff, addSchool } = await setUp();
  const { id } = await addSchool("St. Mary's Academy", 'Portland');
  await addSchool('Marysville High', 'Marysville');
  expect((await staff.call('GET /schools', { query: { search } })).items).toMatchObject([{ id }]);
});

test('a whole class can type in one unlisted school at the same moment', async () => {
  const server = await startTestServer();
  const pupils = [];
  for (let count = 0; count < 30; count++) pupils.push(await server.signIn(`pupil${count}@example.org`));
  const newSchool = { name: 'Hale High', city: 'Troy', timeZone: 'UTC' };
  const body = {
    name: 'Ana Ruiz',
    role: 'student',
    gradYear: 2029,
    birthMonth: '2010-05',
    newSchool,
  } as const;
  const replies = await Promise.all(pupils.map((pupil) => pupil.send('PUT /me', { body })));
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
});
