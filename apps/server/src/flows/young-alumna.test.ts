import { mailLink } from '@finlit/shared/cohort/contact-links';
import { expect, test } from 'vitest';
import { addStaff } from '../commands/staff-add';
import { answerForm, dayFromNow, requireConsent } from '../testing/safety';
import { startTestServer } from '../testing/test-server';
import { createWorld } from '../testing/world';

/** The world's student, who is 16, has been made an alumna. */
async function start() {
  const world = await createWorld(await startTestServer());
  const { server, staff, student, cohortId } = world;
  await staff.call('POST /users/:id/graduate', { params: { id: student.id } });
  await server.context.db.updateTable('users').set({ shareEmail: 1 }).execute();
  return {
    ...world,
    teen: student,
    clear: ({ id }) =>
      staff.send('PUT /users/:id/background-check', {
        params: { id },
        body: { clearedOn: dayFromNow(server, -1), expiresOn: dayFromNow(server, 300) },
      }),
    async seenBy(viewer, { id }) {
      const { items } = await viewer.call('GET /cohorts/:id/members', { params: { id: cohortId } });
      return items.find((member) => member.id === id);
    },
  };
}

test('only a cleared adult sees her email, and a message either way copies the organization', async () => {
  const { staff, teen, volunteer, alumna, clear, seenBy } = await start();
  expect(await seenBy(volunteer, teen)).toMatchObject({ email: null });
  await clear(volunteer);
  expect(await seenBy(volunteer, teen)).toMatchObject({ email: teen.email, copyTo: staff.email });

  const contactEmail = 'care+a&b@example.org';
  await staff.call('PUT /organization', { body: { name: 'Girls Invest', timeZone: 'UTC', contactEmail } });
  const { email, copyTo } = await seenBy(teen, volunteer);
  expect(mailLink(email, copyTo)).toBe(`mailto:${volunteer.email}?cc=care%2Ba%26b@example.org`);
  expect(await seenBy(alumna, volunteer)).not.toHaveProperty('copyTo');
});

test('an email between classmates is copied only if one of them is 18', async () => {
  const world = await start();
  const { server, staff, seenBy } = world;
  const people = [];
  for (const birthMonth of ['2010-05', '2011-05', '2008-05']) {
    people.push(await server.add.person('student', { birthMonth, shareEmail: 1 }));
    await server.add.seat(world, people.at(-1).id);
  }
  const [ana, bea, senior] = people;
  expect([(await seenBy(ana, bea)).copyTo, (await seenBy(senior, bea)).copyTo]).toEqual([
    undefined,
    staff.email,
  ]);
});

test("she needs, is prompted for and can ask for a guardian's consent, and staff count her as missing", async () => {
  const world = await start();
  const { server, staff, teen, alumna, volunteer, programId, eventId, seenBy } = world;
  await requireConsent(world, programId);
  await requireConsent(world, eventId);
  expect(await seenBy(volunteer, teen)).toBeUndefined();
  expect((await teen.call('GET /me/safety')).consents).toMatchObject([{ subjectId: programId }]);
  expect((await alumna.call('GET /me/consents', { query: { programId } })).consents).toEqual([]);
  expect(
    (await staff.call('GET /consent-requirements/:id/students', { params: { id: programId } })).items,
  ).toMatchObject([{ id: teen.id }]);
  expect((await staff.call('GET /consent-requirements/:id', { params: { id: programId } })).missing).toBe(1);

  const params = { id: eventId };
  expect((await teen.send('PUT /sessions/:id/rsvp', { params })).body.code).toBe('needs-consent');
  await teen.call('POST /consents', { body: { subjectId: eventId, guardianEmail: 'rosa@example.org' } });
  await server.drain();
  await answerForm(world, server.printed.at(-1).split('/consent/')[1]);
  for (const guest of [teen, alumna]) await guest.call('PUT /sessions/:id/rsvp', { params });
  expect((await staff.call('GET /sessions/:id/attendance', { params })).items).toMatchObject([
    { id: teen.id },
  ]);
});

test('she cannot be cleared, teach, volunteer or be made staff', async () => {
  const { server, staff, teen, alumna, sessionId, clear } = await start();
  expect((await clear(teen)).status).toBe(409);
  expect((await staff.call('GET /clearances', { query: { role: 'alumna' } })).items).toMatchObject([
    { id: alumna.id },
  ]);
  const teaching = await staff.send('PATCH /sessions/:id', {
    params: { id: sessionId },
    body: { volunteerIds: [teen.id] },
  });
  expect(teaching.body.fields.volunteerIds).toContain('18 or over');
  for (const role of ['volunteer', 'staff'])
    expect(
      (await staff.send('PATCH /users/:id', { params: { id: teen.id }, body: { role } })).body.fields.role,
    ).toContain('18 or over');
  await expect(addStaff(server.context, teen.email, 'Ana')).rejects.toThrow('18 or over');
});
