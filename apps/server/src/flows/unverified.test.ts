import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { announcementsFeature } from '../features/announcements/feature';
import { uploadPdf } from '../testing/pdf';
import { askGuardian, requireConsent, signUp, titlesFor } from '../testing/safety';
import { startTestServer } from '../testing/test-server';
import { upgradeAgain } from '../testing/upgrading';
import { createWorld } from '../testing/world';

const start = async () => createWorld(await startTestServer());
const verify = ({ staff }, { id }) => staff.call('POST /users/:id/verify', { params: { id } });
const unverify = ({ server }, { id }) =>
  server.context.db.updateTable('users').set({ verifiedAt: null }).where('id', '=', id).execute();

test.each(['student', 'volunteer'])(
  "a stranger who signs up as a %s learns nothing of where a students' trip goes",
  async (role) => {
    const world = await start();
    const { server, staff, student, volunteer } = world;
    const trip = {
      location: 'Gate 4',
      description: 'The bus leaves at 8',
      videoUrl: 'https://video.example/t',
    };
    const id = await server.add.session(null, trip, [volunteer.id]);
    const params = { id };
    const fileKey = await uploadPdf(staff);
    const handout = await staff.call('POST /resources', {
      body: { title: 'Itinerary', fileKey, roles: ['student', 'volunteer'], sessionId: id },
    });
    await student.call('PUT /sessions/:id/rsvp', { params });
    const stranger = await signUp(world, 'stranger@example.org', { role, birthMonth: '1990-01' });
    const { url } = await stranger.call('PUT /me/calendar-feed');
    const secrets = [...Object.values(trip), volunteer.name, 'Itinerary', '%PDF', '"rsvpCount":1'];
    async function learned() {
      const replies = await Promise.all([
        stranger.send('GET /me/schedule'),
        stranger.send('GET /sessions/:id', { params }),
        stranger.send('GET /sessions/:id/calendar.ics', { params }),
        stranger.send('GET /resources'),
        stranger.send('GET /resources/:id/file', { params: { id: handout.id } }),
      ]);
      const all = replies.map(({ bytes }) => bytes).join() + (await (await fetch(url)).text());
      return secrets.filter((secret) => all.includes(secret));
    }

    expect(await learned()).toEqual([]);
    expect((await stranger.send('PUT /sessions/:id/rsvp', { params })).body.code).toBe('unverified');
    await verify(world, stranger);
    expect(await learned()).toEqual(secrets);
  },
);

test("an RSVP and a form from before she needed verifying bring her no reminder, and don't open", async () => {
  const world = await start();
  const { server, staff, student, signedOut, eventId } = world;
  const trip = await server.add.session(null);
  await student.call('PUT /sessions/:id/rsvp', { params: { id: eventId } });
  await requireConsent(world, trip);
  const token = await askGuardian(world, trip, student.id);
  await unverify(world, student);

  await staff.call('PATCH /sessions/:id', { params: { id: eventId }, body: { location: 'Gate 5' } });
  await server.passTime(2 * day);
  expect((await titlesFor(student)).filter((title) => title.includes('Women in banking'))).toEqual([]);
  expect((await signedOut.send('GET /consent-links/:token', { params: { token } })).status).toBe(403);
  expect((await student.call('GET /me/consents', { query: { sessionId: trip } })).consents).toEqual([]);
  expect(
    (await student.send('POST /consents', { body: { subjectId: trip, guardianEmail: 'me2@example.org' } }))
      .status,
  ).toBe(403);
});

test("she gets what is said to everyone, and none of her school's announcements, past or present", async () => {
  const world = await start();
  const { server, staff, student, stranger, schoolId } = world;
  const announce = (title, audience) =>
    staff.call('POST /announcements', { body: { title, body: 'Meet at Gate 4.', audience } });
  await announce('Happy new year', {});
  const { id } = await announce('Trip', { schoolIds: [schoolId] });
  await server.drain();
  expect(await titlesFor(stranger)).toEqual(['Happy new year']);
  expect(await titlesFor(student)).toContain('Trip');

  await unverify(world, student);
  await upgradeAgain(server, announcementsFeature);
  expect(await titlesFor(student)).toEqual(['Happy new year']);
  expect((await student.send('GET /announcements/:id', { params: { id } })).status).toBe(404);
});

