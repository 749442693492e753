import { expect, test } from 'vitest';
import { advance, choicesWith, openSurvey, studentSurvey } from '../../testing/surveys';
import { startTestServer } from '../../testing/test-server';
import { createWorld } from '../../testing/world';

const term = 'Spring 2027';
const answers = { round: 'before', choices: choicesWith(2), interest: 3, race: 'pacific' };

async function start() {
  const world = await createWorld(await startTestServer());
  return { ...world, params: { id: await openSurvey(world.staff, term) } };
}

test("the term's approved students are told of each round, and answer it once", async () => {
  const { server, staff, student, stranger, volunteer, params } = await start();
  const noticesOf = async (person) =>
    (await person.call('GET /me/notifications')).items.filter(({ targetType }) => targetType === 'survey');
  await server.drain();
  expect(await noticesOf(student)).toHaveLength(1);
  for (const other of [stranger, volunteer]) {
    expect(await noticesOf(other)).toEqual([]);
    expect((await other.call('GET /me/surveys')).items).toEqual([]);
  }

  expect((await student.call('GET /me/surveys')).items).toMatchObject([{ ...params, round: 'before' }]);
  const replies = await Promise.all(
    [1, 2, 3].map(() => student.send('POST /me/surveys/:id/answers', { params, body: answers })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
  expect((await student.call('GET /me/surveys')).items).toEqual([]);

  await advance(staff, params.id, 'between', 'after');
  await server.drain();
  expect(await noticesOf(student)).toHaveLength(2);
  expect(await student.call('GET /me/surveys/:id', { params })).toMatchObject({
    answered: false,
    privateQuestions: [],
  });
  expect((await student.send('POST /me/surveys/:id/answers', { params, body: answers })).body.code).toBe(
    'closed',
  );
  expect((await staff.call('GET /surveys')).items).toMatchObject([{ beforeCount: 1, afterCount: 0 }]);
});

test('she never gets the key, and her race is stored in no row that is about her', async () => {
  const { server, student, params } = await start();
  const form = await student.call('GET /me/surveys/:id', { params });
  expect(form.questions).toEqual(studentSurvey.questions.map(({ prompt, choices }) => ({ prompt, choices })));
  await student.call('POST /me/surveys/:id/answers', { params, body: answers, idempotencyKey: 'once' });

  const { surveys } = await student.call('GET /me/data');
  expect(surveys[0].answers[4]).toEqual({ question: form.questions[4].prompt, yourAnswer: 'Earning more' });
  const { db } = server.context;
  const holders = [];
  for (const { name } of await db.introspection.getTables())
    if (JSON.stringify(await db.selectFrom(name).selectAll().execute()).includes('pacific'))
      holders.push(name);
  expect(holders).toEqual(['surveyTotals']);
});

test.each([
  [{ choices: [0] }, 'choices'],
  [{ choices: [0, 0, 0, 0, 3] }, 'choices'],
  [{ interest: undefined }, 'interest'],
  [{ race: 'unlisted' }, 'race'],
])('answers with %o are refused at the field, and not counted', async (changes, field) => {
  const { staff, student, params } = await start();
  const { body } = await student.send('POST /me/surveys/:id/answers', {
    params,
    body: { ...answers, ...changes },
  });
  expect(Object.keys(body.fields)).toEqual([field]);
  expect((await staff.call('GET /surveys')).items).toMatchObject([{ beforeCount: 0 }]);
});

test('an opened survey keeps its questions, its answers and its direction', async () => {
  const { staff, student, params } = await start();
  const body = { ...studentSurvey, term };
  const edit = (changes) => staff.send('PUT /surveys/:id', { params, body: { ...body, ...changes } });
  expect((await edit({ title: 'Renamed' })).body.title).toBe('Renamed');
  expect((await edit({ questions: body.questions.slice(1) })).status).toBe(409);
  expect((await edit({ version: 0 })).body.code).toBe('stale');
  expect((await staff.send('POST /surveys', { body })).body.fields).toHaveProperty('term');

  await student.call('POST /me/surveys/:id/answers', { params, body: answers });
  expect((await staff.send('DELETE /surveys/:id', { params })).status).toBe(409);
  await advance(staff, params.id, 'between', 'after', 'closed');
  expect((await staff.send('POST /surveys/:id/stage', { params, body: { stage: 'after' } })).status).toBe(
    409,
  );
});

test('a right answer must be one of the choices, and blank lines are no choices', async () => {
  const { staff } = await createWorld(await startTestServer());
  const write = (answer) =>
    staff.send('POST /surveys', {
      body: {
        ...studentSurvey,
        term,
        questions: [{ prompt: 'Which?', choices: ['This ', '', 'That', ' '], answer }],
      },
    });
  expect((await write('Neither')).body.fields).toHaveProperty(['questions.0.answer']);
  expect((await write('This')).body.questions[0].choices).toEqual(['This', 'That']);
});
