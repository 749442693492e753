import { readNames } from '../../belonging/names';
import { appliedInQuery, overRecord, overRecords } from '../../belonging/reach';
import { upgradeOfRows } from '../../db/upgrade';
import { staff } from '../../http/access';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { refuseTakenEmail, refuseUnfitDetails } from './guards';
import { listPeople } from './list';
import { createUser, refreshSearch } from './service';
import { readUser } from './store';

export const peopleFeature: Feature = {
  upgrades: [
    upgradeOfRows('search-words-users', 'users', (work, people) =>
      refreshSearch(
        work,
        people.map(({ id }) => id),
      ),
    ),
  ],
  exportPerson: async (db, { id }) => ({ earlierNames: (await readNames(db, id)).slice(1) }),
  routes: [
    route('GET /users', {
      access: staff,
      reach: appliedInQuery,
      handle: ({ db, clock }, { viewer, query }) => listPeople(db, viewer, query, clock.now()),
    }),

    route('POST /users', {
      access: staff,
      reach: overRecords(({ body }) => ({ school: body.schoolId ?? null })),
      handle: (_, { body, write, noteForAudit }) =>
        write(async (work) => {
          await refuseTakenEmail(work, body.email);
          await refuseUnfitDetails(work, body);
          noteForAudit(`as ${body.role}`);
          return readUser(work.tx, await createUser(work, { ...body, verifiedAt: work.now }), work.now);
        }),
    }),

    route('GET /users/:id', {
      access: staff,
      reach: overRecord('person'),
      handle: ({ db, clock }, { params }) => readUser(db, params.id, clock.now()),
    }),
  ],
};
