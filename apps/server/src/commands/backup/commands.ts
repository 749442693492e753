import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { countOf } from '@finlit/shared/text/counts';
import { SetupError } from '../../config';
import { sqlitePath, withSqlite } from '../../db/open';
import type { Context } from '../../ports/context';
import { withScratchFolder } from '../scratch';
import { packFolder, unpackFolder } from './archive';
import { copyFiles, filesIn, loadSnapshot, saveRows } from './snapshot';

export async function backUp({ db, files, print }: Context, archive: string): Promise<void> {
  if (existsSync(archive)) throw new SetupError(`${archive} already exists. Give the backup a new name.`);
  await mkdir(dirname(archive), { recursive: true });
  await withScratchFolder(async (folder) => {
    // Files are copied before the rows and again after, which covers both a deletion and an upload meanwhile.
    const copied = await copyFiles(files, filesIn(folder));
    await saveRows(db, folder);
    await copyFiles(files, filesIn(folder), copied);
    const draft = join(folder, 'draft');
    await packFolder(folder, draft);
    await rename(draft, archive);
    print(
      `Saved the database and ${countOf(copied.size, 'file')} to ${archive}. It holds personal data: keep it private.`,
    );
  }, dirname(archive));
}

export async function restore(context: Context, archive: string): Promise<void> {
  await withScratchFolder(async (folder) => {
    await unpackFolder(archive, folder);
    context.print(`Restored ${await loadSnapshot(context, folder, filesIn(folder))}.`);
  });
}

export async function moveToMysql(context: Context): Promise<void> {
  const { databaseUrl, dataDir, s3 } = context.config;
  if (!databaseUrl) throw new SetupError('Set DATABASE_URL to the MySQL database to move to.');
  if (!existsSync(sqlitePath(dataDir)))
    throw new SetupError(`There is no SQLite database in ${dataDir}. Check DATA_DIR.`);
  await withScratchFolder(async (folder) => {
    await withSqlite(dataDir, (db) => saveRows(db, folder));
    const moved = await loadSnapshot(context, folder, s3 && filesIn(dataDir));
    context.print(`Copied ${moved}. Start the server with these settings.`);
    context.print(
      s3
        ? `${dataDir} was left as it was. Delete it once all is well.`
        : `S3 is not set up, so uploads stay in ${join(dataDir, 'files')}.`,
    );
  });
}
