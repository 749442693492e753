import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';

test('the log names people as it is read, is searchable, and forgets a deleted name', async () => {
  const { add, clock } = await startTestServer();
  const dana = await add.person('staff', { name: 'Dana Cole' });
  const ana = await add.person('alumna', { name: 'Ana Núñez' });
  await dana.call('POST /schools', { body: { name: 'Garfield High', city: 'Seattle', timeZone: 'UTC' } });
  clock.advance(1000);
  await dana.call('PATCH /users/:id', {
    params: { id: ana.id },
    body: { phone: '212-555-0100', role: 'staff' },
  });
  await dana.send('PATCH /users/:id', { params: { id: ana.id }, body: { schoolId: 'refused' } });
  const read = async (query = {}) => (await dana.call('GET /audit', { query })).items;

  const [edit, addition] = await read();
  expect(await read()).toMatchObject([
    {
      action: 'Edit a person',
      actorName: 'Dana Cole',
      target: { name: 'Ana Núñez' },
      detail: 'role from alumna to staff, phone',
    },
    { action: 'Add a school', target: { kind: 'school', name: 'Garfield High' } },
  ]);
  expect(await read({ search: 'nunez' })).toEqual([edit]);
  expect(await read({ search: 'dana SCHOOL' })).toEqual([addition]);
  expect(await read({ search: 'garfield' })).toEqual([addition]);
  expect(await read({ cursor: (await dana.call('GET /audit', { query: { limit: 1 } })).nextCursor })).toEqual(
    [addition],
  );

  await ana.call('DELETE /me');
  expect(await read({ targetId: ana.id })).toEqual([{ ...edit, target: null }]);
  expect(await read({ actorId: ana.id })).toMatchObject([{ action: 'Delete my account', actorName: null }]);
});
