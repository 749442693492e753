import { only } from '../../http/access';
import { readPage } from '../../http/paging';
import { route } from '../../http/route';
import { recordMarks } from './marks';
import { findComingClasses, mayTakeAttendance, readClass, selectRoster, toEntries } from './roster';

const adults = only('volunteer', 'alumna', 'staff');

export const rosterRoutes = [
  route('GET /sessions/:id/attendance', {
    access: adults,
    policy: ({ db }, { viewer, params }) => mayTakeAttendance(db, viewer, params.id),
    async handle({ db }, { params, query }) {
      const session = await readClass(db, params.id);
      // Not by searchText: it holds her email, which the cursor would give away.
      const order = { by: 'users.name', id: 'users.id' } as const;
      const page = await readPage(selectRoster(db, session), query, order, (row) => row);
      return { ...page, session, items: await toEntries(db, session.id, page.items) };
    },
  }),

  route('POST /sessions/:id/attendance', {
    access: adults,
    policy: ({ db }, { viewer, params }) => mayTakeAttendance(db, viewer, params.id),
    handle: (_, { viewer, params, body, write }) =>
      write((work) => recordMarks(work, params.id, viewer.id, body)),
  }),

  route('GET /me/classes', {
    access: adults,
    handle: async ({ db, clock }, { viewer }) => ({
      sessionIds: await findComingClasses(db, viewer, clock.now()),
    }),
  }),
];
