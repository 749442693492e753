import { day, hour } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createClass } from '../testing/schedule';
import { startTestServer } from '../testing/test-server';

const pacific = 'America/Los_Angeles';

/** An Eastern school with a 3:30 PM class on January 5, which has been held, and on January 12 and 19. */
async function start() {
  const server = await startTestServer({ now: '2027-01-11T15:00:00Z' });
  const group = await createClass(server);
  const { staff, schoolId, cohortId, volunteer, ana } = group;
  const { sessions } = await staff.call('POST /session-series', {
    body: {
      cohortId,
      title: 'Money club',
      firstDate: '2027-01-05',
      lastDate: '2027-01-19',
      startTime: '15:30',
      endTime: '16:30',
      volunteerIds: [volunteer.id],
    },
  });
  await staff.call('POST /sessions/:id/attendance', {
    params: { id: sessions[0].id },
    body: { marks: [{ userId: ana.id, status: 'present' }] },
  });
  return {
    ...group,
    sessions,
    edit: (body, query = {}) => staff.call('PATCH /schools/:id', { params: { id: schoolId }, body, query }),
    times: async (id = cohortId) =>
      (await staff.call('GET /sessions', { query: { cohortId: id, when: 'all' } })).items.map(
        ({ startsAt, endsAt, timeZone }) => `${startsAt.slice(5, 16)} ${endsAt.slice(11, 16)} ${timeZone}`,
      ),
    zoneNoticesOf: async (person) =>
      (await group.noticesOf(person)).filter(({ title }) => title.startsWith('New time zone')),
  };
}

const heldAsBefore = '01-05T20:30 21:30 America/New_York';
const sameClockTimes = [heldAsBefore, `01-12T23:30 00:30 ${pacific}`, `01-19T23:30 00:30 ${pacific}`];
const sameMoments = [heldAsBefore, `01-12T20:30 21:30 ${pacific}`, `01-19T20:30 21:30 ${pacific}`];

const ways = {
  'by hand': ({ edit }, choice) => edit({ timeZone: pacific, ...choice }),
  'by an import': ({ staff }, choice) =>
    staff.call('POST /imports/schools', {
      query: { commit: true, ...choice },
      file: Buffer.from('Name,City,Time zone\nLincoln High,Albany,Pacific'),
    }),
  'by a merge': async ({ server, staff, schoolId }, choice) =>
    staff.call('POST /schools/:id/merge', {
      params: { id: schoolId },
      body: { intoId: await server.add.school({ name: 'Lincoln HS', timeZone: pacific }), ...choice },
    }),
};

test.each(Object.keys(ways))(
  'a zone changed %s keeps clock times, and tells each person once',
  async (way) => {
    const group = await start();
    const { staff, ana, volunteer, times, zoneNoticesOf } = group;
    const counts = async () =>
      (await staff.call('GET /attendance')).items.map(({ attended, counted }) => [attended, counted]);
    const before = await counts();
    await ways[way](group, {});

    expect(await times()).toEqual(sameClockTimes);
    expect(await counts()).toEqual(before);
    for (const person of [ana, volunteer])
      expect(await zoneNoticesOf(person)).toMatchObject([
        { body: expect.stringContaining('Tuesday, January 12 at 3:30 PM PT. One later session') },
      ]);
  },
);

test.each(Object.keys(ways))('a zone changed %s can keep the moments instead', async (way) => {
  const group = await start();
  await ways[way](group, { keepClockTimes: false });
  expect(await group.times()).toEqual(sameMoments);
  expect(await group.zoneNoticesOf(group.ana)).toEqual([]);
});

test('staff see first what either choice does', async () => {
  const { staff, edit } = await start();
  expect(await edit({ timeZone: pacific }, { preview: true })).toMatchObject({
    consequences: [{ code: 'keeps-clock-time', count: 2 }],
    peopleTold: 3,
  });
  const { consequences } = await edit({ timeZone: pacific, keepClockTimes: false }, { preview: true });
  expect(consequences[0].examples[0]).toBe('Tue, Jan 12, 2027 · 12:30 PM PT, not 3:30 PM ET');
  const { notes } = await staff.call('POST /imports/schools', {
    file: Buffer.from('Name,City,Time zone\nLincoln High,Albany,Pacific'),
  });
  expect(notes.join()).toContain('2 coming sessions keep their time on the clock');
});

test('a new name, or a zone with the same clock, moves nothing and tells nobody', async () => {
  const { edit } = await start();
  for (const body of [{ name: 'Lincoln' }, { timeZone: 'America/New_York' }, { timeZone: 'America/Detroit' }])
    expect(await edit(body, { preview: true })).toEqual({ consequences: [], peopleTold: 0 });
});

test('calendars and reminders follow the new start', async () => {
  const { server, ana, sessions, edit, noticesOf } = await start();
  const reminders = async () => (await noticesOf(ana)).filter(({ kind }) => kind === 'reminder');
  await server.passTime(6 * hour);
  expect(await reminders()).toHaveLength(1);
  await edit({ timeZone: pacific });

  const { bytes } = await ana.send('GET /sessions/:id/calendar.ics', { params: { id: sessions[1].id } });
  expect(String(bytes)).toMatch(/SEQUENCE:1.*DTSTART:20270112T233000Z/s);
  await server.passTime(2.5 * hour);
  expect((await reminders())[1].body).toBe('Starts in 24 hours, on Tuesday, January 12 at 3:30 PM PT.');
});

test('staff are warned of a class that has already begun by the new clock', async () => {
  const { server, edit } = await start();
  server.clock.advance(day + 2 * hour);
  const { consequences } = await edit({ timeZone: 'Europe/London' }, { preview: true });
  expect(consequences[0]).toMatchObject({ code: 'has-then-begun', count: 1 });
});

test('a later copy has every class at its time on the clock, the held ones too', async () => {
  const { staff, program, edit, times } = await start();
  await edit({ timeZone: pacific });
  await staff.call('POST /programs/:id/copies', {
    params: { id: program.programId },
    body: { title: 'Money Basics 2' },
  });
  const [copy] = (await staff.call('GET /programs', { query: { search: 'Basics 2' } })).items;
  expect(await times(copy.cohorts[0].id)).toEqual([
    `01-05T23:30 00:30 ${pacific}`,
    ...sameClockTimes.slice(1),
  ]);
});
