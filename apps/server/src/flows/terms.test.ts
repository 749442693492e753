import { expect, test } from 'vitest';
import { findCurrentTerm } from '../belonging/terms';
import { runUpgrades } from '../db/upgrade';
import { dayFromNow } from '../testing/safety';
import { advance, choicesWith, openSurvey, studentSurvey } from '../testing/surveys';
import { startTestServer } from '../testing/test-server';
import { upgradeOfTermSpellings } from './terms';

const details = { title: 'Money Basics', capacity: 20, startDate: '2027-09-14', endDate: '2027-12-07' };

async function start() {
  const server = await startTestServer();
  const { add } = server;
  const staff = await add.person('staff');
  return {
    server,
    staff,
    /** A program at a school of its own, with one student. */
    async programIn(term) {
      const schoolId = await add.school();
      const program = await add.program(schoolId, { term });
      const student = await add.person('student', { schoolId });
      await add.seat(program, student.id);
      return { schoolId, params: { id: program.programId }, student };
    },
    termNames: async (query) =>
      (await staff.call('GET /reports/terms', { query })).items.map(({ name }) => name),
    surveyTerms: async () => (await staff.call('GET /surveys')).items.map(({ term }) => term),
  };
}

const answer = (student, id, round) =>
  student.call('POST /me/surveys/:id/answers', {
    params: { id },
    body: { round, choices: choicesWith(2), interest: 3 },
  });
const surveysOf = async (student) => (await student.call('GET /me/surveys')).items.map(({ id }) => id);
const codesOf = ({ consequences }) => consequences.map(({ code }) => code);
const query = { preview: true };

test('spellings of one name are one term for programs, filters, surveys and the report', async () => {
  const { server, staff, termNames } = await start();
  const spellings = ['Fall 2027', 'fall  2027', 'FALL-2027'];
  const schoolIds = await Promise.all(spellings.map(() => server.add.school()));
  const made = await Promise.all(
    spellings.map((term, at) =>
      staff.call('POST /programs', { body: { ...details, term, schoolId: schoolIds[at] } }),
    ),
  );
  const { term } = made[0];
  expect(made.map((program) => program.term)).toEqual([term, term, term]);
  expect(await termNames({ search: 'fall' })).toEqual([term]);
  expect(await termNames({ search: 'money' })).toEqual([]);

  const typed = 'fall, 2027';
  expect((await staff.call('GET /programs', { query: { term: typed } })).items).toHaveLength(3);
  expect(await staff.call('GET /reports/impact', { query: { term: typed } })).toMatchObject({
    term,
    programs: 3,
  });
  const surveys = await Promise.all(
    spellings.map((one) => staff.send('POST /surveys', { body: { ...studentSurvey, term: one } })),
  );
  expect(surveys.map(({ body }) => body.term ?? body.fields.term).sort()).toEqual(
    [term, 'That term already has a survey.', 'That term already has a survey.'].sort(),
  );
});

test('a copy knows its title and term by name, and does not confuse where one ends', async () => {
  const { server, staff } = await start();
  const schoolId = await server.add.school();
  const { programId: id } = await server.add.program(schoolId, {
    title: 'St. Mary’s Money',
    term: 'Fall 2027',
  });
  const copy = (body) => staff.send('POST /programs/:id/copies', { params: { id }, body });
  expect((await copy({ title: 'saint marys money', term: 'fall-2027' })).body.fields).toHaveProperty('term');
  expect((await copy({ title: 'St. Mary’s Money Fall', term: '2027' })).body.results).toMatchObject([
    { problem: null },
  ]);
});

test('a term is renamed on every program and its survey at once, after a preview', async () => {
  const { staff, programIn, termNames, surveyTerms } = await start();
  const [{ student }, archived] = [await programIn('Sprng 27'), await programIn('Sprng 27')];
  await staff.call('DELETE /programs/:id', { params: archived.params });
  const id = await openSurvey(staff, 'Sprng 27');
  const body = { term: 'sprng 27', name: 'Spring 2027' };

  expect((await staff.call('POST /terms/rename', { body, query })).consequences).toMatchObject([
    { code: 'term-renamed', count: 2 },
    { code: 'survey-follows', examples: ['Money check'] },
  ]);
  expect(await staff.call('POST /terms/rename', { body })).toEqual({ name: 'Spring 2027' });
  expect([await termNames(), await surveyTerms()]).toEqual([['Spring 2027'], ['Spring 2027']]);
  expect((await staff.call('GET /programs', { query: { search: 'spring' } })).items).toHaveLength(1);
  expect(await surveysOf(student)).toEqual([id]);
  expect((await staff.send('POST /terms/rename', { body })).body.fields).toHaveProperty('term');
});

test.each(['spring 2027', 'Spring Term 2027'])(
  'respelling a term as "%s" on its only program takes its survey along',
  async (term) => {
    const { staff, programIn, termNames, surveyTerms } = await start();
    const { params, student } = await programIn('Spring 2027');
    const id = await openSurvey(staff, 'Spring 2027');
    await answer(student, id, 'before');
    await advance(staff, id, 'between');
    const { version } = await staff.call('GET /programs/:id', { params });
    await staff.call('PATCH /programs/:id', { params, body: { term, version } });

    await advance(staff, id, 'after');
    expect([await termNames(), await surveyTerms(), await surveysOf(student)]).toEqual([
      [term],
      [term],
      [id],
    ]);
  },
);