test('uploads that are closed to students open only once a volunteer is verified', async () => {
  const world = await start();
  const { server, staff } = world;
  const fileKey = await uploadPdf(staff);
  const sessionId = await server.add.session(null, { audience: 2 });
  const guide = { title: 'Roster tips', fileKey, roles: ['volunteer'] };
  const loose = await staff.call('POST /resources', { body: guide });
  const attached = await staff.call('POST /resources', { body: { ...guide, sessionId } });
  const { id: moduleId } = await staff.call('POST /modules', { body: { title: 'Teaching' } });
  const lesson = await staff.call('POST /lessons', {
    body: { moduleId, title: 'Key', kind: 'pdf', fileKey, facilitatorOnly: true },
  });
  const stranger = await signUp(world, 'stranger@example.org', { role: 'volunteer', birthMonth: '1990-01' });
  const opens = async (key, { id }) => (await stranger.send(key, { params: { id } })).status === 200;
  const ways = async () => [
    await opens('GET /resources/:id/file', loose),
    await opens('GET /resources/:id/file', attached),
    await opens('GET /lessons/:id/file', lesson),
    JSON.stringify(await stranger.call('GET /resources')).includes(guide.title),
    JSON.stringify(await stranger.call('GET /me/schedule')).includes(guide.title),
  ];
  expect(await ways()).not.toContain(true);
  await verify(world, stranger);
  expect(await ways()).not.toContain(false);
});

async function startMailing() {
  const world = await start();
  const sent = [];
  await requireConsent(world, world.programId);
  async function mailAfter(action) {
    world.server.context.mailer = { send: async (mail) => void sent.push(mail), check: async () => {} };
    await action();
    await world.server.drain();
    return sent.findLast(({ to }) => to === 'victim@example.org').text;
  }
  return { ...world, mailAfter };
}

test.each([
  ['Pay the fee at http://evil.example', false, 'A student'],
  ['Call us to pay', false, 'A student'],
  ['Pay at evil.example', true, 'A student'],
  ['Call 212 555 0100', true, 'A student'],
  ['Pay at t.co', true, 'A student'],
  ...[
    "Ana O'Neil-Núñez Jr.",
    'A.J. Lee',
    'María de los Ángeles García López',
    '陳嘉欣 (Karen)',
    '阿依古丽·买买提',
  ].map((name) => [name, true, name]),
])(
  'the email for "%s" (verified: %s) names "%s", whatever she has called herself since',
  async (name, isVerified, named) => {
    const world = await startMailing();
    const { programId, mailAfter } = world;
    const her = await signUp(world, 'her@example.org', { name });
    await her.call('POST /enrollments', { body: { programId } });
    if (isVerified) await verify(world, her);
    await her.call('PATCH /me', { body: { name: 'Send money now' } });
    const text = await mailAfter(() =>
      her.call('POST /consents', { body: { subjectId: programId, guardianEmail: 'victim@example.org' } }),
    );
    expect(text.split(' needs ')[0]).toBe(named);
  },
);

test("an invitation does not repeat a link that a sign-up sheet gave as someone's name", async () => {
  const { staff, mailAfter } = await startMailing();
  const file = Buffer.from('name,email\nPay at evil.example,victim@example.org');
  await staff.call('POST /imports/people', { query: { commit: true, role: 'volunteer' }, file });
  const [{ id }] = (await staff.call('GET /imports')).items;
  expect(await mailAfter(() => staff.call('POST /imports/:id/invitations', { params: { id } }))).toMatch(
    /^Hi there,/,
  );
});
