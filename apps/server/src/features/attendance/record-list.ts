import type { PageOf } from '@finlit/shared/api/types';
import type { AttendanceRecord, RecordFilters } from '@finlit/shared/attendance/contract';
import type { PageQuery } from '@finlit/shared/input/fields';
import { inIndexOrder } from '../../db/dialect';
import type { Database } from '../../db/tables';
import { readPage } from '../../http/paging';
import { searchPeople } from '../people/public';
import { type AsOf, hasCompleted, isDrifting } from './measures';
import { readAsOf, readRecords, selectApproved } from './records';

const verdicts = { completed: hasCompleted, drifting: isDrifting };

async function findPage(db: Database, asOf: AsOf, query: PageQuery & RecordFilters): Promise<PageOf<string>> {
  const { programId, search, only } = query;
  const { condition, isNarrow } = await searchPeople(db, search);
  let students = selectApproved(db).select('enrollments.id').where(condition);
  if (only) students = students.where(verdicts[only](asOf));
  const toId = ({ id }: { id: string }): string => id;

  if (programId) {
    const ofProgram = students.where('enrollments.programId', '=', programId);
    return readPage(ofProgram, query, { by: 'users.searchText', id: 'enrollments.id' }, toId);
  }
  // Across programs the order follows an index, so that only one page of students is worked out.
  if (only === 'drifting') {
    const watched = students.innerJoin('attendanceWatch', 'attendanceWatch.id', 'enrollments.id');
    return readPage(
      watched,
      query,
      { by: 'attendanceWatch.id', id: 'attendanceWatch.id', descending: true },
      toId,
    );
  }
  if (!isNarrow) students = students.modifyFront(inIndexOrder('enrollments', ['createdAt', 'id']));
  return readPage(
    students,
    query,
    { by: 'enrollments.createdAt', id: 'enrollments.id', descending: true, isNarrow },
    toId,
  );
}

export async function listRecords(
  db: Database,
  query: PageQuery & RecordFilters,
  now: number,
): Promise<PageOf<AttendanceRecord>> {
  const asOf = await readAsOf(db, now);
  const { items, nextCursor } = await findPage(db, asOf, query);
  return { items: await readRecords(db, asOf, items), nextCursor };
}
