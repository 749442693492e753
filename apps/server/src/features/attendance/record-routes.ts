import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import { dayAt } from '@finlit/shared/time/days';
import { members, staff } from '../../http/access';
import { readPage } from '../../http/paging';
import { route } from '../../http/route';
import { sharingColumns, toLink } from '../certificates/links';
import { searchPeople } from '../people/search';
import { selectOwnSessions } from './own-sessions';
import { type RecordRow, readAsOf, selectRecords, toRecord } from './records';
import { readThreshold, setThreshold } from './thresholds';

export const recordRoutes = [
  route('GET /me/attendance', {
    access: members,
    async handle({ db, clock, config }, { viewer, query }) {
      const asOf = await readAsOf(db, clock.now());
      const records = selectRecords(db, asOf)
        .leftJoin('certificates', 'certificates.id', 'enrollments.id')
        .select(sharingColumns)
        .where('enrollments.userId', '=', viewer.id);
      return readPage(
        records,
        query,
        { by: 'programs.endDate', id: 'enrollments.id', descending: true },
        (row) => ({
          ...toRecord(row, asOf),
          link: toLink(row, config.publicUrl),
        }),
      );
    },
  }),

  route('GET /me/attendance/sessions', {
    access: members,
    handle: ({ db, clock }, { viewer, query }) =>
      readPage(
        selectOwnSessions(db, viewer.id, clock.now()),
        query,
        { by: 'sessions.startsAt', id: 'sessions.id', descending: true },
        (row) => ({
          ...row,
          day: dayAt(row.startsAt, row.timeZone),
        }),
      ),
  }),

  route('GET /attendance', {
    access: staff,
    async handle({ db, clock }, { query }) {
      const asOf = await readAsOf(db, clock.now());
      let records = selectRecords(db, asOf, query.only);
      if (query.programId) records = records.where('enrollments.programId', '=', query.programId);
      const named = await searchPeople(db, query.search);
      if (query.search) records = records.where(named.condition);
      const toItem = (row: RecordRow): AttendanceRecord => toRecord(row, asOf);
      if (query.programId)
        return readPage(records, query, { by: 'users.searchText', id: 'enrollments.id' }, toItem);
      // Across programs the order follows an index, so that only one page of students is worked out.
      if (query.only !== 'drifting')
        return readPage(
          records,
          query,
          { by: 'enrollments.createdAt', id: 'enrollments.id', descending: true, ofFew: named.ofFew },
          toItem,
        );
      const watched = records.innerJoin('attendanceWatch', 'attendanceWatch.id', 'enrollments.id');
      return readPage(
        watched,
        query,
        { by: 'attendanceWatch.id', id: 'attendanceWatch.id', descending: true },
        toItem,
      );
    },
  }),

  route('GET /programs/:id/attendance-threshold', {
    access: staff,
    handle: ({ db }, { params }) => readThreshold(db, params.id),
  }),

  route('PUT /programs/:id/attendance-threshold', {
    access: staff,
    handle(_, { params, body, write, noteForAudit }) {
      noteForAudit(`${body.percent}%`);
      return write((work) => setThreshold(work, params.id, body));
    },
  }),
];
