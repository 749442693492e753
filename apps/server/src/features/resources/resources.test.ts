import { day } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { samplePdf, uploadPdf } from '../../testing/pdf';
import { startTestServer } from '../../testing/test-server';
import { createWorld } from '../../testing/world';
import { copySessionResources } from './service';

async function setUp() {
  const world = await createWorld(await startTestServer());
  const add = (title, values = {}) =>
    world.staff.call('POST /resources', {
      body: {
        title,
        roles: ['student', 'volunteer', 'alumna'],
        ...(!values.fileKey && { url: 'https://example.org/guide' }),
        ...values,
      },
    });
  return { ...world, add };
}

const titles = async (person, query = {}) =>
  (await person.call('GET /resources', { query })).items.map(({ title }) => title);

test('a resource needs both her role and her right to see its session, in lists, by id and as a file', async () => {
  const { server, add, staff, student, volunteer, outsider, sessionId, eventId } = await setUp();
  const fileKey = await uploadPdf(staff);
  const alumnaeEvent = await server.add.session(null, { audience: 4 });
  const resources = [
    await add('Library', { fileKey }),
    await add('Event', { fileKey, sessionId: eventId }),
    await add('Handout', { fileKey, sessionId }),
    await add('Plan', { fileKey, sessionId, roles: ['volunteer'] }),
    await add('Reunion', { fileKey, sessionId: alumnaeEvent }),
  ];
  const guestTeacher = await server.add.person('volunteer');
  await server.context.db
    .insertInto('sessionVolunteers')
    .values({ sessionId, userId: guestTeacher.id })
    .execute();

  for (const [person, count] of [
    [outsider, 2],
    [student, 3],
    [volunteer, 4],
    [guestTeacher, 4],
    [staff, 5],
  ]) {
    expect((await titles(person)).reverse()).toEqual(resources.slice(0, count).map(({ title }) => title));
    for (const [index, { id }] of resources.entries()) {
      for (const key of ['GET /resources/:id', 'GET /resources/:id/file'])
        expect((await person.send(key, { params: { id } })).status).toBe(index < count ? 200 : 404);
    }
  }
  expect(await titles(outsider, { sessionId })).toEqual([]);
});

test('removing a session never shows its resources to more people', async () => {
  const { add, staff, student, outsider, sessionId } = await setUp();
  await add('Handout', { sessionId });
  await staff.call('DELETE /sessions/:id', { params: { id: sessionId } });
  expect([await titles(student), await titles(outsider)]).toEqual([[], []]);
});

test('pages mix the library with her sessions, newest first, and skip nothing', async () => {
  const { server, add, student, sessionId } = await setUp();
  for (let index = 0; index < 7; index++) {
    server.clock.advance(index % 2);
    await add(String(index), index % 3 === 0 ? { sessionId } : {});
  }
  const seen = [];
  let cursor = '';
  do {
    const page = await student.call('GET /resources', { query: { limit: 2, cursor } });
    seen.push(page.items.map(({ title }) => title).join(''));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(['65', '43', '21', '0']);
});

test('search ignores case and accents, and topics filter', async () => {
  const { add, student } = await setUp();
  await add('Résumé tips', { topic: 'Careers' });
  await add('100% budget', { topic: 'budgeting' });
  expect(await titles(student, { search: 'RESUME' })).toEqual(['Résumé tips']);
  expect(await titles(student, { search: '%' })).toEqual(['100% budget']);
  expect(await titles(student, { topic: 'careers' })).toEqual(['Résumé tips']);
});

test('a bad resource or file is refused at its field', async () => {
  const { staff, student } = await setUp();
  const good = { title: 'Guide', url: 'https://example.org', roles: ['student'] };
  for (const [values, field] of [
    [{ url: 'javascript:alert(1)' }, 'url'],
    [{ url: null }, 'url'],
    [{ fileKey: await uploadPdf(staff) }, 'url'],
    [{ url: null, fileKey: '../secret' }, 'fileKey'],
    [{ roles: [] }, 'roles'],
    [{ sessionId: 'missing' }, 'sessionId'],
  ])
    expect(
      Object.keys((await staff.send('POST /resources', { body: { ...good, ...values } })).body.fields),
    ).toEqual([field]);
  for (const file of [new Uint8Array(), Buffer.from('<html>%PDF-1.7 %%EOF'), samplePdf.slice(0, 400)])
    expect((await staff.send('POST /uploads', { file })).body.fields).toEqual({
      fileKey: "That file isn't a complete PDF. Choose another.",
    });
  expect(await titles(student)).toEqual([]);
});

test('a file stays while a copy refers to it, and goes with the last', async () => {
  const { server, add, staff, student, sessionId, eventId } = await setUp();
  const fileKey = await uploadPdf(staff);
  const original = await add('Handout', { fileKey, sessionId });
  await transact(server.context, (work) => copySessionResources(work, new Map([[sessionId, eventId]])));
  const { results } = await staff.call('POST /resources/delete', { body: { ids: [original.id, 'missing'] } });
  expect(results.map(({ problem }) => problem)).toEqual([null, 'It was already deleted.']);
  await server.drain();

  const params = {
    id: (await student.call('GET /resources', { query: { sessionId: eventId } })).items[0].id,
  };
  expect((await student.send('GET /resources/:id/file', { params })).bytes).toEqual(Buffer.from(samplePdf));
  const linked = await staff.call('PATCH /resources/:id', {
    params,
    body: { url: 'https://example.org/new' },
  });
  expect(linked).toMatchObject({ fileKey: null, fileType: 'link', sessionId: eventId });
  await server.drain();
  expect(await server.context.files.get(fileKey)).toBeNull();
});

test('an upload that is never attached is removed after a day', async () => {
  const { server, add, staff, student } = await setUp();
  const abandoned = await uploadPdf(staff);
  const { id } = await add('Handout', { fileKey: await uploadPdf(staff) });
  await server.passTime(2 * day);
  await server.drain();
  expect(await server.context.files.get(abandoned)).toBeNull();
  expect((await student.send('GET /resources/:id/file', { params: { id } })).status).toBe(200);
});
