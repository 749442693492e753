import type { AuditEntry } from '@finlit/shared/audit/contract';
import { sql } from 'kysely';
import type { Database, Tables } from '../../db/tables';

type Target = NonNullable<AuditEntry['target']>;

const sources: [kind: Target['kind'], table: keyof Tables, nameColumn: string][] = [
  ['person', 'users', 'name'],
  ['school', 'schools', 'label'],
  ['program', 'programs', 'title'],
  ['cohort', 'cohorts', 'name'],
  ['session', 'sessions', 'title'],
  ['resource', 'resources', 'title'],
  ['posting', 'postings', 'title'],
];

/** Ids are unique across tables, so each is simply looked for in all of them. An enrollment stands for its student. */
export async function findTargets(db: Database, targetIds: string[]): Promise<Map<string, Target>> {
  if (targetIds.length === 0) return new Map();
  const ids = sql.join([...new Set(targetIds)]);
  const lookups = sources.map(
    ([kind, table, name]) =>
      sql`select id as targetId, ${sql.lit(kind)} as kind, id, ${sql.ref(name)} as name
        from ${sql.table(table)} where id in (${ids})`,
  );
  const students = sql`select enrollments.id, 'person', users.id, users.name
    from enrollments join users on users.id = enrollments.userId where enrollments.id in (${ids})`;
  const everywhere = sql.join([...lookups, students], sql` union all `);
  const { rows } = await sql<Target & { targetId: string }>`${everywhere}`.execute(db);
  return new Map(rows.map(({ targetId, ...target }) => [targetId, target]));
}
