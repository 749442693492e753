import { hour } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import type { Mail } from '../../ports/mailer';
import { MailFault } from '../../ports/mailer';
import { startImporting } from '../../testing/importing';

const three = 'email,name\nana@example.org,Ana Núñez\nbea@example.org,Bea Kim\ncat@example.org,Cat Obi\n';

async function setUp(capacity = 30) {
  const scene = await startImporting('people');
  const { add, context, printed } = scene.server;
  const schoolId = await add.school();
  const program = await add.program(schoolId, { capacity });
  return {
    ...scene,
    ...program,
    schoolId,
    intoProgram: { role: 'student', programId: program.programId } as const,
    people: () =>
      context.db.selectFrom('users').selectAll().where('role', '!=', 'staff').orderBy('email').execute(),
    invitations: () => printed.filter((line) => line.startsWith('Invitation')),
  };
}

test('a byte-order mark, CRLF and a stray space change nothing, and a preview saves nothing', async () => {
  const { preview, commit, people, schoolId } = await setUp();
  const file = '\uFEFFemail,name,allergies\r\n ana@example.org,Ana Núñez,peanuts\r\n';
  expect(await preview(file, { role: 'student', schoolId })).toMatchObject({
    created: 1,
    problems: [],
    id: null,
  });
  expect(await people()).toEqual([]);
  await commit(file, { role: 'student', schoolId });
  expect(await people()).toMatchObject([
    { email: 'ana@example.org', name: 'Ana Núñez', schoolId, verifiedAt: expect.any(Number) },
  ]);
  expect(JSON.stringify(await people())).not.toContain('peanuts');
});

test('she signs in with another letter case, and finds her place ready', async () => {
  const { server, commit, people, intoProgram, schoolId, cohortId } = await setUp();
  await commit('Email,First name,Last name\nAna@example.org,Ana,Núñez', intoProgram);
  const ana = await server.signIn('ana@example.org');
  await ana.call('PUT /me', { body: { name: 'Ana', role: 'student', schoolId, birthMonth: '2010-05' } });
  expect((await ana.call('GET /me/enrollments')).items).toMatchObject([{ status: 'approved', cohortId }]);
  expect(await people()).toMatchObject([{ name: 'Ana Núñez' }]);
});

test('importing again adds only the new row, and invites nobody twice or unasked', async () => {
  const { server, staff, commit, intoProgram, invitations } = await setUp();
  const invite = ({ id }: { id: string | null }) =>
    staff.call('POST /imports/:id/invitations', { params: { id: id ?? '' } });
  const first = await commit(three, intoProgram);
  await server.passTime(hour);
  expect(invitations()).toEqual([]);
  expect([await invite(first), await invite(first)]).toEqual([{ invited: 3 }, { invited: 0 }]);

  const second = await commit(`${three}dee@example.org,Dee Roy`, intoProgram);
  expect(second).toMatchObject({ created: 1, updated: 0, unchanged: 3, uninvited: 1 });
  expect((await staff.call('GET /imports')).items.map(({ uninvited }) => uninvited)).toEqual([1, 0]);
  await invite(second);
  await server.drain();
  expect(
    invitations()
      .map((line) => line.split(' ')[2]?.slice(0, 3))
      .sort(),
  ).toEqual(['ana', 'bea', 'cat', 'dee']);
});

test('a deleted person leaves nothing behind, and is not invited', async () => {
  const { server, staff, commit, intoProgram, people, invitations } = await setUp();
  const { id } = await commit(three, intoProgram);
  await staff.call('POST /imports/:id/invitations', { params: { id: id ?? '' } });
  const anaId = (await people())[0]?.id ?? '';
  await staff.call('DELETE /users/:id', { params: { id: anaId } });
  expect(
    await server.context.db.selectFrom('invitations').selectAll().where('userId', '=', anaId).execute(),
  ).toEqual([]);
  await server.drain();
  expect(invitations()).toHaveLength(2);
});

test('one problem row stops the whole commit, unless she leaves it out', async () => {
  const { send, commit, people, intoProgram } = await setUp();
  const file = `Spring roster\n\n${three}not-an-email,Eve\nana@example.org,Another Ana\nfay@example.org,Fay,Lin\nBEA@example.org,Bea Kim`;
  const { status, body } = await send(file, { ...intoProgram, commit: true });
  expect(status).toBe(422);
  expect(body.problems).toEqual([
    { row: 7, reason: expect.stringContaining('not-an-email') },
    { row: 8, reason: expect.stringContaining('Row 4 has the same email') },
    { row: 9, reason: expect.stringContaining('more cells') },
  ]);
  expect(await people()).toEqual([]);
  expect(await commit(file, { ...intoProgram, skipProblems: true })).toMatchObject({
    created: 3,
    unchanged: 1,
  });
});