test('one program of several keeps the shared spelling, or leaves the survey behind with a warning', async () => {
  const { staff, programIn, surveyTerms } = await start();
  const [{ params, student }] = [await programIn('Spring 2027'), await programIn('Spring 2027')];
  await openSurvey(staff, 'Spring 2027');
  const edit = (term, query) => staff.call('PATCH /programs/:id', { params, query, body: { term } });

  expect(codesOf(await edit('SPRING 2027', query))).toEqual(['term-spelling-kept']);
  expect((await edit('SPRING 2027')).term).toBe('Spring 2027');
  expect(codesOf(await edit('Summer 2027', query))).toEqual(['leaves-survey']);
  await edit('Summer 2027');
  expect([await surveyTerms(), await surveysOf(student)]).toEqual([['Spring 2027'], []]);
});

test("a survey's term can change only while it is a draft", async () => {
  const { staff, programIn } = await start();
  await programIn('Spring 2027');
  await programIn('Fall 2027');
  const { id } = await staff.call('POST /surveys', { body: { ...studentSurvey, term: 'Fall 2027' } });
  const move = (term) => staff.send('PUT /surveys/:id', { params: { id }, body: { ...studentSurvey, term } });
  expect((await move('spring 2027')).body.term).toBe('Spring 2027');
  for (const stage of ['before', 'between', 'after', 'closed']) {
    await advance(staff, id, stage);
    expect((await move('Fall 2027')).body).toMatchObject({ status: 409, code: 'opened' });
  }
  expect((await move('SPRING 2027')).body.term).toBe('Spring 2027');
});

test('joined terms keep both surveys, and each student finishes the one that she began', async () => {
  const { staff, programIn, termNames } = await start();
  const [ana, bea] = [(await programIn('Spring 27')).student, (await programIn('Spring 2027')).student];
  const [first, second] = [await openSurvey(staff, 'Spring 27'), await openSurvey(staff, 'Spring 2027')];
  await answer(ana, first, 'before');
  await answer(bea, second, 'before');

  const body = { term: 'Spring 27', name: 'spring 2027' };
  const { consequences } = await staff.call('POST /terms/rename', { body, query });
  expect(consequences.filter(({ isWarning }) => isWarning)).toMatchObject([
    { code: 'terms-joined' },
    { code: 'several-surveys', count: 2 },
  ]);
  await staff.call('POST /terms/rename', { body });
  for (const id of [first, second]) await advance(staff, id, 'between', 'after');
  expect([await termNames(), await surveysOf(ana), await surveysOf(bea)]).toEqual([
    ['Spring 2027'],
    [first],
    [second],
  ]);
});

test('students who come into a term are invited to its open round, and nobody twice', async () => {
  const { server, staff, programIn } = await start();
  const students = [(await programIn('Spring 27')).student, (await programIn('Spring 2027')).student];
  await openSurvey(staff, 'Spring 2027');
  await server.drain();
  await staff.call('POST /terms/rename', { body: { term: 'Spring 27', name: 'Spring 2027' } });
  await server.drain();
  for (const student of students)
    expect((await student.call('GET /me/notifications')).items).toMatchObject([{ targetType: 'survey' }]);
});

test('the spellings that 1.0.0 stored become one, and a survey that it stranded can be brought back', async () => {
  const { server, staff, programIn, termNames, surveyTerms } = await start();
  const { db } = server.context;
  const { student } = await programIn('spring 2027');
  const strandedIn = async (term) => {
    const id = await openSurvey(staff, 'spring 2027');
    await db.updateTable('surveys').set({ term }).where('id', '=', id).execute();
    return id;
  };
  const [misspelled, shouted] = [await strandedIn('Sprng 2027'), await strandedIn('SPRING 2027')];
  await programIn('Spring 2027');
  await programIn('Spring 2027');
  await runUpgrades(server.context, [{ ...upgradeOfTermSpellings, id: 'again' }]);

  expect(await termNames()).toEqual(['Spring 2027', 'Sprng 2027']);
  expect(await surveysOf(student)).toEqual([shouted]);
  await staff.call('POST /terms/rename', { body: { term: 'Sprng 2027', name: 'Spring 2027' } });
  expect(await surveyTerms()).toEqual(['Spring 2027', 'Spring 2027']);
  expect(await surveysOf(student)).toContain(misspelled);
});

test('the current term is the running one that began last, or else the next', async () => {
  const { server } = await start();
  const schoolId = await server.add.school();
  const currentAfterAdding = async (term, from, to) => {
    await server.add.program(schoolId, {
      term,
      startDate: dayFromNow(server, from),
      endDate: dayFromNow(server, to),
    });
    return findCurrentTerm(server.context.db, server.clock.now());
  };
  expect(await currentAfterAdding('Past', -90, -1)).toBeUndefined();
  expect(await currentAfterAdding('Later', 100, 150)).toBe('Later');
  expect(await currentAfterAdding('Next', 10, 90)).toBe('Next');
  expect(await currentAfterAdding('Ending', -80, 0)).toBe('Ending');
  expect(await currentAfterAdding('Begun', 0, 60)).toBe('Begun');
});
