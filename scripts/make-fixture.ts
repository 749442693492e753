// Saves a backup of the demo, with a row in every table, as this release's fixture: npm run fixture
import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { type ColumnMetadata, sql } from 'kysely';
import { withScratchFolder } from '../apps/server/src/commands/scratch';
import { hasRows } from '../apps/server/src/db/copy';
import { withSqlite } from '../apps/server/src/db/open';
import type { Database } from '../apps/server/src/db/tables';
import { startServerProcess } from '../apps/server/src/testing/server-process';
import { version } from '../package.json';

const fixture = `apps/server/fixtures/${version}.tar.gz`;

/** A value of the column's type. A column such as `userId` points at a real row where there is one. */
async function sampleValue(db: Database, { name, dataType }: ColumnMetadata): Promise<unknown> {
  const parents = (await db.introspection.getTables()).find(
    (table) => table.name === name.replace(/Id$/, 's'),
  );
  if (parents && name.endsWith('Id')) {
    const { rows } = await sql<{ id: string }>`select id from ${sql.id(parents.name)} limit 1`.execute(db);
    if (rows[0]) return rows[0].id;
  }
  if (dataType === 'bigint') return Date.now();
  if (/^int/i.test(dataType)) return 1;
  if (dataType === 'mediumtext') return '{}';
  return { email: 'sample@example.org', role: 'student', channel: 'email' }[name] ?? 'sample';
}

/** Some tables are filled only by services that the demo has switched off, such as Clerk and push. */
async function fillEmptyTables(db: Database): Promise<void> {
  for (const { name, columns } of await db.introspection.getTables()) {
    if (await hasRows(db, name)) continue;
    const values = await Promise.all(columns.map((column) => sampleValue(db, column)));
    await sql`insert into ${sql.id(name)} values (${sql.join(values)})`.execute(db);
    console.log(`The demo leaves ${name} empty, so it has a made-up row.`);
  }
}

await withScratchFolder(async (folder) => {
  const demo = await startServerProcess({ TMPDIR: folder }, 'demo');
  // A demo that is stopped properly deletes its data.
  await demo.stop('SIGKILL');
  const dataDir = join(folder, readdirSync(folder).find((name) => name.startsWith('finlit-demo-')) ?? '');
  await withSqlite(dataDir, fillEmptyTables);
  rmSync(fixture, { force: true });
  execFileSync(process.execPath, ['dist/finlit.js', 'backup', fixture], { env: { DATA_DIR: dataDir } });
});
console.log(`Wrote ${fixture}.`);
