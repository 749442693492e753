import { searchWords } from '@finlit/shared/text/search';
import { expressionBuilder } from 'kysely';
import { idsIfFew, isAmong, type Narrowing } from '../../db/narrowing';
import { matchesSearch } from '../../db/search';
import type { Database, Tables } from '../../db/tables';
import { matchesProgram } from '../programs/public';

/** For a list from `sessionsInPlace`. Each word may be in the session's title, its program or its school. */
export async function searchSessions(db: Database, search: string): Promise<Narrowing> {
  const condition = matchesSearch(
    ['sessions.searchText', 'programs.searchText', 'schools.searchText'],
    search,
  );
  const eb = expressionBuilder<Tables, 'sessions'>();
  for (const word of searchWords(search)) {
    const cohortIds = await idsIfFew(
      db
        .selectFrom('programs')
        .innerJoin('schools', 'schools.id', 'programs.schoolId')
        .innerJoin('cohorts', 'cohorts.programId', 'programs.id')
        .select('cohorts.id')
        .where(matchesProgram(word)),
    );
    const ids =
      cohortIds &&
      (await idsIfFew(db.selectFrom('sessions').select('id').where(matchesSearch('searchText', word))));
    if (!cohortIds || !ids) continue;
    const hasRareWord = eb.or([isAmong('sessions.id', ids), isAmong('sessions.cohortId', cohortIds)]);
    return { condition: eb.and([hasRareWord, condition]), isNarrow: true };
  }
  return { condition, isNarrow: false };
}
