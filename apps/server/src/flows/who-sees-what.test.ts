import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { uploadPdf } from '../testing/pdf';
import { requireConsent } from '../testing/safety';
import { startTestServer } from '../testing/test-server';
import { createWorld } from '../testing/world';

const session = ['session', 'handout', 'notices'];
const everything = [...session, 'place', 'link', 'cohort', 'announcement', 'roster'];
const without = (...lost) => everything.filter((part) => !lost.includes(part));

const decide =
  (status) =>
  ({ staff, enrollmentId }) =>
    staff.call('PATCH /enrollments/:id', { params: { id: enrollmentId }, body: { status } });
const actOnHer =
  (key, body) =>
  ({ staff, student }) =>
    staff.call(key, { params: { id: student.id }, body });

async function moveCohort({ server, staff, student, programId }) {
  const id = await server.add.cohort(programId, 'Thursdays');
  await staff.call('PUT /cohorts/:id/members/:userId', { params: { id, userId: student.id } });
}

const changeSchool = async (world) =>
  actOnHer('PATCH /users/:id', { schoolId: await world.server.add.school() })(world);
const unverify = ({ server, student }) =>
  server.context.db.updateTable('users').set({ verifiedAt: null }).where('id', '=', student.id).execute();

/** Each part is looked for by every way there is to reach it, and those ways must agree. */
async function findWhatSheHas(world, { feedUrl, handoutId }) {
  const { server, staff, student, volunteer, sessionId, cohortId } = world;
  const read = async (person, key, id) => {
    const { status, bytes } = await person.send(key, { params: { id } });
    return status === 200 ? bytes.toString() : '';
  };
  const hers = (key, id) => read(student, key, id);
  const notice = { title: 'Bring a pen', body: 'See you.', audience: { cohortIds: [cohortId] } };
  const announcement = await staff.send('POST /announcements', { body: notice });
  await server.passTime(2 * day);

  const schedule = await hers('GET /me/schedule');
  const sessions = [schedule, await hers('GET /sessions/:id', sessionId)];
  const calendars = [
    await (await fetch(feedUrl)).text(),
    await hers('GET /sessions/:id/calendar.ics', sessionId),
  ];
  const notices = await hers('GET /me/notifications');
  const holding = (words, texts) => texts.map((text) => text.includes(words));
  const parts = {
    session: holding(sessionId, [...sessions, ...calendars]),
    place: holding('Room 204', [...sessions, ...calendars]),
    link: holding('video.example', [...sessions, ...calendars]),
    handout: [
      ...holding(handoutId, [
        ...sessions,
        await hers('GET /resources'),
        await hers('GET /resources/:id', handoutId),
      ]),
      ...holding('%PDF', [await hers('GET /resources/:id/file', handoutId)]),
    ],
    notices: holding('Reminder: ', [notices]),
    announcement: holding(notice.title, [
      notices,
      await hers('GET /announcements/:id', announcement.body.id),
    ]),
    cohort: [
      ...holding(volunteer.id, [
        await hers('GET /me/cohorts'),
        await hers('GET /cohorts/:id/members', cohortId),
      ]),
      ...holding(student.id, [await read(volunteer, 'GET /cohorts/:id/members', cohortId)]),
    ],
    roster: holding(student.id, [await read(volunteer, 'GET /sessions/:id/attendance', sessionId)]),
  };
  for (const [part, ways] of Object.entries(parts)) expect(new Set(ways).size, `${part}: ${ways}`).toBe(1);
  return Object.keys(parts).filter((part) => parts[part][0]);
}

test.each([
  ['has a seat', () => {}, everything],
  ['has changed school', changeSchool, []],
  ['has graduated', actOnHer('POST /users/:id/graduate'), without('roster')],
  ['lacks consent', (world) => requireConsent(world, world.programId), without('link', 'cohort')],
  ['is not verified', unverify, ['session', 'notices', 'roster']],
  ['is suspended', actOnHer('POST /users/:id/suspend'), ['roster']],
  ['has withdrawn', decide('withdrawn'), []],
  ['was removed', decide('declined'), []],
  ['was moved to another cohort', moveCohort, []],
  ['has deleted her account', ({ student }) => student.call('DELETE /me'), []],
])("what a student who %s has of her cohort's session", async (_, change, expected) => {
  const world = await createWorld(await startTestServer());
  const { staff, student, sessionId } = world;
  const handout = {
    title: 'Worksheet',
    fileKey: await uploadPdf(staff),
    roles: ['student', 'alumna'],
    sessionId,
  };
  const { id: handoutId } = await staff.call('POST /resources', { body: handout });
  const { url: feedUrl } = await student.call('PUT /me/calendar-feed');
  await change(world);
  expect((await findWhatSheHas(world, { feedUrl, handoutId })).sort()).toEqual([...expected].sort());
});
