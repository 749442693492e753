import { expect, test } from 'vitest';
import { dayFromNow } from '../testing/safety';
import { startTestServer } from '../testing/test-server';

/** A duplicate and the school to keep, each with the same program and a student in it. */
async function start({ keptId = '360001', programValues = () => ({}) } = {}) {
  const server = await startTestServer();
  const { add } = server;
  const staff = await add.person('staff');
  const schoolWith = async (values) => {
    const id = await add.school(values);
    const program = await add.program(id, programValues(server));
    const student = await add.person('student', { schoolId: id });
    await add.seat(program, student.id);
    return { id, ...program, student };
  };
  const duplicate = await schoolWith({ name: 'Abe Academy', city: 'Troy', externalId: '360002' });
  const kept = await schoolWith({ name: 'Lincoln High', externalId: keptId });
  return {
    server,
    staff,
    duplicate,
    kept,
    merge: (body, query) =>
      staff.call('POST /schools/:id/merge', {
        params: { id: duplicate.id },
        query,
        body: { intoId: kept.id, ...body },
      }),
    titles: async () => (await staff.call('GET /programs')).items.map(({ title }) => title).sort(),
    importRows: (kind, text, query) =>
      staff.call(`POST /imports/${kind}`, { file: Buffer.from(text), query: { commit: true, ...query } }),
  };
}

const codesOf = ({ consequences }) => consequences.map(({ code }) => code);

test('a program that both schools have gets a title of its own, which an import can choose', async () => {
  const { staff, kept, merge, titles, importRows } = await start();
  expect((await merge({}, { preview: true })).consequences).toMatchObject([
    { code: 'school-merged', text: expect.stringContaining('1 person and 1 program') },
    { code: 'program-retitled', examples: ['Money Basics (Abe Academy) · Spring 2027'] },
  ]);
  await merge();
  expect(await titles()).toEqual(['Money Basics', 'Money Basics (Abe Academy)']);

  const query = { role: 'student', term: 'Spring 2027', programTitle: 'Money Basics' };
  await importRows('people', 'Name,Email,School\nUma Rao,uma@example.org,Lincoln High', query);
  expect((await staff.call('GET /programs/:id', { params: { id: kept.programId } })).seatsLeft).toBe(28);
});

test('or the two are joined, if staff choose that', async () => {
  const { duplicate, kept, merge, titles } = await start();
  expect(codesOf(await merge({ joinPrograms: true }, { preview: true }))).toContain('programs-joined');
  await merge({ joinPrograms: true });
  expect(await titles()).toEqual(['Money Basics']);
  expect((await duplicate.student.call('GET /me/enrollments')).items).toMatchObject([
    { programId: kept.programId, status: 'approved', cohortId: duplicate.cohortId },
  ]);
});

test('programs that have ended keep the titles on their certificates, with a warning', async () => {
  const { merge, titles } = await start({ programValues: (server) => ({ endDate: dayFromNow(server, -1) }) });
  expect(codesOf(await merge({ joinPrograms: true }, { preview: true }))).toContain('same-title');
  await merge({ joinPrograms: true });
  expect(await titles()).toEqual(['Money Basics', 'Money Basics']);
});

test('the old name and outside id find the kept school, after a rename and a second merge too', async () => {
  const { server, staff, kept, merge } = await start();
  const expectFound = async (id) => {
    for (const search of ['abe academy', 'troy', '360002'])
      expect((await staff.call('GET /schools', { query: { search } })).items, search).toMatchObject([{ id }]);
  };
  await merge();
  await staff.call('PATCH /schools/:id', { params: { id: kept.id }, body: { name: 'Lincoln Prep' } });
  await expectFound(kept.id);
  const intoId = await server.add.school({ name: 'Garfield High' });
  await staff.call('POST /schools/:id/merge', { params: { id: kept.id }, body: { intoId } });
  await expectFound(intoId);
});

test.each(['360001', null])(
  'imports know the merged school, where the kept one has the id %s',
  async (keptId) => {
    const { staff, kept, merge, importRows } = await start({ keptId });
    await merge();
    for (const text of ['Name,City\nAbe Academy,Troy', 'Name,City,NCES id\nAbe Academy,Troy,360002'])
      expect(await importRows('schools', text, { timeZone: 'America/New_York' })).toMatchObject({
        created: 0,
        unchanged: 1,
      });
    expect((await staff.call('GET /schools')).items).toMatchObject([
      { name: 'Lincoln High', city: 'Albany' },
    ]);

    const people =
      'Name,Email,School,School id\nUma Rao,uma@example.org,abe academy,\nIda Fox,ida@example.org,,360002';
    expect(await importRows('people', people, { role: 'student' })).toMatchObject({
      created: 2,
      problems: [],
    });
    expect((await staff.call('GET /users', { query: { schoolId: kept.id } })).items).toHaveLength(4);
  },
);

test('whoever has signed in is told that her school was merged or confirmed', async () => {
  const { server, staff, duplicate, kept, merge } = await start();
  await server.add.person('student', { schoolId: duplicate.id, birthMonth: null });
  const titlesOf = async (person) =>
    (await person.call('GET /me/notifications')).items.map(({ title }) => title);
  expect((await merge({}, { preview: true })).peopleTold).toBe(1);
  await merge();
  expect(await titlesOf(duplicate.student)).toEqual(['Your school is listed as Lincoln High']);
  expect(await titlesOf(kept.student)).toEqual([]);

  const id = await server.add.school({ name: 'Typed High', active: 0 });
  const waiting = await server.add.person('student', { schoolId: id });
  expect((await waiting.call('GET /me')).schoolUnconfirmed).toBe(true);
  for (const _ of [1, 2]) await staff.call('POST /schools/:id/confirm', { params: { id } });
  expect((await waiting.call('GET /me')).schoolUnconfirmed).toBe(false);
  expect(await titlesOf(waiting)).toEqual(['Your school is confirmed']);
});
