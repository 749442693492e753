import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createClass } from '../testing/schedule';
import { startTestServer } from '../testing/test-server';

const query = { preview: true };
const weekly = { title: 'Money club', startTime: '15:30', endTime: '16:30' };

/** Its program runs from January 4 to April 11, 2027. */
async function start() {
  const group = await createClass(await startTestServer({ now: '2027-01-11T15:00:00Z' }));
  const { staff, cohortId, program } = group;
  const params = { id: program.programId };
  return {
    ...group,
    addSeries: (firstDate, lastDate, more = {}) =>
      staff.call('POST /session-series', { body: { ...weekly, cohortId, firstDate, lastDate }, ...more }),
    copy: (body, more = {}) => staff.call('POST /programs/:id/copies', { params, body, ...more }),
    editProgram: (body) => staff.call('PATCH /programs/:id', { params, body, query }),
  };
}

test('a series a year before its program is a warning that names the dates, for staff and for a script', async () => {
  const { addSeries } = await start();
  expect((await addSeries('2026-01-13', '2026-01-20', { query })).consequences).toMatchObject([
    {
      isWarning: true,
      text: "2 sessions are outside the program's dates, Jan 4, 2027 to Apr 11, 2027.",
      examples: ['Tue, Jan 13, 2026 · Money club', 'Tue, Jan 20, 2026 · Money club'],
    },
  ]);
  expect((await addSeries('2026-01-13', '2026-01-13')).warnings).toEqual([
    "Tue, Jan 13, 2026 is outside the program's dates, Jan 4, 2027 to Apr 11, 2027.",
  ]);
  expect((await addSeries('2027-01-04', '2027-04-11', { query })).consequences).toEqual([]);
});

test("a session's day is that of its school, and an edit warns only of what is new", async () => {
  const { staff, addSession } = await start();
  const { id, warnings } = await addSession(0, {
    startsAt: '2027-04-11T21:00-04:00',
    endsAt: '2027-04-11T22:00-04:00',
  });
  expect(warnings).toEqual([]);
  const edit = (body, more = {}) => staff.call('PATCH /sessions/:id', { params: { id }, body, ...more });
  const later = { startsAt: '2027-04-12T09:00-04:00' };
  expect((await edit(later, { query })).consequences[0].code).toBe('outside-program');
  await edit(later);
  expect((await edit({ title: 'Party' }, { query })).consequences).toEqual([]);
});

test('a double-booking is shown before the save', async () => {
  const { staff, cohortId, volunteer, addEvent, timesIn } = await start();
  const volunteerIds = [volunteer.id];
  await addEvent(day, { volunteerIds });
  const body = { kind: 'session', title: 'Budgets', cohortId, volunteerIds, ...timesIn(day) };
  expect((await staff.call('POST /sessions', { body, query })).consequences).toMatchObject([
    {
      code: 'double-booked',
      examples: [expect.stringContaining(`${volunteer.name} is also booked for “Panel”`)],
    },
  ]);
});

test('shortening a program past its sessions names them, at either end', async () => {
  const { addSeries, editProgram } = await start();
  await addSeries('2027-01-12', '2027-02-02');
  const outside = async (body) => (await editProgram(body)).consequences.flatMap(({ examples }) => examples);
  expect(await outside({ endDate: '2027-01-26' })).toEqual(['Tue, Feb 2, 2027 · Money club']);
  expect(await outside({ startDate: '2027-01-13' })).toEqual(['Tue, Jan 12, 2027 · Money club']);
  expect(await outside({ endDate: '2027-02-02' })).toEqual([]);
});

test('copying 12 weeks into a 6-week term names the 6 dates, however many schools it goes to', async () => {
  const { server, addSeries, copy } = await start();
  await addSeries('2027-01-05', '2027-03-23');
  for (const timeZone of ['America/Chicago', 'Pacific/Honolulu']) await server.add.school({ timeZone });
  const summer = { allSchools: true, term: 'Summer 2027', startDate: '2027-06-07', endDate: '2027-07-16' };
  const { consequences } = await copy(summer, { query });
  expect(consequences).toMatchObject([{ code: 'outside-program', count: 6 }]);
  expect(consequences[0].examples[0]).toBe('Tue, Jul 20, 2027 · Money club');
  const { results, warnings } = await copy(summer);
  expect([results.length, warnings.length]).toEqual([3, 6]);
});

test('copying with only the term changed is a warning that names the dates', async () => {
  const { copy } = await start();
  const text =
    'The copy is for Fall 2027, but starts on the same day as Spring 2027: Jan 4, 2027 to Apr 11, 2027.';
  expect((await copy({ term: 'Fall 2027' }, { query })).consequences).toMatchObject([
    { text, isWarning: true },
  ]);
  expect((await copy({ term: 'Fall 2027', startDate: '2027-09-06' }, { query })).consequences).toEqual([]);
  expect((await copy({ term: 'Fall 2027' })).warnings).toEqual([text]);
});

test('a preview of a copy names every school that will be left out', async () => {
  const { server, schoolId, copy } = await start();
  const schoolIds = [
    await server.add.school({ name: 'Adams High' }),
    await server.add.school({ name: 'Zane High' }),
  ];
  await server.add.program(schoolIds[1]);
  expect((await copy({ schoolIds: [...schoolIds, schoolId] }, { query })).consequences).toMatchObject([
    { code: 'left-out', count: 2 },
  ]);
});
