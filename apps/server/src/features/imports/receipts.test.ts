import { expect, test } from 'vitest';
import { startImporting } from '../../testing/importing';
import { watchTables } from '../../testing/table-state';

const file =
  'Name,Email,Class of\nAna Ruiz,ana@example.org,2020\nBea Kim,bea.kim,2020\nCat Obi,cat@example.org,“Cat” says soon';
const query = { role: 'alumna', commit: true, skipProblems: true } as const;

test('a retry gets the receipt of the first attempt, which its key also finds', async () => {
  const { server, staff } = await startImporting('people');
  const send = (text: string) =>
    staff.call('POST /imports/people', { query, file: Buffer.from(text), idempotencyKey: 'once' });
  const replies = [...(await Promise.all([send(file), send(file)])), await send(file)];
  const { id } = await send(file);
  expect(replies).toMatchObject(replies.map(() => ({ id, created: 1, unchanged: 0, uninvited: 1 })));

  const find = { query: { idempotencyKey: 'once' } };
  expect((await staff.call('GET /imports', find)).items).toMatchObject([{ id, leftOut: 2 }]);
  expect((await (await server.add.person('staff')).call('GET /imports', find)).items).toEqual([]);
  expect((await staff.call('GET /audit')).items).toHaveLength(1);
  expect(await send(file.replace('bea.kim', 'b@e.org'))).toMatchObject({ created: 1, unchanged: 1 });
});

test('a receipt lists the rows left out, and keeps nothing that was in them', async () => {
  const { server, staff, commit } = await startImporting('people');
  const { id, problems } = await commit(file, query);
  expect(problems[0]?.reason).toContain('bea.kim');
  expect((await staff.call('GET /imports/:id', { params: { id: id ?? '' } })).problems).toEqual([
    { row: 3, reason: expect.stringMatching(/email/i) },
    { row: 4, reason: expect.stringMatching(/year/i) },
  ]);
  const { imports } = await (await watchTables(server.context.db)).read();
  expect(String(imports)).not.toMatch(/\b(ana|bea|cat|soon)\b/i);
});

test('a receipt counts who lost a seat, without her name', async () => {
  const { server, staff, commit } = await startImporting('people');
  const schoolId = await server.add.school();
  await server.add.school({ name: 'Hale High' });
  const ana = await server.add.person('student', { name: 'Ana Ruiz', schoolId });
  await server.add.seat(await server.add.program(schoolId), ana.id);
  const { id } = await commit(`Name,Email,School\nAna Ruiz,${ana.email},Hale High`, { role: 'student' });
  expect((await staff.call('GET /imports/:id', { params: { id: id ?? '' } })).consequences).toMatchObject([
    { text: '1 student loses her seat.', examples: [] },
  ]);
});