test('no import grants, removes or changes a role, and blanks erase nothing', async () => {
  const { server, staff, send, commit, people, schoolId } = await setUp();
  await server.add.person('student', {
    email: 'ana@example.org',
    name: 'Ana',
    schoolId,
    gradYear: 2028,
    phone: '212-555-0100',
    verifiedAt: null,
  });
  await server.add.person('student', { email: 'bea@example.org', name: 'Bea', schoolId });
  const file = `email,name,role,phone,class of\nana@example.org,Ana Núñez,,,N/A\nbea@example.org,Bea,volunteer\nnew@example.org,New,Staff\n${staff.email},Renamed,student`;
  expect(await commit(file, { skipProblems: true })).toMatchObject({
    created: 0,
    updated: 1,
    unchanged: 1,
    problems: [{ row: 3 }, { row: 4 }],
  });
  expect(await people()).toMatchObject([
    { name: 'Ana Núñez', gradYear: 2028, phone: '212-555-0100', verifiedAt: expect.any(Number) },
    { role: 'student' },
  ]);
  expect((await staff.call('GET /users', { query: { search: 'nunez' } })).items).toHaveLength(1);
  expect((await staff.call('GET /users', { query: { role: 'staff' } })).items).toMatchObject([
    { name: staff.name },
  ]);
  expect((await send(three, { role: 'staff' as never })).status).toBe(400);
});

test('two imports at once fill the seats exactly, and waitlist the rest', async () => {
  const { staff, preview, commit, intoProgram } = await setUp(2);
  expect((await preview(three, intoProgram)).notes.join()).toContain('1 student joins a waitlist');
  const reports = await Promise.all([
    commit(three, intoProgram),
    commit(`${three}dee@example.org,Dee Roy`, intoProgram),
  ]);
  expect(reports[0].created + reports[1].created).toBe(4);
  expect((await staff.call('GET /programs')).items).toMatchObject([{ seatsLeft: 0, waitlistCount: 2 }]);
});

test("each row goes to her own school's program for the term, graduates included", async () => {
  const { server, staff, commit, cohortId } = await setUp();
  const garfield = await server.add.program(await server.add.school({ name: 'Garfield High' }));
  await server.add.school({ name: 'Hale High' });
  const file = [
    'Name;E-mail;Role;School',
    'Ana;ana@example.org;student;LINCOLN HIGH',
    'Bea;bea@example.org;Alum;Garfield High',
    'Cat;cat@example.org;student;Hale High',
    'Dee;dee@example.org;student;Nowhere',
  ].join('\n');
  const options = { term: 'spring 2027', skipProblems: true };
  expect((await commit(file, options)).problems).toEqual([
    { row: 4, reason: expect.stringContaining('no program') },
    { row: 5, reason: expect.stringContaining('No school is named “Nowhere”') },
  ]);
  const namesIn = async (id: string) =>
    (await staff.call('GET /cohorts/:id/members', { params: { id } })).items.map(({ name }) => name);
  expect([await namesIn(cohortId), await namesIn(garfield.cohortId)]).toEqual([['Ana'], ['Bea']]);
  expect(await commit(file, options)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
});

test('a missing role and the wrong kind of list are named', async () => {
  const { preview } = await setUp();
  expect((await preview(three)).problems).toEqual([
    { row: 1, reason: expect.stringContaining('no role column') },
  ]);
  expect((await preview('School,City\nHale High,Seattle')).problems[0]?.reason).toContain(
    'looks like a list of schools',
  );
});

test('a failure at the last step of a commit leaves nothing of it', async () => {
  const { server, staff, send } = await startImporting('people', { env: { LOG_LEVEL: 'silent' } });
  const { schema } = server.context.db;
  await schema.alterTable('imports').renameTo('away').execute();
  const { status } = await send(three, { role: 'alumna', commit: true });
  await schema.alterTable('away').renameTo('imports').execute();
  expect(status).toBe(500);
  expect((await staff.call('GET /users')).items).toHaveLength(1);
});

test('an address that the mail server defers holds up no other invitation, and is tried again', async () => {
  const sent: Mail[] = [];
  let isBusy = true;
  async function send(mail: Mail): Promise<void> {
    if (isBusy && mail.to === 'ana@example.org') throw new MailFault('deferred', 'Try later');
    sent.push(mail);
  }
  const { server, staff, commit } = await startImporting('people', {
    overrides: { mailer: { send, check: async () => {} } },
  });
  const { id } = await commit(three, { role: 'alumna' });
  await staff.call('POST /imports/:id/invitations', { params: { id: id ?? '' } });
  await server.drain();
  expect(sent).toHaveLength(2);
  isBusy = false;
  await server.passTime(hour);
  expect(sent.slice(2)).toMatchObject([
    { to: 'ana@example.org', text: expect.stringContaining(`${server.url}/sign-in`) },
  ]);
});
