import { staff } from '../../http/access';

import { route } from '../../http/route';
import type { Feature } from '../feature';
import { refuseTakenEmail, refuseUnfitDetails } from './guards';
import { listPeople } from './list';
import { createUser } from './service';
import { readUser } from './store';

export const peopleFeature: Feature = {
  routes: [
    route('GET /users', {
      access: staff,
      handle: ({ db, clock }, { query }) => listPeople(db, query, clock.now()),
    }),

    route('POST /users', {
      access: staff,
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
      handle: ({ db, clock }, { params }) => readUser(db, params.id, clock.now()),
    }),
  ],
};
