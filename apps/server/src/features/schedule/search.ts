import { expressionBuilder } from 'kysely';
import { idsIfFew, isAmong, type Narrowing } from '../../db/narrowing';
import type { Database, Tables } from '../../db/tables';
import { matchesSearch } from '../../db/values';

/** For a list from `sessionsInPlace`: the sessions whose own words, program or school match. */
export async function searchSessions(db: Database, search: string): Promise<Narrowing> {
  const eb = expressionBuilder<Tables, 'sessions'>();
  const byTitle = matchesSearch('sessions.searchText', search);
  const byPlace = eb.or(['programs', 'schools'].map((table) => matchesSearch(`${table}.searchText`, search)));
  const cohortIds = await idsIfFew(
    db
      .selectFrom('programs')
      .innerJoin('schools', 'schools.id', 'programs.schoolId')
      .innerJoin('cohorts', 'cohorts.programId', 'programs.id')
      .select('cohorts.id')
      .where(byPlace),
  );
  const ids = cohortIds && (await idsIfFew(db.selectFrom('sessions').select('id').where(byTitle)));
  if (!cohortIds || !ids) return { condition: eb.or([byTitle, byPlace]), isNarrow: false };
  return {
    condition: eb.or([isAmong('sessions.id', ids), isAmong('sessions.cohortId', cohortIds)]),
    isNarrow: true,
  };
}
