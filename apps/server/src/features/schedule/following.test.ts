import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { createClass } from '../../testing/schedule';
import { startTestServer } from '../../testing/test-server';
import { deriveSkippedDates } from './skipped-dates';

/** Four Tuesdays at 3:30 PM. The third has its own time, its own room and a substitute. */
async function start(more = {}) {
  const server = await startTestServer({ now: '2027-01-11T15:00:00Z' });
  const group = await createClass(server);
  const { staff, cohortId, volunteer } = group;
  const substitute = await server.add.person('volunteer', { name: 'Sue Standin' });
  const { sessions } = await staff.call('POST /session-series', {
    body: {
      cohortId,
      title: 'Money club',
      firstDate: '2027-01-12',
      lastDate: '2027-02-02',
      startTime: '15:30',
      endTime: '16:30',
      location: 'Room 1',
      volunteerIds: [volunteer.id],
      ...more,
    },
  });
  const edit = (index, body, query = {}) =>
    staff.call('PATCH /sessions/:id', { params: { id: sessions[index].id }, query, body });
  await edit(2, {
    startsAt: `${sessions[2].startsAt.slice(0, 10)}T17:00-05:00`,
    location: 'Gym',
    volunteerIds: [substitute.id],
  });
  const list = async () => (await staff.call('GET /sessions')).items;
  return {
    ...group,
    substitute,
    sessions,
    edit,
    list,
    editFrom: (index, body, query = {}) => edit(index, body, { scope: 'following', ...query }),
    hours: async () =>
      (await list()).map(({ startsAt, endsAt }) => `${startsAt.slice(8, 16)} ${endsAt.slice(11, 16)}`),
  };
}
const at = (time, day = '01-12') => `2027-${day}T${time}-05:00`;

test.each([
  [
    'only the end',
    { endsAt: at('16:45') },
    ['12T20:30 21:45', '19T20:30 21:45', '26T22:00 23:15', '02T20:30 21:45'],
  ],
  [
    'the end, with the start sent back',
    { startsAt: at('15:30'), endsAt: at('16:15') },
    ['12T20:30 21:15', '19T20:30 21:15', '26T22:00 22:45', '02T20:30 21:15'],
  ],
  [
    'only the day',
    { startsAt: at('15:30', '01-13') },
    ['13T20:30 21:30', '20T20:30 21:30', '27T22:00 23:00', '03T20:30 21:30'],
  ],
  [
    'the start',
    { startsAt: at('16:00') },
    ['12T21:00 22:00', '19T21:00 22:00', '26T21:00 22:00', '02T21:00 22:00'],
  ],
])('changing %s changes nothing else in later sessions', async (_, body, expected) => {
  const { substitute, editFrom, hours, list } = await start();
  await editFrom(0, body);
  expect(await hours()).toEqual(expected);
  expect((await list())[2]).toMatchObject({ location: 'Gym', volunteerIds: [substitute.id] });
});

test('putting the odd session back in step leaves the later ones as they are', async () => {
  const { edit, editFrom, hours } = await start();
  await edit(2, { endsAt: at('19:00', '01-26') });
  await editFrom(2, { startsAt: at('15:30', '01-26'), endsAt: at('16:30', '01-26') });
  expect((await hours()).slice(2)).toEqual(['26T20:30 21:30', '02T20:30 21:30']);
});

test('a volunteer is added to, or taken from, whoever each later session has', async () => {
  const { server, volunteer, substitute, editFrom, list } = await start();
  const second = await server.add.person('volunteer');
  const teams = async () => (await list()).map(({ volunteerIds }) => new Set(volunteerIds));
  const team = (...people) => new Set(people.map(({ id }) => id));
  await editFrom(1, { volunteerIds: [volunteer.id, second.id] });
  expect(await teams()).toEqual([
    team(volunteer),
    team(volunteer, second),
    team(substitute, second),
    team(volunteer, second),
  ]);
  await editFrom(0, { volunteerIds: [] });
  expect(await teams()).toEqual([team(), team(second), team(substitute, second), team(second)]);
});

test('a script that sends the whole record back changes only the field that differs', async () => {
  const { ana, editFrom, list, noticesOf } = await start();
  const [before, told] = [await list(), await noticesOf(ana)];
  const { title, description, location, videoUrl, startsAt, endsAt, volunteerIds, timeZone, audience } =
    before[0];
  const record = {
    title,
    description,
    location,
    videoUrl,
    startsAt,
    endsAt,
    volunteerIds,
    timeZone,
    audience,
  };
  await editFrom(0, record);
  expect((await list()).slice(1)).toEqual(before.slice(1));
  await editFrom(0, { ...record, title: 'Money lab' });
  expect(await list()).toEqual(
    before.map((one) => ({ ...one, title: 'Money lab', version: expect.any(Number) })),
  );
  expect(await noticesOf(ana)).toEqual(told);
});

test('staff are warned before a later session loses something of its own', async () => {
  const { editFrom } = await start();
  const preview = await editFrom(0, { startsAt: at('16:00'), location: 'Library' }, { preview: true });
  expect(preview).toMatchObject({
    consequences: [
      { code: 'replaces-own-details', examples: ['Tue, Jan 26, 2027 · its start, place'] },
      { code: 'later-sessions-change', count: 3 },
    ],
    peopleTold: 4,
  });
});

const skippedIn = ({ consequences }) => consequences.find(({ code }) => code === 'on-skipped-date')?.examples;

test('moving a series onto a date that it skipped is a warning that names the date', async () => {
  const { editFrom } = await start({ lastDate: '2027-02-09', skipDates: ['2027-01-19', '2027-02-04'] });
  const moveTo = (day, query) => editFrom(0, { startsAt: at('15:30', day) }, query);
  expect(skippedIn(await moveTo('01-19', { preview: true }))).toEqual(['Tue, Jan 19, 2027 · Money club']);
  expect(skippedIn(await moveTo('01-14', { preview: true }))).toEqual(['Thu, Feb 4, 2027 · Money club']);
  expect(skippedIn(await moveTo('01-13', { preview: true }))).toBeUndefined();
  expect((await moveTo('01-19')).warnings).toEqual([
    'Tue, Jan 19, 2027 is a date that this series skipped or cancelled.',
  ]);
  expect(skippedIn(await editFrom(0, { title: 'Money lab' }, { preview: true }))).toBeUndefined();
});

test('so is moving it onto a date that was cancelled', async () => {
  const { staff, sessions, editFrom } = await start();
  await staff.call('DELETE /sessions/:id', { params: { id: sessions[1].id } });
  expect(skippedIn(await editFrom(0, { startsAt: at('15:30', '01-19') }, { preview: true }))).toHaveLength(1);
});

test.each([
  [{ lastDate: '2027-03-02', skipDates: ['2027-02-09', '2027-02-16'] }, ['2027-02-09', '2027-02-16']],
  [{ lastDate: '2027-03-23', everyWeeks: 2, skipDates: ['2027-03-09'] }, ['2027-03-09']],
  [{}, []],
])(
  "an earlier release's skipped dates are read from the gaps in its series (%#)",
  async (pattern, expected) => {
    const { context } = (await start(pattern)).server;
    await context.db.deleteFrom('skippedDates').execute();
    await transact(context, (work) => deriveSkippedDates.step(work, ''));
    const saved = await context.db.selectFrom('skippedDates').select('day').orderBy('day').execute();
    expect(saved.map(({ day }) => day)).toEqual(expected);
  },
);
