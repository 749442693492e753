import { toWords } from '@finlit/shared/text/search';
import type { Database } from '../../db/tables';

/** The people whose names begin with the words of one of these. Compare with `toNameKey` for those that end there too. */
export function selectNamesakes(db: Database, names: readonly string[]) {
  const starts = [...new Set(names.map((name) => toWords(name).join(' ')))];
  return db
    .selectFrom('users')
    .select(['id', 'name', 'schoolId'])
    .where((eb) =>
      eb.or(starts.map((start) => eb('searchText', '>=', `${start} `).and('searchText', '<', `${start}!`))),
    );
}
