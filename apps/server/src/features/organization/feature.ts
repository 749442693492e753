import { readOrganization } from '../../db/organization';
import { staff } from '../../http/access';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { readOverview } from './overview';
import { saveOrganization } from './store';

export const organizationFeature: Feature = {
  routes: [
    route('GET /organization', { access: staff, handle: ({ db }) => readOrganization(db) }),

    route('PUT /organization', {
      access: staff,
      handle: (_, { body, write }) => write((work) => saveOrganization(work, body)),
    }),

    route('GET /overview', {
      access: staff,
      handle: ({ db, clock }, { viewer }) => readOverview(db, viewer.id, clock.now()),
    }),
  ],
};
