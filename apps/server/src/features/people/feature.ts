import { staff } from '../../http/access';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { listPeople } from './list';
import { readUser } from './store';

export const peopleFeature: Feature = {
  routes: [
    route('GET /users', {
      access: staff,
      handle: ({ db, clock }, { query }) => listPeople(db, query, clock.now()),
    }),

    route('GET /users/:id', {
      access: staff,
      handle: ({ db, clock }, { params }) => readUser(db, params.id, clock.now()),
    }),
  ],
};
