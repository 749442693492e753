import { hour, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';

test('writes are limited for each person, with the limit named, and reads never are', async () => {
  const server = await startTestServer();
  const [ana, bea] = [await server.add.person('student'), await server.add.person('student')];
  const write = (person) => person.send('POST /me/notifications/read', { body: {} });
  for (let count = 0; count < 300; count++) expect((await write(ana)).status).toBe(204);

  const { status, headers, body } = await write(ana);
  expect([status, headers.get('retry-after')]).toEqual([429, '60']);
  expect(body.detail).toContain('300 changes a minute');
  expect((await ana.send('GET /me')).status).toBe(200);
  expect((await write(bea)).status).toBe(204);
  server.clock.advance(minute);
  expect((await write(ana)).status).toBe(204);
});

test('a count that began while the clock ran ahead does not outlast it', async () => {
  const server = await startTestServer();
  const student = await server.add.person('student');
  const save = async () => (await student.send('PATCH /me', { body: { notifyReminders: true } })).status;
  server.clock.advance(8 * hour);
  await Promise.all(Array.from({ length: 300 }, save));
  expect(await save()).toBe(429);
  server.clock.advance(-8 * hour);
  expect(await save()).toBe(200);
});
