import { join } from 'node:path';
import { expect } from 'vitest';
import { createClient } from './client';
import { emptyInstallation, finlit, type Settings, serveForTest, testFolder } from './command';
import { expectWholeWrites, openInstallation, pdfHolding, startLoad } from './installation';
import { createRows } from './rows';

/** Backs up a server while staff write to it, restores that elsewhere, and uses the copy. */
export async function expectBackupUnderLoad(source: Settings, mysqlServerUrl?: string): Promise<void> {
  const { url } = await serveForTest(source);
  const add = createRows(await openInstallation(source), url);
  const staff = await add.person('staff');
  const pdf = pdfHolding('Handout');
  const { fileKey } = await staff.call('POST /uploads', { file: pdf });
  const { id } = await staff.call('POST /resources', {
    body: { title: 'Handout', roles: ['staff'], fileKey },
  });

  const load = startLoad(await Promise.all([1, 2, 3, 4].map(() => add.person('staff'))));
  await load.untilMore(300);
  const before = [...load.acknowledged];
  const archive = join(testFolder(), 'backup.tar.gz');
  expect(await finlit(source, 'backup', archive)).toMatchObject({ ok: true });
  await load.stop();
  expect(load.acknowledged.length).toBeGreaterThan(before.length);

  const target = await emptyInstallation(mysqlServerUrl);
  expect(await finlit(target, 'restore', archive)).toMatchObject({ ok: true });
  await expectWholeWrites((await openInstallation(target)).db, before);
  const restored = createClient((await serveForTest(target)).url, staff.token);
  expect((await restored.send('GET /resources/:id/file', { params: { id } })).bytes).toEqual(pdf);
}
