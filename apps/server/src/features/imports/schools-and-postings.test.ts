import { expect, test } from 'vitest';
import { startImporting } from '../../testing/importing';

const timeZone = 'America/Los_Angeles';

test('schools are told apart by outside id, and a second import changes nothing', async () => {
  const { server, staff, commit } = await startImporting('schools');
  await server.add.school({ name: 'Hale High', city: 'Seattle', timeZone: 'America/Denver' });
  const file =
    'NCES School ID,Low Grade*,School Name,City\n010001,†,Learning Center,SPOKANE\n010002,09,Learning Center,SPOKANE\n010003,09,Hale High,SEATTLE';
  expect(await commit(file, { timeZone })).toMatchObject({ created: 2, updated: 1 });
  expect((await staff.call('GET /schools')).items).toMatchObject([
    { name: 'Hale High', externalId: '010003', timeZone: 'America/Denver' },
    { city: 'Spokane', externalId: '010001', timeZone },
    { externalId: '010002' },
  ]);
  expect(await commit(file.replaceAll('\n0', '\n'), { timeZone })).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 3,
  });
});

test('she is told of a doubtful column, and can correct the matching', async () => {
  const { preview } = await startImporting('schools');
  const file =
    'SCHOOL,NAME,CITY,ZONE,SCHOOL ID\nADAMS ELEM,Adams,Seattle,Pacific,\nALKI ELEM,Alki,Seattle,PT,5.30486E+11';
  expect(await preview(file)).toMatchObject({
    rows: [{ name: 'Adams' }],
    notes: [expect.stringContaining('“SCHOOL” could be meant')],
    problems: [{ row: 3, reason: expect.stringContaining('Excel has shortened') }],
  });
  expect(await preview(file, { columns: 'name:1,externalId:0' })).toMatchObject({
    rows: [{ name: 'ADAMS ELEM' }, { name: 'ALKI ELEM' }],
    notes: [],
  });
});

test('the same file committed twice at once is imported once', async () => {
  const { staff, commit } = await startImporting('schools');
  await Promise.all([1, 2].map(() => commit('Name,City\nHale High,Seattle', { timeZone })));
  expect((await staff.call('GET /schools')).items).toHaveLength(1);
});

test('an ambiguous deadline waits for the date order, and a later file updates the posting', async () => {
  const { staff, preview, commit } = await startImporting('postings');
  const file = (deadline: string, paid: string): string =>
    `Job title,Company,Location,Type,Apply by,Link,Paid\nTeller,Elm Bank,Troy,Intern,${deadline},https://example.org/a,${paid}`;
  const postings = async () => (await staff.call('GET /managed-postings')).items;
  expect((await preview(file('03/04/2027', 'Y'))).problems).toEqual([
    { row: 2, reason: expect.stringContaining('“03/04/2027” is ambiguous') },
  ]);
  await commit(file('03/04/2027', 'Y'), { dateOrder: 'day-first' });
  expect(await commit(file('3 April 2027', ''))).toMatchObject({ unchanged: 1 });
  expect(await commit(file('2027-05-01', ''))).toMatchObject({ updated: 1 });
  expect(await postings()).toMatchObject([{ type: 'internship', deadline: '2027-05-01', paid: true }]);
});

test('a new posting whose deadline has passed is flagged', async () => {
  const { preview } = await startImporting('postings');
  const file = 'Title,Employer,Location,Deadline,Link\nTeller,Elm Bank,Troy,2026-03-04,https://example.org/a';
  expect((await preview(file, { type: 'job' })).rows[0]?.warning).toContain("won't be listed");
});

test.each([
  ['%PDF-1.7', 422, 'a PDF'],
  ['', 422, 'empty'],
  ['PK\x03\x04 and no more', 422, 'not an Excel workbook'],
  ['Name,City\n"Hale High,Seattle', 422, 'Row 2 has a quotation mark'],
  [`Name,City\n${'A,B\n'.repeat(30_001)}`, 413, '30,000 rows'],
])('an unusable file is refused with its cause (%#)', async (file, status, words) => {
  const { send } = await startImporting('schools');
  expect(await send(file, { timeZone })).toMatchObject({
    status,
    body: { detail: expect.stringContaining(words) },
  });
});
