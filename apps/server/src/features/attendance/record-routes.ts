import { dayAt } from '@finlit/shared/time/days';
import { members, staff } from '../../http/access';
import { readPage } from '../../http/paging';
import { route } from '../../http/route';
import { sharingColumns, toLink } from '../certificates/public';
import { selectOwnSessions } from './own-sessions';
import { listRecords } from './record-list';
import { readAsOf, selectRecords, toRecord } from './records';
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
    handle: ({ db, clock }, { query }) => listRecords(db, query, clock.now()),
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
