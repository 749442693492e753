import { expect, test } from 'vitest';
import { startImporting } from '../../testing/importing';

const role = 'alumna';

test.each([
  ['Name,Last name', 'Lily,Li', 'Lily Li'],
  ['Name,Last name', 'Li,Li', 'Li Li'],
  ['Name,Last name', 'Lily Li,LI', 'Lily Li'],
  ['Name,First name', 'Park,Cleo', 'Cleo Park'],
  ['Name,First name,Last name', 'Roberta King,Bobbie,', 'Roberta King'],
  ['Name', '"NGUYEN, THUY"', 'Thuy Nguyen'],
  ['Name,Last name', '"Nguyen, Thuy",Nguyen', 'Thuy Nguyen'],
  ['Name', '"Ana Díaz, CFA"', 'Ana Díaz, CFA'],
])('under %s, %s is %s', async (head, cells, name) => {
  const { preview } = await startImporting('people');
  expect((await preview(`${head},Email\n${cells},a@example.org`, { role })).rows).toMatchObject([{ name }]);
});

test.each([
  ['First name,Last name', 'Cléo,'],
  ['First name,Last name', ',Park'],
  ['Name,Last name', 'Chloe,'],
  ['Name', 'Cleo'],
  ['Name', 'CLEO PARK'],
])('under %s, %s says less than her saved name, which stays', async (head, cells) => {
  const { server, commit } = await startImporting('people');
  const cleo = await server.add.person(role, { name: 'Cléo Park' });
  expect(await commit(`${head},Email\n${cells},${cleo.email}`, { role })).toMatchObject({ unchanged: 1 });
  expect((await cleo.call('GET /me')).name).toBe('Cléo Park');
});

test('a preview shows each old value beside the new one', async () => {
  const { server, preview } = await startImporting('people');
  await server.add.school({ name: 'Hale High' });
  const { email } = await server.add.person(role, { name: 'Cleo Park', schoolId: await server.add.school() });
  const { rows } = await preview(`Name,Email,School,Class of\nCleo Parker,${email},Hale High,2020`, { role });
  expect(rows[0]?.detail.split(' · ').slice(1)).toEqual([
    'Name from “Cleo Park” to “Cleo Parker”',
    'Graduation year from blank to “2020”',
    'School from “Lincoln High” to “Hale High”',
  ]);
});

test('a roster row that is to be deleted, or not enabled, is left out with the reason, and stops no other', async () => {
  const { server, staff, commit } = await startImporting('people');
  const file = [
    'sourcedId,status,enabledUser,role,givenName,familyName,email',
    '1,active,true,student,Ana,Ruiz,ana@example.org',
    '2,tobedeleted,true,student,Bea,Kim,bea@example.org',
    '3,,false,student,Cat,Obi,cat@example.org',
  ].join('\n');
  expect((await commit(file, { schoolId: await server.add.school() })).problems).toEqual([
    { row: 3, reason: expect.stringContaining('tobedeleted') },
    { row: 4, reason: expect.stringContaining('not active') },
  ]);
  expect((await staff.call('GET /users', { query: { role: 'student' } })).items).toMatchObject([
    { name: 'Ana Ruiz' },
  ]);
});

test('beside such a row, a real problem still stops the import', async () => {
  const { send } = await startImporting('people');
  const file = 'Name,Email,Active\nAna Ruiz,ana@example.org,Inactive\nBea Kim,bea.kim,Active';
  expect((await send(file, { role, commit: true })).status).toBe(422);
});

test('the same name at the same school under another email is flagged, and listed first', async () => {
  const { server, preview, commit } = await startImporting('people');
  await server.add.school({ name: 'Hale High' });
  const options = { role: 'student', schoolId: await server.add.school() } as const;
  await commit('Name,Email\nUma Pátel,uma@gmial.example', options);
  const { warnings, rows } = await preview(
    [
      'Name,Email,School',
      'Uma Patel,other@example.org,Hale High',
      'UMA PATEL,uma@gmail.example,',
      'Bea Kim,bea@example.org,',
      'Bea Kim,bkim@example.org,',
    ].join('\n'),
    options,
  );
  expect(warnings).toEqual([
    expect.stringContaining('with another email: Uma Patel, row 3; Bea Kim, row 5.'),
  ]);
  expect(rows.map(({ row, warning }) => [row, warning])).toEqual([
    [3, 'uma@gmial.example already has this name at the same school'],
    [5, 'Row 4 has this name at the same school'],
    [2, null],
    [4, null],
  ]);
});

test('a preview warns that it would verify a stranger, as an export that is brought back does', async () => {
  const { server, staff, preview } = await startImporting('people');
  await server.add.person('volunteer', { verifiedAt: null });
  const { bytes } = await staff.send('POST /exports/people');
  expect((await preview(bytes.toString())).warnings).toEqual([expect.stringContaining('verifies 1 person')]);
});

test('a school, a term and a title match however they are spelled', async () => {
  const { server, commit } = await startImporting('people');
  const schoolId = await server.add.school({ name: "St. Mary's Academy" });
  await server.add.program(schoolId, { title: 'Stocks & Bonds', term: 'Spring 2027' });
  await server.add.program(schoolId, { title: 'Money Basics', term: 'Spring 2027' });
  const options = { role: 'student', term: 'SPRING-2027', programTitle: 'stocks and bonds' } as const;
  const { rows } = await commit('Name,Email,School\nAna Ruiz,ana@example.org,Saint Mary’s academy', options);
  expect(rows[0]?.detail).toContain("Gets a seat in Stocks & Bonds at St. Mary's Academy, Spring 2027");
});
