import { appliedInQuery, overRecord } from '../../belonging/reach';
import { members, staff } from '../../http/access';
import { route } from '../../http/route';
import { listOwnSessions } from './own-sessions';
import { listRecords } from './record-list';
import { readThreshold } from './thresholds';

export const recordRoutes = [
  route('GET /me/attendance/sessions', {
    access: members,
    handle: ({ db, clock }, { viewer, query }) => listOwnSessions(db, viewer.id, query, clock.now()),
  }),

  route('GET /attendance', {
    access: staff,
    reach: appliedInQuery,
    handle: ({ db, clock }, { viewer, query }) => listRecords(db, viewer, query, clock.now()),
  }),

  route('GET /programs/:id/attendance-threshold', {
    access: staff,
    reach: overRecord('program'),
    handle: ({ db }, { params }) => readThreshold(db, params.id),
  }),
];
