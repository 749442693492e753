import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { openDatabase } from './open';
import { preparedQuery } from './prepared';

test('a repeated query sees every write at once, from this server or another, and none that was undone', async () => {
  const { context, add } = await startTestServer();
  const { db } = context;
  const otherServer = await openDatabase(context.config);
  onTestFinished(() => otherServer.destroy());
  const read = preparedQuery(
    (from, { id }) => from.selectFrom('schools').select('name').where('id', '=', id),
    { isRepeated: true },
  );
  const nameOf = async (id, from = db) => (await read(from, { id }))[0].name;
  const [id, otherId] = [await add.school({ name: 'First' }), await add.school({ name: 'Other' })];
  const rename = (from, name) => from.updateTable('schools').set({ name }).where('id', '=', id).execute();

  expect([await nameOf(id), await nameOf(otherId), await nameOf(id)]).toEqual(['First', 'Other', 'First']);
  await rename(db, 'Second');
  expect(await nameOf(id)).toBe('Second');
  await rename(otherServer, 'Third');
  expect(await nameOf(id)).toBe('Third');

  const undone = db.transaction().execute(async (tx) => {
    await rename(tx, 'Fourth');
    throw new Error(await nameOf(id, tx));
  });
  await expect(undone).rejects.toThrow('Fourth');
  expect(await nameOf(id)).toBe('Third');
});
