import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createClass } from '../../testing/schedule';
import { startTestServer } from '../../testing/test-server';

async function start() {
  const group = await createClass(await startTestServer());
  return {
    ...group,
    edit: ({ id }, body, query = {}) =>
      group.staff.call('PATCH /sessions/:id', { params: { id }, body, query }),
    headingsOf: async (person) => (await group.noticesOf(person)).map(({ title }) => title),
  };
}

test('a volunteer is told of a new session, series or copy once, and not of one that is over', async () => {
  const { staff, cohortId, program, volunteer, ana, addSession, noticesOf } = await start();
  const volunteerIds = [volunteer.id];
  await addSession(-day, { volunteerIds });
  await addSession(day, { volunteerIds });
  await staff.call('POST /session-series', {
    body: {
      cohortId,
      volunteerIds,
      title: 'Club',
      firstDate: '2027-02-02',
      lastDate: '2027-02-16',
      startTime: '15:30',
      endTime: '16:30',
    },
  });
  await staff.call('POST /programs/:id/copies', {
    params: { id: program.programId },
    body: { term: 'Fall 2027', startDate: '2027-09-06' },
  });
  expect((await noticesOf(volunteer)).map(({ body }) => body)).toEqual([
    'Program staff have added you for Tuesday, January 12 at 10:00 AM ET.',
    'Program staff have added you for Tuesday, February 2 at 3:30 PM ET. 2 later sessions have been added too.',
    expect.stringContaining('4 later sessions'),
  ]);
  expect(await noticesOf(ana)).toEqual([]);
});

test('a swap is shown to staff, and told to both volunteers though they are in the cohort', async () => {
  const { server, cohortId, volunteer, ana, addSession, edit, headingsOf } = await start();
  const other = await server.add.person('volunteer');
  for (const { id } of [volunteer, other]) await server.add.member(cohortId, id);
  const session = await addSession(day, { volunteerIds: [volunteer.id] });
  const swap = { volunteerIds: [other.id] };
  expect(await edit(session, swap, { preview: true })).toMatchObject({
    consequences: [
      { code: 'assigned', examples: [`${other.name} · Tue, Jan 12, 2027`] },
      { code: 'unassigned', examples: [`${volunteer.name} · Tue, Jan 12, 2027`] },
    ],
    peopleTold: 2,
  });
  await edit(session, swap);
  expect(await headingsOf(other)).toEqual(["You're volunteering: Budgets"]);
  expect((await volunteer.call('GET /me/notifications')).items[0]).toMatchObject({
    title: "You're no longer volunteering: Budgets",
    targetType: 'schedule',
  });
  expect(await headingsOf(ana)).toEqual([]);
});

test('in a swap with a move, each hears only what is news to her', async () => {
  const { server, volunteer, ana, addSession, timesIn, edit, noticesOf, headingsOf } = await start();
  const other = await server.add.person('volunteer');
  const session = await addSession(day, { volunteerIds: [volunteer.id] });
  await edit(session, { volunteerIds: [other.id], ...timesIn(2 * day) });
  expect(await noticesOf(other)).toMatchObject([
    { body: expect.stringContaining('added you for Wednesday') },
  ]);
  expect((await noticesOf(volunteer)).slice(1)).toMatchObject([
    { body: expect.stringContaining('off Tuesday') },
  ]);
  expect(await headingsOf(ana)).toEqual(['Moved: Budgets']);
});

test('unticking a role tells those of it who said yes, and so does ticking it again', async () => {
  const { ana, bea, volunteer, addEvent, edit, headingsOf } = await start();
  const event = await addEvent(day, { audience: ['student', 'volunteer'] });
  for (const guest of [ana, volunteer])
    await guest.call('PUT /sessions/:id/rsvp', { params: { id: event.id } });
  expect(await edit(event, { audience: ['volunteer'] }, { preview: true })).toMatchObject({
    consequences: [{ code: 'loses-rsvp', isWarning: true, examples: [ana.name] }],
    peopleTold: 1,
  });
  await edit(event, { audience: ['volunteer'] });
  await edit(event, { audience: ['student', 'volunteer'] });
  expect(await headingsOf(ana)).toEqual(['No longer on the list: Panel', 'Back on the list: Panel']);
  expect([...(await headingsOf(bea)), ...(await headingsOf(volunteer))]).toEqual([]);
});

test('an unverified guest who loses her place when students are invited is told, but not of the new time', async () => {
  const { server, addEvent, timesIn, edit, noticesOf } = await start();
  const stranger = await server.add.person('alumna', { verifiedAt: null });
  const event = await addEvent(day, { audience: ['alumna'] });
  await stranger.call('PUT /sessions/:id/rsvp', { params: { id: event.id } });
  await edit(event, { audience: ['alumna', 'student'], ...timesIn(2 * day) });
  expect(await noticesOf(stranger)).toMatchObject([{ body: expect.stringContaining('RSVP for Tuesday') }]);
});
