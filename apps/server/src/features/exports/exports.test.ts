import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { startImporting } from '../../testing/importing';
import { toCsv } from './csv';

test('text cannot run as a formula, and numbers stay numbers', () => {
  const csv = toCsv(['A'], [['=1+1'], ['@SUM(A1)'], ['+1'], ['-1'], ['a;=1'], ['say "hi"\nthere'], [-5]]);
  expect(csv).toBe(
    '\uFEFFA\r\n\'=1+1\r\n\'@SUM(A1)\r\n\'+1\r\n\'-1\r\n"a;=1"\r\n"say ""hi""\nthere"\r\n-5\r\n',
  );
});

test('an export holds every page that the filters match, is audited, and imports back unchanged', async () => {
  const { staff, commit } = await startImporting('people');
  const rows = Array.from(
    { length: 450 },
    (_, index) => `=Zoë ${index},v${index}@example.org,volunteer,+1 212 555 0100`,
  );
  await commit(['Name,Email,Role,Phone', 'Ana Núñez,ana@example.org,alumna', ...rows].join('\n'));

  const { bytes, headers } = await staff.send('POST /exports/people', { query: { role: 'volunteer' } });
  expect(headers.get('content-disposition')).toContain('people-2027-01-11.csv');
  const records = parse(bytes, { bom: true, columns: true });
  expect(records).toHaveLength(450);
  expect(records[0]).toMatchObject({ Name: "'=Zoë 0", Role: 'Volunteer', Verified: 'Yes' });
  expect((await staff.call('GET /audit')).items[0]).toMatchObject({
    action: 'Export people',
    detail: 'filtered by role',
  });
  expect(await commit(bytes.toString())).toMatchObject({ created: 0, updated: 0, unchanged: 450 });
});

test('people at namesake, archived and unconfirmed schools import back, here and into a new installation', async () => {
  const [first, second] = [await startImporting('people'), await startImporting('people')];
  for (const { server } of [first, second])
    for (const city of ['Seattle', 'Tacoma']) {
      const schoolId = await server.add.school({ city });
      if (server === first.server) await server.add.person('student', { name: `Ana ${city}`, schoolId });
    }
  const exported = async () =>
    (await first.staff.send('POST /exports/people', { query: { role: 'student' } })).bytes.toString();
  await second.commit(await exported());
  expect((await second.staff.call('GET /users', { query: { role: 'student' } })).items).toMatchObject([
    { name: 'Ana Seattle', schoolName: 'Lincoln High (Seattle)' },
    { name: 'Ana Tacoma', schoolName: 'Lincoln High (Tacoma)' },
  ]);

  const { add } = first.server;
  await add.person('student', { schoolId: await add.school({ name: 'Old High', archivedAt: 1 }) });
  await add.person('student', { schoolId: await add.school({ name: 'Typed High', active: 0 }) });
  expect(await first.commit(await exported())).toMatchObject({ updated: 0, unchanged: 4, problems: [] });
});
